import type { PayoutAttempt } from "@commonkeep/domain/invoices/documents";
import { warn } from "firebase-functions/logger";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { recordPayoutResult, type PaymentStatus } from "./recordPayoutResult";

/** Calls the gateway for a leased `attempt`, outside any transaction, and records the outcome. */
export async function executePayout(
  context: ServerContext,
  attempt: PayoutAttempt,
  callerId: string | null,
): Promise<PaymentStatus> {
  const { id: invoiceId, attemptNumber, payoutAccountId, fundingAccountId, amount } = attempt;
  const result = await context.services.paymentGateway
    .payout(invoiceId, payoutAccountId, amount, { fundingAccountId, currency: attempt.currency })
    .catch((error: unknown) => {
      warn("Payout outcome is unknown", { invoiceId, attemptNumber, cause: String(error) });
      return { status: "pending" } as const;
    });
  return runAction(context, (action) => recordPayoutResult(action, attempt, result, callerId));
}
