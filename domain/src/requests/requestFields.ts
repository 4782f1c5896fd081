import { hasJobReached } from "../jobs/jobState";
import type { MaintenanceRequest } from "./documents";

const MAX_FALLBACK_TITLE_LENGTH = 60;

/** Returns the model's title, or the start of the description while there is none. */
export function getRequestTitle(
  request: Pick<MaintenanceRequest, "title" | "description">,
): string {
  if (request.title) return request.title;
  const characters = Array.from(request.description.trim().replace(/\s+/g, " "));
  if (characters.length <= MAX_FALLBACK_TITLE_LENGTH) return characters.join("");
  return `${characters.slice(0, MAX_FALLBACK_TITLE_LENGTH).join("").replace(/ \S*$/, "")}…`;
}

/** Returns the uid of the person whose repair this is: the resident it was filed for, else the reporter. */
export function getResidentId(
  request: Pick<MaintenanceRequest, "reporterId" | "residentId">,
): string {
  return request.residentId ?? request.reporterId;
}

/** True while the repair is arranged outside the app. Sending offers ends that. */
export function isHandledExternally(request: MaintenanceRequest): boolean {
  return (
    request.status === "approved" &&
    request.pendingAction === null &&
    request.externalHandling !== undefined
  );
}

/** True once a manager has confirmed the work or closed the request as fixed. A visit without access fixes nothing. */
export function isRequestFixed({ closedAsFixed, job }: MaintenanceRequest): boolean {
  if (closedAsFixed) return true;
  return job ? hasJobReached(job, "confirmed") && !job.noAccess : false;
}
