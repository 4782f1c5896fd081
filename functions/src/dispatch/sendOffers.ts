import { formatMoney } from "@commonkeep/domain/common/money";
import type { Offer } from "@commonkeep/domain/dispatch/documents";
import {
  calculateOfferExpiry,
  getOfferLifetimeHours,
} from "@commonkeep/domain/dispatch/offerRules";
import { scoreCandidate } from "@commonkeep/domain/dispatch/ranking";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { getRequestState } from "@commonkeep/domain/requests/requestState";
import { randomUUID } from "node:crypto";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument, requireStatus } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { queueNotification } from "../notifications/queueNotification";
import { updateRequestState } from "../requests/updateRequestState";
import {
  createMatchCriteria,
  getRelationReference,
  requireDiagnosis,
  requireEligibleCandidate,
} from "./candidates";
import { buildWorkScope } from "./workScope";

type Input = ParsedInput<"sendOffers">;

function getOfferId(roundId: string, index: number): string {
  return `${roundId}_${index}`;
}

async function readRecords(
  { firestore, transaction }: Action,
  { requestId, providerIds }: Input,
  roundId: string,
  uid: string,
) {
  const [storedRequest, existingOffer, ...profiles] = await readDocuments(
    transaction,
    getReference(firestore, "requests", requestId),
    getReference(firestore, "offers", getOfferId(roundId, 0)),
    ...providerIds.map((id) => getReference(firestore, "providerProfiles", id)),
  );
  const request = requireDocument(storedRequest, `request ${requestId}`);
  const [membership, organization, property, ...relations] = await readDocuments(
    transaction,
    getMembershipReference(firestore, request.orgId, uid),
    getReference(firestore, "organizations", request.orgId),
    getReference(firestore, "properties", request.propertyId),
    ...providerIds.map((id) => getRelationReference(firestore, request.orgId, id)),
  );
  return {
    manager: requireManager(membership),
    request,
    existingOffer,
    organization: requireDocument(organization, `organization ${request.orgId}`),
    property: requireDocument(property, `property ${request.propertyId}`),
    providers: providerIds.map((id, index) => ({
      id,
      profile: profiles[index],
      relation: relations[index],
    })),
  };
}

function notifyProvider(action: Action, offer: Offer): void {
  const isEmergency = offer.urgency === "emergency";
  const limit = offer.capAmount ? `, up to ${formatMoney(offer.capAmount, offer.currency)}` : "";
  queueNotification(action, {
    id: `offer_sent_${offer.id}`,
    recipientIds: [offer.providerId],
    actorId: offer.dispatcherId,
    orgId: offer.orgId,
    kind: isEmergency ? "emergency" : "offers",
    title: `${isEmergency ? "Emergency offer" : "New offer"}: ${offer.title}`,
    body: `${offer.orgName}${limit}. Answer within ${getOfferLifetimeHours(offer.urgency ?? "normal")} hours.`,
    target: { type: "offer", id: offer.id },
  });
}

export function sendOffers(input: Input, context: OperationContext) {
  const roundId = input.operationId ?? randomUUID();
  const offerIds = input.providerIds.map((_id, index) => getOfferId(roundId, index));

  return runAction(context, async (action) => {
    const { manager, request, existingOffer, organization, property, providers } =
      await readRecords(action, input, roundId, context.uid);
    if (existingOffer?.requestId === request.id) return { offerIds: existingOffer.roundOfferIds };
    if (existingOffer)
      throw createRefusal("invalid_input", `operationId ${roundId} belongs to another request`);
    const { activeOfferIds, urgency } = getRequestState(request);
    if (activeOfferIds.length > 0)
      throw createRefusal("offers_pending", `Request ${request.id} has unanswered offers`);
    requireStatus(request, ["approved"]);

    const { category, suggestedTrade: trade } = requireDiagnosis(request);
    const criteria = createMatchCriteria(trade, property, action.now);
    for (const [index, provider] of providers.entries()) {
      const candidate = requireEligibleCandidate(provider, property, criteria);
      const offer: Offer = {
        ...buildWorkScope(request, property),
        id: getOfferId(roundId, index),
        status: "sent",
        orgId: organization.id,
        orgName: organization.name,
        requestId: request.id,
        propertyId: property.id,
        requestNumber: request.requestNumber ?? null,
        title: getRequestTitle(request),
        category,
        trade,
        providerId: provider.id,
        providerName: candidate.profile.displayName,
        businessName: candidate.profile.businessName,
        currency: organization.currency,
        capAmount: input.capAmount ?? null,
        managerNote: input.note,
        dispatcherId: manager.userId,
        dispatcherName: manager.displayName,
        score: scoreCandidate(candidate, trade).score,
        distanceKm: candidate.distanceKm,
        roundOfferIds: offerIds,
        jobId: null,
        declineReason: null,
        expiresAt: calculateOfferExpiry(urgency, action.now),
        createdAt: action.now,
      };
      action.transaction.create(getReference(action.firestore, "offers", offer.id), offer);
      notifyProvider(action, offer);
    }
    updateRequestState(action, request, {
      status: "dispatched",
      pendingAction: null,
      activeOfferIds: offerIds,
      timelineEntry: { event: "offers_sent", actorName: manager.displayName },
    });
    return { offerIds };
  });
}
