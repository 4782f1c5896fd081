import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { getOfferStatus } from "@commonkeep/domain/dispatch/offerRules";
import * as logger from "firebase-functions/logger";
import { getCollection, getReference, readDocuments, readPages } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { endOffers } from "./endOffers";
import { removeActiveOffers } from "./removeActiveOffers";

const PAGE_SIZE = 50;

/** Expires what is still unanswered of the round that `offer` was sent in. */
function expireRound(context: ServerContext, offer: Offer): Promise<void> {
  const { firestore } = context;
  return runAction(context, async (action) => {
    const [request, organization, ...roundOffers] = await readDocuments(
      action.transaction,
      getReference(firestore, "requests", offer.requestId),
      getReference(firestore, "organizations", offer.orgId),
      ...offer.roundOfferIds.map((id) => getReference(firestore, "offers", id)),
    );
    const dueOffers = roundOffers.filter(
      (other): other is Offer =>
        other?.status === "sent" && getOfferStatus(other, action.now) === "expired",
    );
    endOffers(action, dueOffers, "expired", null);
    if (request && organization) removeActiveOffers(action, { request, organization }, dueOffers);
  });
}

export async function expireOffers(context: ServerContext): Promise<void> {
  const dueQuery = getCollection(context.firestore, "offers")
    .where("status", "==", "sent")
    .where("expiresAt", "<=", context.services.clock.now())
    .orderBy("expiresAt");
  for await (const offers of readPages(dueQuery, PAGE_SIZE)) {
    const offersByRound = new Map(offers.map((offer) => [offer.roundOfferIds[0], offer]));
    await Promise.all(
      [...offersByRound.values()].map((offer) =>
        // The next run retries a failed round; it must not hold up the others.
        expireRound(context, offer).catch((error: unknown) =>
          logger.error("Offer expiry failed", { offerId: offer.id, error: String(error) }),
        ),
      ),
    );
  }
}
