import Big from "big.js";
import { z } from "zod";

/** A decimal string with two places, such as `"45.50"`. Money is never a float. */
export type Money = string;

export const DEFAULT_CURRENCY = "USD";
export const MAX_AMOUNT: Money = "999999.99";

/** A positive amount on the wire, normalized to two places. */
export const positiveAmountSchema = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,2})?$/, { error: "invalid_amount", abort: true })
  .refine((text) => Big(text).gt(0), "amount_not_positive")
  .refine((text) => Big(text).lte(MAX_AMOUNT), "amount_too_large")
  .transform((text): Money => Big(text).toFixed(2));

const formattersByCurrency = new Map<string, Intl.NumberFormat>();

/** Constructing a formatter is slow on Hermes, so each currency has one. */
function getFormatter(currency: string): Intl.NumberFormat {
  const formatter =
    formattersByCurrency.get(currency) ??
    new Intl.NumberFormat("en-US", {
      style: "currency",
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  formattersByCurrency.set(currency, formatter);
  return formatter;
}

/** Formats `amount` for display, in US English: `"$1,234.50"`. */
export function formatMoney(amount: Money, currency: string): string {
  // Two-place decimals below 2^53 cents print exactly from a double, and Hermes takes no string here.
  return getFormatter(currency).format(Number(amount));
}
