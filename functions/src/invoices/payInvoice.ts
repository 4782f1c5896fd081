import { calculateInvoiceTotals } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { PayoutAttempt } from "@commonkeep/domain/invoices/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireStatus } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { updateRequestState } from "../requests/updateRequestState";
import { executePayout } from "./executePayout";
import { acquirePayoutLease, reacquirePayoutLease } from "./payoutLease";
import { readManagedInvoice, requireNotVoided } from "./readManagedInvoice";
import { writeInvoice } from "./writeInvoice";

/** Bounds the history, which lives in the invoice's document. */
const MAX_ATTEMPT_COUNT = 500;

/** Returns the attempt that this call must execute, or the invoice's status if there is none to execute. */
async function preparePayout(
  action: Action,
  invoiceId: string,
  { uid, services }: OperationContext,
): Promise<PayoutAttempt | "paid" | "paying"> {
  const { firestore, transaction } = action;
  const { invoice, request, manager } = await readManagedInvoice(action, invoiceId, uid);
  if (invoice.status === "paid") return "paid";
  requireNotVoided(invoice);
  requireStatus(invoice, ["approved", "failed", "paying"]);
  if (!services.paymentGateway.isConfigured)
    throw createRefusal("service_not_configured", "No payment gateway is configured");

  const [previousAttempt, fundingAccount, profile] = await readDocuments(
    transaction,
    getReference(firestore, "payoutAttempts", invoiceId),
    getReference(firestore, "fundingAccounts", invoice.orgId),
    getReference(firestore, "providerProfiles", invoice.providerId),
  );
  if (invoice.status === "paying") return reacquirePayoutLease(action, previousAttempt) ?? "paying";
  if (!fundingAccount?.fundingReady)
    throw createRefusal("funding_not_ready", `Organization ${invoice.orgId} cannot fund payouts`);
  if (!profile?.payoutAccountId)
    throw createRefusal("payout_not_ready", `Provider ${invoice.providerId} has no payout account`);
  const attemptNumber = (previousAttempt?.attemptNumber ?? 0) + 1;
  if (attemptNumber > MAX_ATTEMPT_COUNT)
    throw createRefusal("rate_limited", `An invoice is limited to ${MAX_ATTEMPT_COUNT} attempts`);

  const { subtotal, tax, total } = calculateInvoiceTotals(invoice.lines, invoice.taxRate);
  const actor = { actorId: uid, actorName: manager.displayName };
  writeInvoice(
    action,
    invoice,
    { ...invoice, subtotal, tax, total, status: "paying", failureCause: null },
    { event: "payment_started", ...actor },
  );
  updateRequestState(action, request, { pendingAction: null });
  return acquirePayoutLease(action, {
    id: invoiceId,
    attemptNumber,
    payoutAccountId: profile.payoutAccountId,
    fundingAccountId: fundingAccount.accountId,
    amount: total,
    currency: invoice.currency,
    ...actor,
  });
}

/** Pays an approved invoice, retries a failed one, or asks again about one whose outcome is unknown. */
export async function payInvoice(
  { invoiceId }: ParsedInput<"payInvoice">,
  context: OperationContext,
) {
  const attempt = await runAction(context, (action) => preparePayout(action, invoiceId, context));
  if (typeof attempt === "string") return { status: attempt };
  return { status: await executePayout(context, attempt, context.uid) };
}
