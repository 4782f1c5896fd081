import { screen, waitFor } from "@testing-library/react-native";
import { createEvent, createRsvp } from "../../factories/community";
import { createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { setPhoneTimeZone } from "../../support/setPhoneTimeZone";

import { enterText, expectText, pickDateTime, pressControl } from "../../support/userActions";

async function setUpEvent() {
  const community = await createCommunity(server);
  const { eventId } = await createEvent(server, community);
  return { ...community, eventId, path: `events/${eventId}` };
}

async function fillNewEvent() {
  await enterText("Title", "Garden clean-up");
  await enterText("Place", "Courtyard");
  await pickDateTime("Date", "2099-07-10");
  await pickDateTime("Starts", "09:00");
}

describe("a manager", () => {
  it("creates an event at the property's local time", async () => {
    const { organization, manager } = await createCommunity(server);
    await renderApp(manager, { path: "event-editor" });
    await fillNewEvent();

    await pressControl("Create event");

    await expectText("Dana Whitfield created the event");
    const events = server.firestore.collection("events").where("orgId", "==", organization.id);
    const [event] = (await events.get()).docs;
    expect(event.get("startsAt").toDate()).toEqual(new Date("2099-07-10T09:00:00-05:00"));
  });

  it("is told when the end is before the start", async () => {
    await renderApp((await createCommunity(server)).manager, { path: "event-editor" });
    await fillNewEvent();
    await pickDateTime("Ends", "08:00");

    await pressControl("Create event");

    await expectText("The end must be after the start.");
  });

  it("changes the time, and a member reads the change in the edit history", async () => {
    const { manager, member, path } = await setUpEvent();
    await renderApp(manager, { path });
    await pressControl("More actions");
    await pressControl("Edit event");
    await pickDateTime("Starts", "18:30");
    await pressControl("Save changes");
    await expectText("Changes saved");

    await renderApp(member, { path });

    await expectText("Dana Whitfield made changes");
    await expectText("From: Wed, Jan 21 · 6:00 – 8:00 PM");
    await expectText("To: Wed, Jan 21 · 6:30 – 8:00 PM");
  });

  it("sees the names of those going", async () => {
    const { manager, member, eventId, path } = await setUpEvent();
    await createRsvp(server, eventId, member, "yes");
    await renderApp(manager, { path });

    await pressControl(/^Who's coming/);

    await expectText("Maya Chen");
  });

  it("cancels an event, which ends its RSVPs", async () => {
    const { manager, path } = await setUpEvent();
    await renderApp(manager, { path });
    await pressControl("More actions");
    await pressControl("Cancel event");
    await pressControl("Bad weather");

    await pressControl("Cancel event");

    await expectText("This event was canceled");
    expect(screen.queryByRole("radio", { name: "Going" })).toBeNull();
  });
});

describe("a member", () => {
  it("answers yes from Home, then changes the answer", async () => {
    await renderApp((await setUpEvent()).member);
    await pressControl(/^Board meeting.*RSVP$/);

    await pressControl("Going", "radio");
    await expectText("1 going · 0 not going");
    await pressControl("Not going", "radio");

    await expectText("0 going · 1 not going");
    expect(screen.getByRole("radio", { name: "Not going" })).toBeChecked();
  });

  it.each([
    ["start", { startsAt: "2099-01-21T18:30:00-06:00" }, "Time changed from 6:00 PM"],
    ["end", { endsAt: "2099-01-21T21:00:00-06:00" }, "End time changed from 8:00 PM"],
  ])("reads the former time of a moved %s", async (_name, change, expectedText) => {
    const community = await createCommunity(server);
    const event = await createEvent(server, community);
    await server.call(community.manager, "saveEvent", { ...event, ...change });

    await renderApp(community.member, { path: `events/${event.eventId}` });

    await expectText(expectedText);
  });

  it("opens an event from Home after an offline start", async () => {
    const { member } = await setUpEvent();
    await renderApp(member);
    await expectText("Board meeting");
    await renderApp(member, { isOffline: true });

    await pressControl(/^Board meeting/);

    await expectText("6:00 – 8:00 PM");
  });

  it("cannot answer while offline", async () => {
    const { member, path } = await setUpEvent();
    const app = await renderApp(member, { path });
    await expectText("Will you be there?");

    await app.setOffline(true);

    await waitFor(() => expect(screen.getByRole("radio", { name: "Going" })).toBeDisabled());
  });

  it("adds an event to the phone's calendar", async () => {
    const { member, path } = await setUpEvent();
    const { services } = await renderApp(member, { path });

    await pressControl("Add to calendar");

    expect(services.calendar.openEventEditor).toHaveBeenCalledWith(
      expect.objectContaining({
        title: "Board meeting",
        location: "Clubhouse",
        startsAt: new Date("2099-01-21T18:00:00-06:00"),
      }),
    );
  });
});

describe.each(["Asia/Tokyo", "Pacific/Honolulu"])("on a phone in %s", (phoneTimeZone) => {
  /** It starts on July 9 in Honolulu and ends on July 11 in Tokyo. */
  const JULY_10 = { startsAt: "2099-07-10T01:00:00-05:00", endsAt: "2099-07-10T23:00:00-05:00" };

  beforeEach(() => setPhoneTimeZone(phoneTimeZone));

  it("a member reads an event's date and hours at the property", async () => {
    const community = await createCommunity(server);
    const { eventId } = await createEvent(server, community, JULY_10);

    await renderApp(community.member, { path: `events/${eventId}` });

    await expectText("Jul 10, 2099");
    await expectText("1:00 AM – 11:00 PM");
    await expectText("Times are local to the property.");
  });

  it("a manager who changes the start time keeps the date and the end", async () => {
    const community = await createCommunity(server);
    const { eventId } = await createEvent(server, community, JULY_10);
    await renderApp(community.manager, { path: `event-editor?eventId=${eventId}` });

    await pickDateTime("Starts", "02:00");
    await pressControl("Save changes");

    await expectText("Changes saved");
    expect(await server.read("events", eventId)).toMatchObject({
      startsAt: new Date("2099-07-10T02:00:00-05:00"),
      endsAt: new Date(JULY_10.endsAt),
    });
  });
});
