import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectPropertyInspections, type InspectionFilter } from "../../api/inspections";
import { selectProperty } from "../../api/session";
import { renderInspectionRow } from "../../components/inspections/InspectionRow";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

const FILTERS = ["current", "toReview", "history"] as const;

export function PropertyInspectionsScreen() {
  const { t } = useTranslation("inspections");
  const { orgId } = useCommunity();
  const { propertyId } = useRouteParams<"PropertyInspections">();
  const [filter, setFilter] = useState<InspectionFilter>("current");
  const property = useLiveDocument(selectProperty(propertyId)).data;
  const inspections = useLiveQuery(selectPropertyInspections(orgId, propertyId, filter));
  return (
    <Screen scroll={false} header={<StackHeader title={t("title")} subtitle={property?.name} />}>
      <QueryList
        grouped
        query={inspections}
        renderItem={renderInspectionRow}
        header={
          <SegmentedControl<InspectionFilter>
            options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={{
          icon: "clipboard-outline",
          title: t(`list.empty.${filter}`),
          message: t(`list.emptyHint.${filter}`),
        }}
      />
    </Screen>
  );
}
