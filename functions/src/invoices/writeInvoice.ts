import type { Invoice, InvoiceHistoryEntry } from "@commonkeep/domain/invoices/documents";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";
import { updatePaymentTotals } from "./updatePaymentTotals";

type InvoiceStep = Pick<InvoiceHistoryEntry, "event" | "actorId" | "actorName"> & {
  reason?: string;
};

/**
 * The only writer of an invoice. It stores `fields` in place of `previous`, appends `step` to the
 * history and keeps the payment totals current. It reads nothing.
 */
export function writeInvoice(
  action: Action,
  previous: Invoice | undefined,
  fields: Omit<Invoice, "history" | "updatedAt">,
  { reason, ...step }: InvoiceStep,
): Invoice {
  const entry: InvoiceHistoryEntry = {
    ...step,
    at: action.now,
    amount: fields.total,
    revision: fields.revision,
    reason: reason ?? null,
  };
  const history = [...(previous?.history ?? []), entry];
  const invoice = { ...fields, history, updatedAt: action.now };
  action.transaction.set(getReference(action.firestore, "invoices", invoice.id), invoice);
  updatePaymentTotals(action, previous, invoice);
  return invoice;
}
