import { getJobThreadId } from "@commonkeep/domain/messages/documents";
import { processMessage } from "@commonkeep/functions/messages/processMessage";
import { processReadMarker } from "@commonkeep/functions/messages/processReadMarker";
import {
  getMessageCollection,
  getReadMarkerReference,
} from "@commonkeep/functions/messages/references";
import { randomUUID } from "node:crypto";
import type { LoginName } from "../logins";
import type { SeedContext } from "./seedContext";
import { seedJobAtStatus } from "./seedJobAtStatus";
import { seedPhoto } from "./seedPhoto";

const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

type ChatLine = [sender: LoginName, ageMinutes: number, text: string, artNames?: string[]];

function getPastTime(ageMinutes: number): Date {
  return new Date(Date.now() - ageMinutes * MINUTE_MS);
}

/** Writes a message as the sender's client would, runs its trigger, and returns its id. */
export async function seedMessage(seed: SeedContext, threadId: string, line: ChatLine) {
  const [senderId, ageMinutes, text, artNames = []] = line;
  const photoKeys = await Promise.all(artNames.map((name) => seedPhoto(seed, senderId, name)));
  const message = {
    id: randomUUID(),
    senderId,
    text,
    photoKeys,
    createdAt: getPastTime(ageMinutes),
  };
  await getMessageCollection(seed.firestore, threadId).doc(message.id).set(message);
  const params = { threadId, messageId: message.id };
  await processMessage.run({ params, before: undefined, after: message }, seed);
  return message.id;
}

async function seedReadMarker(seed: SeedContext, threadId: string, userId: string, readAt: Date) {
  const marker = { id: userId, readAt };
  await getReadMarkerReference(seed.firestore, threadId, userId).set(marker);
  await processReadMarker.run(
    { params: { threadId, userId }, before: undefined, after: marker },
    seed,
  );
}

/** Writes `lines` in order. Each sender has read up to their own last line, and `readerIds` everything. */
async function seedChat(
  seed: SeedContext,
  threadId: string,
  lines: ChatLine[],
  readerIds: LoginName[] = [],
) {
  const messageIds: string[] = [];
  for (const line of lines) messageIds.push(await seedMessage(seed, threadId, line));
  const readAges = new Map(lines.map(([senderId, ageMinutes]) => [senderId, ageMinutes]));
  for (const readerId of readerIds) readAges.set(readerId, 0);
  for (const [userId, ageMinutes] of readAges)
    await seedReadMarker(seed, threadId, userId, getPastTime(ageMinutes));
  return messageIds;
}

async function seedMemberChat(
  seed: SeedContext,
  memberId: LoginName,
  lines: ChatLine[],
  readerIds?: LoginName[],
) {
  const { orgId } = await seed.getMembership(memberId);
  const { threadId } = await seed.call(memberId, "getOrCreateThread", { orgId });
  return { threadId, messageIds: await seedChat(seed, threadId, lines, readerIds) };
}

async function seedJobChats(seed: SeedContext): Promise<void> {
  seed.setAge({ minutes: 40 });
  const plumbingJobId = await seedJobAtStatus(seed, {
    status: "in_progress",
    provider: "provider",
    reporter: "neighbor",
    manager: "manager",
    description: "Water leaks from the pipe under the bathroom sink.",
    locationInUnit: "Bathroom",
    artNames: ["sink-leak"],
  });
  seed.setAge({ days: 3 });
  const lightingJobId = await seedJobAtStatus(seed, {
    status: "confirmed",
    provider: "electrician",
    reporter: "secondNeighbor",
    manager: "manager",
    description: "The hallway light flickers even with a new bulb.",
    locationInUnit: "Hallway",
    rating: 5,
  });
  seed.setAge(null);

  await Promise.all([
    seedChat(seed, getJobThreadId(plumbingJobId), [
      [
        "manager",
        22 * HOUR_MINUTES,
        "Thanks for taking this. If the gate is locked, call (512) 555-0142.",
      ],
      ["provider", 65, "On my way"],
      ["provider", 31, "I'm here. The washer has split.", ["sink-leak"]],
      ["manager", 28, "Go ahead and replace it."],
      ["provider", 6, "New washer is in."],
      ["provider", 5, "Running the tap for ten minutes to be sure."],
    ]),
    seedChat(
      seed,
      getJobThreadId(lightingJobId),
      [
        ["electrician", 3 * DAY_MINUTES + 140, "It was a loose neutral in the fixture. All fixed."],
        ["manager", 3 * DAY_MINUTES - 5, "Confirmed, thanks. Send the invoice when you can."],
      ],
      ["electrician"],
    ),
  ]);
}

async function seedReportedChat(seed: SeedContext): Promise<void> {
  const { threadId, messageIds } = await seedMemberChat(
    seed,
    "secondNeighbor",
    [
      [
        "secondNeighbor",
        9 * DAY_MINUTES,
        "Claim your FREE gift card at example.com/prize before midnight!",
      ],
    ],
    ["manager"],
  );
  const report = { threadId, messageId: messageIds[0] ?? "", reason: "Spam or scam" };
  await seed.call("manager", "reportMessage", report);
}

export async function seedMessages(seed: SeedContext): Promise<void> {
  await seedJobChats(seed);
  await Promise.all([
    seedMemberChat(seed, "member", [
      ["member", 2 * DAY_MINUTES, "Hi Dana, do I need to be home when the plumber comes?"],
      ["manager", 2 * DAY_MINUTES - 12, "No need. With your OK, we let them in and lock up after."],
      ["member", 2 * DAY_MINUTES - 14, "Perfect, thank you!"],
      ["manager", 2 * DAY_MINUTES - 15, "Any time."],
      [
        "member",
        95,
        "There's a new stain on the bathroom ceiling. Should I worry?",
        ["ceiling-stain"],
      ],
    ]),
    seedMemberChat(seed, "neighbor", [
      ["neighbor", 5 * DAY_MINUTES, "The recycling bins behind Building A are overflowing."],
      ["manager", 5 * DAY_MINUTES - 40, "Thanks, Tom. Someone will come on Friday."],
    ]),
    seedMemberChat(seed, "tenant", [
      ["tenant", DAY_MINUTES, "Could I get a second key fob for my partner?"],
      ["landlord", 3 * HOUR_MINUTES, "Sure. It will be at the office after 2 PM."],
    ]),
    seedReportedChat(seed),
  ]);
}
