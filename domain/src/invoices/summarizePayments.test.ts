import { describe, expect, it } from "vitest";
import type { PaymentTotal } from "./documents";
import { getPeriodRange } from "./paymentPeriods";
import { summarizePayments } from "./summarizePayments";

function buildTotal(period: string, providerId: string, name: string, totalCents: number) {
  const sum = { totalCents, invoiceCount: 1 };
  const providers = { [providerId]: { name, ...sum } };
  return { id: `${period}_USD`, period, currency: "USD", ...sum, providers } satisfies PaymentTotal;
}

describe("summarizePayments", () => {
  const range = { startDate: "2026-11-01", endDate: "2027-02-28" };
  const totals = [
    buildTotal("2026-10", "bea", "Brightwater Drains", 99_900),
    buildTotal("2026-11", "bea", "Brightwater Drains", 15_000),
    buildTotal("2027-02", "luis", "Ortega & Sons", 11_110),
    buildTotal("2027-01", "luis", "Ortega Plumbing", 10_000),
    buildTotal("unpaid", "luis", "Ortega Plumbing", 50_000),
  ];

  it("adds up only the months in the range", () => {
    expect(summarizePayments(totals, range)).toMatchObject({ totalCents: 36_110, invoiceCount: 3 });
  });

  it("lists a month without payments as zero", () => {
    const { months } = summarizePayments(totals, range);

    expect(months.map(({ totalCents }) => totalCents)).toEqual([15_000, 0, 10_000, 11_110]);
  });

  it("merges a provider's months under the latest name, largest total first", () => {
    expect(summarizePayments(totals, range).providers).toEqual([
      { id: "luis", name: "Ortega & Sons", totalCents: 21_110, invoiceCount: 2 },
      { id: "bea", name: "Brightwater Drains", totalCents: 15_000, invoiceCount: 1 },
    ]);
  });
});

it.each([
  ["thisMonth", "2028-03-01", "2028-03-31"],
  ["lastMonth", "2028-02-01", "2028-02-29"],
  ["last6Months", "2027-10-01", "2028-03-31"],
  ["last12Months", "2027-04-01", "2028-03-31"],
  ["thisYear", "2028-01-01", "2028-12-31"],
  ["lastYear", "2027-01-01", "2027-12-31"],
] as const)("on 2028-03-31, %s runs from %s to %s", (name, startDate, endDate) => {
  expect(getPeriodRange(name, "2028-03-31")).toEqual({ startDate, endDate });
});
