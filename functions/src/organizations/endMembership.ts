import type { Organization, Property } from "@commonkeep/domain/organizations/documents";
import { getMembershipReference } from "../core/authorization";
import { getCollection, getReference, readDocuments, readQuery } from "../core/documents";
import { createRefusal } from "../core/refusals";
import type { Action } from "../core/runAction";

/** Reads the properties, of any organization, whose maintenance contact is `userId`. */
export async function readContactProperties({ firestore, transaction }: Action, userId: string) {
  const properties = await readQuery(
    getCollection(firestore, "properties").where("maintenanceContactId", "==", userId),
  );
  // The query runs outside the transaction, so its results are read again inside it.
  return readDocuments(
    transaction,
    ...properties.map(({ id }) => getReference(firestore, "properties", id)),
  );
}

/**
 * Deletes the membership of `userId` and every other access that it gave. `contactProperties` are the
 * results of `readContactProperties`. Refuses with `last_manager`.
 */
export function endMembership(
  { firestore, transaction }: Action,
  organization: Organization,
  userId: string,
  contactProperties: readonly (Property | undefined)[],
): void {
  const { id: orgId, managerIds, applicantId } = organization;
  const remainingManagerIds = managerIds.filter((managerId) => managerId !== userId);
  if (remainingManagerIds.length === 0) {
    throw createRefusal("last_manager", `User ${userId} is the only manager of ${orgId}`);
  }
  transaction.delete(getMembershipReference(firestore, orgId, userId));
  if (!managerIds.includes(userId)) return;

  transaction.update(getReference(firestore, "organizations", orgId), {
    managerIds: remainingManagerIds,
    applicantId: applicantId === userId ? null : applicantId,
  });
  for (const property of contactProperties) {
    if (property?.orgId !== orgId || property.maintenanceContactId !== userId) continue;
    transaction.update(getReference(firestore, "properties", property.id), {
      maintenanceContactId: null,
    });
  }
}
