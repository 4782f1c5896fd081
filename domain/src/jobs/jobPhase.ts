import type { Job, JobStatus } from "./documents";

/** A job's status, refined by what happened without changing that status. */
export type JobPhase =
  JobStatus | "no_access" | "revisit_requested" | "revisit_scheduled" | "cancelled" | "voided";

export type JobPhaseFields = Pick<Job, "status"> &
  Partial<Pick<Job, "cancelledAt" | "voidedAt" | "isRevisitOpen" | "noAccess" | "visitAt">>;

export function getJobPhase(job: JobPhaseFields): JobPhase {
  if (job.cancelledAt) return "cancelled";
  if (job.voidedAt) return "voided";
  if (job.isRevisitOpen) return job.visitAt ? "revisit_scheduled" : "revisit_requested";
  return job.status === "completed" && job.noAccess ? "no_access" : job.status;
}
