import type { Property } from "@commonkeep/domain/organizations/documents";
import { useTranslation } from "react-i18next";
import { selectInspectableProperties } from "../../api/inspections";
import { PropertyInspectionsCard } from "../../components/inspections/PropertyInspectionsCard";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";

function renderProperty(property: Property) {
  return <PropertyInspectionsCard property={property} />;
}

export function InspectionsScreen() {
  const { t } = useTranslation("inspections");
  const { orgId, organization } = useCommunity();
  // An association's menu has no Inspections, but a deep link can still open this screen.
  const isLandlord = organization.type === "landlord";
  const properties = useLiveQuery(isLandlord ? selectInspectableProperties(orgId) : null);
  return (
    <Screen scroll={false} header={<StackHeader title={t("title")} subtitle={organization.name} />}>
      <QueryList
        query={properties}
        renderItem={renderProperty}
        empty={{
          icon: "clipboard-outline",
          title: t(isLandlord ? "properties.emptyTitle" : "properties.associationTitle"),
          message: t(isLandlord ? "properties.emptyMessage" : "properties.associationMessage"),
        }}
      />
    </Screen>
  );
}
