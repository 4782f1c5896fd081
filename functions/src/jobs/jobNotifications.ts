import type { Job } from "@commonkeep/domain/jobs/documents";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getResidentId } from "@commonkeep/domain/requests/requestFields";
import type { Action } from "../core/runAction";
import { queueNotification } from "../notifications/queueNotification";

interface JobRecords {
  job: Job;
  request: MaintenanceRequest;
  organization: Organization;
  actorId: string;
}

export interface JobNotice {
  /** Unique among the events of one job. */
  eventKey: string;
  title: string;
  body: string;
}

function notifyJobSide(
  action: Action,
  { job, actorId }: JobRecords,
  recipientIds: readonly string[],
  { eventKey, ...texts }: JobNotice,
): void {
  queueNotification(action, {
    ...texts,
    id: `job_${eventKey}_${job.id}`,
    recipientIds,
    actorId,
    orgId: job.orgId,
    kind: "jobs",
    target: { type: "job", id: job.id },
  });
}

export function notifyManagers(action: Action, records: JobRecords, notice: JobNotice): void {
  notifyJobSide(action, records, records.organization.managerIds, notice);
}

export function notifyProvider(action: Action, records: JobRecords, notice: JobNotice): void {
  notifyJobSide(action, records, [records.job.providerId], notice);
}

/** Tells the provider and the managers, except the one who acted. */
export function notifyBothSides(action: Action, records: JobRecords, notice: JobNotice): void {
  notifyManagers(action, records, notice);
  notifyProvider(action, records, notice);
}

/** `notice` must hold no amount and no internal reason. A resident who is a manager is told as a manager only. */
export function notifyResident(
  action: Action,
  { job, request, organization, actorId }: JobRecords,
  { eventKey, ...texts }: JobNotice,
): void {
  const residentId = getResidentId(request);
  if (organization.managerIds.includes(residentId)) return;
  queueNotification(action, {
    ...texts,
    id: `repair_${eventKey}_${job.id}`,
    recipientIds: [residentId],
    actorId,
    orgId: job.orgId,
    kind: "requests",
    target: { type: "request", id: request.id },
  });
}
