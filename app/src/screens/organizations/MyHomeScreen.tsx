import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectProperty } from "../../api/session";
import { UnitSheet } from "../../components/organizations/UnitSheet";
import { ActionRow } from "../../components/ui/ActionRow";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { StackHeader } from "../../components/ui/Headers";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { Tile } from "../../components/ui/Tile";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";

interface HomeMenuProps {
  propertyId: string;
  unit: string;
  onEditUnit(): void;
}

function HomeMenu({ propertyId, unit, onEditUnit }: HomeMenuProps) {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { uid } = useCommunity();
  const property = useLiveDocument(selectProperty(propertyId)).data;
  return (
    <>
      <Card variant="brand" gap="xs">
        <Text variant="caption" color="onBrandSurfaceSecondary">
          {t("myHome.label")}
        </Text>
        <Text variant="heading" color="onBrandSurface">
          {joinDetails(property?.name, formatUnit(unit))}
        </Text>
        <Text variant="detail" color="onBrandSurfaceSecondary">
          {property?.address}
        </Text>
      </Card>
      <ActionRow>
        <Tile
          icon="camera"
          tone="primary"
          title={t("myHome.report")}
          subtitle={t("myHome.reportHint")}
          onPress={() => navigation.navigate("NewRequest", { prefill: { residentId: uid } })}
        />
        <Tile
          icon="calendar"
          tone="info"
          title={t("myHome.book")}
          subtitle={t("myHome.bookHint")}
          onPress={() => navigation.navigate("BookAsResident")}
        />
      </ActionRow>
      <ListGroup>
        <ListRow
          icon="construct-outline"
          title={t("myHome.requests")}
          onPress={() => navigation.navigate("MyRequests")}
        />
        <ListRow
          icon="calendar-outline"
          title={t("myHome.bookings")}
          onPress={() => navigation.navigate("MyBookings")}
        />
        <ListRow icon="create-outline" title={t("myHome.change")} onPress={onEditUnit} />
      </ListGroup>
    </>
  );
}

/** The resident's side of the app, for a manager who lives in the community. */
export function MyHomeScreen() {
  const { t } = useTranslation("organizations");
  const { organization, membership } = useCommunity();
  const { propertyId, unit } = membership;
  const [isEditing, setIsEditing] = useState(false);
  const openUnitSheet = () => setIsEditing(true);

  return (
    <Screen header={<StackHeader title={t("myHome.title")} subtitle={organization.name} />}>
      {propertyId && unit ? (
        <HomeMenu propertyId={propertyId} unit={unit} onEditUnit={openUnitSheet} />
      ) : (
        <EmptyState
          icon="home-outline"
          title={t("myHome.emptyTitle")}
          message={t("myHome.emptyMessage")}
          action={{ label: t("myHome.add"), requiresNetwork: true, onPress: openUnitSheet }}
        />
      )}
      {isEditing ? <UnitSheet membership={membership} onClose={() => setIsEditing(false)} /> : null}
    </Screen>
  );
}
