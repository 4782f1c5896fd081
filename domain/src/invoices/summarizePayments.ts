import type { InvoiceSum, PaymentTotal } from "./documents";
import { listMonths, type DateRange } from "./paymentPeriods";

export interface PaymentGroup extends InvoiceSum {
  /** A month as `yyyy-mm`, or the id of a property or a provider. */
  id: string;
  name: string;
}

export interface PaymentSummary extends InvoiceSum {
  /** Every month of the range, oldest first, also those without a payment. */
  months: PaymentGroup[];
  /** Largest first. */
  properties: PaymentGroup[];
  providers: PaymentGroup[];
}

function addSums(sums: readonly InvoiceSum[]): InvoiceSum {
  return {
    totalCents: sums.reduce((total, sum) => total + sum.totalCents, 0),
    invoiceCount: sums.reduce((count, sum) => count + sum.invoiceCount, 0),
  };
}

/** `totals` are oldest first, so a group that was renamed gets its latest name. */
function mergeGroups(totals: readonly PaymentTotal[], key: "properties" | "providers") {
  const groupsById = new Map<string, PaymentGroup>();
  for (const [id, sum] of totals.flatMap((total) => Object.entries(total[key] ?? {}))) {
    const group = groupsById.get(id);
    groupsById.set(id, { id, name: sum.name, ...addSums(group ? [group, sum] : [sum]) });
  }
  return [...groupsById.values()].sort((left, right) => right.totalCents - left.totalCents);
}

/** Adds up those of an organization's monthly `totals` that lie in `range`. */
export function summarizePayments(
  totals: readonly PaymentTotal[],
  range: DateRange,
): PaymentSummary {
  const months = listMonths(range);
  const listTotals = (month: string) => totals.filter(({ period }) => period === month);
  const totalsInRange = months.flatMap(listTotals);
  return {
    ...addSums(totalsInRange),
    months: months.map((month) => ({ id: month, name: month, ...addSums(listTotals(month)) })),
    properties: mergeGroups(totalsInRange, "properties"),
    providers: mergeGroups(totalsInRange, "providers"),
  };
}
