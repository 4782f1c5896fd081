import { getLocalDate } from "../common/time";
import type { Booking, ConflictCause, ZonedAmenity } from "./documents";
import { getOpeningInterval, isOverlapping } from "./slots";

interface Conflict {
  booking: Booking;
  cause: ConflictCause;
  /** The reason of the closure. */
  reason: string | null;
}

function findConflict(
  amenity: ZonedAmenity,
  booking: Booking,
  retainedBookings: readonly Booking[],
): Conflict | undefined {
  if (amenity.isArchived) return { booking, cause: "archived", reason: null };

  const closure = amenity.closures.find((candidate) => isOverlapping(candidate, booking));
  if (closure) return { booking, cause: "closure", reason: closure.reason };

  const hours = getOpeningInterval(amenity, getLocalDate(booking.startsAt, amenity.timeZone));
  if (booking.startsAt < hours.startsAt || booking.endsAt > hours.endsAt)
    return { booking, cause: "hours", reason: null };

  const overlapCount = retainedBookings.filter((other) => isOverlapping(other, booking)).length;
  return overlapCount < amenity.capacity ? undefined : { booking, cause: "capacity", reason: null };
}

/**
 * Returns the `bookings` that `amenity` cannot honor, by start time. Beyond capacity, the bookings
 * created first are retained. Slot length, unit limit and advance days apply to new bookings only.
 */
export function findConflicts(amenity: ZonedAmenity, bookings: readonly Booking[]): Conflict[] {
  const bookingsByAge = [...bookings].sort(
    (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
  );
  const retainedBookingsByDate = new Map<string, Booking[]>();
  const conflicts: Conflict[] = [];
  for (const booking of bookingsByAge) {
    const retainedBookings = retainedBookingsByDate.get(booking.date) ?? [];
    const conflict = findConflict(amenity, booking, retainedBookings);
    if (conflict) conflicts.push(conflict);
    else retainedBookingsByDate.set(booking.date, [...retainedBookings, booking]);
  }
  return conflicts.sort(
    (first, second) => first.booking.startsAt.getTime() - second.booking.startsAt.getTime(),
  );
}
