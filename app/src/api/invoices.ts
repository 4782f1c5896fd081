import { UNPAID_PERIOD, type InvoiceStatus } from "@commonkeep/domain/invoices/documents";
import { getMonth, type DateRange } from "@commonkeep/domain/invoices/paymentPeriods";
import { defineDocument, defineQuery } from "./queries";

const RECENT_INVOICE_COUNT = 10;
const WAITING_STATUSES: InvoiceStatus[] = ["submitted", "approved", "disputed", "paying"];

export type ProviderInvoiceFilter = "all" | "open" | "paid";
export type PaymentFilter = "waiting" | "failed" | "paid";

type OwnerField = "providerId" | "orgId";

function selectOwedInvoices(ownerField: OwnerField, ownerId: string, statuses: InvoiceStatus[]) {
  return defineQuery("invoices", {
    where: [
      [ownerField, "==", ownerId],
      ["voidedAt", "==", null],
      ["status", "in", statuses],
    ],
    orderBy: [["createdAt", "desc"]],
  });
}

function selectPaidInvoices(ownerField: OwnerField, ownerId: string) {
  return defineQuery("invoices", {
    where: [
      [ownerField, "==", ownerId],
      ["status", "==", "paid"],
    ],
    orderBy: [["paidAt", "desc"]],
  });
}

export function selectInvoice(invoiceId: string) {
  return defineDocument("invoices", invoiceId);
}

export function selectProviderInvoices(providerId: string, filter: ProviderInvoiceFilter) {
  if (filter === "paid") return selectPaidInvoices("providerId", providerId);
  if (filter === "open")
    return selectOwedInvoices("providerId", providerId, [...WAITING_STATUSES, "failed"]);
  return defineQuery("invoices", {
    where: [["providerId", "==", providerId]],
    orderBy: [["createdAt", "desc"]],
  });
}

/** The source of the editor's recent lines and last tax rate. */
export function selectRecentInvoices(providerId: string) {
  return { ...selectProviderInvoices(providerId, "all"), pageSize: RECENT_INVOICE_COUNT };
}

export function selectOrganizationInvoices(orgId: string, filter: PaymentFilter) {
  if (filter === "paid") return selectPaidInvoices("orgId", orgId);
  return selectOwedInvoices("orgId", orgId, filter === "failed" ? ["failed"] : WAITING_STATUSES);
}

export function selectFundingAccount(orgId: string) {
  return defineDocument("fundingAccounts", orgId);
}

/** What a provider was paid in `month` and is owed now, in each currency. */
export function selectProviderTotals(providerId: string, month: string) {
  return defineQuery("paymentTotals", {
    parentPath: `providerProfiles/${providerId}`,
    where: [["period", "in", [month, UNPAID_PERIOD]]],
  });
}

/** One document for each month of `range` in which the organization paid. `range` spans at most a year. */
export function selectMonthlyTotals(orgId: string, range: DateRange) {
  return defineQuery("paymentTotals", {
    parentPath: `organizations/${orgId}`,
    where: [
      ["period", ">=", getMonth(range.startDate)],
      ["period", "<=", getMonth(range.endDate)],
    ],
    orderBy: [["period", "asc"]],
  });
}

export function selectUnpaidTotal(orgId: string, currency: string) {
  return defineDocument("paymentTotals", `${UNPAID_PERIOD}_${currency}`, `organizations/${orgId}`);
}
