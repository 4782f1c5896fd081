import { describe, expect, it } from "vitest";
import { amenitySchema, closurePeriodSchema, resolveClosurePeriod } from "./schemas";

describe("amenitySchema", () => {
  function listMessages(overrides: object) {
    const result = amenitySchema.safeParse({
      amenityId: "court",
      propertyId: "maple",
      name: "Tennis court",
      openTime: "08:00",
      closeTime: "20:00",
      slotMinutes: 60,
      capacity: 1,
      maxActiveBookingsPerUnit: 2,
      advanceDays: 14,
      ...overrides,
    });
    return result.error?.issues.map(({ message }) => message) ?? [];
  }

  it("accepts a closeTime of 00:00 as midnight", () => {
    expect(listMessages({ closeTime: "00:00" })).toEqual([]);
  });

  it("names the cause when the hours cross midnight", () => {
    expect(listMessages({ closeTime: "01:30" })).toEqual(["hours_cross_midnight"]);
  });

  it("names the cause when no slot fits the hours", () => {
    expect(listMessages({ closeTime: "08:45" })).toEqual(["hours_shorter_than_slot"]);
  });

  it.each([
    { slotMinutes: 14 },
    { slotMinutes: 241 },
    { slotMinutes: 30.5 },
    { capacity: 0 },
    { maxActiveBookingsPerUnit: 0 },
    { advanceDays: 366 },
    { closeTime: "24:00" },
    { name: "  " },
  ])("refuses %o", (overrides) => {
    expect(listMessages(overrides)).toHaveLength(1);
  });
});

describe("a closure period", () => {
  const period = {
    startDate: "2027-07-10",
    startTime: "00:00",
    endDate: "2027-07-10",
    endTime: "00:00",
    reason: "Resurfacing",
  };

  it("covers the whole last date when endTime is 00:00", () => {
    expect(resolveClosurePeriod(period, "America/New_York")).toMatchObject({
      startsAt: new Date("2027-07-10T04:00:00Z"),
      endsAt: new Date("2027-07-11T04:00:00Z"),
    });
  });

  it.each([{ endDate: "2027-07-09" }, { startTime: "14:00", endTime: "14:00" }])(
    "is refused when it does not end after its start: %o",
    (overrides) => {
      const { error } = closurePeriodSchema.safeParse({ ...period, ...overrides });

      expect(error?.issues.map(({ message }) => message)).toEqual(["closure_not_ordered"]);
    },
  );
});
