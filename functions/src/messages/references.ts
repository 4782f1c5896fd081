import type { Firestore } from "firebase-admin/firestore";
import { getCollection, getReference } from "../core/documents";

export function getMessageCollection(firestore: Firestore, threadId: string) {
  return getCollection(getReference(firestore, "threads", threadId), "messages");
}

export function getReadMarkerReference(firestore: Firestore, threadId: string, userId: string) {
  return getReference(getReference(firestore, "threads", threadId), "readMarkers", userId);
}

/** A client chooses `messageId`, so it is unique only within its thread. */
export function getMessageNotificationId(threadId: string, messageId: string): string {
  return `message_${threadId}_${messageId}`;
}
