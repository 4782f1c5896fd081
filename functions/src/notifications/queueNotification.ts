import type { UserNotification } from "@commonkeep/domain/notifications/documents";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";

export interface NotificationDraft extends Omit<
  UserNotification,
  "createdAt" | "readAt" | "pushedAt" | "shouldPush"
> {
  recipientIds: readonly string[];
  /** The user who caused it, who is never notified; null for the system. */
  actorId: string | null;
  /** Defaults to true. */
  shouldPush?: boolean;
}

/**
 * Writes the in-app record for each recipient in the action's transaction; a trigger then pushes it.
 * `draft.id` must be determined by the event (`approved_${requestId}`), and the same transaction must
 * record that the event happened, so that a repeated call does not reach this function again.
 */
export function queueNotification(
  { firestore, transaction, now }: Action,
  { recipientIds, actorId, shouldPush = true, ...fields }: NotificationDraft,
): void {
  for (const recipientId of new Set(recipientIds)) {
    if (recipientId === actorId) continue;
    const reference = getReference(
      getReference(firestore, "users", recipientId),
      "notifications",
      fields.id,
    );
    transaction.set(reference, { ...fields, shouldPush, createdAt: now, readAt: null });
  }
}
