import { useTranslation } from "react-i18next";
import { selectProperty } from "../../api/session";
import { PropertyForm } from "../../components/organizations/PropertyForm";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useRouteParams } from "../../navigation/useRouteParams";

export function PropertyEditorScreen() {
  const { t } = useTranslation("organizations");
  const propertyId = useRouteParams<"PropertyEditor">()?.propertyId;
  const property = useLiveDocument(propertyId ? selectProperty(propertyId) : null);
  if (propertyId && !property.data) {
    return <QueryFallbackScreen title={t("properties.edit")} query={property} skeleton="form" />;
  }
  return <PropertyForm key={propertyId} property={property.data} />;
}
