import type { OutboxEntry } from "@commonkeep/domain/messages/chatRows";
import type { Message } from "@commonkeep/domain/messages/documents";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { applyTimeout } from "../../api/errors";
import { isMessageStored, sendMessage } from "../../api/messages";
import { useServices } from "../../services/useServices";
import { readOutbox, updateOutbox } from "../../storage/outbox";
import { useIsOffline } from "../../stores/sessionStore";
import { useSession } from "../useSession";

/** A Firestore write never rejects for lack of a network, so "Not sent" needs a timeout of its own. */
const SEND_TIMEOUT_MS = 15_000;

export type MessageContent = Pick<Message, "text" | "photoKeys">;

/**
 * The user's unconfirmed messages in one thread, kept across restarts. Each keeps its id, so a retry
 * cannot duplicate it. `createThread` is given while the thread does not exist, and runs before a send.
 */
export function useOutbox(threadId: string, createThread?: () => Promise<unknown>) {
  const { firebase } = useServices();
  const { uid } = useSession();
  const isOffline = useIsOffline();
  const [entries, setEntries] = useState<OutboxEntry[]>([]);
  const threadCreationRef = useRef<Promise<unknown>>(undefined);

  function setStatus(id: string, status: OutboxEntry["status"]): void {
    setEntries((current) =>
      current.map((entry) => (entry.message.id === id ? { ...entry, status } : entry)),
    );
  }

  function discardMessage(id: string): void {
    setEntries((current) => current.filter(({ message }) => message.id !== id));
    updateOutbox(uid, threadId, (messages) => messages.filter((message) => message.id !== id));
  }

  async function writeMessage(message: Message): Promise<void> {
    // Messages that are sent during the creation all wait for the same call, which keeps their order.
    threadCreationRef.current ??= createThread?.().finally(() => {
      threadCreationRef.current = undefined;
    });
    await threadCreationRef.current;
    await sendMessage(firebase, threadId, message);
    // This also runs when the write succeeds after the timeout.
    discardMessage(message.id);
  }

  function deliverMessage(message: Message): void {
    setStatus(message.id, "sending");
    applyTimeout(writeMessage(message), SEND_TIMEOUT_MS).catch(() =>
      setStatus(message.id, "failed"),
    );
  }

  function addMessage(content: MessageContent): void {
    const message = { ...content, id: randomUUID(), senderId: uid, createdAt: new Date() };
    setEntries((current) => [...current, { message, status: "sending" }]);
    updateOutbox(uid, threadId, (messages) => [...messages, message]);
    deliverMessage(message);
  }

  const restoreEntries = useEffectEvent(async () => {
    const messages = await readOutbox(uid, threadId);
    setEntries((current) => [
      ...messages
        .filter(({ id }) => !current.some(({ message }) => message.id === id))
        .map((message) => ({ message, status: "failed" as const })),
      ...current,
    ]);
    if (isOffline) return;
    // The chat or the app may have closed between a write and its confirmation.
    for (const message of messages) {
      if (await isMessageStored(firebase, threadId, message).catch(() => false))
        discardMessage(message.id);
    }
  });
  useEffect(() => void restoreEntries(), [threadId, isOffline]);

  return { entries, addMessage, retryMessage: deliverMessage, discardMessage };
}
