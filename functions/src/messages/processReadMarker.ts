import type { ReadMarker } from "@commonkeep/domain/messages/documents";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection, getReference, readPages } from "../core/documents";
import type { Trigger } from "../core/types";
import { recountThread } from "./recountThread";

async function markNotificationsRead(firestore: Firestore, threadId: string, marker: ReadMarker) {
  const notifications = getCollection(getReference(firestore, "users", marker.id), "notifications");
  const query = notifications.where("target.id", "==", threadId).where("readAt", "==", null);
  for await (const page of readPages(query)) {
    const batch = firestore.batch();
    for (const { id, createdAt } of page) {
      if (createdAt <= marker.readAt)
        batch.update(notifications.doc(id), { readAt: marker.readAt });
    }
    await batch.commit();
  }
}

/** Updates the unread counts, and marks the notifications of the messages that were read. */
export const processReadMarker: Trigger = {
  document: "threads/{threadId}/readMarkers/{userId}",
  eventType: "written",
  async run({ params: { threadId, userId }, after }, { firestore }) {
    if (!threadId || !userId || !after) return;
    await Promise.all([
      recountThread(firestore, threadId),
      markNotificationsRead(firestore, threadId, { ...(after as ReadMarker), id: userId }),
    ]);
  },
};
