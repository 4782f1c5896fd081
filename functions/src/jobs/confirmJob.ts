import { findPendingCapRequest } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { getReference } from "../core/documents";
import { createRefusal, requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { notifyRequestFixed } from "../requests/notifyRequestFixed";
import { notifyDuplicatesOfNoRepair } from "../requests/requestNotifications";
import { notifyProvider, notifyResident } from "./jobNotifications";
import { readJob, requireActiveJob } from "./readJob";
import { updateJob } from "./updateJob";

function addConfirmedJob(
  { jobsDone, ratingAvg, ratingCount }: ProviderProfile,
  rating: number | null,
) {
  if (rating === null) return { jobsDone: jobsDone + 1 };
  return {
    jobsDone: jobsDone + 1,
    ratingAvg: (ratingAvg * ratingCount + rating) / (ratingCount + 1),
    ratingCount: ratingCount + 1,
  };
}

export function confirmJob(
  input: ParsedInput<"confirmJob">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  const rating = input.rating ?? null;
  return runAction(context, async (action) => {
    const records = await readJob(action, input.jobId, uid, "manager");
    const { job, request, providerProfile, actorName } = records;
    requireActiveJob(records);
    if (job.status === "confirmed") return;
    requireStatus(job, ["completed"]);
    if (findPendingCapRequest(job))
      throw createRefusal("cap_request_pending", `Job ${job.id} has an unanswered cap request`);

    updateJob(
      action,
      records,
      {
        status: "confirmed",
        confirmedAt: action.now,
        rating,
        isRevisitOpen: false,
        entryNotes: undefined,
      },
      { pendingAction: null, timelineEntry: { event: "confirmed", actorName } },
    );
    if (providerProfile) {
      action.transaction.update(
        getReference(firestore, "providerProfiles", providerProfile.id),
        addConfirmedJob(providerProfile, rating),
      );
    }
    appendJobEvent(action, job, uid, { type: "confirmed" });
    notifyProvider(action, records, {
      eventKey: "confirmed",
      title: `Work confirmed: ${job.title}`,
      body: `${job.orgName} confirmed your work. You can send the invoice now.`,
    });
    if (job.noAccess) {
      notifyResident(action, records, {
        eventKey: "ended_without_access",
        title: "Your repair ended without a visit",
        body: `${job.providerName} couldn't get in for ${job.title}. If it still needs fixing, please report it again.`,
      });
      notifyDuplicatesOfNoRepair(action, request, uid);
    } else {
      notifyRequestFixed(action, request, uid);
    }
  });
}
