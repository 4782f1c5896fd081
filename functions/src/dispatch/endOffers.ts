import type { Offer } from "@commonkeep/domain/dispatch/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { getReference, readDocuments } from "../core/documents";
import type { Action } from "../core/runAction";
import { queueNotification } from "../notifications/queueNotification";
import { EMPTY_WORK_SCOPE } from "./workScope";

/** Reads the unanswered offers of `request`. It makes no round trip if there are none. */
export async function readActiveOffers(
  { firestore, transaction }: Action,
  request: MaintenanceRequest,
): Promise<Offer[]> {
  const offers = await readDocuments(
    transaction,
    ...(request.activeOfferIds ?? []).map((id) => getReference(firestore, "offers", id)),
  );
  return offers.filter((offer): offer is Offer => offer?.status === "sent");
}

/** Without a model's title, an offer is titled with the start of its description, which an ended offer loses. */
function getRetainedTitle({ title, description = "" }: Offer): string {
  return title === getRequestTitle({ description }) ? "Repair request" : title;
}

/**
 * Ends `offers` unaccepted, removes their work scope, and tells the provider of a withdrawn one.
 * The caller updates the request. `actorId` is null for the system.
 */
export function endOffers(
  action: Action,
  offers: readonly Offer[],
  status: "declined" | "expired" | "withdrawn",
  actorId: string | null,
): void {
  for (const offer of offers) {
    const title = getRetainedTitle(offer);
    action.transaction.set(getReference(action.firestore, "offers", offer.id), {
      ...offer,
      ...EMPTY_WORK_SCOPE,
      title,
      managerNote: null,
      status,
    });
    if (status !== "withdrawn") continue;
    queueNotification(action, {
      id: `offer_withdrawn_${offer.id}`,
      recipientIds: [offer.providerId],
      actorId,
      orgId: offer.orgId,
      kind: "offers",
      title: `Offer withdrawn: ${title}`,
      body: `${offer.orgName} no longer needs an answer from you.`,
      target: { type: "offer", id: offer.id },
      shouldPush: false,
    });
  }
}
