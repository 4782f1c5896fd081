import fc from "fast-check";
import { DateTime, Settings } from "luxon";
import { afterEach, describe, expect, it } from "vitest";
import { addDays, getLocalDate } from "../common/time";
import { getBookableDateRange, listSlots } from "./slots";

const NEW_YORK = "America/New_York";
const ALL_DAY = { openTime: "00:00", closeTime: "00:00", slotMinutes: 60, timeZone: NEW_YORK };

function listStarts(hours: typeof ALL_DAY, date: string): string[] {
  return listSlots(hours, date).map(({ startsAt }) => startsAt.toISOString());
}

afterEach(() => {
  Settings.defaultZone = "system";
});

describe("listSlots", () => {
  it("starts at 13:00Z when a New York property opens at 09:00 on the day that clocks go forward", () => {
    expect(listStarts({ ...ALL_DAY, openTime: "09:00" }, "2027-03-14")[0]).toBe(
      "2027-03-14T13:00:00.000Z",
    );
  });

  it("includes the slot that ends at closing time", () => {
    const hours = { openTime: "17:00", closeTime: "20:00", slotMinutes: 90, timeZone: "UTC" };

    expect(listStarts(hours, "2027-07-10")).toEqual([
      "2027-07-10T17:00:00.000Z",
      "2027-07-10T18:30:00.000Z",
    ]);
  });

  it("omits a slot that would end after closing time", () => {
    const hours = { openTime: "17:00", closeTime: "19:59", slotMinutes: 90, timeZone: "UTC" };

    expect(listSlots(hours, "2027-07-10")).toHaveLength(1);
  });

  it.each([
    ["2027-03-14", 23],
    ["2027-07-10", 24],
    ["2027-11-07", 25],
  ])("fills %s with %i hourly slots when closeTime is 00:00", (date, expectedCount) => {
    expect(listSlots(ALL_DAY, date)).toHaveLength(expectedCount);
  });

  it("opens at the first occurrence of a repeated time", () => {
    expect(listStarts({ ...ALL_DAY, openTime: "01:30" }, "2027-11-07")[0]).toBe(
      "2027-11-07T05:30:00.000Z",
    );
  });

  it("has no slots when a clock change skips the opening hours", () => {
    const hours = { ...ALL_DAY, openTime: "02:30", closeTime: "03:00", slotMinutes: 15 };

    expect(listSlots(hours, "2027-03-14")).toEqual([]);
  });

  it.each(["Asia/Tokyo", "Pacific/Honolulu"])("ignores a device time zone of %s", (deviceZone) => {
    Settings.defaultZone = deviceZone;

    expect(listStarts(ALL_DAY, "2027-07-10")[0]).toBe("2027-07-10T04:00:00.000Z");
  });
});

describe("listSlots, for any zone, hours and slot length", () => {
  const formatMinute = (minute: number) =>
    DateTime.fromMillis(minute * 60_000, { zone: "utc" }).toFormat("HH:mm");
  const clockChanges = [
    [NEW_YORK, "2027-03-14"],
    [NEW_YORK, "2027-11-07"],
    ["Europe/London", "2027-10-31"],
    ["America/Havana", "2027-03-14"],
    ["America/Havana", "2027-11-07"],
    ["America/Santiago", "2027-04-03"],
    ["Australia/Lord_Howe", "2027-10-03"],
  ];
  const anyDay = fc.tuple(
    fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
    fc.nat(730).map((dayCount) => addDays("2027-01-01", dayCount)),
  );
  const anySchedule = fc
    .record({
      day: fc.oneof(anyDay, fc.constantFrom(...clockChanges)),
      minutes: fc.uniqueArray(fc.nat(1440), { minLength: 2, maxLength: 2 }),
      slotMinutes: fc.integer({ min: 15, max: 240 }),
    })
    .map(({ day: [timeZone, date], minutes, slotMinutes }) => {
      const [openMinute, closeMinute] = [Math.min(...minutes), Math.max(...minutes)];
      const hours = {
        openTime: formatMinute(openMinute),
        closeTime: formatMinute(closeMinute),
        slotMinutes,
        timeZone,
      };
      return { ...hours, date, openMinute, closeMinute, slots: listSlots(hours, date) };
    });
  type Schedule = typeof anySchedule extends fc.Arbitrary<infer Value> ? Value : never;

  function checkProperty(assertSchedule: (schedule: Schedule) => void) {
    fc.assert(fc.property(anySchedule, assertSchedule), { seed: 20270314, numRuns: 400 });
  }

  it("returns adjacent slots of exactly slotMinutes", () => {
    checkProperty(({ slots, slotMinutes }) => {
      slots.forEach(({ startsAt, endsAt }, index) => {
        expect(endsAt.getTime() - startsAt.getTime()).toBe(slotMinutes * 60_000);
        if (index > 0) expect(startsAt).toEqual(slots[index - 1].endsAt);
      });
    });
  });

  it("starts every slot on the requested date", () => {
    checkProperty(({ slots, date, timeZone }) => {
      for (const { startsAt } of slots) expect(getLocalDate(startsAt, timeZone)).toBe(date);
    });
  });

  it("equals wall-clock arithmetic on a day without a clock change", () => {
    checkProperty(({ slots, date, timeZone, openMinute, closeMinute, slotMinutes }) => {
      const day = DateTime.fromISO(date, { zone: timeZone });
      fc.pre(day.minus({ hours: 1 }).offset === day.plus({ hours: 26 }).offset);
      const expectedTimes = [];
      for (let minute = openMinute; minute + slotMinutes <= closeMinute; minute += slotMinutes)
        expectedTimes.push(formatMinute(minute));

      const times = slots.map(({ startsAt }) =>
        DateTime.fromJSDate(startsAt, { zone: timeZone }).toFormat("HH:mm"),
      );
      expect(times).toEqual(expectedTimes);
    });
  });
});

it("counts advanceDays from the property's date", () => {
  const lateEvening = new Date("2027-07-11T03:00:00Z");

  expect(getBookableDateRange({ advanceDays: 7, timeZone: NEW_YORK }, lateEvening)).toEqual({
    firstDate: "2027-07-10",
    lastDate: "2027-07-17",
  });
});
