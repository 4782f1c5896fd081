import type { WorkScope } from "@commonkeep/domain/dispatch/documents";
import type { Property } from "@commonkeep/domain/organizations/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestState } from "@commonkeep/domain/requests/requestState";

/** Assign this to a document to leave out every field of its work scope. */
export const EMPTY_WORK_SCOPE: Record<keyof WorkScope, undefined> = {
  description: undefined,
  likelyCause: undefined,
  likelyCauseSource: undefined,
  address: undefined,
  lat: undefined,
  lng: undefined,
  timeZone: undefined,
  photoKeys: undefined,
  urgency: undefined,
};

export function buildWorkScope(request: MaintenanceRequest, property: Property): WorkScope {
  return {
    description: request.description,
    likelyCause: request.diagnosis?.likelyCause ?? "",
    likelyCauseSource: request.diagnosis?.source,
    address: property.address,
    lat: property.lat,
    lng: property.lng,
    timeZone: property.timeZone,
    photoKeys: request.photoKeys,
    urgency: getRequestState(request).urgency,
  };
}
