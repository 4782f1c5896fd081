import { expect, it } from "vitest";
import {
  buildFormValues,
  calculateFormTotals,
  createInvoiceFormSchema,
  createNumberSchemas,
  listRecentLines,
} from "./invoiceForm";

const US = { decimalSeparator: ".", digitGroupingSeparator: "," };
const GERMAN = { decimalSeparator: ",", digitGroupingSeparator: "." };
const schemas = createNumberSchemas(US);

it("parses typed fields to the input of submitInvoice", () => {
  const values = {
    lines: [{ desc: " Labor ", qty: "1,5", unitPrice: "$1,234.5" }],
    taxPercent: "8.875%",
    notes: " ",
  };

  expect(createInvoiceFormSchema(schemas).parse(values)).toEqual({
    lines: [{ desc: "Labor", qty: "1.5", unitPrice: "1234.50" }],
    taxRate: "0.08875",
    notes: null,
  });
});

it("reads a blank tax rate as no tax", () => {
  expect(schemas.taxPercent.parse("")).toBe("0");
});

it.each([
  ["qty", "0", "quantity_not_positive"],
  ["qty", "100000", "quantity_too_large"],
  ["qty", "1.0005", "number_too_precise"],
  ["qty", "two", "invalid_number"],
  ["unitPrice", "1000000", "amount_too_large"],
  ["unitPrice", "12345678901234567", "amount_too_large"],
  ["unitPrice", "", "required"],
  ["taxPercent", "100.5", "tax_rate_too_large"],
] as const)("refuses a %s of %j with %s", (field, text, expectedError) => {
  expect(schemas[field].safeParse(text).error?.issues[0]?.message).toBe(expectedError);
});

it("counts a line that cannot be read yet as zero", () => {
  const lines = [
    { desc: "Labor", qty: "2", unitPrice: "45.50" },
    { desc: "Parts", qty: "1", unitPrice: "1e3" },
  ];

  expect(calculateFormTotals({ lines, taxPercent: "10" }, schemas).total).toBe("100.10");
});

it("keeps an invoice's numbers when it is reopened on a phone with a decimal comma", () => {
  const content = {
    lines: [{ desc: "Pipe", qty: "1.125", unitPrice: "4.50" }],
    taxRate: "0.08875",
    notes: null,
  };
  const schema = createInvoiceFormSchema(createNumberSchemas(GERMAN));

  expect(schema.parse(buildFormValues(content, GERMAN))).toEqual(content);
});

it("offers each recent description once, at its latest price", () => {
  const invoices = [
    { lines: [{ desc: "Labor", qty: "3", unitPrice: "95.00" }] },
    { lines: [{ desc: "labor", qty: "2", unitPrice: "90.00" }] },
  ];

  expect(listRecentLines(invoices)).toEqual([{ desc: "Labor", qty: "1", unitPrice: "95.00" }]);
});
