import type { InvoiceRefusalReason } from "@commonkeep/domain/invoices/operations";

export const invoiceStrings = {
  readAs: "Read as {{value}}",
  accounts: {
    manage: "Manage",
    refreshed: "The account's status is up to date.",
    payout: {
      missing: {
        title: "Get paid in the app",
        message: "You enter your bank details with our payment partner. We never see them.",
        action: "Set up payouts",
      },
      pending: {
        title: "Payouts aren't ready yet",
        message: "Our payment partner needs more details or is still checking them.",
        action: "Continue setup",
      },
      ready: {
        title: "Payouts are ready",
        message: "Paid invoices go to your bank.",
        action: "Manage payout account",
      },
    },
    funding: {
      missing: {
        title: "Add the account you pay from",
        message: "You enter the bank details with our payment partner. We never see them.",
        action: "Set up funding account",
      },
      pending: {
        title: "Your funding account isn't ready yet",
        message: "Our payment partner needs more details or is still checking them.",
        action: "Continue setup",
      },
      ready: {
        title: "Funding account",
        message: "Ready to pay invoices",
        action: "Manage funding account",
      },
    },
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
