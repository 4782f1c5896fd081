import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import type { Action } from "../core/runAction";

/**
 * Reads an inspection, and refuses unless `uid` manages its organization. `currentMemberIds` omits
 * those of its `memberIds` who have left the organization.
 */
export async function readManagedInspection(
  { firestore, transaction }: Action,
  inspectionId: string,
  uid: string,
) {
  const reference = getReference(firestore, "inspections", inspectionId);
  const inspection = await readRequiredDocument(transaction, reference);
  const [membership, ...occupantMemberships] = await readDocuments(
    transaction,
    getMembershipReference(firestore, inspection.orgId, uid),
    ...inspection.memberIds.map((id) => getMembershipReference(firestore, inspection.orgId, id)),
  );
  return {
    reference,
    inspection,
    manager: requireManager(membership),
    currentMemberIds: occupantMemberships.flatMap((occupant) => occupant?.userId ?? []),
  };
}
