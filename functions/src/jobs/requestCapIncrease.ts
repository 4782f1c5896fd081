import { formatMoney } from "@commonkeep/domain/common/money";
import {
  findPendingCapRequest,
  isAboveCap,
  isJobOpen,
  MAX_CAP_REQUEST_COUNT,
} from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { notifyManagers } from "./jobNotifications";
import { createJobStateRefusal, readJob, requireActiveJob } from "./readJob";
import { updateOpenJob } from "./updateJob";

export function requestCapIncrease(
  { jobId, amount, reason }: ParsedInput<"requestCapIncrease">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const records = await readJob(action, jobId, context.uid, "provider");
    const { job } = records;
    const capRequests = job.capRequests ?? [];
    requireActiveJob(records);
    if (!isJobOpen(job) || job.capAmount === null)
      throw createJobStateRefusal(job, "requestCapIncrease");
    const pendingRequest = findPendingCapRequest(job);
    if (pendingRequest?.amount === amount) return;
    if (pendingRequest)
      throw createRefusal("cap_request_pending", `Job ${jobId} has an unanswered cap request`);
    if (!isAboveCap(job, amount))
      throw createRefusal(
        "cap_not_higher",
        `amount ${amount} is not above capAmount ${job.capAmount}`,
      );
    if (capRequests.length >= MAX_CAP_REQUEST_COUNT)
      throw createRefusal(
        "cap_request_limit_reached",
        `Job ${jobId} has ${MAX_CAP_REQUEST_COUNT} cap requests`,
      );

    const capRequest = {
      amount,
      previousAmount: job.capAmount,
      reason,
      requestedAt: action.now,
      answer: null,
    };
    updateOpenJob(action, records, { capRequests: [...capRequests, capRequest] });
    const amountText = formatMoney(amount, job.currency);
    appendJobEvent(action, job, context.uid, { type: "cap_requested", amountText });
    notifyManagers(action, records, {
      eventKey: `cap_requested_${capRequests.length}`,
      title: `Higher limit requested: ${job.title}`,
      body: `${job.providerName} asks for up to ${amountText}. ${reason}`,
    });
  });
}
