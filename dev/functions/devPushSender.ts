import type { PushSender } from "@commonkeep/functions/services/pushSender";
import type { Firestore } from "firebase-admin/firestore";
import { info } from "firebase-functions/logger";

/** Logs each send, without its text, and records it in `devPushes`. */
export function createDevPushSender(firestore: Firestore): PushSender {
  return {
    async send(userIds, title, body, { data }) {
      info("Push", { userIds, notificationId: data.notificationId });
      await firestore
        .collection("devPushes")
        .add({ userIds, title, body, data, sentAt: new Date() });
    },
  };
}
