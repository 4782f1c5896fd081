import { useEffect, useEffectEvent } from "react";
import { useArrivingNotification } from "../../hooks/notifications/useArrivingNotification";
import { useAttachPushToken } from "../../hooks/notifications/useAttachPushToken";
import { useNotificationRouting } from "../../hooks/notifications/useNotificationRouting";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { useSession } from "../../hooks/useSession";
import { openNotification } from "../../stores/notificationStore";
import { useIsOffline } from "../../stores/sessionStore";
import { NotificationBanner } from "./NotificationBanner";

/** Lives beside the navigator: keeps the push token current, routes taps and shows the in-app banner. */
export function NotificationListener() {
  const { uid } = useSession();
  const { notification, dismiss } = useArrivingNotification();
  useNotificationRouting();

  // The token can rotate, and the permission can be granted in Settings, while the app is in the background.
  const isActive = useIsAppActive();
  const isOffline = useIsOffline();
  const attachPushToken = useEffectEvent(useAttachPushToken());
  useEffect(() => {
    if (isActive && !isOffline) void attachPushToken();
  }, [isActive, isOffline]);

  if (!notification) return null;
  const { id, orgId, target } = notification;
  return (
    <NotificationBanner
      key={id}
      notification={notification}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        openNotification({ userId: uid, orgId, target, unreadIds: [id] });
      }}
    />
  );
}
