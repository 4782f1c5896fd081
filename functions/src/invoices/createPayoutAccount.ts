import type { ParsedInput } from "@commonkeep/domain/operations";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal } from "../core/refusals";
import type { OperationContext } from "../core/types";
import { fetchGatewayAccount } from "./fetchGatewayAccount";

/** Creates the caller's payout account, or refreshes its readiness. */
export async function createPayoutAccount(
  _input: ParsedInput<"createPayoutAccount">,
  context: OperationContext,
) {
  const reference = getReference(context.firestore, "providerProfiles", context.uid);
  const [profile] = await readDocuments(context.firestore, reference);
  if (!profile) throw createRefusal("forbidden", "The caller has no provider profile");

  const { accountId, isReady, onboardingUrl } = await fetchGatewayAccount(
    context,
    profile.payoutAccountId,
    { kind: "payout", ownerId: context.uid, name: profile.businessName },
  );
  await reference.update({ payoutAccountId: accountId, payoutReady: isReady });
  return { payoutReady: isReady, ...(onboardingUrl && { onboardingUrl }) };
}
