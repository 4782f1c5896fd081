import { findConflicts } from "@commonkeep/domain/amenities/findConflicts";
import type { AffectedBookings } from "@commonkeep/domain/amenities/operations";
import { resolveClosurePeriod } from "@commonkeep/domain/amenities/schemas";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { OperationContext } from "../core/types";
import { readManagedAmenity } from "./readManagedAmenity";
import { readUpcomingBookings } from "./readUpcomingBookings";

const MAX_LISTED_BOOKING_COUNT = 100;

/** Returns the bookings that an edit, a closure or archiving would cancel. It writes nothing. */
export async function listAffectedBookings(
  { amenityId, period, ...changes }: ParsedInput<"listAffectedBookings">,
  context: OperationContext,
): Promise<AffectedBookings> {
  const amenity = await readManagedAmenity(context.firestore, amenityId, context);
  const addedClosures = period
    ? [{ id: "preview", ...resolveClosurePeriod(period, amenity.timeZone) }]
    : [];
  const changedAmenity = {
    ...amenity,
    openTime: changes.openTime ?? amenity.openTime,
    closeTime: changes.closeTime ?? amenity.closeTime,
    capacity: changes.capacity ?? amenity.capacity,
    isArchived: changes.isArchived ?? amenity.isArchived,
    closures: [...amenity.closures, ...addedClosures],
  };
  const conflicts = findConflicts(changedAmenity, await readUpcomingBookings(context, amenityId));
  return {
    totalCount: conflicts.length,
    bookings: conflicts.slice(0, MAX_LISTED_BOOKING_COUNT).map(({ booking }) => ({
      id: booking.id,
      residentName: booking.residentName,
      unit: booking.unit,
      startsAt: booking.startsAt.toISOString(),
      timeZone: booking.timeZone,
    })),
  };
}
