import type { PushSender } from "@commonkeep/functions/services/pushSender";
import type { Firestore } from "firebase-admin/firestore";
import { info } from "firebase-functions/logger";

/** Logs each send and records it in `devPushes`. */
export function createDevPushSender(firestore: Firestore): PushSender {
  return {
    async send(userIds, title, body, { data }) {
      info("Push", { userIds, title, body });
      await firestore
        .collection("devPushes")
        .add({ userIds, title, body, data, sentAt: new Date() });
    },
  };
}
