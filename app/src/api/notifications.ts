import type { NotificationKind } from "@commonkeep/domain/notifications/documents";
import { doc, serverTimestamp, updateDoc, writeBatch } from "firebase/firestore";
import type { FirebaseClient } from "./client";
import { applyTimeout } from "./errors";
import { fetchDocuments } from "./firestoreReads";
import { defineQuery } from "./queries";

/** The bell and the banner listen to this many unread notifications on every screen. */
const UNREAD_PAGE_SIZE = 5;
const BATCH_SIZE = 200;
const WRITE_TIMEOUT_MS = 15_000;

export function selectNotifications(uid: string) {
  return defineQuery("notifications", {
    parentPath: `users/${uid}`,
    orderBy: [["createdAt", "desc"]],
  });
}

export function selectUnreadNotifications(uid: string, pageSize = UNREAD_PAGE_SIZE) {
  return defineQuery("notifications", {
    parentPath: `users/${uid}`,
    where: [["readAt", "==", null]],
    orderBy: [["createdAt", "desc"]],
    pageSize,
  });
}

export function markNotificationsRead({ firestore }: FirebaseClient, uid: string, ids: string[]) {
  const batch = writeBatch(firestore);
  for (const id of ids)
    batch.update(doc(firestore, "users", uid, "notifications", id), { readAt: serverTimestamp() });
  return applyTimeout(batch.commit(), WRITE_TIMEOUT_MS);
}

/** Marks every unread notification, not only the loaded ones. */
export async function markAllNotificationsRead(client: FirebaseClient, uid: string): Promise<void> {
  let ids: string[];
  do {
    const page = await fetchDocuments(client, selectUnreadNotifications(uid, BATCH_SIZE));
    ids = page.map(({ id }) => id);
    await markNotificationsRead(client, uid, ids);
  } while (ids.length === BATCH_SIZE);
}

export function setKindEnabled(
  { firestore }: FirebaseClient,
  uid: string,
  kind: Exclude<NotificationKind, "emergency">,
  isEnabled: boolean,
) {
  return updateDoc(doc(firestore, "users", uid), { [`notificationSettings.${kind}`]: isEnabled });
}
