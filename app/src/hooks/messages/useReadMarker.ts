import type { Message, ReadMarker, Thread } from "@commonkeep/domain/messages/documents";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { markThreadRead } from "../../api/messages";
import { useServices } from "../../services/useServices";
import { useNotificationStore } from "../../stores/notificationStore";
import { useIsOffline } from "../../stores/sessionStore";
import { useIsAppActive } from "../useIsAppActive";
import type { LiveResult } from "../useLiveQuery";
import { useSession } from "../useSession";

/** While `thread` is on screen, moves the user's read marker past each message that arrives. */
export function useReadMarker(
  thread: Thread | undefined,
  messages: LiveResult<Message[]>,
  markers: LiveResult<ReadMarker[]>,
): void {
  const { firebase } = useServices();
  const { uid } = useSession();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const visibleThreadId = isFocused && isAppActive ? thread?.id : undefined;

  const isLive = [messages, markers].every(
    ({ status, mirroredAt }) => status === "ready" && mirroredAt === null,
  );
  const incoming = messages.data.find(({ senderId, event }) => !event && senderId !== uid);
  const readAt = markers.data.find(({ id }) => id === uid)?.readAt;
  // With no incoming message in the loaded page, only the server's count knows of older ones.
  const hasUnread = incoming ? !readAt || readAt <= incoming.createdAt : thread?.unreadBy[uid];
  const shouldMark = isLive && !isOffline && hasUnread === true;

  useEffect(() => {
    // After a failure the messages stay unread, and the next visit marks them.
    if (visibleThreadId && shouldMark)
      markThreadRead(firebase, visibleThreadId, uid).catch(() => undefined);
  }, [firebase, uid, visibleThreadId, shouldMark, incoming?.id]);

  useEffect(() => {
    if (!visibleThreadId) return undefined;
    useNotificationStore.setState({ openThreadId: visibleThreadId });
    return () => useNotificationStore.setState({ openThreadId: null });
  }, [visibleThreadId]);
}
