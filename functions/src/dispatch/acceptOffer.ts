import type { Offer } from "@commonkeep/domain/dispatch/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import { getMembershipReference } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { buildJob, buildJobSummary } from "../jobs/buildJob";
import { notifyManagers, notifyResident } from "../jobs/jobNotifications";
import { appendJobEvent, createJobThread } from "../messages/jobThreads";
import { updateRequestState } from "../requests/updateRequestState";
import { createMatchCriteria, getRelationReference, requireEligibleCandidate } from "./candidates";
import { endOffers } from "./endOffers";
import { readOwnOffer, requireAvailableOffer } from "./readOwnOffer";

async function readRecords({ firestore, transaction }: Action, offer: Offer) {
  const otherOfferIds = offer.roundOfferIds.filter((id) => id !== offer.id);
  const [request, organization, property, profile, relation, ...otherOffers] = await readDocuments(
    transaction,
    getReference(firestore, "requests", offer.requestId),
    getReference(firestore, "organizations", offer.orgId),
    getReference(firestore, "properties", offer.propertyId),
    getReference(firestore, "providerProfiles", offer.providerId),
    getRelationReference(firestore, offer.orgId, offer.providerId),
    ...otherOfferIds.map((id) => getReference(firestore, "offers", id)),
  );
  return {
    request: requireDocument(request, `request ${offer.requestId}`),
    organization: requireDocument(organization, `organization ${offer.orgId}`),
    property: requireDocument(property, `property ${offer.propertyId}`),
    provider: { id: offer.providerId, profile, relation },
    competingOffers: otherOffers.filter((other): other is Offer => other?.status === "sent"),
  };
}

/** Returns the manager who sent `offer`, or the first manager if that one has since been removed. */
async function readResponsibleManager(action: Action, offer: Offer, organization: Organization) {
  const [firstManagerId] = organization.managerIds;
  if (!firstManagerId || organization.managerIds.includes(offer.dispatcherId))
    return { id: offer.dispatcherId, displayName: offer.dispatcherName };
  const [membership] = await readDocuments(
    action.transaction,
    getMembershipReference(action.firestore, organization.id, firstManagerId),
  );
  const { displayName } = requireDocument(membership, `membership of manager ${firstManagerId}`);
  return { id: firstManagerId, displayName };
}

export function acceptOffer({ offerId }: ParsedInput<"acceptOffer">, context: OperationContext) {
  const { firestore, uid } = context;
  return runAction(context, async (action) => {
    const offer = await readOwnOffer(action, offerId, uid);
    if (offer.jobId) return { jobId: offer.jobId };
    const { request, organization, property, provider, competingOffers } = await readRecords(
      action,
      offer,
    );
    requireAvailableOffer(offer, request, action.now);
    const criteria = createMatchCriteria(offer.trade, property, action.now);
    const { profile } = requireEligibleCandidate(provider, property, criteria);
    const manager = await readResponsibleManager(action, offer, organization);

    const job = buildJob({ offer, request, organization, property, profile, manager }, action.now);
    action.transaction.create(getReference(firestore, "jobs", job.id), job);
    action.transaction.update(getReference(firestore, "offers", offer.id), {
      status: "accepted",
      jobId: job.id,
    });
    endOffers(action, competingOffers, "withdrawn", uid);
    updateRequestState(action, request, {
      pendingAction: null,
      activeOfferIds: [],
      activeJobId: job.id,
      job: buildJobSummary(job, profile),
      timelineEntry: { event: "assigned", actorName: job.providerName },
    });
    createJobThread(action, job, manager);
    appendJobEvent(action, job, uid, { type: "assigned" });

    const records = { job, request, organization, actorId: uid };
    notifyManagers(action, records, {
      eventKey: "assigned",
      title: `${job.businessName} accepted`,
      body: `${job.title}. They will schedule the visit next.`,
    });
    notifyResident(action, records, {
      eventKey: "assigned",
      title: "A technician took your repair",
      body: `${job.providerName} of ${job.businessName} will set a visit time for ${job.title}.`,
    });
    return { jobId: job.id };
  });
}
