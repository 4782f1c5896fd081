import type { Job } from "@commonkeep/domain/jobs/documents";
import { canCompleteJob, isAwaitingConfirmation } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { notifyManagers, notifyResident } from "./jobNotifications";
import { createJobStateRefusal, readJob, requireActiveJob } from "./readJob";
import { updateOpenJob } from "./updateJob";

function composeNotices({ title, providerName }: Job, noAccess: boolean) {
  if (noAccess) {
    return {
      manager: {
        title: `No access: ${title}`,
        body: `${providerName} couldn't get in. You can ask for another visit.`,
      },
      resident: {
        title: "The technician couldn't get in",
        body: `${providerName} came for ${title}. Your manager will follow up.`,
      },
    };
  }
  return {
    manager: {
      title: `Work completed: ${title}`,
      body: `${providerName} has finished. Check the work and confirm it.`,
    },
    resident: {
      title: "Is it fixed?",
      body: `${providerName} has finished ${title}. Let us know.`,
    },
  };
}

export function completeJob(
  input: ParsedInput<"completeJob">,
  context: OperationContext,
): Promise<void> {
  const noAccess = input.noAccess ?? false;
  return runAction(context, async (action) => {
    const records = await readJob(action, input.jobId, context.uid, "provider");
    const { job, actorName } = records;
    requireActiveJob(records);
    if (isAwaitingConfirmation(job)) return;
    if (!canCompleteJob(job)) throw createJobStateRefusal(job, "completeJob");

    const event = noAccess ? "no_access" : "completed";
    updateOpenJob(
      action,
      records,
      {
        status: "completed",
        visitAt: job.visitAt ?? action.now,
        completionPhotoKeys: input.completionPhotoKeys ?? [],
        completionNotes: input.notes,
        noAccess,
        isRevisitOpen: false,
      },
      { event, actorName },
    );
    appendJobEvent(action, job, context.uid, { type: event });

    const eventKey = `completed_${job.revisits?.length ?? 0}`;
    const notices = composeNotices(job, noAccess);
    notifyManagers(action, records, { eventKey, ...notices.manager });
    notifyResident(action, records, { eventKey, ...notices.resident });
  });
}
