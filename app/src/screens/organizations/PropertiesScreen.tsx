import type { Property } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { selectProperties } from "../../api/session";
import { StackHeader } from "../../components/ui/Headers";
import { ListRow } from "../../components/ui/ListRow";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";

const PropertyRow = memo(function PropertyRow({ property }: { property: Property }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="business"
      tone="primary"
      title={property.name}
      subtitle={property.address}
      onPress={() => navigation.navigate("PropertyDetail", { propertyId: property.id })}
    />
  );
});

function renderProperty(property: Property) {
  return <PropertyRow property={property} />;
}

export function PropertiesScreen() {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { orgId, organization } = useCommunity();
  const properties = useLiveQuery(selectProperties(orgId));
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t("properties.title")} subtitle={organization.name} />}
      footer={
        <SubmitButton
          icon="add"
          label={t("properties.add")}
          onPress={() => navigation.navigate("PropertyEditor")}
        />
      }
    >
      <QueryList
        grouped
        query={properties}
        renderItem={renderProperty}
        empty={{
          icon: "business-outline",
          title: t("properties.emptyTitle"),
          message: t("properties.emptyMessage"),
        }}
      />
    </Screen>
  );
}
