import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CommunityFeed } from "../../components/community/CommunityFeed";
import { NotificationBell } from "../../components/notifications/NotificationBell";
import { ActionSheet } from "../../components/ui/ActionSheet";
import { TabHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { useCommunity } from "../../hooks/useSession";
import { useIsOffline } from "../../stores/sessionStore";

export function CommunityScreen() {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { organization } = useCommunity();
  const isOffline = useIsOffline();
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  const actions = (
    <>
      <NotificationBell />
      <IconButton
        label={t("create.button")}
        icon="add"
        variant="primary"
        disabled={isOffline}
        onPress={() => setIsChoosingKind(true)}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t("title")} subtitle={organization.name} actions={actions} />}
    >
      <CommunityFeed />
      {isChoosingKind ? (
        <ActionSheet
          title={t("create.button")}
          onClose={() => setIsChoosingKind(false)}
          actions={[
            {
              label: t("create.announcement"),
              icon: "megaphone-outline",
              onPress: () => navigation.navigate("AnnouncementEditor"),
            },
            {
              label: t("create.event"),
              icon: "calendar-outline",
              onPress: () => navigation.navigate("EventEditor"),
            },
          ]}
        />
      ) : null}
    </Screen>
  );
}
