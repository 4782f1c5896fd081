import { buildChatRows, getOtherSideReadAt } from "@commonkeep/domain/messages/chatRows";
import type { Thread } from "@commonkeep/domain/messages/documents";
import { useMemo } from "react";
import { selectMessages, selectReadMarkers } from "../../api/messages";
import { useLiveQuery } from "../useLiveQuery";
import { useSession } from "../useSession";
import { useOutbox } from "./useOutbox";
import { useReadMarker } from "./useReadMarker";

export interface ChatSource {
  threadId: string;
  /** Undefined while the thread does not exist; the first send then calls `createThread`. */
  thread: Thread | undefined;
  createThread?(): Promise<unknown>;
}

/** The live rows of one chat, and its outbox. It marks what it shows as read. */
export function useChat({ threadId, thread, createThread }: ChatSource) {
  const { uid } = useSession();
  const messages = useLiveQuery(thread ? selectMessages(threadId) : null);
  const markers = useLiveQuery(thread ? selectReadMarkers(threadId) : null);
  const { entries, ...outboxActions } = useOutbox(threadId, thread ? undefined : createThread);
  useReadMarker(thread, messages, markers);

  const rows = useMemo(
    () =>
      buildChatRows({
        messages: messages.data,
        outbox: entries,
        uid,
        otherSideReadAt: thread && getOtherSideReadAt(thread, markers.data, uid),
      }),
    [messages.data, entries, uid, thread, markers.data],
  );
  return { query: { ...messages, data: rows }, ...outboxActions };
}
