import type { Booking } from "@commonkeep/domain/amenities/documents";
import type { Firestore } from "firebase-admin/firestore";
import { getReference } from "../core/documents";

export function getOccupancyReference(
  firestore: Firestore,
  { amenityId, date }: Pick<Booking, "amenityId" | "date">,
) {
  return getReference(getReference(firestore, "amenities", amenityId), "dailyOccupancy", date);
}

export function getUnitBookingsReference(
  firestore: Firestore,
  { amenityId, unitKey }: Pick<Booking, "amenityId" | "unitKey">,
) {
  return getReference(getReference(firestore, "amenities", amenityId), "unitBookings", unitKey);
}
