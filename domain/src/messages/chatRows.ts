import { DateTime } from "luxon";
import type { Message, ReadMarker, Thread } from "./documents";

const GROUP_INTERVAL_MS = 3 * 60_000;

export type DeliveryStatus = "sending" | "failed" | "sent" | "read";

/** A message that the server has not confirmed. Its `createdAt` is from the phone's clock. */
export interface OutboxEntry {
  message: Message;
  status: "sending" | "failed";
}

export interface ChatRow {
  message: Message;
  /** Null unless the message is the reader's own. */
  deliveryStatus: DeliveryStatus | null;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

type Item = Pick<ChatRow, "message" | "deliveryStatus">;

function getDayStartMs({ message }: Item): number {
  return DateTime.fromJSDate(message.createdAt).startOf("day").toMillis();
}

function isSameGroup(older: Item | undefined, newer: Item | undefined): boolean {
  if (!older || !newer || older.message.event) return false;
  const intervalMs = newer.message.createdAt.getTime() - older.message.createdAt.getTime();
  return (
    older.message.senderId === newer.message.senderId &&
    Math.abs(intervalMs) <= GROUP_INTERVAL_MS &&
    getDayStartMs(older) === getDayStartMs(newer) &&
    older.deliveryStatus !== "failed" &&
    newer.deliveryStatus !== "failed"
  );
}

/** Returns how far the other side has read. A colleague of the sender is not the other side. */
export function getOtherSideReadAt(
  thread: Pick<Thread, "memberId" | "providerId">,
  markers: readonly ReadMarker[],
  uid: string,
): Date | undefined {
  const counterpartId = thread.memberId ?? thread.providerId;
  const times = markers
    .filter(({ id }) => (uid === counterpartId ? id !== uid : id === counterpartId))
    .map(({ readAt }) => readAt.getTime());
  return times.length > 0 ? new Date(Math.max(...times)) : undefined;
}

interface ChatRowInput {
  /** Newest first, in the server's order, which is kept. It may repeat messages of `outbox`. */
  messages: readonly Message[];
  /** Oldest first. */
  outbox: readonly OutboxEntry[];
  uid: string;
  otherSideReadAt: Date | undefined;
}

/** Returns the rows of a chat, newest first, with each message once. */
export function buildChatRows({ messages, outbox, uid, otherSideReadAt }: ChatRowInput): ChatRow[] {
  function getDeliveryStatus({ senderId, createdAt }: Message): DeliveryStatus | null {
    if (senderId !== uid) return null;
    // Within one millisecond the order is unknown, so a tie is not read.
    return otherSideReadAt && otherSideReadAt > createdAt ? "read" : "sent";
  }

  const outboxIds = new Set(outbox.map(({ message }) => message.id));
  const items: Item[] = [
    ...outbox.map(({ message, status }) => ({ message, deliveryStatus: status })).reverse(),
    ...messages
      .filter(({ id }) => !outboxIds.has(id))
      .map((message) => ({ message, deliveryStatus: getDeliveryStatus(message) })),
  ];
  return items.map((item, index) => {
    const older = items[index + 1];
    return {
      ...item,
      startsDay: !older || getDayStartMs(item) > getDayStartMs(older),
      startsGroup: !isSameGroup(older, item),
      endsGroup: !isSameGroup(item, items[index - 1]),
    };
  });
}
