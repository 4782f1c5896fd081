import { screen } from "@testing-library/react-native";
import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import { bookSlot, type TestAmenity } from "../../factories/amenities";
import { server } from "../../support/renderApp";
import { connectTestServer, type Caller } from "../../support/testServer";
import { pickDateTime } from "../../support/userActions";

/** Selects the day on which `bookSlot` books by default. */
export function pickBookingDay(amenity: TestAmenity) {
  return pickDateTime("Pick a date", amenity.getDate(2));
}

/** Books 10:00 on a day that may have begun, with a clock of its own set to 09:00 of that day. */
export async function bookPastSlot(caller: Caller, amenity: TestAmenity, dayOffset: number) {
  const pastServer = connectTestServer(process.env.GCLOUD_PROJECT);
  pastServer.setTime(amenity.getInstant("09:00", dayOffset));
  await bookSlot(pastServer, caller, amenity, { dayOffset });
  await pastServer.disconnect();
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
