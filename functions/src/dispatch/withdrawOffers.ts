import type { ParsedInput } from "@commonkeep/domain/operations";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedRequest } from "../requests/readManagedRequest";
import { updateRequestState } from "../requests/updateRequestState";
import { endOffers, readActiveOffers } from "./endOffers";

export function withdrawOffers(
  { requestId }: ParsedInput<"withdrawOffers">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const { request, manager } = await readManagedRequest(action, requestId, context.uid);
    if (request.timeline?.at(-1)?.event === "offers_withdrawn") return;
    const offers = await readActiveOffers(action, request);
    if (offers.length === 0)
      throw createRefusal("invalid_status", `Request ${requestId} has no unanswered offers`);

    endOffers(action, offers, "withdrawn", context.uid);
    updateRequestState(action, request, {
      status: "approved",
      pendingAction: "dispatch",
      activeOfferIds: [],
      timelineEntry: { event: "offers_withdrawn", actorName: manager.displayName },
    });
  });
}
