import { calculateInvoiceTotals } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { Invoice, InvoiceContent } from "@commonkeep/domain/invoices/documents";
import { getTotalError } from "@commonkeep/domain/invoices/schemas";
import { isJobTerminated } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { isDeepStrictEqual } from "node:util";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument, requireStatus } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { updateJob } from "../jobs/updateJob";
import { announceInvoiceEvent } from "./announceInvoiceEvent";
import { buildInvoiceLabels } from "./buildInvoiceLabels";
import { writeInvoice } from "./writeInvoice";

/** Bounds the history, which lives in the invoice's document. */
const MAX_REVISION = 100;

/** A disputed invoice may be resubmitted unchanged, so there only `operationId` identifies a repeat. */
function isRepeatedSubmission(
  invoice: Invoice,
  content: InvoiceContent,
  operationId: string | null,
): boolean {
  const { lines, taxRate, notes, receiptPhotoKeys } = invoice;
  if (!isDeepStrictEqual(content, { lines, taxRate, notes, receiptPhotoKeys })) return false;
  return (
    invoice.status !== "disputed" || (operationId !== null && operationId === invoice.operationId)
  );
}

/** Reads the records of a submission, and refuses unless `uid` is the provider of the job. */
async function readRecords({ firestore, transaction }: Action, jobId: string, uid: string) {
  const [storedJob, previous, counter, profile] = await readDocuments(
    transaction,
    getReference(firestore, "jobs", jobId),
    getReference(firestore, "invoices", jobId),
    getReference(firestore, "invoiceCounters", uid),
    getReference(firestore, "providerProfiles", uid),
  );
  const job = requireDocument(storedJob, `job ${jobId}`);
  if (job.providerId !== uid || !profile)
    throw createRefusal("forbidden", `The caller is not the provider of job ${jobId}`);
  const [request, organization] = await readDocuments(
    transaction,
    getReference(firestore, "requests", job.requestId),
    getReference(firestore, "organizations", job.orgId),
  );
  return {
    job,
    previous,
    profile,
    lastInvoiceNumber: counter?.lastInvoiceNumber ?? 0,
    request: requireDocument(request, `request ${job.requestId}`),
    organization: requireDocument(organization, `organization ${job.orgId}`),
  };
}

type Records = Awaited<ReturnType<typeof readRecords>>;

/** Takes the provider's next number, in the transaction that uses it, and returns the fields that no revision changes. */
function openInvoice(
  { firestore, transaction, now }: Action,
  { job, organization, profile, lastInvoiceNumber }: Records,
) {
  const invoiceNumber = lastInvoiceNumber + 1;
  transaction.set(getReference(firestore, "invoiceCounters", profile.id), {
    id: profile.id,
    lastInvoiceNumber: invoiceNumber,
  });
  if (!organization.hasInvoices)
    transaction.update(getReference(firestore, "organizations", job.orgId), { hasInvoices: true });
  return {
    ...buildInvoiceLabels(job, organization, profile),
    id: job.id,
    invoiceNumber,
    failureCause: null,
    paymentId: null,
    paidAt: null,
    paidDate: null,
    voidedAt: null,
    createdAt: now,
  };
}

function requireSubmittable({ job, previous }: Records): void {
  if (isJobTerminated(job))
    throw createRefusal("invalid_status", `Job ${job.id} is voided or cancelled`);
  if (!previous) return requireStatus(job, ["confirmed"]);
  requireStatus(previous, ["disputed"]);
  if (previous.revision >= MAX_REVISION)
    throw createRefusal("rate_limited", `An invoice is limited to ${MAX_REVISION} revisions`);
}

/** Submits the invoice of a confirmed job, or the next revision of a disputed one. */
export async function submitInvoice(
  { jobId, operationId, ...content }: ParsedInput<"submitInvoice">,
  context: OperationContext,
) {
  const { subtotal, tax, total } = calculateInvoiceTotals(content.lines, content.taxRate);
  const totalError = getTotalError(content);
  if (totalError) throw createRefusal("invalid_input", `Invalid total ${total}: ${totalError}`);

  return runAction(context, async (action) => {
    const records = await readRecords(action, jobId, context.uid);
    const { job, previous, profile, organization } = records;
    if (previous && isRepeatedSubmission(previous, content, operationId))
      return { invoiceId: jobId, revision: previous.revision };
    requireSubmittable(records);

    const invoice = writeInvoice(
      action,
      previous,
      {
        ...(previous ?? openInvoice(action, records)),
        ...content,
        status: "submitted",
        revision: (previous?.revision ?? 0) + 1,
        operationId,
        subtotal,
        tax,
        total,
        previousTotal: previous?.total ?? null,
        capAmount: job.capAmount,
        disputeReason: null,
      },
      { event: "submitted", actorId: profile.id, actorName: profile.displayName },
    );
    updateJob(
      action,
      records,
      { status: "invoiced" },
      { pendingAction: "pay", timelineEntry: { event: "invoiced", actorName: job.providerName } },
    );
    announceInvoiceEvent(action, job, invoice, {
      type: "invoiced",
      actorId: profile.id,
      managerIds: organization.managerIds,
    });
    return { invoiceId: jobId, revision: invoice.revision };
  });
}
