import type { AreaRoutes } from "../../navigation/types";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { NotificationsScreen } from "./NotificationsScreen";

export type NotificationParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationRoutes: AreaRoutes<NotificationParams> = {
  Notifications: {
    component: NotificationsScreen,
    accountRoutes: ["manager", "member", "provider"],
    path: "notifications",
  },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    accountRoutes: ["manager", "member", "provider"],
    path: "notification-settings",
  },
};
