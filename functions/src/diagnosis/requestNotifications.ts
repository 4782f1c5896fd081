import type { Hazard } from "@commonkeep/domain/diagnosis/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";
import { queueNotification } from "../notifications/queueNotification";

const HAZARD_LABELS: Record<Hazard, string> = {
  gas_leak: "Possible gas leak",
  carbon_monoxide: "Possible carbon monoxide",
  fire_or_smoke: "Possible fire or smoke",
  electrical_arcing: "Possible electrical sparking",
  flooding: "Possible flooding",
  sewage_backup: "Possible sewage backup",
  elevator_entrapment: "Someone may be trapped in the elevator",
  structural_collapse: "Possible structural collapse",
};

function describeRequest(request: MaintenanceRequest): string {
  const location = [request.propertyName, request.unit.trim() || "common area"].filter(Boolean);
  return `${location.join(", ")}: ${getRequestTitle(request)}`;
}

function getRequestReferences({ id, orgId }: MaintenanceRequest) {
  return { orgId, target: { type: "request", id } } as const;
}

/** Notifies every manager if `request` is an emergency, at most once in the life of the request. */
export function notifyEmergencyOnce(
  action: Action,
  request: MaintenanceRequest,
  managerIds: readonly string[],
): void {
  if (request.urgency !== "emergency" || request.emergencyNotifiedAt) return;
  const hazardLabels = (request.hazards ?? []).map((hazard) => HAZARD_LABELS[hazard]);
  queueNotification(action, {
    ...getRequestReferences(request),
    id: `emergency_${request.id}`,
    kind: "emergency",
    recipientIds: managerIds,
    actorId: null,
    title: "Emergency",
    body: [...hazardLabels, describeRequest(request)].join(". "),
  });
  action.transaction.update(getReference(action.firestore, "requests", request.id), {
    emergencyNotifiedAt: action.now,
  });
}

export function notifyNewRequest(
  action: Action,
  request: MaintenanceRequest,
  managerIds: readonly string[],
): void {
  queueNotification(action, {
    ...getRequestReferences(request),
    id: `new_request_${request.id}`,
    kind: "requests",
    recipientIds: managerIds,
    actorId: request.reporterId,
    title: "New request to review",
    body: describeRequest(request),
  });
}

/** Tells the resident, if any, for whom a manager filed `request`. */
export function notifyFiledForResident(action: Action, request: MaintenanceRequest): void {
  queueNotification(action, {
    ...getRequestReferences(request),
    id: `filed_${request.id}`,
    kind: "requests",
    recipientIds: request.residentId ? [request.residentId] : [],
    actorId: request.reporterId,
    title: `${request.reporterName ?? "Your manager"} opened a request for you`,
    body: getRequestTitle(request),
  });
}
