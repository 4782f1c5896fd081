import type { ParsedInput } from "@commonkeep/domain/operations";
import { buildMembership } from "@commonkeep/domain/organizations/memberships";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";

/** Sets where a member or manager lives. Only a manager may have no unit. */
export function updateMembershipUnit(
  { orgId, userId, propertyId, unit }: ParsedInput<"updateMembershipUnit">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  return runAction(context, async ({ transaction }) => {
    const reference = getMembershipReference(firestore, orgId, userId);
    const [callerMembership, storedMembership, property] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, uid),
      reference,
      ...(propertyId ? [getReference(firestore, "properties", propertyId)] : []),
    );
    requireManager(callerMembership);
    const membership = requireDocument(storedMembership, `membership of user ${userId}`);
    if (propertyId && property?.orgId !== orgId) {
      throw createRefusal("forbidden", `Property ${propertyId} is not in organization ${orgId}`);
    }
    if (!propertyId && membership.role === "member") {
      throw createRefusal("invalid_input", "propertyId and unit are required for a member");
    }
    transaction.set(reference, buildMembership({ ...membership, propertyId, unit }));
  });
}
