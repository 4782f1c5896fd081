import { formatMoney } from "@commonkeep/domain/common/money";

/** "USD" gives "$". Hermes has no `formatToParts` on iOS, so the digits are removed from a formatted amount. */
export function getCurrencySymbol(currency: string): string {
  return formatMoney("0.00", currency).replace(/[\d.\s]/g, "");
}
