import { countRsvps } from "@commonkeep/functions/community/countRsvps";
import { removeFormerMemberRsvps } from "@commonkeep/functions/community/removeFormerMemberRsvps";
import { getCollection, getReference, readQuery } from "@commonkeep/functions/core/documents";
import { Timestamp } from "firebase-admin/firestore";
import { describe, expect, it } from "vitest";
import { buildEventInput, createEvent, createRsvp } from "../../factories/community";
import { addMember, createCommunity } from "../../factories/people";
import type { TestServer } from "../../support/testServer";
import { expectRefusal } from "../support";
import { deliverBroadcasts, listNotificationTitles, setUpCommunity } from "./support";

const ANNOUNCED_TITLE = "New event: Board meeting";

/** An event that the member attends and a neighbor has declined. */
async function setUpEvent() {
  const setup = await setUpCommunity();
  const { server, community, property, member } = setup;
  const neighbor = await addMember(server, property, { unit: "1C" });
  const input = await createEvent(server, community);
  await deliverBroadcasts(server);
  await createRsvp(server, input.eventId, member, "yes");
  await createRsvp(server, input.eventId, neighbor, "no");
  return { ...setup, neighbor, input, eventId: input.eventId };
}

function listRevisions(server: TestServer, eventId: string) {
  const event = getReference(server.firestore, "events", eventId);
  return readQuery(getCollection(event, "revisions").orderBy("revisionNumber"));
}

function recountRsvps(server: TestServer, eventId: string) {
  return countRsvps.run({ params: { eventId }, before: undefined, after: undefined }, server);
}

describe("creating", () => {
  it("members hear of a new event with its time in the property's zone", async () => {
    const { server, member } = await setUpEvent();

    expect(await server.listNotifications(member)).toMatchObject([
      { title: ANNOUNCED_TITLE, body: "Wed, Jan 21 at 6:00 PM · Clubhouse" },
    ]);
  });

  it("an event that does not end after it starts is refused", async () => {
    const { server, community } = await setUpCommunity();

    await expectRefusal(
      createEvent(server, community, { endsAt: "2099-01-21T18:00:00-06:00" }),
      "invalid_input",
    );
  });

  it("a repeated call adds no revision", async () => {
    const { server, manager, input, eventId } = await setUpEvent();

    await server.call(manager, "saveEvent", input);

    expect(await listRevisions(server, eventId)).toMatchObject([{ kind: "created" }]);
  });
});

describe("editing", () => {
  it("a revision records what changed, from what and by whom", async () => {
    const { server, manager, input, eventId } = await setUpEvent();

    await server.call(manager, "saveEvent", { ...input, place: "Courtyard" });

    expect((await listRevisions(server, eventId))[1]).toMatchObject({
      kind: "edited",
      actorName: "Dana Whitfield",
      changes: [{ field: "place", from: "Clubhouse", to: "Courtyard" }],
    });
  });

  it("a change of time notifies only those going", async () => {
    const { server, manager, member, neighbor, input } = await setUpEvent();

    await server.call(manager, "saveEvent", { ...input, startsAt: "2099-01-21T18:30:00-06:00" });
    await deliverBroadcasts(server);

    expect((await server.listNotifications(member))[1]).toMatchObject({
      title: "New time: Board meeting",
      body: "Wed, Jan 21 at 6:30 PM · Clubhouse",
      shouldPush: true,
    });
    expect(await listNotificationTitles(server, neighbor)).toEqual([ANNOUNCED_TITLE]);
  });

  it("a change of description notifies nobody", async () => {
    const { server, manager, member, input } = await setUpEvent();

    await server.call(manager, "saveEvent", { ...input, description: "Bring the budget." });
    await deliverBroadcasts(server);

    expect(await listNotificationTitles(server, member)).toEqual([ANNOUNCED_TITLE]);
  });

  it("a removed member who was going is not notified", async () => {
    const { server, organization, manager, member, input } = await setUpEvent();
    await server.firestore.doc(`memberships/${organization.id}_${member.id}`).delete();

    await server.call(manager, "saveEvent", { ...input, place: "Courtyard" });
    await deliverBroadcasts(server);

    expect(await listNotificationTitles(server, member)).toEqual([ANNOUNCED_TITLE]);
  });

  it("a manager cannot edit or cancel another organization's event", async () => {
    const { server, eventId } = await setUpEvent();
    const other = await createCommunity(server);
    const input = buildEventInput(other, { eventId });

    await expectRefusal(server.call(other.manager, "saveEvent", input), "forbidden");
    await expectRefusal(server.call(other.manager, "cancelEvent", input), "forbidden");
  });
});

describe("cancelling", () => {
  it("those going are told once, with the reason", async () => {
    const { server, manager, member, input } = await setUpEvent();

    await server.call(manager, "cancelEvent", { ...input, reason: "No quorum" });
    await server.call(manager, "cancelEvent", { ...input, reason: "No quorum" });
    await deliverBroadcasts(server);

    expect((await server.listNotifications(member)).slice(1)).toMatchObject([
      { title: "Canceled: Board meeting", body: "No quorum" },
    ]);
  });

  it("a cancelled event cannot be edited", async () => {
    const { server, manager, input } = await setUpEvent();
    await server.call(manager, "cancelEvent", input);

    await expectRefusal(
      server.call(manager, "saveEvent", { ...input, place: "Courtyard" }),
      "invalid_status",
    );
  });
});

describe("RSVP counts", () => {
  it("a changed answer moves from one count to the other", async () => {
    const { server, neighbor, eventId } = await setUpEvent();
    await recountRsvps(server, eventId);

    await createRsvp(server, eventId, neighbor, "yes");
    await recountRsvps(server, eventId);

    expect(await server.read("events", eventId)).toMatchObject({ yesCount: 2, noCount: 0 });
  });

  it("a repeated trigger counts nobody twice", async () => {
    const { server, eventId } = await setUpEvent();

    await recountRsvps(server, eventId);
    await recountRsvps(server, eventId);

    expect(await server.read("events", eventId)).toMatchObject({ yesCount: 1, noCount: 1 });
  });

  it("an older recount does not overwrite a newer one", async () => {
    const { server, eventId } = await setUpEvent();
    const rsvpCountVersion = Timestamp.fromDate(new Date("2099-01-01")).valueOf();
    await server.firestore.doc(`events/${eventId}`).update({ yesCount: 7, rsvpCountVersion });

    await recountRsvps(server, eventId);

    expect((await server.read("events", eventId)).yesCount).toBe(7);
  });

  it("a removed member no longer counts for an upcoming event", async () => {
    const { server, organization, member, eventId } = await setUpEvent();
    const membership = await server.read("memberships", `${organization.id}_${member.id}`);
    await server.firestore.doc(`memberships/${membership.id}`).delete();

    await removeFormerMemberRsvps.run({ params: {}, before: membership, after: undefined }, server);
    await recountRsvps(server, eventId);

    expect(await server.read("events", eventId)).toMatchObject({ yesCount: 0, noCount: 1 });
  });
});
