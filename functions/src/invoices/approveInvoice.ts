import { calculateOverrun } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { createRefusal, requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedInvoice, requireNotVoided, requireRevision } from "./readManagedInvoice";
import { writeInvoice } from "./writeInvoice";

export function approveInvoice(
  { invoiceId, revision, approveOverrun }: ParsedInput<"approveInvoice">,
  context: OperationContext,
) {
  return runAction(context, async (action) => {
    const { invoice, manager } = await readManagedInvoice(action, invoiceId, context.uid);
    requireNotVoided(invoice);
    requireRevision(invoice, revision);
    if (invoice.history.some(({ event }) => event === "approved")) return;
    requireStatus(invoice, ["submitted"]);
    if (calculateOverrun(invoice.total, invoice.capAmount) && !approveOverrun) {
      throw createRefusal(
        "overrun_not_approved",
        `Total ${invoice.total} exceeds capAmount ${invoice.capAmount}, and approveOverrun is not true`,
      );
    }
    writeInvoice(
      action,
      invoice,
      { ...invoice, status: "approved" },
      { event: "approved", actorId: manager.userId, actorName: manager.displayName },
    );
  });
}
