import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useUnreadNotificationCount } from "../../hooks/notifications/useUnreadNotificationCount";
import { IconButton } from "../ui/IconButton";

export function NotificationBell() {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  return (
    <IconButton
      label={t("title")}
      icon="notifications-outline"
      badgeCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
