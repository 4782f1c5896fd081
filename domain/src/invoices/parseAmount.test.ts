import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { convertFromCents } from "./conversions";
import { formatAmountInput, parseAmount } from "./parseAmount";

const US = { decimalSeparator: ".", digitGroupingSeparator: "," };
const GERMAN = { decimalSeparator: ",", digitGroupingSeparator: "." };
const SWISS = { decimalSeparator: ".", digitGroupingSeparator: "’" };
const UNKNOWN = { decimalSeparator: null, digitGroupingSeparator: null };

describe.each(Object.entries({ US, GERMAN, UNKNOWN }))(
  "with %s separators",
  (_name, separators) => {
    it.each([
      ["123,00", "123.00"],
      ["$1,234.50", "1234.50"],
      ["1.234,50", "1234.50"],
      [" 0700 ", "700.00"],
      [".5", "0.50"],
      ["45.", "45.00"],
      ["0", "0.00"],
      ["1\u202f234,50 €", "1234.50"],
      ["1'234.50", "1234.50"],
      ["1,234,567", "1234567.00"],
      ["1,23,456.70", "123456.70"],
      ["CA$ 12", "12.00"],
      ["１２．５", "12.50"],
      ["١٢٫٥", "12.50"],
    ])("reads %j as %s", (text, value) => {
      expect(parseAmount(text, separators)).toEqual({ value });
    });

    it.each([
      ["", "required"],
      ["1e3", "invalid_amount"],
      ["12abc", "invalid_amount"],
      ["$", "invalid_amount"],
      [".", "invalid_amount"],
      ["1.2.3", "invalid_amount"],
      ["12,34.50", "invalid_amount"],
      ["1,234,50", "invalid_amount"],
      ["12 50", "invalid_amount"],
      ["1½", "invalid_amount"],
      ["5²", "invalid_amount"],
      ["-5", "amount_negative"],
      ["$-5", "amount_negative"],
      ["(5.00)", "amount_negative"],
      ["0.555", "amount_too_precise"],
    ])("refuses %j with %s", (text, error) => {
      expect(parseAmount(text, separators)).toEqual({ error });
    });

    it("reads back every amount that formatAmountInput writes", () => {
      const property = fc.property(fc.nat(99_999_999), (cents) => {
        const value = convertFromCents(cents);
        expect(parseAmount(formatAmountInput(value, separators), separators)).toEqual({ value });
      });

      fc.assert(property, { seed: 20270110 });
    });
  },
);

describe("one separator before three digits", () => {
  it("marks thousands if it is the locale's grouping separator", () => {
    expect(parseAmount("1,234", US)).toEqual({ value: "1234.00" });
  });

  it("is too precise for a price if it is the locale's decimal separator", () => {
    expect(parseAmount("4.555", US)).toEqual({ error: "amount_too_precise" });
  });

  it("marks the decimals of a quantity if it is the locale's decimal separator", () => {
    expect(parseAmount("1,234", GERMAN, "quantity")).toEqual({ value: "1.234" });
  });

  it.each([SWISS, UNKNOWN])("is ambiguous if the locale does not use it", (separators) => {
    expect(parseAmount("1,234", separators)).toEqual({ error: "amount_ambiguous" });
  });

  it("marks decimals after a zero", () => {
    expect(parseAmount("0,125", US, "quantity")).toEqual({ value: "0.125" });
  });
});

it("reads a percentage with its sign", () => {
  expect(parseAmount("8,25 %", US, "percent")).toEqual({ value: "8.25" });
});
