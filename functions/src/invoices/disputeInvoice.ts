import type { ParsedInput } from "@commonkeep/domain/operations";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { updateRequestState } from "../requests/updateRequestState";
import { announceInvoiceEvent } from "./announceInvoiceEvent";
import { readManagedInvoice, requireNotVoided, requireRevision } from "./readManagedInvoice";
import { writeInvoice } from "./writeInvoice";

export function disputeInvoice(
  { invoiceId, revision, reason }: ParsedInput<"disputeInvoice">,
  context: OperationContext,
) {
  return runAction(context, async (action) => {
    const { uid } = context;
    const { invoice, job, request, manager } = await readManagedInvoice(action, invoiceId, uid);
    requireNotVoided(invoice);
    requireRevision(invoice, revision);
    if (invoice.status === "disputed" && invoice.disputeReason === reason) return;
    requireStatus(invoice, ["submitted"]);

    const disputedInvoice = writeInvoice(
      action,
      invoice,
      { ...invoice, status: "disputed", disputeReason: reason },
      { event: "disputed", actorId: uid, actorName: manager.displayName, reason },
    );
    updateRequestState(action, request, {
      pendingAction: null,
      timelineEntry: { event: "invoice_disputed", actorName: manager.displayName },
    });
    announceInvoiceEvent(action, job, disputedInvoice, { type: "disputed", actorId: uid });
  });
}
