import type { Booking } from "@commonkeep/domain/amenities/documents";
import { getReference, readDocuments } from "../core/documents";
import type { Action } from "../core/runAction";

/** Bounds the documents that one transaction locks. */
export const BOOKING_BATCH_SIZE = 50;

/** Reads the results of a query again inside `action`, since they may have changed in between. */
export async function rereadBookings(
  { firestore, transaction }: Action,
  bookings: readonly Booking[],
): Promise<Booking[]> {
  const references = bookings.map(({ id }) => getReference(firestore, "bookings", id));
  const currentBookings = await readDocuments(transaction, ...references);
  return currentBookings.filter((booking) => booking !== undefined);
}
