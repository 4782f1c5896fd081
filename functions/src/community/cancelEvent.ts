import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { describeEventPlan, queueEventBroadcast } from "./queueEventBroadcast";
import { recordEventRevision } from "./recordEventRevision";
import { requireSameOrganization } from "./requireSameOrganization";

export function cancelEvent(
  { orgId, eventId, reason }: ParsedInput<"cancelEvent">,
  context: OperationContext,
) {
  return runAction(context, async (action) => {
    const { firestore, transaction, now } = action;
    const [membership, storedEvent] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, context.uid),
      getReference(firestore, "events", eventId),
    );
    const manager = requireManager(membership);
    requireSameOrganization(storedEvent, orgId);
    const existing = requireDocument(storedEvent, `event ${eventId}`);
    if (existing.cancelledAt) return;

    const event = {
      ...existing,
      cancelledAt: now,
      cancelReason: reason,
      revisionCount: existing.revisionCount + 1,
    };
    recordEventRevision(action, event, {
      kind: "cancelled",
      changes: [],
      actorName: manager.displayName,
    });
    queueEventBroadcast(action, event, {
      audience: { kind: "attendees", eventId },
      actorId: context.uid,
      title: `Canceled: ${event.title}`,
      body: reason ?? describeEventPlan(event),
      shouldPush: true,
    });
  });
}
