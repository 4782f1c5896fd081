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
import { backdateByWorkingHours, getDaytimeInstant } from "./workingHours";

const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

type ChatLine = [senderId: string, sentAt: Date, text: string, artNames?: string[]];

function getDaytime(ageMinutes: number): Date {
  return getDaytimeInstant(new Date(), ageMinutes * MINUTE_MS);
}

/** Writes a message as the sender's client would, runs its trigger, and returns its id. */
export async function seedMessage(seed: SeedContext, threadId: string, line: ChatLine) {
  const [senderId, createdAt, text, artNames = []] = line;
  const photoKeys = await Promise.all(artNames.map((name) => seedPhoto(seed, senderId, name)));
  const message = {
    id: randomUUID(),
    senderId,
    text,
    photoKeys,
    createdAt,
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
  const readTimes = new Map(lines.map(([senderId, sentAt]) => [senderId, sentAt]));
  for (const readerId of readerIds) readTimes.set(readerId, new Date());
  for (const [userId, readAt] of readTimes) await seedReadMarker(seed, threadId, userId, readAt);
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
  const backdateByMinutes = (minuteCount: number) =>
    backdateByWorkingHours(seed, minuteCount / HOUR_MINUTES);
  const getWorkingTime = (ageMinutes: number) => backdateByMinutes(ageMinutes).services.clock.now();
  const lightingAgeMinutes = 24 * HOUR_MINUTES;

  const plumbingJobId = await seedJobAtStatus(backdateByMinutes(40), {
    status: "in_progress",
    provider: "provider",
    reporter: "neighbor",
    manager: "manager",
    description: "Water leaks from the pipe under the bathroom sink.",
    locationInUnit: "Bathroom",
    artNames: ["sink-leak"],
  });
  const lightingJobId = await seedJobAtStatus(backdateByMinutes(lightingAgeMinutes), {
    status: "confirmed",
    provider: "electrician",
    reporter: "secondNeighbor",
    manager: "manager",
    description: "The hallway light flickers even with a new bulb.",
    locationInUnit: "Hallway",
    rating: 5,
  });

  await Promise.all([
    seedChat(seed, getJobThreadId(plumbingJobId), [
      [
        "manager",
        getWorkingTime(7.4 * HOUR_MINUTES),
        "Thanks for taking this. If the gate is locked, call (512) 555-0117.",
      ],
      ["provider", getWorkingTime(65), "On my way"],
      ["provider", getWorkingTime(31), "I'm here. The washer has split.", ["sink-leak"]],
      ["manager", getWorkingTime(28), "Go ahead and replace it."],
      ["provider", getWorkingTime(6), "New washer is in."],
      ["provider", getWorkingTime(5), "Running the tap for ten minutes to be sure."],
    ]),
    seedChat(
      seed,
      getJobThreadId(lightingJobId),
      [
        [
          "electrician",
          getWorkingTime(lightingAgeMinutes + 115),
          "It was a loose neutral in the fixture. All fixed.",
        ],
        [
          "manager",
          getWorkingTime(lightingAgeMinutes - 5),
          "Confirmed, thanks. Send the invoice when you can.",
        ],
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
        getDaytime(9 * DAY_MINUTES),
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
      [
        "member",
        getDaytime(2 * DAY_MINUTES),
        "Hi Dana, do I need to be home when the plumber comes?",
      ],
      [
        "manager",
        getDaytime(2 * DAY_MINUTES - 12),
        "No need. With your OK, we let them in and lock up after.",
      ],
      ["member", getDaytime(2 * DAY_MINUTES - 14), "Perfect, thank you!"],
      ["manager", getDaytime(2 * DAY_MINUTES - 15), "Any time."],
      [
        "member",
        getDaytime(95),
        "There's a new stain on the bathroom ceiling. Should I worry?",
        ["ceiling-stain"],
      ],
    ]),
    seedMemberChat(seed, "neighbor", [
      [
        "neighbor",
        getDaytime(5 * DAY_MINUTES),
        "The recycling bins behind Building A are overflowing.",
      ],
      ["manager", getDaytime(5 * DAY_MINUTES - 40), "Thanks, Tom. Someone will come on Friday."],
    ]),
    seedMemberChat(seed, "tenant", [
      ["tenant", getDaytime(DAY_MINUTES), "Could I get a second key fob for my partner?"],
      ["landlord", getDaytime(3 * HOUR_MINUTES), "Sure. You can pick it up at the office."],
    ]),
    seedReportedChat(seed),
  ]);
}
