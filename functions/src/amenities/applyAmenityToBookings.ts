import type { ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { findConflicts } from "@commonkeep/domain/amenities/findConflicts";
import { getReference } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { readUpcomingBookings } from "./readUpcomingBookings";
import { releaseBooking } from "./releaseBooking";
import { BOOKING_BATCH_SIZE, rereadBookings } from "./rereadBookings";

/**
 * Cancels the upcoming bookings that `amenity` cannot honor and copies its name to the others.
 * Call it after `amenity` is committed: `createBooking` locks that document, so every booking is
 * either visible here or was validated against the new values. A repeated call finishes the rest.
 */
export async function applyAmenityToBookings(
  context: ServerContext,
  amenity: ZonedAmenity,
): Promise<void> {
  const bookings = await readUpcomingBookings(context, amenity.id);
  const conflictsById = new Map(
    findConflicts(amenity, bookings).map((conflict) => [conflict.booking.id, conflict]),
  );
  const outdatedBookings = bookings.filter(
    ({ id, amenityName }) => conflictsById.has(id) || amenityName !== amenity.name,
  );

  for (let offset = 0; offset < outdatedBookings.length; offset += BOOKING_BATCH_SIZE) {
    const batch = outdatedBookings.slice(offset, offset + BOOKING_BATCH_SIZE);
    await runAction(context, async (action) => {
      for (const booking of await rereadBookings(action, batch)) {
        if (booking.status !== "confirmed") continue;
        const conflict = conflictsById.get(booking.id);
        if (conflict) {
          releaseBooking(action, booking, { cause: conflict.cause, reason: conflict.reason });
        } else {
          const reference = getReference(action.firestore, "bookings", booking.id);
          action.transaction.update(reference, { amenityName: amenity.name });
        }
      }
    });
  }
}
