import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { getOfferStatus } from "@commonkeep/domain/dispatch/offerRules";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getReference, readRequiredDocument } from "../core/documents";
import { createRefusal } from "../core/refusals";
import type { Action } from "../core/runAction";

/** Reads an offer, and refuses unless it was sent to `uid`. */
export async function readOwnOffer(
  { firestore, transaction }: Action,
  offerId: string,
  uid: string,
): Promise<Offer> {
  const offer = await readRequiredDocument(transaction, getReference(firestore, "offers", offerId));
  if (offer.providerId !== uid)
    throw createRefusal("forbidden", `Offer ${offerId} was sent to another provider`);
  return offer;
}

/** Refuses with `offer_unavailable` unless `offer` is unanswered, unexpired and in the active round of `request`. */
export function requireAvailableOffer(offer: Offer, request: MaintenanceRequest, now: Date): void {
  const status = getOfferStatus(offer, now);
  if (status !== "sent" || request.activeJobId || !request.activeOfferIds?.includes(offer.id)) {
    throw createRefusal("offer_unavailable", `Offer ${offer.id} (status ${status}) is not active`);
  }
}
