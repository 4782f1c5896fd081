import { getUnitKey } from "@commonkeep/domain/common/units";
import { detectHazards } from "@commonkeep/domain/diagnosis/detectHazards";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle, getResidentId } from "@commonkeep/domain/requests/requestFields";
import { buildSearchTokens } from "@commonkeep/domain/requests/searchTokens";
import { getMembershipReference } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { updateRequestState } from "../requests/updateRequestState";
import {
  notifyEmergencyOnce,
  notifyFiledForResident,
  notifyNewRequest,
} from "./requestNotifications";

/**
 * Stores the labels, hazards and first state of a new request and notifies those concerned, once.
 * `submission` may be stale. Returns the current request, or undefined if it no longer exists.
 */
export function recordIntake(
  context: ServerContext,
  submission: MaintenanceRequest,
): Promise<MaintenanceRequest | undefined> {
  const { firestore } = context;
  const { orgId } = submission;
  return runAction(context, async (action) => {
    const [request, organization, property, reporter, resident] = await readDocuments(
      action.transaction,
      getReference(firestore, "requests", submission.id),
      getReference(firestore, "organizations", orgId),
      getReference(firestore, "properties", submission.propertyId),
      getMembershipReference(firestore, orgId, submission.reporterId),
      getMembershipReference(firestore, orgId, getResidentId(submission)),
    );
    if (!request || request.hazards) return request;

    const fields = {
      title: getRequestTitle(request),
      reporterName: reporter?.displayName,
      residentName: request.residentId ? resident?.displayName : undefined,
      propertyName: property?.name,
      timeZone: property?.timeZone,
      unitKey: getUnitKey(request.unit),
      hazards: detectHazards(request.description),
    };
    // A manager may have classified or closed the request before a late trigger; that decision stands.
    const needsReview = request.status === "submitted";
    const isEmergency = needsReview && fields.hazards.length > 0;
    const updatedRequest = updateRequestState(
      action,
      request,
      isEmergency ? { urgency: "emergency" } : {},
      { ...fields, searchTokens: buildSearchTokens({ ...request, ...fields }) },
    );

    const managerIds = organization?.managerIds ?? [];
    if (isEmergency) notifyEmergencyOnce(action, updatedRequest, managerIds);
    else if (needsReview) notifyNewRequest(action, updatedRequest, managerIds);
    notifyFiledForResident(action, updatedRequest);
    return updatedRequest;
  });
}
