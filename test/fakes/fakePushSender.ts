import type { PushSender } from "@commonkeep/functions/services/pushSender";
import type { Firestore } from "firebase-admin/firestore";

/** Records each send in Firestore, which the test and the emulated functions share. */
export function createFakePushSender(firestore: Firestore): PushSender {
  return {
    async send(userIds, title, body, options) {
      await firestore.collection("fakePushes").add({ userIds, title, body, ...options });
    },
  };
}

export async function listPushes(firestore: Firestore, userId: string) {
  const query = firestore.collection("fakePushes").where("userIds", "array-contains", userId);
  return (await query.get()).docs.map((document) => document.data());
}
