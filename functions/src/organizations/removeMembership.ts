import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { endMembership, readContactProperties } from "./endMembership";

/** A manager removes anyone; anyone removes themselves. */
export async function removeMembership(
  { orgId, userId }: ParsedInput<"removeMembership">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  const isVoluntary = userId === uid;
  const userReference = getReference(firestore, "users", userId);

  await runAction(context, async (action) => {
    const [callerMembership, membership, organization, user] = await readDocuments(
      action.transaction,
      getMembershipReference(firestore, orgId, uid),
      getMembershipReference(firestore, orgId, userId),
      getReference(firestore, "organizations", orgId),
      userReference,
    );
    const isOwnMembership = isVoluntary && Boolean(membership ?? user?.removals?.[orgId]);
    if (!isOwnMembership) requireManager(callerMembership);
    if (!membership || !organization) return;

    const contactProperties =
      membership.role === "manager" ? await readContactProperties(action, userId) : [];
    endMembership(action, organization, userId, contactProperties);
    const removal = {
      orgName: organization.name,
      role: membership.role,
      removedAt: action.now,
      isVoluntary,
    };
    if (user) {
      action.transaction.update(userReference, {
        removals: { ...user.removals, [orgId]: removal },
        ...(user.applicationOrgId === orgId && { applicationOrgId: null }),
      });
    }
  });
}
