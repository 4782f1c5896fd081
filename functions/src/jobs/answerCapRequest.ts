import { formatMoney } from "@commonkeep/domain/common/money";
import { isAboveCap } from "@commonkeep/domain/jobs/jobState";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { notifyProvider } from "./jobNotifications";
import { createJobStateRefusal, readJob, requireActiveJob } from "./readJob";
import { updateOpenJob } from "./updateJob";

export function answerCapRequest(
  { jobId, capRequestIndex, approvedAmount, note }: ParsedInput<"answerCapRequest">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const records = await readJob(action, jobId, context.uid, "manager");
    const { job, actorName } = records;
    const capRequests = job.capRequests ?? [];
    requireActiveJob(records);
    const capRequest = requireDocument(
      capRequests[capRequestIndex],
      `cap request at index ${capRequestIndex}`,
    );
    if (capRequest.answer?.approvedAmount === approvedAmount) return;
    if (capRequest.answer) throw createJobStateRefusal(job, "a second answer to a cap request");
    if (approvedAmount !== null && !isAboveCap(job, approvedAmount))
      throw createRefusal(
        "cap_not_higher",
        `approvedAmount ${approvedAmount} is not above capAmount ${job.capAmount}`,
      );

    const answer = { approvedAmount, note, managerName: actorName, answeredAt: action.now };
    const capAmount = approvedAmount ?? capRequest.previousAmount;
    updateOpenJob(action, records, {
      capAmount,
      capRequests: capRequests.map((other) =>
        other === capRequest ? { ...other, answer } : other,
      ),
    });
    const amountText = formatMoney(capAmount, job.currency);
    const type = approvedAmount ? "cap_approved" : "cap_declined";
    appendJobEvent(action, job, context.uid, { type, amountText });
    notifyProvider(action, records, {
      eventKey: `cap_answered_${capRequestIndex}`,
      title: `${approvedAmount ? "Higher limit approved" : "Higher limit declined"}: ${job.title}`,
      body: `The limit ${approvedAmount ? "is now" : "stays at"} ${amountText}. ${note ?? ""}`.trim(),
    });
  });
}
