import type { InvoiceRefusalReason } from "@commonkeep/domain/invoices/operations";
import { paymentStrings } from "./invoicesPayments";

const statuses = {
  approved: "Approved",
  disputed: "Disputed",
  paying: "Paying",
  paid: "Paid",
  voided: "Not charged",
} as const;

export const invoiceStrings = {
  ...paymentStrings,
  readAs: "Read as {{value}}",
  unknownAmount: "—",
  totalsFailed: "The totals didn't load",
  subtotal: "Subtotal",
  tax: "Tax {{percent}}%",
  total: "Total",
  earlierTotal: "Earlier total {{amount}}",
  notes: "Notes",
  receipts: "Receipts",
  statuses: {
    provider: { ...statuses, submitted: "Submitted", failed: "Delayed" },
    manager: { ...statuses, submitted: "To review", failed: "Failed" },
  },
  list: {
    title: "Invoices",
    paidIn: "Paid to you in {{month}}",
    waiting: "Waiting for payment",
    readyToInvoice: "Ready to invoice",
    create: "Create",
    createFor: "Create invoice for {{title}}",
    showMoreJobs: "Show more jobs",
    seeJobs: "See your jobs",
    filters: { all: "All", open: "Open", paid: "Paid" },
    empty: {
      all: {
        title: "No invoices yet",
        message: "Once a manager confirms your work, you can invoice it here in under a minute.",
      },
      open: { title: "Nothing is waiting", message: "Invoices stay here until they are paid." },
      paid: {
        title: "No payments yet",
        message: "Paid invoices appear here with their reference.",
      },
    },
  },
  editor: {
    title: "New invoice",
    reviseTitle: "Revise invoice {{number}}",
    draftSaved: "Draft saved",
    descriptionOf: "Description, line {{number}}",
    descriptionPlaceholder: "Labor, part or fee",
    quantityOf: "Quantity, line {{number}}",
    quantityPrefix: "Qty",
    priceOf: "Unit price, line {{number}}",
    removeLine: "Remove line {{number}}",
    addLine: "Add line",
    lineLimit: "An invoice holds up to {{count}} lines.",
    taxRate: "Tax rate",
    notesPlaceholder: "Optional. The manager reads this; the resident doesn't.",
    submit: "Submit invoice",
    submitShort: "Submit",
    resubmit: "Submit revised invoice",
    sent: "Invoice sent",
    checkFields: "Check the fields marked in red.",
    awaitingConfirmation: {
      title: "Waiting for the manager to confirm the work",
      message: "Your draft is saved on this phone. You can submit it once they do.",
    },
    unfinished: {
      title: "Finish the work first",
      message: "You can start the invoice as soon as you mark the job complete.",
    },
    closed: { title: "This job is closed", message: "There is nothing left to invoice." },
  },
  cap: {
    over: {
      provider: "{{overrun}} over the {{cap}} limit",
      manager: "{{overrun}} over your {{cap}} limit",
    },
    within: { provider: "Within the {{cap}} limit", manager: "Within your {{cap}} limit" },
    needsApproval: "The manager must approve the extra amount.",
    approve: "I approve the extra amount",
    approvedBy: "{{name}} approved the extra amount.",
  },
  detail: {
    title: "Invoice {{number}}",
    fallbackTitle: "Invoice",
    requestNumber: "#{{number}}",
    share: "Share as PDF",
    awaitingApproval: { provider: "Waiting for approval", manager: "Waiting for your approval" },
    message: "Message {{name}}",
    messageHint: "Ask about this invoice",
    work: "The work",
    revise: "Revise invoice",
  },
  notices: {
    revised: "Revised after a dispute by {{name}}",
    approved: {
      title: "Approved by {{name}}",
      manager: "No money has been sent yet.",
      provider: "We'll tell you as soon as it is paid.",
    },
    disputed: {
      title: "Disputed by {{name}}",
      waiting: "Waiting for {{name}} to send a revised invoice.",
    },
    paying: {
      title: "Waiting for the bank to confirm",
      manager: "We keep checking and will tell you how it ends. It can't be paid twice.",
      provider: "We'll tell you as soon as the payment is confirmed.",
    },
    failed: {
      title: "The payment didn't go through",
      manager: {
        insufficient_funds: "Your funding account doesn't have enough money. Nothing was charged.",
        funding_account_unavailable:
          "Your funding account can't be used. Check it under Payments. Nothing was charged.",
        payout_account_unavailable:
          "The technician's account can't receive money. We've told them. Nothing was charged.",
        declined: "The bank declined it. Nothing was charged.",
      },
      provider: {
        payout_account_unavailable:
          "Your payout account can't receive money. Update it, then ask the manager to try again.",
        other: "The manager knows and can send it again. You don't need to do anything.",
      },
    },
    paid: { title: "Paid on {{date}}", reference: "Reference {{reference}}" },
    voided: "Closed without payment by {{name}}",
  },
  history: {
    title: "History",
    submitted: "Submitted",
    revised: "Revised",
    disputed: "Disputed",
    approved: "Approved",
    payment_started: "Payment started",
    failed: "Payment failed",
    paid: "Paid",
    voided: "Closed without payment",
  },
  dispute: {
    action: "Dispute",
    title: "Dispute this invoice",
    subtitle: "{{name}} sees your reason and can send a revised invoice.",
    confirm: "Send dispute",
    done: "Dispute sent",
    suggestions: ["More than we agreed", "The hours look too high", "Please attach the receipts"],
  },
  close: {
    action: "Close job without payment",
    title: "Close without payment?",
    subtitle: {
      provider: "You won't be paid for this job. The manager sees your reason.",
      manager: "Nothing will be paid for this job. The technician sees your reason.",
    },
    suggestions: {
      provider: ["No charge for this visit", "Covered by warranty", "Paid outside the app"],
      manager: ["We couldn't agree on the amount", "Covered by warranty", "Paid outside the app"],
    },
    confirm: "Close the job",
    done: "Job closed without payment",
  },
} as const;

const refusals: Record<InvoiceRefusalReason, string> = {
  overrun_not_approved: "This invoice is over your limit. Approve the extra amount first.",
  stale_revision: "The technician has changed this invoice. Please review the new version.",
  funding_not_ready: "Set up your funding account under Payments first.",
  payout_not_ready: "The technician has no payout account yet. Ask them to set one up.",
  export_too_large: "That's too many payments for one file. Choose a shorter date range.",
};

export const invoiceErrors = {
  ...refusals,
  amount_negative: "Enter this without a minus sign.",
  amount_ambiguous: "This could be read two ways. Leave out the thousands separator.",
  amount_too_precise: "Use at most 2 decimal places.",
  number_too_precise: "Use at most 3 decimal places.",
  invalid_number: "Enter a number, such as 1.5.",
  quantity_not_positive: "Enter a quantity above zero.",
  quantity_too_large: "Enter a quantity below 100,000.",
  tax_rate_too_large: "Enter a rate from 0 to 100.",
  total_not_positive: "The total is zero. For free work, close the job without payment.",
  total_too_large: "The total must be below 1,000,000.",
  date_range_reversed: "Choose an end date on or after the start date.",
} as const;
