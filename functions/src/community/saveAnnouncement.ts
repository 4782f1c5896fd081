import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { queueBroadcast } from "./queueBroadcast";
import { requireSameOrganization } from "./requireSameOrganization";

/** Posts or edits an announcement. An edit notifies only with a new `resendId`, or when it first sets `pushed`. */
export function saveAnnouncement(
  input: ParsedInput<"saveAnnouncement">,
  context: OperationContext,
) {
  const { orgId, announcementId, title, body, pinned, resendId } = input;
  const propertyId = input.propertyId ?? null;
  const shouldPush = input.pushed || Boolean(resendId);
  // Each kind of delivery has an id of its own, so a repeated call finds its broadcast already there.
  const broadcastId = `announcement_${announcementId}_${resendId ?? (shouldPush ? "pushed" : "posted")}`;

  return runAction(context, async (action) => {
    const { firestore, transaction, now } = action;
    const reference = getReference(firestore, "announcements", announcementId);
    const [membership, existing, existingBroadcast, property] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, context.uid),
      reference,
      getReference(firestore, "broadcasts", broadcastId),
      ...(propertyId ? [getReference(firestore, "properties", propertyId)] : []),
    );
    const manager = requireManager(membership);
    requireSameOrganization(existing, orgId);
    if (propertyId)
      requireSameOrganization(requireDocument(property, `property ${propertyId}`), orgId);

    const isTextEdited = existing && (existing.title !== title || existing.body !== body);
    transaction.set(reference, {
      id: announcementId,
      orgId,
      audience: propertyId ?? orgId,
      propertyName: property?.name ?? null,
      title,
      body,
      pinned,
      pushed: shouldPush || (existing?.pushed ?? false),
      authorName: existing?.authorName ?? manager.displayName,
      recipientCount: existing?.recipientCount ?? null,
      createdAt: existing?.createdAt ?? now,
      editedAt: isTextEdited ? now : (existing?.editedAt ?? null),
    });

    const isDeliveryRequested = !existing || resendId || (shouldPush && !existing.pushed);
    if (isDeliveryRequested && !existingBroadcast) {
      queueBroadcast(action, {
        id: broadcastId,
        orgId,
        target: { type: "announcement", id: announcementId },
        audience: { kind: "memberships", propertyId },
        actorId: context.uid,
        title: isTextEdited ? `Updated: ${title}` : title,
        body,
        shouldPush,
      });
    }
    return { announcementId };
  });
}
