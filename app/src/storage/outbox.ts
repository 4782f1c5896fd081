import type { Message } from "@commonkeep/domain/messages/documents";
import { z } from "zod";
import { readUserValue, removeUserValues, writeUserValue } from "./userStorage";

const messagesSchema = z.array(
  z.object({
    id: z.string(),
    senderId: z.string(),
    text: z.string(),
    photoKeys: z.array(z.string()),
    createdAt: z.date(),
  }),
);

let lastUpdate: Promise<unknown> = Promise.resolve();

function getStorageName(threadId: string): string {
  return `outbox/${threadId}`;
}

async function readMessages(uid: string, threadId: string): Promise<Message[]> {
  return messagesSchema.safeParse(await readUserValue(uid, getStorageName(threadId))).data ?? [];
}

/** Returns a thread's unconfirmed messages, oldest first, after any update that is still queued. */
export async function readOutbox(uid: string, threadId: string): Promise<Message[]> {
  await lastUpdate;
  return readMessages(uid, threadId);
}

/** Updates run one at a time, since each rewrites the whole list. A full disk must not block a send, so it never rejects. */
export function updateOutbox(
  uid: string,
  threadId: string,
  update: (messages: Message[]) => Message[],
): void {
  lastUpdate = lastUpdate
    .then(async () => {
      const messages = update(await readMessages(uid, threadId));
      if (messages.length > 0) await writeUserValue(uid, getStorageName(threadId), messages);
      else await removeUserValues(uid, [getStorageName(threadId)]);
    })
    .catch(() => undefined);
}
