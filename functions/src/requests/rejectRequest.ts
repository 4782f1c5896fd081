import type { ParsedInput } from "@commonkeep/domain/operations";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedRequest } from "./readManagedRequest";
import { notifyDuplicatesOfNoRepair, notifyResident } from "./requestNotifications";
import { updateRequestState } from "./updateRequestState";

export function rejectRequest(
  { requestId, reason }: ParsedInput<"rejectRequest">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const { request, manager } = await readManagedRequest(action, requestId, context.uid);
    if (request.status === "rejected" && request.rejectReason === reason) return;
    requireStatus(request, ["submitted", "diagnosed"]);

    updateRequestState(
      action,
      request,
      {
        status: "rejected",
        timelineEntry: { event: "rejected", actorName: manager.displayName, note: reason },
      },
      { rejectReason: reason },
    );
    notifyResident(action, request, context.uid, {
      event: "rejected",
      title: "Your request wasn't approved",
      body: `${getRequestTitle(request)}: ${reason}`,
    });
    notifyDuplicatesOfNoRepair(action, request, context.uid);
  });
}
