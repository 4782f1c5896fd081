import { z } from "zod";
import { calculateInvoiceTotals } from "./calculateInvoiceTotals";
import { convertFromPercent, convertToPercent } from "./conversions";
import type { InvoiceContent, InvoiceLine } from "./documents";
import {
  formatAmountInput,
  parseAmount,
  type AmountError,
  type AmountKind,
  type NumberSeparators,
} from "./parseAmount";
import {
  descriptionSchema,
  MAX_LINE_COUNT,
  notesSchema,
  quantitySchema,
  taxRateSchema,
  unitPriceSchema,
} from "./schemas";

/** The editor's fields as typed, which may be unfinished. */
export const invoiceFormValuesSchema = z.object({
  lines: z.array(z.object({ desc: z.string(), qty: z.string(), unitPrice: z.string() })),
  taxPercent: z.string(),
  notes: z.string(),
});

export type InvoiceFormValues = z.infer<typeof invoiceFormValuesSchema>;
type LineValues = InvoiceFormValues["lines"][number];

export const BLANK_LINE: LineValues = { desc: "", qty: "1", unitPrice: "" };

/** Quantities and rates are not amounts of money, so they have their own words. */
const NUMBER_ERRORS: Partial<Record<AmountError, string>> = {
  invalid_amount: "invalid_number",
  amount_too_precise: "number_too_precise",
};

function createTypedSchema(separators: NumberSeparators, kind: AmountKind) {
  return z.string().transform((text, context) => {
    const { value, error } = parseAmount(text, separators, kind);
    if (value !== undefined) return value;
    if (kind === "percent" && error === "required") return "0";
    context.addIssue((kind !== "money" && NUMBER_ERRORS[error]) || error);
    return z.NEVER;
  });
}

/** Returns the schema of each typed number, which reads the text and applies the server's limits. */
export function createNumberSchemas(separators: NumberSeparators) {
  return {
    qty: createTypedSchema(separators, "quantity").pipe(quantitySchema),
    unitPrice: createTypedSchema(separators, "money").pipe(unitPriceSchema),
    /** Outputs a fraction. Blank means no tax. */
    taxPercent: createTypedSchema(separators, "percent")
      .transform(convertFromPercent)
      .pipe(taxRateSchema),
  };
}

export type NumberSchemas = ReturnType<typeof createNumberSchemas>;

/** Parses the editor's fields to the input of `submitInvoice`. */
export function createInvoiceFormSchema({ qty, unitPrice, taxPercent }: NumberSchemas) {
  return z
    .object({
      lines: z
        .array(z.object({ desc: descriptionSchema, qty, unitPrice }))
        .min(1)
        .max(MAX_LINE_COUNT),
      taxPercent,
      notes: z.string().pipe(notesSchema as z.ZodType<string | null, string>),
    })
    .transform(({ taxPercent: taxRate, ...content }) => ({ ...content, taxRate }));
}

export type InvoiceFormOutput = z.output<ReturnType<typeof createInvoiceFormSchema>>;

/** Returns the totals while the user types. A line or a rate that cannot be read yet counts as zero. */
export function calculateFormTotals(
  values: Pick<InvoiceFormValues, "lines" | "taxPercent">,
  schemas: NumberSchemas,
) {
  const lines = values.lines.map((line) => ({
    qty: schemas.qty.safeParse(line.qty).data ?? "0",
    unitPrice: schemas.unitPrice.safeParse(line.unitPrice).data ?? "0",
  }));
  const taxRate = schemas.taxPercent.safeParse(values.taxPercent).data ?? "0";
  return { ...calculateInvoiceTotals(lines, taxRate), taxRate };
}

export function isBlankLine({ desc, unitPrice }: LineValues): boolean {
  return desc.trim() === "" && unitPrice.trim() === "";
}

export function buildLineValues(line: InvoiceLine, separators: NumberSeparators): LineValues {
  return {
    desc: line.desc,
    qty: formatAmountInput(line.qty, separators),
    unitPrice: formatAmountInput(line.unitPrice, separators),
  };
}

/** Returns the editor's fields for `content`, with one blank line if it has none. */
export function buildFormValues(
  { lines, taxRate, notes }: Omit<InvoiceContent, "receiptPhotoKeys">,
  separators: NumberSeparators,
): InvoiceFormValues {
  const taxPercent = convertToPercent(taxRate);
  return {
    lines: lines.length > 0 ? lines.map((line) => buildLineValues(line, separators)) : [BLANK_LINE],
    taxPercent: taxPercent === "0" ? "" : formatAmountInput(taxPercent, separators),
    notes: notes ?? "",
  };
}

/** Returns the lines of `invoices`, which are newest first: each description once, at its latest price, with a quantity of 1. */
export function listRecentLines(invoices: readonly Pick<InvoiceContent, "lines">[]): InvoiceLine[] {
  const linesByDescription = new Map<string, InvoiceLine>();
  for (const line of invoices.flatMap(({ lines }) => lines)) {
    const key = line.desc.toLowerCase();
    if (!linesByDescription.has(key)) linesByDescription.set(key, { ...line, qty: "1" });
  }
  return [...linesByDescription.values()];
}
