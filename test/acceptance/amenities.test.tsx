import { bookSlot, createAmenity } from "../factories/amenities";
import { addMember, createCommunity } from "../factories/people";
import {
  findSlot,
  listConfirmedBookings,
  pickBookingDay,
} from "../screens/amenities/bookingActions";
import { renderApp, server } from "../support/renderApp";
import { expectText, openTab, pressControl } from "../support/userActions";

it('9. Double booking: of two members who book one slot, one is confirmed and the other sees "Slot just taken"', async () => {
  const community = await createCommunity(server);
  const neighbor = await addMember(server, community.property, { unit: "7A" });
  const amenity = await createAmenity(server, community, { capacity: 1 });
  await renderApp(community.member);
  await openTab("Book");
  await pickBookingDay(amenity);
  await pressControl("10:00 AM, Free");

  await bookSlot(server, neighbor, amenity, { time: "10:00" });
  await pressControl(/^Book .* at 10:00 AM$/);

  await expectText("Slot just taken");
  await pressControl("Choose another time");
  expect(await findSlot("10:00 AM, Taken")).toBeDisabled();
  expect(await listConfirmedBookings(amenity)).toMatchObject([{ userId: neighbor.id }]);
});
