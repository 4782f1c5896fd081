import type { ParsedInput } from "@commonkeep/domain/operations";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendJobEvent } from "../messages/jobThreads";
import { readJob, requireActiveJob } from "./readJob";
import { updateOpenJob } from "./updateJob";

export function startJob(
  { jobId }: ParsedInput<"startJob">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const records = await readJob(action, jobId, context.uid, "provider");
    const { job, actorName } = records;
    requireActiveJob(records);
    if (job.status === "in_progress") return;
    requireStatus(job, ["scheduled"]);

    updateOpenJob(action, records, { status: "in_progress" }, { event: "started", actorName });
    appendJobEvent(action, job, context.uid, { type: "started" });
  });
}
