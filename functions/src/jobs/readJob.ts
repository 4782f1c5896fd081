import type { Job, JobSide } from "@commonkeep/domain/jobs/documents";
import { isJobTerminated } from "@commonkeep/domain/jobs/jobState";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import type { Action } from "../core/runAction";

/** Reads a job with its related documents and the membership of `uid`, in two round trips. It authorizes nobody. */
export async function readJobDocuments(
  { firestore, transaction }: Action,
  jobId: string,
  uid: string,
) {
  const job = await readRequiredDocument(transaction, getReference(firestore, "jobs", jobId));
  const [request, organization, membership, providerProfile] = await readDocuments(
    transaction,
    getReference(firestore, "requests", job.requestId),
    getReference(firestore, "organizations", job.orgId),
    getMembershipReference(firestore, job.orgId, uid),
    getReference(firestore, "providerProfiles", job.providerId),
  );
  return {
    job,
    request: requireDocument(request, `request ${job.requestId}`),
    organization: requireDocument(organization, `organization ${job.orgId}`),
    membership,
    /** Undefined once the provider has deleted the account. */
    providerProfile,
  };
}

/**
 * Reads a job with its request, organization and provider profile. It refuses with `forbidden` unless
 * `uid` is the job's provider or a manager of its organization, and on `requiredSide` if that is given.
 */
export async function readJob(action: Action, jobId: string, uid: string, requiredSide?: JobSide) {
  const { membership, ...documents } = await readJobDocuments(action, jobId, uid);
  const side: JobSide = documents.job.providerId === uid ? "provider" : "manager";
  const actorName =
    side === "provider" ? documents.job.providerName : requireManager(membership).displayName;
  if (requiredSide && side !== requiredSide)
    throw createRefusal("forbidden", `Only the ${requiredSide} of job ${jobId} may do this`);
  return { ...documents, side, actorId: uid, actorName };
}

/** Refuses with `invalid_status` if `job` is cancelled or voided, or is not the active job of `request`. */
export function requireActiveJob({
  job,
  request,
}: {
  job: Job;
  request: MaintenanceRequest;
}): void {
  if (isJobTerminated(job) || request.activeJobId !== job.id)
    throw createRefusal("invalid_status", `Job ${job.id} is not the active job of its request`);
}

/** Creates the refusal for an operation that the state of `job` does not allow. */
export function createJobStateRefusal(job: Job, operationName: string) {
  return createRefusal(
    "invalid_status",
    `The state of job ${job.id} (status ${job.status}) does not allow ${operationName}`,
  );
}
