import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateInvoiceTotals, calculateOverrun } from "./calculateInvoiceTotals";

function formatScaledInteger(value: bigint, placeCount: number): string {
  const digits = value.toString().padStart(placeCount + 1, "0");
  return `${digits.slice(0, -placeCount)}.${digits.slice(-placeCount)}`;
}

function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor / 2n) / divisor;
}

describe("calculateInvoiceTotals", () => {
  it("adds 10% tax to 2 × 45.50 and 1 × 10.00", () => {
    const lines = [
      { qty: "2", unitPrice: "45.50" },
      { qty: "1", unitPrice: "10.00" },
    ];

    expect(calculateInvoiceTotals(lines, "0.10")).toEqual({
      lineTotals: ["91.00", "10.00"],
      subtotal: "101.00",
      tax: "10.10",
      total: "111.10",
    });
  });

  it("rounds the tax once, on the subtotal", () => {
    const lines = Array(3).fill({ qty: "1", unitPrice: "1.05" });

    expect(calculateInvoiceTotals(lines, "0.10").tax).toBe("0.32");
  });

  it("rounds half a cent up where a float would round down", () => {
    expect(calculateInvoiceTotals([{ qty: "1.005", unitPrice: "1.00" }], "0").total).toBe("1.01");
  });

  it("rounds each line before adding the lines", () => {
    const lines = Array(2).fill({ qty: "0.5", unitPrice: "0.01" });

    expect(calculateInvoiceTotals(lines, "0").subtotal).toBe("0.02");
  });

  it("agrees with integer arithmetic over the whole input range", () => {
    const lineArbitrary = fc.record({
      qtyThousandths: fc.bigInt({ min: 1n, max: 99_999_999n }),
      priceCents: fc.bigInt({ min: 0n, max: 99_999_999n }),
    });
    const property = fc.property(
      fc.array(lineArbitrary, { minLength: 1, maxLength: 50, size: "max" }),
      fc.bigInt({ min: 0n, max: 100_000n }),
      (lines, scaledRate) => {
        const subtotalCents = lines
          .map((line) => divideHalfUp(line.qtyThousandths * line.priceCents, 1000n))
          .reduce((sum, cents) => sum + cents);
        const taxCents = divideHalfUp(subtotalCents * scaledRate, 100_000n);

        const totals = calculateInvoiceTotals(
          lines.map((line) => ({
            qty: formatScaledInteger(line.qtyThousandths, 3),
            unitPrice: formatScaledInteger(line.priceCents, 2),
          })),
          formatScaledInteger(scaledRate, 5),
        );

        expect(totals).toMatchObject({
          subtotal: formatScaledInteger(subtotalCents, 2),
          tax: formatScaledInteger(taxCents, 2),
          total: formatScaledInteger(subtotalCents + taxCents, 2),
        });
      },
    );

    fc.assert(property, { seed: 20270110, numRuns: 2000 });
  });
});

describe("calculateOverrun", () => {
  it.each([
    ["111.10", "100.00", "11.10"],
    ["100.01", "100.00", "0.01"],
    ["100.00", "100.00", null],
    ["99.00", "100.00", null],
    ["111.10", null, null],
  ])("for a total of %s and a cap of %s is %s", (total, capAmount, expectedOverrun) => {
    expect(calculateOverrun(total, capAmount)).toBe(expectedOverrun);
  });
});
