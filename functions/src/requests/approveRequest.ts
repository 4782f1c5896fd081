import type { ParsedInput } from "@commonkeep/domain/operations";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedRequest } from "./readManagedRequest";
import { notifyResident } from "./requestNotifications";
import { updateRequestState } from "./updateRequestState";

export function approveRequest(
  { requestId }: ParsedInput<"approveRequest">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const { request, manager } = await readManagedRequest(action, requestId, context.uid);
    if (request.status === "approved" || request.status === "dispatched") return;
    requireStatus(request, ["diagnosed"]);

    updateRequestState(action, request, {
      status: "approved",
      pendingAction: "dispatch",
      timelineEntry: { event: "approved", actorName: manager.displayName },
    });
    notifyResident(action, request, context.uid, {
      event: "approved",
      title: "Your request was approved",
      body: `${getRequestTitle(request)}: we're arranging the repair.`,
    });
  });
}
