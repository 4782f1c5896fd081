import Big from "big.js";
import type { Money } from "../common/money";
import type { InvoiceLine } from "./documents";

interface InvoiceTotals {
  /** In the order of the lines. */
  lineTotals: Money[];
  subtotal: Money;
  tax: Money;
  total: Money;
}

function roundToCents(value: Big): Big {
  return value.round(2, Big.roundHalfUp);
}

/** Rounds half up to cents: each line total, then the tax once on the subtotal. `taxRate` is a fraction. */
export function calculateInvoiceTotals(
  lines: readonly Pick<InvoiceLine, "qty" | "unitPrice">[],
  taxRate: string,
): InvoiceTotals {
  const lineTotals = lines.map(({ qty, unitPrice }) => roundToCents(Big(qty).times(unitPrice)));
  const subtotal = lineTotals.reduce((sum, lineTotal) => sum.plus(lineTotal), Big(0));
  const tax = roundToCents(subtotal.times(taxRate));
  return {
    lineTotals: lineTotals.map((lineTotal) => lineTotal.toFixed(2)),
    subtotal: subtotal.toFixed(2),
    tax: tax.toFixed(2),
    total: subtotal.plus(tax).toFixed(2),
  };
}

/** Returns the part of `total` above `capAmount`, or null if there is no cap or `total` is within it. */
export function calculateOverrun(total: Money, capAmount: Money | null): Money | null {
  return capAmount !== null && Big(total).gt(capAmount)
    ? Big(total).minus(capAmount).toFixed(2)
    : null;
}
