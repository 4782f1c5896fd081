import type { Booking } from "@commonkeep/domain/amenities/documents";
import { getCollection, readPages } from "../core/documents";
import type { ServerContext } from "../core/types";

/** Reads every confirmed booking of an amenity that has not started. */
export async function readUpcomingBookings(
  { firestore, services }: ServerContext,
  amenityId: string,
): Promise<Booking[]> {
  const query = getCollection(firestore, "bookings")
    .where("amenityId", "==", amenityId)
    .where("status", "==", "confirmed")
    .where("startsAt", ">", services.clock.now())
    .orderBy("startsAt");
  const bookings: Booking[] = [];
  for await (const page of readPages(query)) bookings.push(...page);
  return bookings;
}
