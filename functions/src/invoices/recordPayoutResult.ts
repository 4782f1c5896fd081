import { getLocalDate } from "@commonkeep/domain/common/time";
import type {
  Invoice,
  PayoutAttempt,
  PayoutFailureCause,
} from "@commonkeep/domain/invoices/documents";
import type { OperationOutput } from "@commonkeep/domain/operations";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import type { Action } from "../core/runAction";
import { updateJob } from "../jobs/updateJob";
import { updateRequestState } from "../requests/updateRequestState";
import type { PayoutResult } from "../services/paymentGateway";
import { announceInvoiceEvent } from "./announceInvoiceEvent";
import { writeInvoice } from "./writeInvoice";

export type PaymentStatus = OperationOutput<"payInvoice">["status"];

async function readRecords({ firestore, transaction }: Action, invoiceId: string) {
  const [storedInvoice, job, latestAttempt] = await readDocuments(
    transaction,
    getReference(firestore, "invoices", invoiceId),
    getReference(firestore, "jobs", invoiceId),
    getReference(firestore, "payoutAttempts", invoiceId),
  );
  const invoice = requireDocument(storedInvoice, `invoice ${invoiceId}`);
  const [request, organization] = await readDocuments(
    transaction,
    getReference(firestore, "requests", invoice.requestId),
    getReference(firestore, "organizations", invoice.orgId),
  );
  return {
    invoice,
    latestAttempt,
    job: requireDocument(job, `job ${invoiceId}`),
    request: requireDocument(request, `request ${invoice.requestId}`),
    managerIds: organization?.managerIds ?? [],
  };
}

type Records = Awaited<ReturnType<typeof readRecords>>;

/** Money has moved, so this also overrides a failure and a void. */
function markPaid(
  action: Action,
  records: Records,
  { actorId, actorName }: PayoutAttempt,
  paymentId: string,
): Invoice {
  const { invoice } = records;
  updateJob(
    action,
    records,
    { status: "paid", voidedAt: null, termination: undefined },
    { status: "closed", timelineEntry: { event: "paid", actorName } },
  );
  return writeInvoice(
    action,
    invoice,
    {
      ...invoice,
      status: "paid",
      paymentId,
      paidAt: action.now,
      paidDate: getLocalDate(action.now, invoice.timeZone),
      failureCause: null,
      voidedAt: null,
    },
    { event: "paid", actorId, actorName },
  );
}

function markFailed(
  action: Action,
  { invoice, request }: Records,
  { actorId, actorName }: PayoutAttempt,
  failureCause: PayoutFailureCause,
): Invoice {
  updateRequestState(action, request, { pendingAction: "pay" });
  return writeInvoice(
    action,
    invoice,
    { ...invoice, status: "failed", failureCause },
    { event: "failed", actorId, actorName },
  );
}

/**
 * Applies the gateway's `result` for `attempt` and returns the invoice's status. A success always
 * wins; any other result applies only to its own attempt. `callerId` is
 * the manager who receives the status as a response and so needs no notification.
 */
export async function recordPayoutResult(
  action: Action,
  attempt: PayoutAttempt,
  result: PayoutResult,
  callerId: string | null,
): Promise<PaymentStatus> {
  const records = await readRecords(action, attempt.id);
  const { invoice, job, latestAttempt, managerIds } = records;
  if (invoice.status === "paid") return "paid";
  if (result.status !== "paid") {
    if (invoice.status === "failed") return "failed";
    if (latestAttempt?.attemptNumber !== attempt.attemptNumber) return "paying";
  }

  action.transaction.update(getReference(action.firestore, "payoutAttempts", attempt.id), {
    leaseExpiresAt: result.status === "pending" ? action.now : null,
  });
  if (result.status === "pending") return "paying";

  const updatedInvoice =
    result.status === "paid"
      ? markPaid(action, records, attempt, result.paymentId)
      : markFailed(action, records, attempt, result.cause);
  announceInvoiceEvent(action, job, updatedInvoice, {
    type: result.status === "paid" ? "paid" : "payment_failed",
    actorId: callerId,
    managerIds,
  });
  return result.status;
}
