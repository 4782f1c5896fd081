import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { canVoidInvoice } from "@commonkeep/domain/invoices/invoiceFields";
import { createRefusal } from "../core/refusals";
import type { Action } from "../core/runAction";
import { writeInvoice } from "./writeInvoice";

/** Marks the invoice of a job that is closed without payment, which takes it out of the unpaid totals. */
export function voidInvoice(
  action: Action,
  invoice: Invoice,
  actor: { id: string; displayName: string },
  reason: string,
): void {
  if (!canVoidInvoice(invoice)) {
    throw createRefusal("invalid_status", `Invoice ${invoice.id} is paying, paid or voided`);
  }
  writeInvoice(
    action,
    invoice,
    { ...invoice, voidedAt: action.now },
    { event: "voided", actorId: actor.id, actorName: actor.displayName, reason },
  );
}
