import {
  PROVIDER_SUMMARY_ID,
  SYSTEM_SENDER_ID,
  type Thread,
} from "@commonkeep/domain/messages/documents";
import { buildMessagePreview } from "@commonkeep/domain/messages/messagePreview";
import { FieldValue, type Firestore, type Timestamp } from "firebase-admin/firestore";
import { getReference, readQuery } from "../core/documents";
import { isWriteConflict } from "../core/isWriteConflict";
import { getMessageCollection, getReadMarkerReference } from "./references";

const MAX_ATTEMPT_COUNT = 10;

async function countUnreadMessages(firestore: Firestore, threadId: string, userId: string) {
  const marker = await getReadMarkerReference(firestore, threadId, userId).get();
  // `get` returns the stored timestamp, with the microseconds that a `Date` would lose.
  const readAt: Timestamp | undefined = marker.get("readAt");
  const query = getMessageCollection(firestore, threadId)
    .where("createdAt", ">", readAt ?? new Date(0))
    .where("senderId", "not-in", [userId, SYSTEM_SENDER_ID])
    .orderBy("createdAt", "desc");
  return (await query.count().get()).data().count;
}

async function readLastMessage(firestore: Firestore, threadId: string) {
  const [message] = await readQuery(
    getMessageCollection(firestore, threadId)
      .where("senderId", "!=", SYSTEM_SENDER_ID)
      .orderBy("createdAt", "desc")
      .limit(1),
  );
  return message ? buildMessagePreview(message) : null;
}

function getLastActivityTime({ lastMessage, lastJobEvent, updatedAt }: Thread): Date {
  if (!lastMessage) return updatedAt;
  return lastJobEvent && lastJobEvent.createdAt > lastMessage.createdAt
    ? lastJobEvent.createdAt
    : lastMessage.createdAt;
}

/** Counts, and writes the result unless the thread has changed since `lastUpdateTime`. */
async function writeCounts(firestore: Firestore, thread: Thread, lastUpdateTime: Timestamp) {
  const [lastMessage, countEntries] = await Promise.all([
    readLastMessage(firestore, thread.id),
    Promise.all(
      thread.participantIds.map(
        async (userId) =>
          [userId, await countUnreadMessages(firestore, thread.id, userId)] as const,
      ),
    ),
  ]);
  const unreadCounts = Object.fromEntries(countEntries);
  const unreadEntries = countEntries.filter(([, count]) => count > 0);

  const batch = firestore.batch();
  batch.update(
    getReference(firestore, "threads", thread.id),
    {
      lastMessage,
      updatedAt: getLastActivityTime({ ...thread, lastMessage }),
      unreadCounts,
      unreadBy: Object.fromEntries(unreadEntries.map(([userId]) => [userId, true as const])),
      recountVersion: thread.recountVersion + 1,
    },
    { lastUpdateTime },
  );
  for (const userId of Object.keys({ ...thread.unreadCounts, ...unreadCounts })) {
    const count = unreadCounts[userId] ?? 0;
    if (count === (thread.unreadCounts[userId] ?? 0)) continue;
    const summaryId = userId === thread.providerId ? PROVIDER_SUMMARY_ID : thread.orgId;
    batch.set(
      getReference(getReference(firestore, "users", userId), "unreadSummaries", summaryId),
      { countsByThreadId: { [thread.id]: count > 0 ? count : FieldValue.delete() } },
      { merge: true },
    );
  }
  await batch.commit();
}

/**
 * Recomputes a thread's last message and unread counts from its messages and read markers. The write
 * is a compare-and-set, so it takes no lock and an older recount never overwrites a newer one.
 */
export async function recountThread(firestore: Firestore, threadId: string): Promise<void> {
  let firstSeenVersion: number | undefined;
  for (let attemptNumber = 1; ; attemptNumber++) {
    const snapshot = await getReference(firestore, "threads", threadId).get();
    const thread = snapshot.data();
    if (!thread || !snapshot.updateTime) return;
    firstSeenVersion ??= thread.recountVersion;
    // The second recount after `firstSeenVersion` began after this call did, so it has done this call's work.
    if (thread.recountVersion >= firstSeenVersion + 2) return;
    try {
      return await writeCounts(firestore, thread, snapshot.updateTime);
    } catch (error) {
      if (!isWriteConflict(error) || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
