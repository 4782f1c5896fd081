import { getMembershipId } from "@commonkeep/domain/organizations/documents";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { bookSlot, buildClosurePeriod, createAmenity } from "../../factories/amenities";
import { addMember, createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { setPhoneTimeZone } from "../../support/setPhoneTimeZone";

import { expectNoText, expectText, pickDateTime, pressControl } from "../../support/userActions";
import { bookPastSlot, findSlot, listConfirmedBookings, pickBookingDay } from "./bookingActions";

const CONFIRM_BUTTON = /^Book .* at 10:00 AM$/;

async function setUpAmenity(overrides = {}) {
  const community = await createCommunity(server);
  return { ...community, amenity: await createAmenity(server, community, overrides) };
}

it("a member books a slot with the house rules in view, and three quick taps make one booking", async () => {
  const { member, amenity } = await setUpAmenity({ houseRules: "No <b>black</b> soles" });
  await renderApp(member, { path: "book" });
  await pickBookingDay(amenity);

  await pressControl("10:00 AM, Free");
  await expectText("No <b>black</b> soles");
  const confirmButton = await screen.findByRole("button", { name: CONFIRM_BUTTON });
  for (let tapIndex = 0; tapIndex < 3; tapIndex++) fireEvent.press(confirmButton);

  await expectText(/^Booked for /);
  expect(await listConfirmedBookings(amenity)).toMatchObject([{ userId: member.id }]);
});

it("a member's grid shows places left, taken, yours and closed live, and names no neighbor", async () => {
  const { property, manager, member, amenity } = await setUpAmenity({ capacity: 2 });
  const neighbor = await addMember(server, property, { unit: "7A", displayName: "Tom Becker" });
  await renderApp(member, { path: "book" });
  await pickBookingDay(amenity);
  await findSlot("9:00 AM, 2 left");

  await bookSlot(server, neighbor, amenity, { time: "09:00" });
  await bookSlot(server, neighbor, amenity, { time: "10:00" });
  await bookSlot(server, manager, amenity, { time: "10:00", unit: "8A" });
  await bookSlot(server, member, amenity, { time: "11:00" });
  const period = { ...buildClosurePeriod(amenity.getDate(2)), startTime: "18:00" };
  await server.call(manager, "closeAmenity", { amenityId: amenity.id, closureId: "net", period });

  expect(await findSlot("9:00 AM, 1 left")).toBeEnabled();
  expect(await findSlot("10:00 AM, Taken")).toBeDisabled();
  expect(await findSlot("11:00 AM, Yours")).toBeEnabled();
  expect(await findSlot("6:00 PM, Closed")).toBeDisabled();
  expect(screen.queryByText(/Tom Becker|7A/)).toBeNull();
});

it("a member cannot book a slot of today that has started", async () => {
  const { member, amenity } = await setUpAmenity({ openTime: "00:00", closeTime: "01:00" });
  await renderApp(member, { path: "book" });

  await pickDateTime("Pick a date", amenity.getDate(0));

  expect(await findSlot("12:00 AM, Past")).toBeDisabled();
});

it("a member whose unit is at its limit is told before tapping", async () => {
  const { property, member, amenity } = await setUpAmenity({ maxActiveBookingsPerUnit: 1 });
  await bookSlot(server, await addMember(server, property, { unit: "Apt 4b" }), amenity);
  await renderApp(member, { path: "book" });

  await pickBookingDay(amenity);

  await expectText("Your unit already has a booking here");
  expect(await findSlot("2:00 PM, Free")).toBeDisabled();
});

it("a member cannot confirm a booking while offline", async () => {
  const { member, amenity } = await setUpAmenity();
  const app = await renderApp(member, { path: "book" });
  await pickBookingDay(amenity);
  await pressControl("10:00 AM, Free");

  await app.setOffline(true);

  expect(await screen.findByRole("button", { name: CONFIRM_BUTTON })).toBeDisabled();
  await expectText("You can do this once you're back online.");
});

it("a member cancels a booking in My bookings", async () => {
  const { member, amenity } = await setUpAmenity();
  await bookSlot(server, member, amenity);
  await renderApp(member, { path: "book" });
  await pressControl("My bookings");

  await pressControl(/^Cancel Tennis court/);
  await pressControl("Cancel booking");

  await expectText("Canceled");
  expect(await listConfirmedBookings(amenity)).toEqual([]);
});

it("a member sees why the office cancelled a booking", async () => {
  const { manager, member, amenity } = await setUpAmenity();
  const bookingId = await bookSlot(server, member, amenity);
  await server.call(manager, "cancelBooking", { bookingId, reason: "The net is torn" });

  await renderApp(member, { path: "my-bookings" });

  await expectText("Canceled by the office");
  await expectText("The net is torn");
});

it("a member finds a finished booking under Past, where it cannot be cancelled", async () => {
  const { member, amenity } = await setUpAmenity();
  await bookPastSlot(member, amenity, -3);
  await renderApp(member, { path: "my-bookings" });
  await expectText("No upcoming bookings");

  await pressControl("Past", "radio");

  await expectText("Tennis court");
  await expectNoText("Cancel booking");
});

it("a manager who lives in the community books for their own unit", async () => {
  const { organization, property, manager, amenity } = await setUpAmenity();
  await server.firestore
    .doc(`memberships/${getMembershipId(organization.id, manager.id)}`)
    .update({ propertyId: property.id, unit: "9C", unitKey: "9c" });
  await renderApp(manager, { path: "my-home/book" });
  await pickBookingDay(amenity);

  await pressControl("10:00 AM, Free");
  await pressControl(CONFIRM_BUTTON);

  await expectText(/^Booked for /);
  expect(await listConfirmedBookings(amenity)).toMatchObject([{ userId: manager.id, unit: "9C" }]);
});

it("a member cannot pick a day beyond the advance limit", async () => {
  const { member, amenity } = await setUpAmenity({ advanceDays: 2 });
  await renderApp(member, { path: "book" });

  await pickDateTime("Pick a date", amenity.getDate(3));

  const days = within(await screen.findByLabelText("Day")).getAllByRole("radio");
  expect(days).toHaveLength(3);
  expect(days[2]).toBeChecked();
});

it("a member finds their bookings after an offline start, and cannot cancel one", async () => {
  const { member, amenity } = await setUpAmenity();
  await bookSlot(server, member, amenity);
  await renderApp(member, { path: "my-bookings" });
  await expectText("Cancel booking");

  await renderApp(member, { path: "my-bookings", isOffline: true });

  expect(await screen.findByRole("button", { name: /^Cancel Tennis court/ })).toBeDisabled();
});

it.each(["Asia/Tokyo", "Pacific/Honolulu"])(
  "a member whose phone is in %s books the picked date at the property's time",
  async (phoneTimeZone) => {
    setPhoneTimeZone(phoneTimeZone);
    const { member, amenity } = await setUpAmenity();
    await renderApp(member, { path: "book" });
    await pickBookingDay(amenity);
    await expectText("Times are local to the property.");

    await pressControl("10:00 AM, Free");
    const day = DateTime.fromISO(amenity.getDate(2)).toFormat("ccc, LLL d", { locale: "en-US" });
    await pressControl(`Book ${day} at 10:00 AM`);

    await expectText(/^Booked for /);
    expect(await listConfirmedBookings(amenity)).toMatchObject([
      { date: amenity.getDate(2), startsAt: new Date(amenity.getInstant("10:00")) },
    ]);
  },
);
