import type { DuplicateReport, MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getResidentId } from "@commonkeep/domain/requests/requestFields";
import type { Action } from "../core/runAction";
import { queueNotification } from "../notifications/queueNotification";

interface RequestMessage {
  /** With the request's id, this identifies the notification. */
  event: string;
  title: string;
  body: string;
}

function notifyAboutReport(
  action: Action,
  orgId: string,
  { requestId, residentId }: DuplicateReport,
  actorId: string | null,
  { event, title, body }: RequestMessage,
): void {
  queueNotification(action, {
    id: `${event}_${requestId}`,
    orgId,
    kind: "requests",
    title,
    body,
    target: { type: "request", id: requestId },
    recipientIds: [residentId],
    actorId,
  });
}

export function notifyResident(
  action: Action,
  request: MaintenanceRequest,
  actorId: string | null,
  message: RequestMessage,
): void {
  const report = { requestId: request.id, residentId: getResidentId(request) };
  notifyAboutReport(action, request.orgId, report, actorId, message);
}

/** Each notification opens its recipient's own request. They cannot read `request`, so `message` must not quote it. */
export function notifyDuplicateReporters(
  action: Action,
  request: MaintenanceRequest,
  actorId: string | null,
  message: RequestMessage,
): void {
  for (const report of request.duplicates ?? []) {
    notifyAboutReport(action, request.orgId, report, actorId, message);
  }
}

/** The reporters of duplicates are waiting for the repair of `request`, so they must learn that none will come. */
export function notifyDuplicatesOfNoRepair(
  action: Action,
  request: MaintenanceRequest,
  actorId: string,
): void {
  notifyDuplicateReporters(action, request, actorId, {
    event: "original_closed",
    title: "Closed without a repair",
    body: "The report that yours was merged into was closed. If the problem continues, please report it again.",
  });
}
