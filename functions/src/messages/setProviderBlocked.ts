import { getProviderRelationId } from "@commonkeep/domain/dispatch/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";

/** Sets the caller's side of the block. The `closeThreadsOnBlock` trigger then updates the threads. */
export function setProviderBlocked(
  { orgId, providerId, isBlocked }: ParsedInput<"setProviderBlocked">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async ({ firestore, transaction }) => {
    const id = getProviderRelationId(orgId, providerId);
    const reference = getReference(firestore, "providerRelations", id);
    const [relation, membership, organization, profile] = await readDocuments(
      transaction,
      reference,
      getMembershipReference(firestore, orgId, context.uid),
      getReference(firestore, "organizations", orgId),
      getReference(firestore, "providerProfiles", providerId),
    );
    const isProvider = context.uid === providerId;
    if (!isProvider) requireManager(membership);

    transaction.set(reference, {
      id,
      orgId,
      providerId,
      isPreferred: false,
      isBlockedByOrganization: false,
      isBlockedByProvider: false,
      ...relation,
      orgName: requireDocument(organization, `organization ${orgId}`).name,
      businessName: requireDocument(profile ?? relation, `provider ${providerId}`).businessName,
      [isProvider ? "isBlockedByProvider" : "isBlockedByOrganization"]: isBlocked,
    });
  });
}
