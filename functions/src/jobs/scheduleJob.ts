import { canScheduleJob } from "@commonkeep/domain/jobs/jobState";
import { isVisitTimePast } from "@commonkeep/domain/jobs/visitTime";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { formatLocalTime } from "../notifications/formatLocalTime";
import { notifyManagers, notifyResident } from "./jobNotifications";
import { createJobStateRefusal, readJob, requireActiveJob } from "./readJob";
import { updateOpenJob } from "./updateJob";

export function scheduleJob(
  { jobId, visitAt }: ParsedInput<"scheduleJob">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const records = await readJob(action, jobId, context.uid, "provider");
    const { job, actorName } = records;
    requireActiveJob(records);
    if (!canScheduleJob(job)) throw createJobStateRefusal(job, "scheduleJob");
    if (job.visitAt?.getTime() === visitAt.getTime()) return;
    if (isVisitTimePast(visitAt, action.now))
      throw createRefusal("invalid_input", `visitAt ${visitAt.toISOString()} is in the past`);

    const event = job.visitAt ? "rescheduled" : "scheduled";
    const status = job.status === "assigned" ? "scheduled" : job.status;
    updateOpenJob(action, records, { status, visitAt }, { event, actorName });
    appendJobEvent(action, job, context.uid, { type: event, visitAt });

    const notice = {
      eventKey: `${event}_${action.now.getTime()}`,
      title: `${job.visitAt ? "Visit moved" : "Visit scheduled"}: ${job.title}`,
      body: `${job.providerName} comes on ${formatLocalTime(visitAt, job.timeZone)}.`,
    };
    notifyManagers(action, records, notice);
    notifyResident(action, records, notice);
  });
}
