import type { Job } from "@commonkeep/domain/jobs/documents";
import { getPendingAction } from "@commonkeep/domain/jobs/jobState";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import type { RequestStateChange } from "@commonkeep/domain/requests/requestState";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";
import { updateRequestState } from "../requests/updateRequestState";
import { getJobProgress } from "./buildJob";

/** Writes `jobFields` to `job` and applies `requestChange` to its request, keeping the job summary there current. */
export function updateJob(
  action: Action,
  { job, request }: { job: Job; request: MaintenanceRequest },
  jobFields: Partial<Job>,
  requestChange: RequestStateChange = {},
): { job: Job; request: MaintenanceRequest } {
  const updatedJob = { ...job, ...jobFields, updatedAt: action.now };
  action.transaction.set(getReference(action.firestore, "jobs", job.id), updatedJob);
  const summary = request.job ? { ...request.job, ...getJobProgress(updatedJob) } : null;
  return {
    job: updatedJob,
    request: updateRequestState(action, request, { job: summary, ...requestChange }),
  };
}

/** `updateJob` for a step before confirmation, where the request's `pendingAction` follows from the job. */
export function updateOpenJob(
  action: Action,
  records: { job: Job; request: MaintenanceRequest },
  jobFields: Partial<Job>,
  timelineEntry?: RequestStateChange["timelineEntry"],
): void {
  const pendingAction = getPendingAction({ ...records.job, ...jobFields });
  updateJob(action, records, jobFields, { pendingAction, timelineEntry });
}
