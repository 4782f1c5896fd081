import type { ParsedInput } from "@commonkeep/domain/operations";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import { endOffers } from "./endOffers";
import { readOwnOffer, requireAvailableOffer } from "./readOwnOffer";
import { removeActiveOffers } from "./removeActiveOffers";

export function declineOffer(
  { offerId, reason }: ParsedInput<"declineOffer">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const offer = await readOwnOffer(action, offerId, context.uid);
    if (offer.status === "declined") return;
    const [storedRequest, storedOrganization] = await readDocuments(
      action.transaction,
      getReference(action.firestore, "requests", offer.requestId),
      getReference(action.firestore, "organizations", offer.orgId),
    );
    const request = requireDocument(storedRequest, `request ${offer.requestId}`);
    const organization = requireDocument(storedOrganization, `organization ${offer.orgId}`);
    requireAvailableOffer(offer, request, action.now);

    endOffers(action, [{ ...offer, declineReason: reason }], "declined", context.uid);
    removeActiveOffers(action, { request, organization }, [offer]);
  });
}
