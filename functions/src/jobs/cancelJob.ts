import { canCancelJob } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { notifyBothSides, notifyResident } from "./jobNotifications";
import { createJobStateRefusal, readJob, requireActiveJob } from "./readJob";
import { updateJob } from "./updateJob";

/** Freezes a job that is not confirmed yet, and returns its request to `approved`. */
export function cancelJob(
  { jobId, reason }: ParsedInput<"cancelJob">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const records = await readJob(action, jobId, context.uid);
    const { job, side, actorName } = records;
    if (job.cancelledAt) return;
    requireActiveJob(records);
    if (!canCancelJob(job, side)) throw createJobStateRefusal(job, `cancelJob by the ${side}`);

    updateJob(
      action,
      records,
      {
        cancelledAt: action.now,
        termination: { type: "cancelled", reason, actorName },
        isRevisitOpen: false,
        entryNotes: undefined,
      },
      {
        status: "approved",
        pendingAction: "dispatch",
        activeJobId: null,
        job: null,
        timelineEntry: { event: "job_cancelled", actorName },
      },
    );
    appendJobEvent(action, job, context.uid, { type: "cancelled" });
    notifyBothSides(action, records, {
      eventKey: "cancelled",
      title: `Job canceled: ${job.title}`,
      body: `${actorName}: ${reason}`,
    });
    notifyResident(action, records, {
      eventKey: "cancelled",
      title: "Your repair needs a new technician",
      body: `${job.providerName} is no longer coming for ${job.title}. Your manager will find someone else.`,
    });
  });
}
