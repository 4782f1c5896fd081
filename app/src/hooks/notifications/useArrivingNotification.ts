import { isKindEnabled, type UserNotification } from "@commonkeep/domain/notifications/documents";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { selectUnreadNotifications } from "../../api/notifications";
import { useNotificationStore } from "../../stores/notificationStore";
import { useLiveQuery } from "../useLiveQuery";
import { useSession } from "../useSession";

/** An older arrival is a backlog after a reconnect, or a page that moved up; the bell shows those. */
const MAX_ARRIVAL_AGE_MS = 120_000;

/** Returns the notification that the in-app banner shows: one that arrived while the app was open and is still unread. */
export function useArrivingNotification() {
  const { uid, user } = useSession();
  const { status, mirroredAt, data } = useLiveQuery(selectUnreadNotifications(uid));
  const isLive = status === "ready" && mirroredAt === null;
  const [arrival, setArrival] = useState<UserNotification | null>(null);
  /** The time of the newest notification seen; undefined until the first server result. */
  const newestSeenMsRef = useRef<number>(undefined);

  function isAlerting({ kind, shouldPush, target, createdAt }: UserNotification): boolean {
    return (
      shouldPush &&
      isKindEnabled(user ?? {}, kind) &&
      target.id !== useNotificationStore.getState().openThreadId &&
      Date.now() - createdAt.getTime() < MAX_ARRIVAL_AGE_MS
    );
  }

  const handleResult = useEffectEvent((notifications: UserNotification[]) => {
    const newestSeenMs = newestSeenMsRef.current;
    newestSeenMsRef.current = Math.max(
      newestSeenMs ?? 0,
      notifications[0]?.createdAt.getTime() ?? 0,
    );
    if (newestSeenMs === undefined) return;
    const arrivals = notifications.filter(
      (notification) => notification.createdAt.getTime() > newestSeenMs && isAlerting(notification),
    );
    // An emergency stays until it is opened or dismissed; only another emergency replaces it.
    const emergency = [...arrivals, ...notifications.filter(({ id }) => id === arrival?.id)].find(
      ({ kind }) => kind === "emergency",
    );
    const nextArrival = emergency ?? arrivals[0];
    if (nextArrival) setArrival(nextArrival);
  });
  useEffect(() => {
    if (isLive) handleResult(data);
  }, [isLive, data]);

  const isUnread = data.some(({ id }) => id === arrival?.id);
  return { notification: isUnread ? arrival : null, dismiss: () => setArrival(null) };
}
