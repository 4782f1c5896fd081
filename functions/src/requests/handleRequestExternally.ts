import type { ParsedInput } from "@commonkeep/domain/operations";
import { getRequestTitle, isHandledExternally } from "@commonkeep/domain/requests/requestFields";
import { isDeepStrictEqual } from "node:util";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { formatLocalTime } from "../notifications/formatLocalTime";
import { readManagedRequest } from "./readManagedRequest";
import { notifyResident } from "./requestNotifications";
import { updateRequestState } from "./updateRequestState";

/** Records who repairs an approved request outside the app, and when. Calling it again changes those details. */
export function handleRequestExternally(
  { requestId, handlerName, visitAt }: ParsedInput<"handleRequestExternally">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const { request, manager } = await readManagedRequest(action, requestId, context.uid);
    requireStatus(request, ["approved"]);
    const externalHandling = { handlerName, visitAt: visitAt ?? null };
    const isUnchanged = isDeepStrictEqual(request.externalHandling, externalHandling);
    if (isHandledExternally(request) && isUnchanged) return;

    updateRequestState(
      action,
      request,
      {
        pendingAction: null,
        timelineEntry: {
          event: "handled_externally",
          actorName: manager.displayName,
          note: handlerName,
        },
      },
      { externalHandling },
    );
    const visitText = visitAt ? ` on ${formatLocalTime(visitAt, request.timeZone)}` : "";
    notifyResident(action, request, context.uid, {
      event: `handled_externally_${action.now.getTime()}`,
      title: "Your repair is arranged",
      body: `${getRequestTitle(request)}: handled by ${handlerName}${visitText}.`,
    });
  });
}
