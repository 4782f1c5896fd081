import type { JobSummary, MaintenanceRequest } from "./documents";
import { isHandledExternally, isRequestFixed } from "./requestFields";

/** Where the repair stands, from the request and its job together. Invoicing is not part of it. */
export type RequestStage = ActiveStage | "fixed" | "rejected" | "duplicate" | "closed";

export type ActiveStage = keyof typeof REACHED_MILESTONE_COUNTS;

export const MILESTONES = ["reported", "approved", "scheduled", "started", "fixed"] as const;

const REACHED_MILESTONE_COUNTS = {
  review: 1,
  approved: 2,
  offered: 2,
  assigned: 2,
  external: 3,
  scheduled: 3,
  no_access: 3,
  revisit: 3,
  in_progress: 4,
  completed: 4,
};

function getJobStage({ status, revisitRequested, noAccess }: JobSummary): RequestStage {
  if (status === "assigned" || status === "scheduled" || status === "in_progress") return status;
  if (revisitRequested) return "revisit";
  return noAccess ? "no_access" : "completed";
}

export function getRequestStage(request: MaintenanceRequest): RequestStage {
  if (isRequestFixed(request)) return "fixed";
  switch (request.status) {
    case "submitted":
    case "diagnosed":
      return "review";
    case "approved":
      return isHandledExternally(request) ? "external" : "approved";
    case "dispatched":
      return request.job ? getJobStage(request.job) : "offered";
    case "rejected":
      return "rejected";
    case "closed":
      return request.duplicateOfId ? "duplicate" : "closed";
  }
}

export function isActiveStage(stage: RequestStage): stage is ActiveStage {
  return stage in REACHED_MILESTONE_COUNTS;
}

/** Returns how many of `MILESTONES` a repair at `stage` has reached. */
export function countReachedMilestones(stage: ActiveStage): number {
  return REACHED_MILESTONE_COUNTS[stage];
}

export function isRequestOverdue({ isOverdue, overdueAt }: MaintenanceRequest, now: Date): boolean {
  // The scheduled job sets `isOverdue` some minutes after `overdueAt`.
  return isOverdue === true || (overdueAt ? overdueAt <= now : false);
}
