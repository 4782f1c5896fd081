import { groupNotificationsByDay } from "@commonkeep/domain/notifications/notificationDays";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { markAllNotificationsRead, selectNotifications } from "../../api/notifications";
import { NotificationListRow } from "../../components/notifications/NotificationListRow";
import { PushPermissionNotice } from "../../components/notifications/PushPermissionNotice";
import { StackHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { Column } from "../../components/ui/Layout";
import { ListGroup } from "../../components/ui/ListRow";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SectionHeader } from "../../components/ui/SectionHeader";
import { useUnreadNotificationCount } from "../../hooks/notifications/useUnreadNotificationCount";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { formatDay } from "../../i18n/formatters";
import { useServices } from "../../services/useServices";
import { useIsOffline } from "../../stores/sessionStore";

export function NotificationsScreen() {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { uid } = useSession();
  const isOffline = useIsOffline();
  const notifications = useLiveQuery(selectNotifications(uid));
  const days = useMemo(() => groupNotificationsByDay(notifications.data), [notifications.data]);
  const unreadCount = useUnreadNotificationCount();

  const markAllAction =
    unreadCount > 0 && !isOffline
      ? { label: t("markAllRead"), onPress: () => markAllNotificationsRead(firebase, uid) }
      : undefined;
  const readSubtitle = days.length > 0 ? t("allRead") : undefined;

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t("title")}
          subtitle={unreadCount > 0 ? t("unreadCount", { count: unreadCount }) : readSubtitle}
          actions={
            <IconButton
              label={t("settings.title")}
              icon="settings-outline"
              onPress={() => navigation.navigate("NotificationSettings")}
            />
          }
        />
      }
    >
      <QueryList
        query={{ ...notifications, data: days }}
        skeleton="group"
        header={<PushPermissionNotice />}
        empty={{
          icon: "notifications-outline",
          title: t("empty.title"),
          message: t("empty.message"),
        }}
        renderItem={(day, index) => (
          <Column>
            <SectionHeader
              title={formatDay(day.date)}
              action={index === 0 ? markAllAction : undefined}
            />
            <ListGroup>
              {day.rows.map((row) => (
                <NotificationListRow key={row.newest.id} {...row} />
              ))}
            </ListGroup>
          </Column>
        )}
      />
    </Screen>
  );
}
