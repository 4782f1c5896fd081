import type { Amenity } from "@commonkeep/domain/amenities/documents";
import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { selectManagedAmenities } from "../../api/amenities";
import { AmenityCard } from "../../components/amenities/AmenityCard";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { TabHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { useIsOffline } from "../../stores/sessionStore";

export function AmenitiesScreen() {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const { orgId, organization } = useCommunity();
  const amenities = useLiveQuery(selectManagedAmenities(orgId));
  const now = useNow();
  const isOffline = useIsOffline();
  const renderAmenity = useCallback(
    (amenity: Amenity) => <AmenityCard amenity={amenity} now={now} />,
    [now],
  );
  const openEditor = () => navigation.navigate("AmenityEditor");

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t("list.title")}
          subtitle={organization.name}
          actions={
            <>
              <NotificationBell />
              <IconButton
                label={t("editor.createTitle")}
                icon="add"
                variant="primary"
                disabled={isOffline}
                onPress={openEditor}
              />
            </>
          }
        />
      }
    >
      <QueryList
        query={amenities}
        renderItem={renderAmenity}
        empty={{
          icon: "calendar-outline",
          title: t("list.emptyTitle"),
          message: t("list.emptyMessage"),
          action: { label: t("list.add"), requiresNetwork: true, onPress: openEditor },
        }}
      />
    </Screen>
  );
}
