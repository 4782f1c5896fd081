import { DateTime } from "luxon";

/** Inclusive, as `yyyy-mm-dd`. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

type PeriodName =
  "thisMonth" | "lastMonth" | "last6Months" | "last12Months" | "thisYear" | "lastYear";

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: "utc", locale: "en-US", numberingSystem: "latn" });
}

function createRange(first: DateTime, last: DateTime, unit: "month" | "year"): DateRange {
  return {
    startDate: first.startOf(unit).toFormat("yyyy-MM-dd"),
    endDate: last.endOf(unit).toFormat("yyyy-MM-dd"),
  };
}

/** Returns the `yyyy-mm` of a `yyyy-mm-dd` date. */
export function getMonth(date: string): string {
  return date.slice(0, "yyyy-mm".length);
}

/** Returns the whole month or year that contains `date`. */
export function getCalendarRange(date: string, unit: "month" | "year"): DateRange {
  return createRange(parseDate(date), parseDate(date), unit);
}

/** Returns the whole months that `name` means on the date `today`. */
export function getPeriodRange(name: PeriodName, today: string): DateRange {
  const date = parseDate(today);
  switch (name) {
    case "thisMonth":
      return createRange(date, date, "month");
    case "lastMonth":
      return createRange(date.minus({ months: 1 }), date.minus({ months: 1 }), "month");
    case "last6Months":
      return createRange(date.minus({ months: 5 }), date, "month");
    case "last12Months":
      return createRange(date.minus({ months: 11 }), date, "month");
    case "thisYear":
      return createRange(date, date, "year");
    case "lastYear":
      return createRange(date.minus({ years: 1 }), date.minus({ years: 1 }), "year");
  }
}

/** Returns each month that `range` touches, as `yyyy-mm`, oldest first. */
export function listMonths({ startDate, endDate }: DateRange): string[] {
  const months = [];
  const end = parseDate(endDate);
  for (
    let date = parseDate(startDate).startOf("month");
    date <= end;
    date = date.plus({ months: 1 })
  )
    months.push(date.toFormat("yyyy-MM"));
  return months;
}
