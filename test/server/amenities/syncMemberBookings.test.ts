import { getMembershipId } from "@commonkeep/domain/organizations/documents";
import { syncMemberBookings } from "@commonkeep/functions/amenities/syncMemberBookings";
import { expect, it } from "vitest";
import { bookSlot } from "../../factories/amenities";
import { addMember } from "../../factories/people";
import { expectRefusal } from "../support";
import { setUpAmenity } from "./setUpAmenity";

async function setUpBookedMember() {
  const fixture = await setUpAmenity({ maxActiveBookingsPerUnit: 1 });
  const { server, organization, member, amenity } = fixture;
  const bookingId = await bookSlot(server, member, amenity);
  const membershipId = getMembershipId(organization.id, member.id);

  /** Updates the membership, or deletes it for null, and returns a function that delivers the event. */
  async function changeMembership(fields: object | null) {
    const before = await server.read("memberships", membershipId);
    const reference = server.firestore.doc(`memberships/${membershipId}`);
    await (fields ? reference.update(fields) : reference.delete());
    const after = await server.read("memberships", membershipId);
    return () => syncMemberBookings({ params: { membershipId }, before, after }, server);
  }
  return { ...fixture, bookingId, changeMembership };
}

it("a removed member's upcoming booking is cancelled, and the next occupant can book its slot", async () => {
  const { server, property, amenity, bookingId, changeMembership } = await setUpBookedMember();
  const deliverEvent = await changeMembership(null);

  await deliverEvent();

  expect((await server.read("bookings", bookingId))?.cancellation?.cause).toBe("moved_out");
  const nextOccupant = await addMember(server, property, { unit: "4B" });
  await expect(bookSlot(server, nextOccupant, amenity)).resolves.toBeDefined();
});

it("a removed member's finished booking loses the name and is hidden from the next occupant", async () => {
  const { server, amenity, bookingId, changeMembership } = await setUpBookedMember();
  server.setTime(amenity.getInstant("12:00"));
  const deliverEvent = await changeMembership(null);

  await deliverEvent();

  expect(await server.read("bookings", bookingId)).toMatchObject({
    status: "confirmed",
    residentName: null,
  });
  const unitBookings = await server.firestore.doc(`amenities/${amenity.id}/unitBookings/4b`).get();
  expect(unitBookings.data()).toEqual({ bookingsById: {} });
});

it("a removal delivered twice does not free the slot of the next booking", async () => {
  const { server, property, neighbor, amenity, changeMembership } = await setUpBookedMember();
  const deliverEvent = await changeMembership(null);
  await deliverEvent();
  await bookSlot(server, neighbor, amenity);

  await deliverEvent();

  const nextOccupant = await addMember(server, property, { unit: "4B" });
  await expectRefusal(bookSlot(server, nextOccupant, amenity), "slot_unavailable");
});

it("a corrected unit moves the booking from the old unit's limit to the new one's", async () => {
  const { server, property, member, amenity, changeMembership } = await setUpBookedMember();
  const deliverEvent = await changeMembership({ unit: "5C", unitKey: "5c" });

  await deliverEvent();

  await expectRefusal(bookSlot(server, member, amenity, { time: "11:00" }), "unit_limit_reached");
  const occupant = await addMember(server, property, { unit: "4B" });
  await expect(bookSlot(server, occupant, amenity, { time: "11:00" })).resolves.toBeDefined();
});

it("two corrections delivered in reverse order leave the latest unit", async () => {
  const { server, bookingId, changeMembership } = await setUpBookedMember();
  const deliverFirstEvent = await changeMembership({ unit: "5C", unitKey: "5c" });
  const deliverSecondEvent = await changeMembership({ unit: "6D", unitKey: "6d" });

  await deliverSecondEvent();
  await deliverFirstEvent();

  expect(await server.read("bookings", bookingId)).toMatchObject({ unit: "6D", unitKey: "6d" });
});

it("a move to another property cancels the upcoming booking", async () => {
  const { server, bookingId, changeMembership } = await setUpBookedMember();
  const deliverEvent = await changeMembership({ propertyId: "other-property" });

  await deliverEvent();

  expect((await server.read("bookings", bookingId))?.status).toBe("cancelled");
});
