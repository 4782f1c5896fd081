import type { ProviderRelation } from "../dispatch/documents";
import type { Job } from "../jobs/documents";
import { isJobTerminated } from "../jobs/jobState";

/**
 * Returns the manager to whom a thread goes: the first of `preferredIds` who is in `managerIds`,
 * else the first manager. A manager who lives in the community is never the contact of their own thread.
 */
export function chooseContactId(
  preferredIds: readonly (string | null | undefined)[],
  managerIds: readonly string[],
  memberId: string | null,
): string | null {
  const candidateIds = managerIds.filter((id) => id !== memberId);
  return preferredIds.find((id) => id && candidateIds.includes(id)) ?? candidateIds[0] ?? null;
}

/** A block ends the chat of finished jobs only: open work and unpaid invoices still need it. */
export function isJobChatEnded(
  job: Pick<Job, "status" | "cancelledAt" | "voidedAt">,
  relation: Pick<ProviderRelation, "isBlockedByOrganization" | "isBlockedByProvider"> | undefined,
): boolean {
  const isFinished = job.status === "paid" || isJobTerminated(job);
  return isFinished && Boolean(relation?.isBlockedByOrganization || relation?.isBlockedByProvider);
}
