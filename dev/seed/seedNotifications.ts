import { getCollection, getReference, readQuery } from "@commonkeep/functions/core/documents";
import { TEST_LOGINS } from "../logins";
import type { SeedContext } from "./seedContext";

const UNREAD_COUNT = 3;

/** Marks all but each login's newest notifications as read, as someone who uses the app would have. */
export async function seedNotifications({ firestore }: SeedContext): Promise<void> {
  const writer = firestore.bulkWriter();
  for (const uid of Object.keys(TEST_LOGINS)) {
    const notifications = getCollection(getReference(firestore, "users", uid), "notifications");
    const unread = await readQuery(
      notifications.where("readAt", "==", null).orderBy("createdAt", "desc"),
    );
    for (const { id, createdAt } of unread.slice(UNREAD_COUNT))
      void writer.update(notifications.doc(id), { readAt: createdAt });
  }
  await writer.close();
}
