import type { DailyOccupancy, Interval, UnitBookings } from "./documents";
import { isOverlapping } from "./slots";

/** Returns `<startsAt>_<endsAt>` in epoch milliseconds. */
export function getIntervalKey({ startsAt, endsAt }: Interval): string {
  return `${startsAt.getTime()}_${endsAt.getTime()}`;
}

/** Returns the intervals that have bookings, earliest first. */
export function listOccupiedIntervals(occupancy: DailyOccupancy | undefined) {
  return Object.entries(occupancy?.bookingCounts ?? {})
    .filter(([, bookingCount]) => bookingCount > 0)
    .map(([intervalKey, bookingCount]) => {
      const [startMs, endMs] = intervalKey.split("_");
      return { startsAt: new Date(Number(startMs)), endsAt: new Date(Number(endMs)), bookingCount };
    })
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
}

/** Counts by overlap, because a booking keeps its interval when the hours or the slot length change. */
export function countOverlappingBookings(
  occupancy: DailyOccupancy | undefined,
  slot: Interval,
): number {
  return listOccupiedIntervals(occupancy)
    .filter((interval) => isOverlapping(interval, slot))
    .reduce((total, { bookingCount }) => total + bookingCount, 0);
}

/** Returns the entries that count toward the unit's limit: those that have not ended at `now`. */
export function getActiveUnitBookings(
  unitBookings: UnitBookings | undefined,
  now: Date,
): UnitBookings["bookingsById"] {
  return Object.fromEntries(
    Object.entries(unitBookings?.bookingsById ?? {}).filter(([, { endsAt }]) => endsAt > now),
  );
}
