import type { RsvpAnswer } from "@commonkeep/domain/community/documents";
import type { OperationInput } from "@commonkeep/domain/operations";
import { countRsvps } from "@commonkeep/functions/community/countRsvps";
import { deliverBroadcast } from "@commonkeep/functions/community/deliverBroadcast";
import { DateTime, type DurationLikeObject } from "luxon";
import { randomUUID } from "node:crypto";
import type { LoginName } from "../logins";
import { SEED_TIME_ZONE } from "./workingHours";
import type { SeedContext } from "./seedContext";

const SATURDAY = 6;

type AnnouncementFields = Omit<OperationInput<"saveAnnouncement">, "orgId" | "announcementId">;
type EventFields = Omit<OperationInput<"saveEvent">, "orgId" | "eventId">;

function getTimeRange(dayOffset: number, startHour: number, endHour: number) {
  const day = DateTime.now().setZone(SEED_TIME_ZONE).plus({ days: dayOffset }).startOf("day");
  const getInstant = (hours: number) => day.plus({ hours }).toJSDate().toISOString();
  return { startsAt: getInstant(startHour), endsAt: getInstant(endHour) };
}

/** Returns the day offset of the first Saturday that is at least `minDayOffset` days from today. */
function getSaturdayOffset(minDayOffset: number): number {
  const { weekday } = DateTime.now().setZone(SEED_TIME_ZONE).plus({ days: minDayOffset });
  return minDayOffset + ((SATURDAY - weekday + 7) % 7);
}

async function deliverBroadcasts(seed: SeedContext): Promise<void> {
  const pending = await seed.firestore
    .collection("broadcasts")
    .where("isComplete", "==", false)
    .get();
  for (const { id: broadcastId } of pending.docs) {
    await deliverBroadcast.run({ params: { broadcastId }, before: undefined, after: {} }, seed);
  }
}

async function seedAnnouncement(
  seed: SeedContext,
  author: LoginName,
  age: DurationLikeObject,
  fields: AnnouncementFields,
): Promise<void> {
  const { orgId } = await seed.getMembership(author);
  seed.setAge(age);
  await seed.call(author, "saveAnnouncement", { ...fields, orgId, announcementId: randomUUID() });
  await deliverBroadcasts(seed);
}

async function seedEvent(
  seed: SeedContext,
  author: LoginName,
  age: DurationLikeObject,
  fields: EventFields,
  rsvps: Partial<Record<RsvpAnswer, string[]>>,
) {
  const { orgId } = await seed.getMembership(author);
  const eventId = randomUUID();
  const input = { ...fields, orgId, eventId };
  seed.setAge(age);
  await seed.call(author, "saveEvent", input);
  await deliverBroadcasts(seed);

  const batch = seed.firestore.batch();
  for (const [answer, userIds] of Object.entries(rsvps)) {
    for (const userId of userIds)
      batch.set(seed.firestore.doc(`events/${eventId}/rsvps/${userId}`), { userId, answer });
  }
  await batch.commit();
  await countRsvps.run({ params: { eventId }, before: undefined, after: {} }, seed);
  return input;
}

async function seedMapleCourtAnnouncements(seed: SeedContext): Promise<void> {
  await seedAnnouncement(
    seed,
    "boardMember",
    { days: 12 },
    {
      title: "This year's budget is approved",
      body: "Dues stay the same for another year. The reserve fund will pay for repainting the stairwells in spring.\n\nPrinted copies are in the office.",
    },
  );
  await seedAnnouncement(
    seed,
    "manager",
    { days: 1 },
    {
      title: "Package lockers are ready",
      body: "The new lockers by the mailboxes are open. Carriers will text you a pickup code. Please collect packages within three days.",
    },
  );
  await seedAnnouncement(
    seed,
    "manager",
    { hours: 2 },
    {
      title: "Water off Thursday, 9 to 11 AM",
      body: "We are replacing the main valve in Building B. Please fill a jug the night before.\n\nWhen the water is back, run a cold tap for a minute until it is clear.",
      pinned: true,
      pushed: true,
    },
  );
}

async function seedMapleCourtEvents(seed: SeedContext): Promise<void> {
  await seedEvent(
    seed,
    "boardMember",
    { days: 40 },
    {
      title: "Neighborhood potluck",
      place: "Clubhouse",
      ...getTimeRange(getSaturdayOffset(-24), 17, 20),
    },
    { yes: ["member", "neighbor", "secondNeighbor", "imani", "boardMember"], no: ["walter"] },
  );
  const carWash = await seedEvent(
    seed,
    "manager",
    { days: 9 },
    {
      title: "Charity car wash",
      place: "North parking lot",
      ...getTimeRange(getSaturdayOffset(30), 10, 13),
    },
    { yes: ["carlos"] },
  );
  seed.setAge({ days: 2, hours: 9 });
  await seed.call("manager", "cancelEvent", { ...carWash, reason: "The lot is being repaved." });
  await seedEvent(
    seed,
    "boardMember",
    { days: 6 },
    {
      title: "Garden clean-up",
      place: "Courtyard",
      description: "Gloves, tools and coffee are provided. Kids are welcome.",
      ...getTimeRange(getSaturdayOffset(16), 9, 12),
    },
    { yes: ["member", "secondNeighbor", "yuki", "boardMember"] },
  );
  const meeting = await seedEvent(
    seed,
    "manager",
    { days: 5, hours: 11 },
    {
      title: "Board meeting",
      place: "Office",
      description: "On the agenda: bids for the stairwells, pool hours and guest parking.",
      ...getTimeRange(8, 18, 20),
    },
    { yes: ["neighbor", "walter", "imani", "boardMember", "manager"], no: ["carlos", "yuki"] },
  );

  const movedMeeting = { ...meeting, place: "Clubhouse" };
  seed.setAge({ days: 3, hours: 4 });
  await seed.call("boardMember", "saveEvent", movedMeeting);
  await deliverBroadcasts(seed);
  seed.setAge({ days: 1 });
  await seed.call("manager", "saveEvent", { ...movedMeeting, ...getTimeRange(8, 18.5, 20) });
  await deliverBroadcasts(seed);
}

async function seedOakline(seed: SeedContext): Promise<void> {
  const { propertyId } = await seed.getMembership("tenant");
  await seedAnnouncement(
    seed,
    "landlord",
    { days: 6 },
    {
      title: "New office hours",
      body: "The office is now open Monday to Friday, 9 AM to 6 PM, and Saturday until noon.",
    },
  );
  await seedAnnouncement(
    seed,
    "landlord",
    { hours: 20 },
    {
      title: "Elevator service on Tuesday",
      body: "The elevator will be out from 8 AM to about noon. Call the office if you need help with the stairs.",
      propertyId,
      pushed: true,
    },
  );
  await seedEvent(
    seed,
    "landlord",
    { days: 4 },
    { title: "Meet your neighbors", place: "Oakline Lofts rooftop", ...getTimeRange(12, 18, 20) },
    { yes: ["aisha", "chloe", "omar"], no: ["felix"] },
  );
}

export async function seedCommunity(seed: SeedContext): Promise<void> {
  await seedMapleCourtEvents(seed);
  await seedMapleCourtAnnouncements(seed);
  await seedOakline(seed);
}
