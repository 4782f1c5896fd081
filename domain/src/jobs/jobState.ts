import Big from "big.js";
import type { Money } from "../common/money";
import type { PendingAction } from "../requests/documents";
import { JOB_STATUSES, type CapRequest, type Job, type JobSide, type JobStatus } from "./documents";

export const MAX_REVISIT_COUNT = 10;
export const MAX_CAP_REQUEST_COUNT = 10;

export function hasJobReached(job: { status: JobStatus }, status: JobStatus): boolean {
  return JOB_STATUSES.indexOf(job.status) >= JOB_STATUSES.indexOf(status);
}

/** True for a cancelled or voided job, which no operation changes. */
export function isJobTerminated(job: Pick<Job, "cancelledAt" | "voidedAt">): boolean {
  return job.cancelledAt !== null || job.voidedAt !== null;
}

/** True until the job is confirmed or cancelled. */
export function isJobOpen(job: Job): boolean {
  return !isJobTerminated(job) && !hasJobReached(job, "confirmed");
}

export function canScheduleJob(job: Job): boolean {
  return isJobOpen(job) && (!hasJobReached(job, "in_progress") || job.isRevisitOpen === true);
}

export function canCompleteJob(job: Job): boolean {
  return isJobOpen(job) && (job.status === "in_progress" || job.isRevisitOpen === true);
}

/** True while a completed visit waits for the resident's answer and the manager's decision. */
export function isAwaitingConfirmation(job: Job): boolean {
  return isJobOpen(job) && job.status === "completed" && !job.isRevisitOpen;
}

export function canCancelJob(job: Job, side: JobSide): boolean {
  return isJobOpen(job) && (side === "manager" || !hasJobReached(job, "in_progress"));
}

export function canCloseWithoutPayment(job: Job): boolean {
  return !isJobTerminated(job) && (job.status === "confirmed" || job.status === "invoiced");
}

export function findPendingCapRequest(job: Job): CapRequest | undefined {
  return isJobOpen(job) ? job.capRequests?.find(({ answer }) => answer === null) : undefined;
}

/** Returns what the request of an open `job` waits for a manager to do. */
export function getPendingAction(job: Job): PendingAction | null {
  if (findPendingCapRequest(job)) return "approve_cap";
  return isAwaitingConfirmation(job) ? "confirm" : null;
}

/** True if `job` has a cap and `amount` exceeds it. */
export function isAboveCap(job: Pick<Job, "capAmount">, amount: Money): boolean {
  return job.capAmount !== null && Big(amount).gt(job.capAmount);
}
