import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";
import { notifyDuplicateReporters, notifyResident } from "./requestNotifications";

/** Tells the resident and the reporters of each duplicate that `request` is fixed, and marks the duplicates so. */
export function notifyRequestFixed(
  action: Action,
  request: MaintenanceRequest,
  actorId: string | null,
): void {
  notifyResident(action, request, actorId, {
    event: "fixed",
    title: "Your repair is done",
    body: `${getRequestTitle(request)} is marked as fixed.`,
  });
  notifyDuplicateReporters(action, request, actorId, {
    event: "fixed",
    title: "The problem you reported is fixed",
    body: "Thank you for reporting it.",
  });
  for (const { requestId } of request.duplicates ?? []) {
    action.transaction.update(getReference(action.firestore, "requests", requestId), {
      closedAsFixed: true,
    });
  }
}
