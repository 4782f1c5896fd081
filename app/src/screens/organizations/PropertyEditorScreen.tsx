import { useTranslation } from "react-i18next";
import { selectProperty } from "../../api/session";
import { PropertyForm } from "../../components/organizations/PropertyForm";
import { StackHeader } from "../../components/ui/Headers";
import { QueryFallback } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useRouteParams } from "../../navigation/useRouteParams";

export function PropertyEditorScreen() {
  const { t } = useTranslation("organizations");
  const propertyId = useRouteParams<"PropertyEditor">()?.propertyId;
  const property = useLiveDocument(propertyId ? selectProperty(propertyId) : null);
  if (propertyId && !property.data) {
    return (
      <Screen header={<StackHeader title={t("properties.edit")} />}>
        <QueryFallback query={property} skeleton="detail" />
      </Screen>
    );
  }
  return <PropertyForm key={propertyId} property={property.data} />;
}
