import type { MaintenanceRequest } from "../requests/documents";

/**
 * True if the resident of `request` can be asked "Is it fixed?". That is not so when a manager filed
 * it for no member: for a common area, an empty unit or someone without the app.
 */
export function hasResidentAccount(
  { reporterId, residentId }: Pick<MaintenanceRequest, "reporterId" | "residentId">,
  managerIds: readonly string[],
): boolean {
  return residentId !== undefined || !managerIds.includes(reporterId);
}
