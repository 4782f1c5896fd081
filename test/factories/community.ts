import type { RsvpAnswer } from "@commonkeep/domain/community/documents";
import type { OperationInput } from "@commonkeep/domain/operations";
import { randomUUID } from "node:crypto";
import type { Caller, TestServer } from "../support/testServer";
import type { Community } from "./people";

export function buildAnnouncementInput(
  { organization }: Community,
  overrides: Partial<OperationInput<"saveAnnouncement">> = {},
) {
  return {
    orgId: organization.id,
    announcementId: randomUUID(),
    title: "Water off Thursday",
    body: "We are replacing the main valve.",
    pinned: false,
    pushed: false,
    ...overrides,
  };
}

/** Posts an announcement as the manager and returns the input that was sent. */
export async function postAnnouncement(
  server: TestServer,
  community: Community,
  overrides: Partial<OperationInput<"saveAnnouncement">> = {},
) {
  const input = buildAnnouncementInput(community, overrides);
  await server.call(community.manager, "saveAnnouncement", input);
  return input;
}

/** A board meeting on January 21, 2099, from 6:00 to 8:00 PM in the property's time zone. */
export function buildEventInput(
  { organization }: Community,
  overrides: Partial<OperationInput<"saveEvent">> = {},
) {
  return {
    orgId: organization.id,
    eventId: randomUUID(),
    title: "Board meeting",
    place: "Clubhouse",
    startsAt: "2099-01-21T18:00:00-06:00",
    endsAt: "2099-01-21T20:00:00-06:00",
    ...overrides,
  };
}

/** Creates an event as the manager and returns the input that was sent. */
export async function createEvent(
  server: TestServer,
  community: Community,
  overrides: Partial<OperationInput<"saveEvent">> = {},
) {
  const input = buildEventInput(community, overrides);
  await server.call(community.manager, "saveEvent", input);
  return input;
}

/** Writes an RSVP as the user's phone does. */
export async function createRsvp(
  server: TestServer,
  eventId: string,
  user: Caller,
  answer: RsvpAnswer,
) {
  await server.firestore.doc(`events/${eventId}/rsvps/${user.id}`).set({ userId: user.id, answer });
}
