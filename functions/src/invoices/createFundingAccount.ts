import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import type { OperationContext } from "../core/types";
import { fetchGatewayAccount } from "./fetchGatewayAccount";

/** Creates the account that an organization pays from, or refreshes its readiness. */
export async function createFundingAccount(
  { orgId }: ParsedInput<"createFundingAccount">,
  context: OperationContext,
) {
  const { firestore, uid } = context;
  const reference = getReference(firestore, "fundingAccounts", orgId);
  const [membership, organization, fundingAccount] = await readDocuments(
    firestore,
    getMembershipReference(firestore, orgId, uid),
    getReference(firestore, "organizations", orgId),
    reference,
  );
  requireManager(membership);
  const { name } = requireDocument(organization, `organization ${orgId}`);

  const { accountId, isReady, onboardingUrl, displayName } = await fetchGatewayAccount(
    context,
    fundingAccount?.accountId ?? null,
    { kind: "funding", ownerId: orgId, name },
  );
  await reference.set({
    id: orgId,
    orgId,
    accountId,
    displayName: displayName ?? null,
    fundingReady: isReady,
  });
  return { fundingReady: isReady, ...(onboardingUrl && { onboardingUrl }) };
}
