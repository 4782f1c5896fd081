import type { PushSender } from "@commonkeep/functions/services/pushSender";
import type { Firestore } from "firebase-admin/firestore";

export function createFakePushSender(_firestore: Firestore): PushSender {
  return {};
}
