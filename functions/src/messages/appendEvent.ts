import { SYSTEM_SENDER_ID, type Message } from "@commonkeep/domain/messages/documents";
import type { Action } from "../core/runAction";
import { getMessageCollection } from "./references";

/** Adds `event` to the stream of a thread. It reads nothing. */
export function appendEvent(
  { firestore, transaction, now }: Action,
  threadId: string,
  actorId: string | null,
  event: NonNullable<Message["event"]>,
): void {
  const reference = getMessageCollection(firestore, threadId).doc();
  transaction.create(reference, {
    id: reference.id,
    senderId: SYSTEM_SENDER_ID,
    text: "",
    photoKeys: [],
    createdAt: now,
    actorId,
    event,
  });
}
