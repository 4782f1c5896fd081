import type { Broadcast } from "@commonkeep/domain/community/documents";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext, Trigger } from "../core/types";
import { queueNotification } from "../notifications/queueNotification";
import { readRecipientPage } from "./readRecipientPage";

/** Notifies the page after `broadcast.cursor` and moves the cursor in one transaction. Returns the new progress. */
async function deliverNextPage(context: ServerContext, broadcast: Broadcast) {
  const { id, orgId, target, actorId, title, body, shouldPush } = broadcast;
  const { recipientIds, nextCursor } = await readRecipientPage(context.firestore, broadcast);

  return runAction(context, async (action) => {
    const { firestore, transaction } = action;
    const reference = getReference(firestore, "broadcasts", id);
    const announcementReferences =
      target.type === "announcement" ? [getReference(firestore, "announcements", target.id)] : [];
    const [stored, announcement] = await readDocuments(
      transaction,
      reference,
      ...announcementReferences,
    );
    // A concurrent run of the trigger has delivered this page.
    if (!stored || stored.isComplete || stored.cursor !== broadcast.cursor) return stored;

    const isWithdrawn = target.type === "announcement" && !announcement;
    if (isWithdrawn) {
      transaction.update(reference, { isComplete: true });
      return { ...stored, isComplete: true };
    }

    const notification = { id, orgId, kind: "community", title, body, target, shouldPush } as const;
    queueNotification(action, { ...notification, recipientIds, actorId });
    const progress = {
      cursor: nextCursor,
      recipientCount: stored.recipientCount + recipientIds.length,
      isComplete: nextCursor === null,
    };
    transaction.update(reference, progress);
    if (progress.isComplete && announcement) {
      transaction.update(getReference(firestore, "announcements", announcement.id), {
        recipientCount: progress.recipientCount,
      });
    }
    return { ...stored, ...progress };
  });
}

/** Delivers a broadcast page by page. A repeated or retried run resumes at the stored cursor. */
export const deliverBroadcast: Trigger = {
  document: "broadcasts/{broadcastId}",
  eventType: "created",
  async run({ params: { broadcastId = "" } }, context) {
    let [broadcast] = await readDocuments(
      context.firestore,
      getReference(context.firestore, "broadcasts", broadcastId),
    );
    while (broadcast && !broadcast.isComplete) {
      broadcast = await deliverNextPage(context, broadcast);
    }
  },
};
