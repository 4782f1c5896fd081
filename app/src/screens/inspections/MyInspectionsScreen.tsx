import { useTranslation } from "react-i18next";
import { selectOwnInspections } from "../../api/inspections";
import { renderInspectionRow } from "../../components/inspections/InspectionRow";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";

export function MyInspectionsScreen() {
  const { t } = useTranslation("inspections");
  const { uid, orgId, organization } = useCommunity();
  const inspections = useLiveQuery(selectOwnInspections(orgId, uid));
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t("own.title")} subtitle={organization.name} />}
    >
      <QueryList
        grouped
        query={inspections}
        renderItem={renderInspectionRow}
        empty={{
          icon: "clipboard-outline",
          title: t("own.emptyTitle"),
          message: t("own.emptyMessage"),
        }}
      />
    </Screen>
  );
}
