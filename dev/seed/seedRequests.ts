import { DateTime } from "luxon";
import { randomUUID } from "node:crypto";
import { fileRequest } from "./fileRequest";
import { SEED_TIME_ZONE } from "./workingHours";
import type { SeedContext } from "./seedContext";

async function seedEndedRequests(seed: SeedContext): Promise<void> {
  seed.setAge({ days: 24 });
  const windowRequestId = await fileRequest(seed, {
    reporter: "member",
    locationInUnit: "Bedroom",
    description: "The window slides crooked and won't close the last inch, so the room is drafty.",
    artNames: ["window"],
  });
  seed.setAge({ days: 23, hours: 21 });
  await seed.call("manager", "approveRequest", { requestId: windowRequestId });
  await seed.call("manager", "handleRequestExternally", {
    requestId: windowRequestId,
    handlerName: "Joe Alvarez, our super",
  });
  seed.setAge({ days: 22 });
  await seed.call("manager", "closeRequest", {
    requestId: windowRequestId,
    reason: "Joe replaced the sash balance. It closes and locks again.",
    isFixed: true,
  });

  seed.setAge({ days: 12 });
  const paintRequestId = await fileRequest(seed, {
    reporter: "member",
    locationInUnit: "Living room",
    description: "The paint is peeling where we took down a shelf. Could someone touch it up?",
  });
  seed.setAge({ days: 11, hours: 19 });
  await seed.call("manager", "rejectRequest", {
    requestId: paintRequestId,
    reason: "Interior paint is the owner's responsibility. The office can recommend a painter.",
  });
}

async function seedOverdueRequest(seed: SeedContext): Promise<void> {
  seed.setAge({ days: 3, hours: 2 });
  const requestId = await fileRequest(seed, {
    reporter: "yuki",
    unit: "",
    locationInUnit: "Hallway, third floor",
    description: "Two hallway lights by the stairs have been out since the weekend.",
    artNames: ["hallway-light"],
  });
  seed.setAge({ days: 2, hours: 20 });
  await seed.call("manager", "approveRequest", { requestId });
  await seed.call("manager", "addRequestNote", {
    requestId,
    noteId: randomUUID(),
    text: "Third time this year. Worth replacing the fixtures and not just the bulbs?",
  });
  seed.setAge({ days: 2, hours: 4 });
  await seed.call("boardMember", "addRequestNote", {
    requestId,
    noteId: randomUUID(),
    text: "Yes. The board agreed to LED fixtures from the reserve fund.",
  });
}

async function seedExternallyHandledRequest(seed: SeedContext): Promise<void> {
  seed.setAge({ hours: 26 });
  const requestId = await fileRequest(seed, {
    reporter: "manager",
    residentId: "neighbor",
    locationInUnit: "Bathroom",
    description: "Tom called: the faucet drips all night, even when it's shut tight.",
    artNames: ["faucet"],
    entryPermitted: true,
  });
  seed.setAge({ hours: 25 });
  await seed.call("manager", "approveRequest", { requestId });
  const visitAt = DateTime.now().setZone(SEED_TIME_ZONE).plus({ days: 1 }).set({ hour: 10 });
  await seed.call("manager", "handleRequestExternally", {
    requestId,
    handlerName: "Joe Alvarez, our super",
    visitAt: visitAt.startOf("hour").toISO(),
  });
}

async function seedRequestsToReview(seed: SeedContext): Promise<void> {
  seed.setAge({ hours: 7 });
  await fileRequest(seed, {
    reporter: "boardMember",
    residentId: "boardMember",
    locationInUnit: "Kitchen",
    description: "The garbage disposal hums but doesn't turn.",
  });
  seed.setAge({ hours: 3 });
  await fileRequest(seed, {
    reporter: "manager",
    unit: "8A",
    contactName: "Edith Moore",
    contactPhone: "(512) 555-0177",
    phoneSharingPermitted: true,
    locationInUnit: "Front door",
    description: "Mrs. Moore phoned: her key sticks in the deadbolt and is hard to turn.",
    entryNotes: "Please knock loudly.",
  });
  seed.setAge({ minutes: 19 });
  await fileRequest(seed, {
    reporter: "walter",
    locationInUnit: "Kitchen",
    description:
      "Water drips under the sink whenever it drains. The cabinet floor is starting to swell.",
    artNames: ["sink-leak", "faucet", "ceiling-stain"],
    entryPermitted: true,
    entryNotes: "Friendly dog, Biscuit. Please keep the balcony door shut.",
  });
}

async function seedRentalRequests(seed: SeedContext): Promise<void> {
  seed.setAge({ hours: 30 });
  const requestId = await fileRequest(seed, {
    reporter: "felix",
    locationInUnit: "Living room",
    description: "The window won't stay shut and rain gets onto the sill.",
    artNames: ["window"],
  });
  seed.setAge({ hours: 22 });
  await seed.call("landlord", "approveRequest", { requestId });
  seed.setAge({ hours: 5 });
  await fileRequest(seed, {
    reporter: "ravi",
    locationInUnit: "Bathroom",
    description: "There is no hot water, in the shower or at any tap.",
    entryPermitted: true,
  });
  seed.setAge({ hours: 2 });
  await fileRequest(seed, {
    reporter: "tenant",
    locationInUnit: "Kitchen",
    description: "The faucet drips about once a second, and it's getting worse.",
    artNames: ["faucet"],
  });
}

export async function seedRequests(seed: SeedContext): Promise<void> {
  await seedEndedRequests(seed);
  await seedOverdueRequest(seed);
  await seedExternallyHandledRequest(seed);
  await seedRequestsToReview(seed);
  await seedRentalRequests(seed);
}
