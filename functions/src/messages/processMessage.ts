import type { Message } from "@commonkeep/domain/messages/documents";
import { getReference, readDocuments } from "../core/documents";
import type { Trigger } from "../core/types";
import { notifyParticipants } from "./notifyParticipants";
import { recountThread } from "./recountThread";
import { getMessageCollection } from "./references";
import { syncThread } from "./syncThreads";

const FINAL_EVENT_TYPES: string[] = ["paid", "cancelled", "voided"];

/** Updates the thread's preview and unread counts, and notifies the other participants. */
export const processMessage: Trigger = {
  document: "threads/{threadId}/messages/{messageId}",
  eventType: "created",
  async run({ params: { threadId, messageId }, after }, context) {
    if (!threadId || !messageId) return;
    const { firestore } = context;
    const { event } = after as Message;
    if (event) {
      // A block closes the thread only once the job is finished.
      if (FINAL_EVENT_TYPES.includes(event.type)) await syncThread(context, threadId);
      return;
    }
    const [thread, message] = await readDocuments(
      firestore,
      getReference(firestore, "threads", threadId),
      getMessageCollection(firestore, threadId).doc(messageId),
    );
    if (!thread || !message || message.isRemoved) return;
    await Promise.all([
      recountThread(firestore, threadId),
      notifyParticipants(context, thread, message),
    ]);
  },
};
