import type { PushSender } from "@commonkeep/functions/services/pushSender";
import type { Firestore } from "firebase-admin/firestore";

export function createDevPushSender(_firestore: Firestore): PushSender {
  return {};
}
