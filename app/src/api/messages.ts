import type { Message, Thread } from "@commonkeep/domain/messages/documents";
import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  waitForPendingWrites,
} from "firebase/firestore";
import type { FirebaseClient } from "./client";
import { getErrorReason } from "./errors";
import { defineDocument, defineQuery, type Filter } from "./queries";

type OutgoingMessage = Pick<Message, "id" | "senderId" | "text" | "photoKeys">;

interface ThreadFilter {
  kind?: Thread["kind"];
  isUnreadOnly?: boolean;
  /** From `parseSearchText`. */
  searchPrefixes?: string[];
}

/**
 * The threads of `uid` in `orgId`, or with no `orgId` those of a provider. Ordering a filter on a map
 * key would need an index per key, so search and unread results are unordered: the caller sorts them.
 */
export function selectThreads(
  uid: string,
  orgId: string | undefined,
  { kind, isUnreadOnly, searchPrefixes = [] }: ThreadFilter = {},
) {
  type ThreadField = keyof Thread | `${keyof Thread}.${string}`;
  const where: Filter<ThreadField>[] = orgId
    ? [
        ["orgId", "==", orgId],
        ["participantIds", "array-contains", uid],
      ]
    : [["providerId", "==", uid]];
  if (kind) where.push(["kind", "==", kind]);
  if (isUnreadOnly) where.push([`unreadBy.${uid}`, "==", true]);
  for (const prefix of searchPrefixes) where.push([`searchPrefixes.${prefix}`, "==", true]);
  const canOrder = !isUnreadOnly && searchPrefixes.length === 0;
  return defineQuery("threads", { where, orderBy: canOrder ? [["updatedAt", "desc"]] : [] });
}

export function selectThread(threadId: string) {
  return defineDocument("threads", threadId);
}

/** Newest first. The server's order is kept as it is, since a `Date` is too coarse to sort by. */
export function selectMessages(threadId: string) {
  return defineQuery("messages", {
    parentPath: `threads/${threadId}`,
    orderBy: [["createdAt", "desc"]],
  });
}

export function selectReadMarkers(threadId: string) {
  return defineQuery("readMarkers", {
    parentPath: `threads/${threadId}`,
    orderBy: [["readAt", "desc"]],
  });
}

export function selectUnreadSummary(uid: string, summaryId: string) {
  return defineDocument("unreadSummaries", summaryId, `users/${uid}`);
}

/** Returns whether the server holds `message`, once every write that this client has queued is settled. */
export async function isMessageStored(
  { firestore }: FirebaseClient,
  threadId: string,
  { id, senderId }: OutgoingMessage,
): Promise<boolean> {
  await waitForPendingWrites(firestore);
  const snapshot = await getDocFromServer(doc(firestore, "threads", threadId, "messages", id));
  return !snapshot.metadata.hasPendingWrites && snapshot.get("senderId") === senderId;
}

/** Safe to repeat: the rules deny a second write of the same id, which then counts as success. */
export async function sendMessage(
  client: FirebaseClient,
  threadId: string,
  message: OutgoingMessage,
): Promise<void> {
  const { id, senderId, text, photoKeys } = message;
  const reference = doc(client.firestore, "threads", threadId, "messages", id);
  try {
    await setDoc(reference, { senderId, text, photoKeys, createdAt: serverTimestamp() });
  } catch (error) {
    const isDenied = getErrorReason(error) === "permission-denied";
    if (!isDenied || !(await isMessageStored(client, threadId, message))) throw error;
  }
}

export function markThreadRead({ firestore }: FirebaseClient, threadId: string, uid: string) {
  const reference = doc(firestore, "threads", threadId, "readMarkers", uid);
  return setDoc(reference, { readAt: serverTimestamp() });
}
