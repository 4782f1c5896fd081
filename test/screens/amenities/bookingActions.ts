import { screen } from "@testing-library/react-native";
import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import type { TestAmenity } from "../../factories/amenities";
import { server } from "../../support/renderApp";
import { pickDateTime } from "../../support/userActions";

/** Selects the day on which `bookSlot` books by default. */
export function pickBookingDay(amenity: TestAmenity) {
  return pickDateTime("Pick a date", amenity.getDate(2));
}

export function findSlot(name: string) {
  return screen.findByRole("button", { name });
}

export function listConfirmedBookings(amenity: TestAmenity) {
  return readQuery(
    getCollection(server.firestore, "bookings")
      .where("amenityId", "==", amenity.id)
      .where("status", "==", "confirmed"),
  );
}
