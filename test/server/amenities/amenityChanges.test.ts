import { MAX_CLOSURE_COUNT } from "@commonkeep/domain/amenities/schemas";
import { describe, expect, it } from "vitest";
import { bookSlot, buildAmenityInput, buildClosurePeriod } from "../../factories/amenities";
import { createCommunity } from "../../factories/people";
import { expectRefusal } from "../support";
import { setUpAmenity } from "./setUpAmenity";

describe("saveAmenity", () => {
  it("refuses hours that cross midnight and names the cause", async () => {
    const { server, manager, amenity } = await setUpAmenity();

    await expect(
      server.call(manager, "saveAmenity", { ...amenity.input, closeTime: "01:30" }),
    ).rejects.toMatchObject({
      details: { reason: "invalid_input" },
      message: expect.stringContaining("hours_cross_midnight"),
    });
  });

  it("does not let another organization's manager take over an amenity id", async () => {
    const { server, amenity } = await setUpAmenity();
    const other = await createCommunity(server);
    const input = buildAmenityInput(other, { amenityId: amenity.id });

    await expectRefusal(server.call(other.manager, "saveAmenity", input), "forbidden");
  });

  it("cancels only the bookings outside shortened hours, and tells their residents", async () => {
    const { server, manager, member, neighbor, amenity } = await setUpAmenity();
    const lateId = await bookSlot(server, member, amenity, { time: "18:00" });
    const earlyId = await bookSlot(server, neighbor, amenity, { time: "17:00" });

    await server.call(manager, "saveAmenity", { ...amenity.input, closeTime: "18:00" });

    expect((await server.read("bookings", lateId))?.cancellation?.cause).toBe("hours");
    expect((await server.read("bookings", earlyId))?.status).toBe("confirmed");
    expect(await server.listNotifications(member)).toMatchObject([
      { body: expect.stringContaining("opening hours have changed") },
    ]);
  });

  it("retains the bookings made first when the capacity is lowered", async () => {
    const { server, manager, member, neighbor, amenity } = await setUpAmenity({ capacity: 2 });
    const firstId = await bookSlot(server, member, amenity);
    server.setTime(amenity.getInstant("13:00", 0));
    const secondId = await bookSlot(server, neighbor, amenity);

    await server.call(manager, "saveAmenity", { ...amenity.input, capacity: 1 });

    expect((await server.read("bookings", firstId))?.status).toBe("confirmed");
    expect((await server.read("bookings", secondId))?.cancellation?.cause).toBe("capacity");
  });

  it("retains bookings, under the new name, when the other rules change", async () => {
    const { server, manager, member, amenity } = await setUpAmenity();
    const bookingId = await bookSlot(server, member, amenity);
    const changes = { name: "North court", slotMinutes: 45, advanceDays: 0 };

    await server.call(manager, "saveAmenity", { ...amenity.input, ...changes });

    expect(await server.read("bookings", bookingId)).toMatchObject({
      status: "confirmed",
      amenityName: "North court",
    });
  });
});

describe("closeAmenity", () => {
  async function setUpClosure() {
    const fixture = await setUpAmenity();
    const closure = { amenityId: fixture.amenity.id, closureId: "closure" };
    const closeAmenity = (date = "2027-07-07", closureId = closure.closureId) =>
      fixture.server.call(fixture.manager, "closeAmenity", {
        ...closure,
        closureId,
        period: buildClosurePeriod(date),
      });
    return { ...fixture, closure, closeAmenity };
  }

  it("cancels the bookings in the period and tells their residents the reason", async () => {
    const { server, member, amenity, closeAmenity } = await setUpClosure();
    const insideId = await bookSlot(server, member, amenity, { dayOffset: 2 });
    const outsideId = await bookSlot(server, member, amenity, { dayOffset: 3 });

    await closeAmenity();

    expect((await server.read("bookings", insideId))?.status).toBe("cancelled");
    expect((await server.read("bookings", outsideId))?.status).toBe("confirmed");
    expect(await server.listNotifications(member)).toMatchObject([
      { body: expect.stringContaining("Reason: Resurfacing") },
    ]);
  });

  it("makes the period's slots invalid", async () => {
    const { server, member, amenity, closeAmenity } = await setUpClosure();

    await closeAmenity();

    await expectRefusal(bookSlot(server, member, amenity), "invalid_slot");
  });

  it("stores one closure when it is repeated", async () => {
    const { server, amenity, closeAmenity } = await setUpClosure();

    await closeAmenity();
    await closeAmenity();

    expect((await server.read("amenities", amenity.id))?.closures).toHaveLength(1);
  });

  it("is undone by reopenAmenity", async () => {
    const { server, manager, member, amenity, closure, closeAmenity } = await setUpClosure();
    await closeAmenity();

    await server.call(manager, "reopenAmenity", closure);

    await expect(bookSlot(server, member, amenity)).resolves.toBeDefined();
  });

  it("refuses a period that has ended", async () => {
    const { closeAmenity } = await setUpClosure();

    await expectRefusal(closeAmenity("2027-07-04"), "closure_in_past");
  });

  it("refuses more than MAX_CLOSURE_COUNT closures", async () => {
    const { closeAmenity } = await setUpClosure();
    for (let index = 0; index < MAX_CLOSURE_COUNT; index++)
      await closeAmenity("2027-07-07", `closure-${index}`);

    await expectRefusal(closeAmenity(), "too_many_closures");
  });
});

describe("setAmenityArchived", () => {
  it("cancels upcoming bookings and retains finished ones", async () => {
    const { server, manager, member, amenity } = await setUpAmenity();
    const finishedId = await bookSlot(server, member, amenity, { dayOffset: 1 });
    const upcomingId = await bookSlot(server, member, amenity, { dayOffset: 3 });
    server.setTime(amenity.getInstant("12:00", 2));

    await server.call(manager, "setAmenityArchived", { amenityId: amenity.id, isArchived: true });

    expect((await server.read("bookings", finishedId))?.status).toBe("confirmed");
    expect((await server.read("bookings", upcomingId))?.cancellation?.cause).toBe("archived");
  });

  it("makes every slot invalid", async () => {
    const { server, manager, member, amenity } = await setUpAmenity();

    await server.call(manager, "setAmenityArchived", { amenityId: amenity.id, isArchived: true });

    await expectRefusal(bookSlot(server, member, amenity), "invalid_slot");
  });
});

it("listAffectedBookings names the bookings that a change would cancel and cancels none", async () => {
  const { server, manager, member, neighbor, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity, { time: "08:00" });
  await bookSlot(server, neighbor, amenity, { time: "09:00" });

  const affected = await server.call(manager, "listAffectedBookings", {
    amenityId: amenity.id,
    openTime: "09:00",
  });

  expect(affected).toMatchObject({
    totalCount: 1,
    bookings: [{ id: bookingId, residentName: "Maya Chen", unit: "4B" }],
  });
  expect((await server.read("bookings", bookingId))?.status).toBe("confirmed");
});
