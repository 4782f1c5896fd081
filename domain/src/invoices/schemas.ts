import Big from "big.js";
import { z } from "zod";
import { MAX_AMOUNT, type Money } from "../common/money";
import { createOptionalTextSchema, createTextSchema } from "../common/schemas";
import { calculateInvoiceTotals } from "./calculateInvoiceTotals";
import type { InvoiceContent } from "./documents";

export const MAX_LINE_COUNT = 50;
const MAX_QUANTITY = "99999.999";

function createDecimalSchema(maxPlaceCount: number) {
  const pattern = new RegExp(`^\\d{1,12}(\\.\\d{1,${maxPlaceCount}})?$`);
  return z
    .string()
    .refine((text) => !/^\d{13}/.test(text), { error: "amount_too_large", abort: true })
    .regex(pattern, { error: "invalid_amount", abort: true });
}

export const descriptionSchema = createTextSchema(1, 200);

export const notesSchema = createOptionalTextSchema(2000);

export const quantitySchema = createDecimalSchema(3)
  .refine((text) => Big(text).gt(0), "quantity_not_positive")
  .refine((text) => Big(text).lte(MAX_QUANTITY), "quantity_too_large");

/** Zero is allowed, for an item that is listed free of charge. */
export const unitPriceSchema = createDecimalSchema(2)
  .refine((text) => Big(text).lte(MAX_AMOUNT), "amount_too_large")
  .transform((text): Money => Big(text).toFixed(2));

export const taxRateSchema = createDecimalSchema(5).refine(
  (text) => Big(text).lte(1),
  "tax_rate_too_large",
);

/** Returns the error key for a total that cannot be invoiced, or null. */
export function getTotalError({ lines, taxRate }: Pick<InvoiceContent, "lines" | "taxRate">) {
  const total = Big(calculateInvoiceTotals(lines, taxRate).total);
  if (total.eq(0)) return "total_not_positive";
  return total.gt(MAX_AMOUNT) ? "total_too_large" : null;
}
