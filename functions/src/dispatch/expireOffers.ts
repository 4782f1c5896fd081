import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { getOfferStatus } from "@commonkeep/domain/dispatch/offerRules";
import { getCollection, getReference, readDocuments } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { endOffers } from "./endOffers";
import { removeActiveOffers } from "./removeActiveOffers";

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
  // The offers of a round expire in one transaction, so the first of them stands for the round.
  const seenRoundIds = new Set<string | undefined>();
  await processBacklog(dueQuery, async (offer) => {
    const [roundId] = offer.roundOfferIds;
    if (seenRoundIds.has(roundId)) return;
    seenRoundIds.add(roundId);
    await expireRound(context, offer);
  });
}
