import { isAwaitingConfirmation } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getResidentId } from "@commonkeep/domain/requests/requestFields";
import { requireMembership } from "../core/authorization";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { notifyManagers } from "./jobNotifications";
import { createJobStateRefusal, readJobDocuments, requireActiveJob } from "./readJob";
import { updateOpenJob } from "./updateJob";

/** Records the resident's answer to "Is it fixed?". It can be changed until the manager decides. */
export function submitResidentFeedback(
  { jobId, isFixed, note }: ParsedInput<"submitResidentFeedback">,
  context: OperationContext,
): Promise<void> {
  const { uid } = context;
  return runAction(context, async (action) => {
    const records = { ...(await readJobDocuments(action, jobId, uid)), actorId: uid };
    const { job, request } = records;
    const { displayName } = requireMembership(records.membership);
    if (getResidentId(request) !== uid)
      throw createRefusal("forbidden", `The caller is not the resident of request ${request.id}`);
    requireActiveJob(records);
    if (job.residentFeedback?.isFixed === isFixed && job.residentFeedback.note === note) return;
    if (!isAwaitingConfirmation(job) || job.noAccess)
      throw createJobStateRefusal(job, "submitResidentFeedback");

    updateOpenJob(
      action,
      records,
      { residentFeedback: { isFixed, note, at: action.now } },
      { event: "resident_answered", actorName: displayName },
    );
    notifyManagers(action, records, {
      eventKey: `${isFixed ? "fixed" : "not_fixed"}_${job.revisits?.length ?? 0}`,
      title: `${isFixed ? "Fixed" : "Not fixed"}: ${job.title}`,
      body: isFixed
        ? `${displayName} says it is fixed. You can confirm the work.`
        : `${displayName} says it is not fixed. You can ask for another visit.`,
    });
  });
}
