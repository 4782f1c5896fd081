import type { Money } from "../common/money";
import type { Category } from "../common/trades";

export type InvoiceStatus = "submitted" | "approved" | "disputed" | "paying" | "paid" | "failed";

export const PAYOUT_FAILURE_CAUSES = [
  "insufficient_funds",
  "funding_account_unavailable",
  "payout_account_unavailable",
  "declined",
] as const;
export type PayoutFailureCause = (typeof PAYOUT_FAILURE_CAUSES)[number];

export interface InvoiceLine {
  desc: string;
  /** A decimal string with up to three places. */
  qty: string;
  unitPrice: Money;
}

export interface InvoiceHistoryEntry {
  event: "submitted" | "disputed" | "approved" | "payment_started" | "failed" | "paid" | "voided";
  at: Date;
  /** For `failed` and `paid`, the manager who started the payment. */
  actorId: string;
  actorName: string;
  /** The invoice's total and revision at that time. */
  amount: Money;
  revision: number;
  /** The reason given for `disputed` and `voided`. */
  reason: string | null;
}

/** Copied at the first submission, so that the invoice stays as issued when a name or an address changes. */
export interface InvoiceLabels {
  jobId: string;
  requestId: string;
  requestNumber: number | null;
  title: string;
  category: Category;
  orgId: string;
  orgName: string;
  orgAddress: string;
  propertyId: string;
  propertyName: string;
  unit: string;
  timeZone: string;
  providerId: string;
  providerName: string;
  businessName: string;
  businessAddress: string;
  licenceNo: string;
  currency: string;
}

/** What the provider enters. */
export interface InvoiceContent {
  lines: InvoiceLine[];
  /** A fraction with up to five places: `"0.0825"`. */
  taxRate: string;
  notes: string | null;
  receiptPhotoKeys: string[];
}

export interface Invoice extends InvoiceLabels, InvoiceContent {
  /** The id of the job. */
  id: string;
  status: InvoiceStatus;
  /** Counts from 1 for each provider. */
  invoiceNumber: number;
  /** Counts from 1. */
  revision: number;
  /** The client's id for the submission of this revision. */
  operationId: string | null;
  subtotal: Money;
  tax: Money;
  total: Money;
  /** The total of the revision before this one. */
  previousTotal: Money | null;
  capAmount: Money | null;
  /** Set while the status is `disputed`. */
  disputeReason: string | null;
  /** Set while the status is `failed`. */
  failureCause: PayoutFailureCause | null;
  paymentId: string | null;
  paidAt: Date | null;
  /** `paidAt` as `yyyy-mm-dd` in `timeZone`. Monthly totals and exports both go by it. */
  paidDate: string | null;
  /** Set when the job is closed without payment; `status` then keeps its last value. */
  voidedAt: Date | null;
  /** Append-only, oldest first. */
  history: InvoiceHistoryEntry[];
  createdAt: Date;
  updatedAt: Date;
}

/** The latest attempt to pay an invoice, frozen on entering `paying`. No client can read it. */
export interface PayoutAttempt {
  /** The id of the invoice. */
  id: string;
  attemptNumber: number;
  payoutAccountId: string;
  fundingAccountId: string;
  amount: Money;
  currency: string;
  actorId: string;
  actorName: string;
  /** Until then one caller owns the gateway call. Null once the outcome is known. */
  leaseExpiresAt: Date | null;
}

export interface FundingAccount {
  /** The id of the organization. */
  id: string;
  orgId: string;
  accountId: string;
  /** The gateway's name for the account, such as "Operating account". */
  displayName: string | null;
  fundingReady: boolean;
}

export interface InvoiceSum {
  totalCents: number;
  invoiceCount: number;
}

export const UNPAID_PERIOD = "unpaid";

/** A running sum of invoices in one currency, below an organization or a provider profile. */
export interface PaymentTotal extends InvoiceSum {
  /** `${period}_${currency}`. */
  id: string;
  /** `yyyy-mm` for the invoices paid in that month, or `UNPAID_PERIOD` for those that are owed now. */
  period: string;
  currency: string;
  /** By id; in an organization's monthly totals only. */
  properties?: Record<string, InvoiceSum & { name: string }>;
  providers?: Record<string, InvoiceSum & { name: string }>;
}

export interface InvoiceDocuments {
  invoices: Invoice;
  /** By provider uid. No client can read it. */
  invoiceCounters: { id: string; lastInvoiceNumber: number };
  payoutAttempts: PayoutAttempt;
  fundingAccounts: FundingAccount;
  paymentTotals: PaymentTotal;
}
