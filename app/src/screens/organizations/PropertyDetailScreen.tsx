import type { Property } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectMembers } from "../../api/organizations";
import { selectProperty } from "../../api/session";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { StackHeader } from "../../components/ui/Headers";
import { Column } from "../../components/ui/Layout";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { MapPreview } from "../../components/ui/MapPreview";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { Text } from "../../components/ui/Text";
import { useMaintenanceContacts } from "../../hooks/organizations/useMaintenanceContacts";
import { useCount } from "../../hooks/useCount";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

function PropertySummary({ property }: { property: Property }) {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { id: propertyId, orgId, name, address, lat, lng, maintenanceContactId } = property;
  const count = useCount(selectMembers(orgId, { propertyId }));
  const contact = useMaintenanceContacts().find(({ value }) => value === maintenanceContactId);
  return (
    <>
      <Card>
        <MapPreview address={address} lat={lat} lng={lng} />
        <Column gap="none">
          <Text variant="heading">{name}</Text>
          <Text color="textSecondary">{address}</Text>
        </Column>
      </Card>
      <ListGroup>
        <ListRow
          icon="people"
          tone="info"
          title={t("properties.residents")}
          subtitle={count === undefined ? undefined : t("residentCount", { count })}
          onPress={() => navigation.navigate("People", { propertyId })}
        />
        <ListRow
          icon="chatbubble-ellipses"
          tone="primary"
          title={t("properties.contact")}
          subtitle={contact?.label}
          onPress={() => navigation.navigate("PropertyEditor", { propertyId })}
        />
      </ListGroup>
    </>
  );
}

export function PropertyDetailScreen() {
  const { t } = useTranslation(["organizations", "common"]);
  const navigation = useNavigation();
  const { organization } = useCommunity();
  const { propertyId } = useRouteParams<"PropertyDetail">();
  const property = useLiveDocument(selectProperty(propertyId));
  const editButton = (
    <SubmitButton
      variant="link"
      label={t("common:edit")}
      accessibleName={t("properties.edit")}
      onPress={() => navigation.navigate("PropertyEditor", { propertyId })}
    />
  );
  const inviteButton = (
    <Button
      icon="qr-code-outline"
      label={t("properties.invite")}
      onPress={() => navigation.navigate("Invites", { propertyId })}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t("properties.detailTitle")}
          subtitle={organization.name}
          actions={property.data ? editButton : null}
        />
      }
      footer={property.data ? inviteButton : null}
    >
      <QueryView query={property} skeleton="detail">
        {(loadedProperty) => <PropertySummary property={loadedProperty} />}
      </QueryView>
    </Screen>
  );
}
