import { DateTime } from "luxon";

export const HOUR_MS = 3_600_000;

/** Returns the `yyyy-mm-dd` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat("yyyy-MM-dd");
}

export function addDays(date: string, dayCount: number): string {
  return DateTime.fromISO(date, { zone: "utc" }).plus({ days: dayCount }).toFormat("yyyy-MM-dd");
}
