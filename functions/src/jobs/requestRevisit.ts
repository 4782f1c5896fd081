import type { Revisit } from "@commonkeep/domain/jobs/documents";
import { isAwaitingConfirmation, MAX_REVISIT_COUNT } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { notifyProvider, notifyResident } from "./jobNotifications";
import { createJobStateRefusal, readJob, requireActiveJob } from "./readJob";
import { updateOpenJob } from "./updateJob";

/** Asks the provider for another visit. The outcome of the last one moves to `revisits`; `status` stays `completed`. */
export function requestRevisit(
  { jobId, reason }: ParsedInput<"requestRevisit">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const records = await readJob(action, jobId, context.uid, "manager");
    const { job, actorName } = records;
    const revisits = job.revisits ?? [];
    requireActiveJob(records);
    if (job.isRevisitOpen) return;
    if (!isAwaitingConfirmation(job)) throw createJobStateRefusal(job, "requestRevisit");
    if (revisits.length >= MAX_REVISIT_COUNT)
      throw createRefusal(
        "revisit_limit_reached",
        `Job ${jobId} has had ${MAX_REVISIT_COUNT} revisits`,
      );

    const { visitAt, completionPhotoKeys, completionNotes, noAccess, residentFeedback } = job;
    const revisit: Revisit = {
      reason,
      requestedAt: action.now,
      managerName: actorName,
      previousVisit: { visitAt, completionPhotoKeys, completionNotes, noAccess, residentFeedback },
    };
    updateOpenJob(
      action,
      records,
      {
        revisits: [...revisits, revisit],
        isRevisitOpen: true,
        visitAt: null,
        completionPhotoKeys: [],
        completionNotes: null,
        noAccess: false,
        residentFeedback: null,
      },
      { event: "revisit_requested", actorName },
    );
    appendJobEvent(action, job, context.uid, { type: "revisit_requested" });

    const eventKey = `revisit_${revisits.length}`;
    notifyProvider(action, records, {
      eventKey,
      title: `Another visit needed: ${job.title}`,
      body: reason,
    });
    notifyResident(action, records, {
      eventKey,
      title: "Another visit is being arranged",
      body: `${job.providerName} has been asked to come back for ${job.title}.`,
    });
  });
}
