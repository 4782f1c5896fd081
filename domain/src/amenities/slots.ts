import { DateTime } from "luxon";
import { addDays, getLocalDate } from "../common/time";
import type { Interval, ZonedAmenity } from "./documents";

export const MIDNIGHT = "00:00";
const MINUTE_MS = 60_000;

type OpeningHours = Pick<ZonedAmenity, "openTime" | "closeTime" | "timeZone">;

/**
 * Returns the instant at which clocks in `timeZone` show `time` on `date`. A time that a clock
 * change repeats resolves to its first occurrence; one that it skips moves forward by the gap.
 */
export function resolveLocalTime(date: string, time: string, timeZone: string): Date {
  const occurrences = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return new Date(Math.min(...occurrences.map((occurrence) => occurrence.toMillis())));
}

export function getOpeningInterval(
  { openTime, closeTime, timeZone }: OpeningHours,
  date: string,
): Interval {
  const closeDate = closeTime === MIDNIGHT ? addDays(date, 1) : date;
  return {
    startsAt: resolveLocalTime(date, openTime, timeZone),
    endsAt: resolveLocalTime(closeDate, closeTime, timeZone),
  };
}

/**
 * Returns the slots of `date`, back to back from opening time, as many as end by closing time.
 * Each lasts `slotMinutes` of elapsed time, also across a clock change.
 */
export function listSlots(hours: OpeningHours & { slotMinutes: number }, date: string): Interval[] {
  const { startsAt, endsAt } = getOpeningInterval(hours, date);
  const slotMs = hours.slotMinutes * MINUTE_MS;
  const slotCount = Math.max(Math.floor((endsAt.getTime() - startsAt.getTime()) / slotMs), 0);
  return Array.from({ length: slotCount }, (_, index) => ({
    startsAt: new Date(startsAt.getTime() + index * slotMs),
    endsAt: new Date(startsAt.getTime() + (index + 1) * slotMs),
  }));
}

/** Returns the first and the last date that can be booked at `now`. */
export function getBookableDateRange(
  { advanceDays, timeZone }: Pick<ZonedAmenity, "advanceDays" | "timeZone">,
  now: Date,
) {
  const firstDate = getLocalDate(now, timeZone);
  return { firstDate, lastDate: addDays(firstDate, advanceDays) };
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}
