import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { bookSlot } from "../../factories/amenities";
import { addMember, createProperty } from "../../factories/people";
import { expectRefusal } from "../support";
import { setUpAmenity } from "./setUpAmenity";

it("a member books a slot in the property's time zone", async () => {
  const { server, member, amenity } = await setUpAmenity();

  const bookingId = await bookSlot(server, member, amenity);

  expect(await server.read("bookings", bookingId)).toMatchObject({
    status: "confirmed",
    userId: member.id,
    unit: "4B",
    unitKey: "4b",
    startsAt: new Date("2027-07-07T15:00:00Z"),
    endsAt: new Date("2027-07-07T16:00:00Z"),
  });
});

it("the day's occupancy holds counts by interval and no identity", async () => {
  const { server, member, neighbor, amenity } = await setUpAmenity({ capacity: 2 });
  await bookSlot(server, member, amenity);
  await bookSlot(server, neighbor, amenity);

  const occupancy = await server.firestore
    .doc(`amenities/${amenity.id}/dailyOccupancy/2027-07-07`)
    .get();

  const intervalKey = `${Date.parse("2027-07-07T15:00Z")}_${Date.parse("2027-07-07T16:00Z")}`;
  expect(occupancy.data()).toEqual({ bookingCounts: { [intervalKey]: 2 } });
});

it.each([
  ["off a slot boundary", { time: "10:30" }],
  ["before opening time", { time: "07:00" }],
  ["at closing time", { time: "20:00" }],
  ["that starts now", { time: "12:00", dayOffset: 0 }],
  ["beyond advanceDays", { dayOffset: 15 }],
])("a slot %s is invalid", async (_description, slot) => {
  const { server, member, amenity } = await setUpAmenity();

  await expectRefusal(bookSlot(server, member, amenity, slot), "invalid_slot");
});

it("a member books the last slot of the last bookable day", async () => {
  const { server, member, amenity } = await setUpAmenity();

  const bookingId = await bookSlot(server, member, amenity, { time: "19:00", dayOffset: 14 });

  expect((await server.read("bookings", bookingId))?.date).toBe("2027-07-19");
});

it("a booking still blocks the slots that it overlaps after the slot length changes", async () => {
  const { server, manager, member, neighbor, amenity } = await setUpAmenity();
  await bookSlot(server, member, amenity, { time: "10:00" });
  await server.call(manager, "saveAmenity", { ...amenity.input, slotMinutes: 90 });

  await expectRefusal(bookSlot(server, neighbor, amenity, { time: "09:30" }), "slot_unavailable");
});

it("a member of another property of the organization cannot book", async () => {
  const { server, organization, amenity } = await setUpAmenity();
  const resident = await addMember(server, await createProperty(server, organization.id));

  await expectRefusal(bookSlot(server, resident, amenity), "forbidden");
});

describe("a repeated call", () => {
  it("returns the first result, even after the slot has started", async () => {
    const { server, member, amenity } = await setUpAmenity();
    const bookingId = await bookSlot(server, member, amenity);
    server.setTime(amenity.getInstant("10:01"));

    expect(await bookSlot(server, member, amenity, { bookingId })).toBe(bookingId);
  });

  it("by another user is forbidden", async () => {
    const { server, member, neighbor, amenity } = await setUpAmenity();
    const bookingId = await bookSlot(server, member, amenity);

    await expectRefusal(
      bookSlot(server, neighbor, amenity, { bookingId, time: "11:00" }),
      "forbidden",
    );
  });

  it("sent three times at once succeeds each time and makes one booking", async () => {
    const { server, member, amenity } = await setUpAmenity();
    const bookingId = randomUUID();

    await Promise.all([1, 2, 3].map(() => bookSlot(server, member, amenity, { bookingId })));

    expect((await server.firestore.collection("bookings").get()).size).toBe(1);
  });
});

describe("the unit limit", () => {
  it.each(["12a", "Apt 12A"])("is shared by residents of 12-A and %s", async (unit) => {
    const { server, property, amenity } = await setUpAmenity({ maxActiveBookingsPerUnit: 1 });
    await bookSlot(server, await addMember(server, property, { unit: "12-A" }), amenity);
    const housemate = await addMember(server, property, { unit });

    await expectRefusal(
      bookSlot(server, housemate, amenity, { dayOffset: 3 }),
      "unit_limit_reached",
    );
  });

  it("counts a booking in progress", async () => {
    const { server, member, amenity } = await setUpAmenity({ maxActiveBookingsPerUnit: 1 });
    await bookSlot(server, member, amenity);
    server.setTime(amenity.getInstant("10:59"));

    await expectRefusal(bookSlot(server, member, amenity, { dayOffset: 3 }), "unit_limit_reached");
  });

  it("no longer counts a finished booking", async () => {
    const { server, member, amenity } = await setUpAmenity({ maxActiveBookingsPerUnit: 1 });
    await bookSlot(server, member, amenity);
    server.setTime(amenity.getInstant("11:00"));

    await expect(bookSlot(server, member, amenity, { dayOffset: 3 })).resolves.toBeDefined();
  });
});

describe("on behalf of a unit", () => {
  it("a manager books for a member, who owns the booking and is notified", async () => {
    const { server, manager, member, amenity } = await setUpAmenity();

    const bookingId = await bookSlot(server, manager, amenity, { memberId: member.id });

    expect((await server.read("bookings", bookingId))?.userId).toBe(member.id);
    expect(await server.listNotifications(member)).toMatchObject([
      {
        title: "Tennis court is booked for you",
        body: expect.stringContaining("Jul 7 at 10:00 AM"),
      },
    ]);
  });

  it("a manager's booking for a typed unit counts toward that unit's limit", async () => {
    const { server, manager, member, amenity } = await setUpAmenity({
      maxActiveBookingsPerUnit: 1,
    });

    await bookSlot(server, manager, amenity, { unit: "Apt 4-b" });

    await expectRefusal(bookSlot(server, member, amenity, { time: "11:00" }), "unit_limit_reached");
  });

  it("a typed unit without a letter or digit is invalid", async () => {
    const { server, manager, amenity } = await setUpAmenity();

    await expectRefusal(bookSlot(server, manager, amenity, { unit: "--" }), "invalid_input");
  });

  it("a member cannot book for a neighbor", async () => {
    const { server, member, neighbor, amenity } = await setUpAmenity();

    await expectRefusal(bookSlot(server, member, amenity, { memberId: neighbor.id }), "forbidden");
  });

  it("a member cannot book for another unit", async () => {
    const { server, member, amenity } = await setUpAmenity();

    await expectRefusal(bookSlot(server, member, amenity, { unit: "7A" }), "forbidden");
  });
});
