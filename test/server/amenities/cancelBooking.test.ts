import { expect, it } from "vitest";
import { bookSlot } from "../../factories/amenities";
import { expectRefusal } from "../support";
import { setUpAmenity } from "./setUpAmenity";

it("a member's cancellation frees the slot", async () => {
  const { server, member, neighbor, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity);

  await server.call(member, "cancelBooking", { bookingId });

  await expect(bookSlot(server, neighbor, amenity)).resolves.toBeDefined();
});

it("a member's cancellation frees the unit limit", async () => {
  const { server, member, amenity } = await setUpAmenity({ maxActiveBookingsPerUnit: 1 });
  const bookingId = await bookSlot(server, member, amenity);

  await server.call(member, "cancelBooking", { bookingId });

  await expect(bookSlot(server, member, amenity, { dayOffset: 3 })).resolves.toBeDefined();
});

it("a member cancels a minute before the start and is not notified", async () => {
  const { server, member, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity);
  server.setTime(amenity.getInstant("09:59"));

  await server.call(member, "cancelBooking", { bookingId });

  expect((await server.read("bookings", bookingId))?.status).toBe("cancelled");
  expect(await server.listNotifications(member)).toEqual([]);
});

it("a member cannot cancel from the start time on", async () => {
  const { server, member, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity);
  server.setTime(amenity.getInstant("10:00"));

  await expectRefusal(server.call(member, "cancelBooking", { bookingId }), "booking_started");
});

it("a manager's cancellation tells the resident the reason", async () => {
  const { server, manager, member, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity);

  await server.call(manager, "cancelBooking", { bookingId, reason: "The net is torn" });

  expect(await server.listNotifications(member)).toMatchObject([
    {
      title: "Tennis court booking canceled",
      body: "The office canceled your booking for Wed, Jul 7 at 10:00 AM. Reason: The net is torn",
      target: { type: "booking", id: bookingId },
    },
  ]);
});

it("a repeated cancellation does not free the slot of the next booking", async () => {
  const { server, member, neighbor, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity);
  await server.call(member, "cancelBooking", { bookingId });
  await bookSlot(server, neighbor, amenity);

  await server.call(member, "cancelBooking", { bookingId });

  await expectRefusal(bookSlot(server, member, amenity), "slot_unavailable");
});
