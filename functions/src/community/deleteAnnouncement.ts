import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { requireSameOrganization } from "./requireSameOrganization";

export function deleteAnnouncement(
  { orgId, announcementId }: ParsedInput<"deleteAnnouncement">,
  context: OperationContext,
) {
  return runAction(context, async ({ firestore, transaction }) => {
    const reference = getReference(firestore, "announcements", announcementId);
    const [membership, announcement] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, context.uid),
      reference,
    );
    requireManager(membership);
    requireSameOrganization(announcement, orgId);
    if (announcement) transaction.delete(reference);
  });
}
