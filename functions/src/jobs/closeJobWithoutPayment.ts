import { canCloseWithoutPayment } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { voidInvoice } from "../invoices/voidInvoice";
import { appendJobEvent } from "../messages/jobThreads";
import { notifyBothSides } from "./jobNotifications";
import { createJobStateRefusal, readJob, requireActiveJob } from "./readJob";
import { updateJob } from "./updateJob";

/** Voids a confirmed or invoiced job with its invoice, and closes the request. */
export function closeJobWithoutPayment(
  { jobId, reason }: ParsedInput<"closeJobWithoutPayment">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const [records, [invoice]] = await Promise.all([
      readJob(action, jobId, context.uid),
      readDocuments(action.transaction, getReference(context.firestore, "invoices", jobId)),
    ]);
    const { job, actorName } = records;
    if (job.voidedAt) return;
    requireActiveJob(records);
    if (!canCloseWithoutPayment(job)) throw createJobStateRefusal(job, "closeJobWithoutPayment");

    if (invoice) voidInvoice(action, invoice, { id: context.uid, displayName: actorName }, reason);
    updateJob(
      action,
      records,
      { voidedAt: action.now, termination: { type: "voided", reason, actorName } },
      { status: "closed", timelineEntry: { event: "closed", actorName } },
    );
    appendJobEvent(action, job, context.uid, { type: "voided" });
    notifyBothSides(action, records, {
      eventKey: "voided",
      title: `Closed without payment: ${job.title}`,
      body: `${actorName}: ${reason}`,
    });
  });
}
