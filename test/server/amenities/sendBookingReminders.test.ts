import { sendBookingReminders } from "@commonkeep/functions/amenities/sendBookingReminders";
import { expect, it } from "vitest";
import { bookSlot } from "../../factories/amenities";
import { setUpAmenity } from "./setUpAmenity";

/** Books 10:00 and returns a function that runs the job at a time of that day. */
async function setUpReminder() {
  const { server, member, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity);
  async function runJobAt(time: string) {
    server.setTime(amenity.getInstant(time));
    await sendBookingReminders(server);
    return server.listNotifications(member);
  }
  return { server, member, bookingId, runJobAt };
}

it("a resident is reminded an hour before the start", async () => {
  const { runJobAt } = await setUpReminder();

  expect(await runJobAt("08:59")).toEqual([]);
  expect(await runJobAt("09:00")).toMatchObject([{ title: "Tennis court at 10:00 AM" }]);
});

it("a resident is reminded once", async () => {
  const { runJobAt } = await setUpReminder();
  const notifications = await runJobAt("09:00");

  expect(await runJobAt("09:05")).toEqual(notifications);
});

it("a resident is not reminded of a cancelled booking", async () => {
  const { server, member, bookingId, runJobAt } = await setUpReminder();
  await server.call(member, "cancelBooking", { bookingId });

  expect(await runJobAt("09:00")).toEqual([]);
});

it("a resident is not reminded after the start", async () => {
  const { runJobAt } = await setUpReminder();

  expect(await runJobAt("10:05")).toEqual([]);
});
