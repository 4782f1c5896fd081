import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import { screen } from "@testing-library/react-native";
import { bookSlot, buildClosurePeriod, createAmenity } from "../../factories/amenities";
import { createCommunity, createProperty, type Community } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  pickDateTime,
  pressControl,
} from "../../support/userActions";
import { bookPastSlot, listConfirmedBookings, pickBookingDay } from "./bookingActions";

const CONFIRM_CHANGE = "Cancel 1 booking and continue";

function listAmenities({ organization }: Community) {
  return readQuery(
    getCollection(server.firestore, "amenities").where("orgId", "==", organization.id),
  );
}

async function openNewAmenityForm({ manager }: Community) {
  await renderApp(manager, { path: "amenities" });
  await pressControl("Add an amenity");
  await enterText("Name", "Lap pool");
}

/** Opens the schedule of an amenity that the member has booked at 10:00, on the day of that booking. */
async function openBookedSchedule() {
  const community = await createCommunity(server);
  const amenity = await createAmenity(server, community);
  await bookSlot(server, community.member, amenity);
  await renderApp(community.manager, { path: "amenities" });
  await pressControl(/^Tennis court/);
  await pickBookingDay(amenity);
  await expectText("Maya Chen · Unit 4B");
  return { ...community, amenity };
}

async function chooseAction(label: string) {
  await pressControl("More actions");
  await pressControl(label);
}

it("a manager adds an amenity with its hours, rules and photo", async () => {
  const community = await createCommunity(server);
  await openNewAmenityForm(community);

  await pressControl("Choose photos");
  await expectText("1 of 1");
  await pickDateTime("Closes", "00:00");
  await pressControl("90 min", "radio");
  await enterText("Capacity", " 04 ");
  await enterText("House rules", "No glass");
  await pressControl("Add amenity");

  await expectText("8:00 AM – Midnight");
  expect(await listAmenities(community)).toMatchObject([
    {
      name: "Lap pool",
      closeTime: "00:00",
      slotMinutes: 90,
      capacity: 4,
      houseRules: "No glass",
      coverPhotoKey: expect.any(String),
    },
  ]);
});

it("a manager of several properties chooses where the amenity is", async () => {
  const community = await createCommunity(server);
  const property = await createProperty(server, community.organization.id, { name: "Cedar Row" });
  await openNewAmenityForm(community);

  await pressControl("Property");
  await pressControl(/^Cedar Row/);
  await pressControl("Add amenity");

  await expectText("No bookings today");
  expect(await listAmenities(community)).toMatchObject([{ propertyId: property.id }]);
});

it("a manager is told that hours cannot cross midnight", async () => {
  const community = await createCommunity(server);
  await openNewAmenityForm(community);

  await pickDateTime("Closes", "01:30");
  await pressControl("Add amenity");

  await expectText(/^Hours can't run past midnight/);
  expect(await listAmenities(community)).toEqual([]);
});

it("a manager sees the number of today's bookings on each amenity", async () => {
  const community = await createCommunity(server);
  const amenity = await createAmenity(server, community);
  await bookPastSlot(community.member, amenity, 0);

  await renderApp(community.manager, { path: "amenities" });

  await expectText("1 booking today");
});

it("a manager cancels a resident's booking with a reason", async () => {
  const { amenity } = await openBookedSchedule();

  await pressControl(/^Cancel Maya Chen/);
  await enterText("Reason", "The net is torn");
  await pressControl("Cancel booking");

  await expectText("Canceled by the office: The net is torn");
  expect(await listConfirmedBookings(amenity)).toEqual([]);
});

it("a manager books on behalf of a resident", async () => {
  const { member, amenity } = await openBookedSchedule();

  await pressControl("Book for a unit");
  await pressControl("Resident");
  await pressControl(/^Maya Chen/);
  await pressControl("2:00 PM, Free");
  await pressControl(/^Book .* at 2:00 PM$/);

  await expectText("Booked by the office");
  expect(await listConfirmedBookings(amenity)).toMatchObject([
    { userId: member.id },
    { userId: member.id },
  ]);
});

it("a manager books on behalf of a unit that is not on the app", async () => {
  const { amenity } = await openBookedSchedule();

  await pressControl("Book for a unit");
  await pressControl("Not on the app", "radio");
  await enterText("Unit", "6D");
  await pressControl("2:00 PM, Free");
  await pressControl(/^Book .* at 2:00 PM$/);

  await expectText("Booked by the office");
  expect(await listConfirmedBookings(amenity)).toContainEqual(
    expect.objectContaining({ userId: null, unit: "6D" }),
  );
});

it("a manager who shortens the hours sees the affected booking before it is cancelled", async () => {
  const { amenity } = await openBookedSchedule();
  await chooseAction("Edit details");
  await pickDateTime("Opens", "12:00");

  await pressControl("Save changes");

  await expectText("This cancels 1 booking");
  expect(screen.getByText("Maya Chen · Unit 4B")).toBeOnTheScreen();
  expect(await listConfirmedBookings(amenity)).toHaveLength(1);
  await pressControl(CONFIRM_CHANGE);
  await expectText("The opening hours changed");
});

it("a manager closes a day, and the resident who had booked is told", async () => {
  const { member } = await openBookedSchedule();
  await chooseAction("Close for a period");
  await pressControl("Private event");

  await pressControl("Close for this period");
  await pressControl(CONFIRM_CHANGE);

  await expectText("Closed by the office: Private event");
  expect(await server.listNotifications(member)).toMatchObject([
    { body: expect.stringContaining("Private event") },
  ]);
});

it("a manager reopens a closed period", async () => {
  const { manager, amenity } = await openBookedSchedule();
  const period = buildClosurePeriod(amenity.getDate(5));
  await server.call(manager, "closeAmenity", { amenityId: amenity.id, closureId: "paint", period });

  await pressControl(/^Reopen .*All day$/);
  await pressControl("Reopen");

  await expectText("Open for bookings again");
  await expectNoText("Resurfacing");
});

it("a manager archives an amenity and restores it", async () => {
  const { amenity } = await openBookedSchedule();
  await chooseAction("Archive");
  await pressControl("Archive");
  await pressControl(CONFIRM_CHANGE);
  await expectText("This amenity is archived");

  await pressControl("Restore");

  await expectText("Tennis court can be booked again");
  expect((await server.read("amenities", amenity.id))?.isArchived).toBe(false);
});

it("a manager is asked before leaving an unsaved amenity", async () => {
  await openNewAmenityForm(await createCommunity(server));

  await pressControl("Back");

  await expectText("Discard your changes?");
});

it("a manager cannot start a new amenity while offline", async () => {
  const app = await renderApp((await createCommunity(server)).manager, { path: "amenities" });
  await expectText("No amenities yet");

  await app.setOffline(true);

  expect(await screen.findByRole("button", { name: "New amenity" })).toBeDisabled();
});
