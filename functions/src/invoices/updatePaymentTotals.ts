import { convertToCents } from "@commonkeep/domain/invoices/conversions";
import { UNPAID_PERIOD, type Invoice } from "@commonkeep/domain/invoices/documents";
import { isInvoiceOwed } from "@commonkeep/domain/invoices/invoiceFields";
import { getMonth } from "@commonkeep/domain/invoices/paymentPeriods";
import { FieldValue } from "firebase-admin/firestore";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";

function createIncrements(totalCents: number, invoiceCount: number) {
  return {
    totalCents: FieldValue.increment(totalCents),
    invoiceCount: FieldValue.increment(invoiceCount),
  };
}

type Increments = ReturnType<typeof createIncrements>;

/** Atomic increments need no read, so invoices that share a total do not conflict. */
function incrementTotals(
  { firestore, transaction }: Action,
  { orgId, providerId, currency }: Invoice,
  period: string,
  increments: Increments,
  organizationFields: object = {},
): void {
  const totalId = `${period}_${currency}`;
  const fields = { period, currency, ...increments };
  const organization = getReference(firestore, "organizations", orgId);
  const provider = getReference(firestore, "providerProfiles", providerId);
  transaction.set(
    getReference(organization, "paymentTotals", totalId),
    { ...fields, ...organizationFields },
    { merge: true },
  );
  transaction.set(getReference(provider, "paymentTotals", totalId), fields, { merge: true });
}

function getOwedCents(invoice: Invoice | undefined): number {
  return invoice && isInvoiceOwed(invoice) ? convertToCents(invoice.total) : 0;
}

/** Applies the change from `previous` to `invoice` to the totals of its organization and its provider. */
export function updatePaymentTotals(
  action: Action,
  previous: Invoice | undefined,
  invoice: Invoice,
): void {
  const [previousCents, owedCents] = [getOwedCents(previous), getOwedCents(invoice)];
  if (owedCents !== previousCents) {
    const countChange = Number(owedCents > 0) - Number(previousCents > 0);
    const increments = createIncrements(owedCents - previousCents, countChange);
    incrementTotals(action, invoice, UNPAID_PERIOD, increments);
  }
  if (invoice.paidDate && !previous?.paidDate) {
    const increments = createIncrements(convertToCents(invoice.total), 1);
    incrementTotals(action, invoice, getMonth(invoice.paidDate), increments, {
      properties: { [invoice.propertyId]: { name: invoice.propertyName, ...increments } },
      providers: { [invoice.providerId]: { name: invoice.businessName, ...increments } },
    });
  }
}
