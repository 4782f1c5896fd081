import { formatMoney } from "@commonkeep/domain/common/money";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { formatInvoiceNumber } from "@commonkeep/domain/invoices/invoiceFields";
import type { Job } from "@commonkeep/domain/jobs/documents";
import type { Action } from "../core/runAction";
import { appendJobEvent } from "../messages/jobThreads";
import { queueNotification } from "../notifications/queueNotification";

interface InvoiceEvent {
  type: "invoiced" | "disputed" | "paid" | "payment_failed";
  /** Null when the scheduled job learned the outcome. */
  actorId: string | null;
  /** The managers of the organization; not needed for `disputed`. */
  managerIds?: readonly string[];
}

function composeNotifications(invoice: Invoice, { type, managerIds = [] }: InvoiceEvent) {
  const { businessName, orgName, title, providerId } = invoice;
  const amount = formatMoney(invoice.total, invoice.currency);
  const name = `Invoice ${formatInvoiceNumber(invoice.invoiceNumber)}`;

  switch (type) {
    case "invoiced":
      return [
        {
          recipientIds: managerIds,
          title: invoice.revision > 1 ? "Revised invoice to review" : "New invoice to review",
          body: `${businessName} billed ${amount} for “${title}”.`,
        },
      ];
    case "disputed":
      return [
        {
          recipientIds: [providerId],
          title: `${name} was disputed`,
          body: `${orgName}: ${invoice.disputeReason}`,
        },
      ];
    case "paid":
      return [
        {
          recipientIds: [providerId],
          title: `You were paid ${amount}`,
          body: `${orgName} paid for “${title}”.`,
        },
        {
          recipientIds: managerIds,
          title: `${name} is paid`,
          body: `${amount} went to ${businessName} for “${title}”.`,
        },
      ];
    case "payment_failed":
      return [
        {
          recipientIds: managerIds,
          title: "Payment failed",
          body: `${amount} to ${businessName} didn't go through. Try again.`,
        },
        {
          recipientIds: [providerId],
          title: "Your payment didn't go through",
          body:
            invoice.failureCause === "payout_account_unavailable"
              ? `Check your payout account so that ${orgName} can pay you ${amount}.`
              : `${orgName} has been asked to send ${amount} again.`,
        },
      ];
  }
}

/** Adds the latest step of `invoice` to the job's thread and notifies the people it concerns. */
export function announceInvoiceEvent(
  action: Action,
  job: Job,
  invoice: Invoice,
  event: InvoiceEvent,
): void {
  const { type, actorId } = event;
  appendJobEvent(action, job, actorId, {
    type,
    amountText: formatMoney(invoice.total, invoice.currency),
  });
  for (const notification of composeNotifications(invoice, event)) {
    queueNotification(action, {
      ...notification,
      id: `${type}_${invoice.id}_${invoice.history.length}`,
      orgId: invoice.orgId,
      kind: "invoices",
      target: { type: "invoice", id: invoice.id },
      actorId,
    });
  }
}
