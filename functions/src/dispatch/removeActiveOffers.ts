import type { Offer } from "@commonkeep/domain/dispatch/documents";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { getRequestState } from "@commonkeep/domain/requests/requestState";
import type { Action } from "../core/runAction";
import { queueNotification } from "../notifications/queueNotification";
import { updateRequestState } from "../requests/updateRequestState";

/**
 * Removes declined or expired `offers` from the active round of `request`. After the last one the
 * request returns to `approved` and the managers are told. Offers of an earlier round change nothing.
 */
export function removeActiveOffers(
  action: Action,
  { request, organization }: { request: MaintenanceRequest; organization: Organization },
  offers: readonly Offer[],
): void {
  const { activeOfferIds, urgency } = getRequestState(request);
  const remainingIds = activeOfferIds.filter((id) => !offers.some((offer) => offer.id === id));
  if (remainingIds.length === activeOfferIds.length) return;
  if (remainingIds.length > 0) {
    updateRequestState(action, request, { activeOfferIds: remainingIds });
    return;
  }
  updateRequestState(action, request, {
    status: "approved",
    pendingAction: "redispatch",
    activeOfferIds: [],
    timelineEntry: { event: "offers_ended", actorName: null },
  });
  queueNotification(action, {
    id: `offers_ended_${activeOfferIds[0]}`,
    recipientIds: organization.managerIds,
    actorId: null,
    orgId: organization.id,
    kind: urgency === "emergency" ? "emergency" : "offers",
    title: "No technician accepted",
    body: `${getRequestTitle(request)} still needs someone. Send new offers.`,
    target: { type: "request", id: request.id },
  });
}
