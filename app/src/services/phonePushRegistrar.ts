import {
  PUSH_CHANNEL_IDS,
  pushDataSchema,
  type PushData,
} from "@commonkeep/domain/notifications/pushData";
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../i18n/i18n";
import type { PushRegistrar } from "./pushRegistrar";

/** Android shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(PUSH_CHANNEL_IDS.emergency, {
    name: i18n.t("notifications:channels.emergency"),
    importance: AndroidImportance.MAX,
  });
  await setNotificationChannelAsync(PUSH_CHANNEL_IDS.standard, {
    name: i18n.t("notifications:channels.standard"),
    importance: AndroidImportance.HIGH,
  });
}

/** The custom keys of a push that did not pass through Expo's service are in the platform's raw payload. */
function readPushData({ notification }: NotificationResponse): PushData | undefined {
  const { content, trigger } = notification.request;
  const rawPush = trigger && "type" in trigger && trigger.type === "push" ? trigger : undefined;
  const fields = { ...rawPush?.payload, ...rawPush?.remoteMessage?.data, ...content.data };
  return pushDataSchema.safeParse(fields).data;
}

/** No notification handler is set, so a push that arrives in the foreground yields to the in-app banner. */
export const phonePushRegistrar: PushRegistrar = {
  permission: {
    getState: getPermissionsAsync,
    async request() {
      await createChannels();
      return requestPermissionsAsync();
    },
  },

  async register() {
    try {
      await createChannels();
      const { type, data } = await getDevicePushTokenAsync();
      return { token: String(data), platform: type === "ios" ? "ios" : "android" };
    } catch {
      // Expo Go on Android, and a phone without Google Play services or a network, have no token.
      return null;
    }
  },

  unregister: unregisterForNotificationsAsync,

  subscribeToTaps(onTap) {
    function handleResponse(response: NotificationResponse | null) {
      if (!response) return;
      clearLastNotificationResponse();
      const data = readPushData(response);
      if (data) onTap(data);
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
