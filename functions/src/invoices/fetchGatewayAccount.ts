import { HttpsError } from "firebase-functions/https";
import { warn } from "firebase-functions/logger";
import { enforceRateLimit } from "../core/rateLimits";
import { createRefusal } from "../core/refusals";
import type { OperationContext } from "../core/types";
import type { AccountOwner, GatewayAccount } from "../services/paymentGateway";

const RATE_LIMIT = { action: "fetchGatewayAccount", maxPerHour: 240 };

/** Returns the current state of the account `accountId`, or with null creates one for `owner`. */
export async function fetchGatewayAccount(
  context: OperationContext,
  accountId: string | null,
  owner: Omit<AccountOwner, "email">,
): Promise<GatewayAccount> {
  const { paymentGateway } = context.services;
  await enforceRateLimit(context, context.uid, RATE_LIMIT);
  try {
    return await (accountId
      ? paymentGateway.getAccount(accountId)
      : paymentGateway.createAccount({ ...owner, email: context.email }));
  } catch (error) {
    if (error instanceof HttpsError) throw error;
    warn("Gateway account request failed", { ownerId: owner.ownerId, cause: String(error) });
    throw createRefusal("service_unavailable", "The payment gateway gave no valid answer");
  }
}
