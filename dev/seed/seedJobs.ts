import type { SeedContext } from "./seedContext";
import { seedJobAtStatus } from "./seedJobAtStatus";
import { backdateByWorkingHours, findNextHour } from "./workingHours";

const MAPLE_COURT_JOB = { manager: "manager", provider: "provider" } as const;
const OAKLINE_JOB = { manager: "landlord", provider: "provider", reporter: "tenant" } as const;

async function seedUpcomingJobs(seed: SeedContext): Promise<void> {
  await seedJobAtStatus(backdateByWorkingHours(seed, 2), {
    ...OAKLINE_JOB,
    status: "assigned",
    title: "Toilet keeps running",
    locationInUnit: "Bathroom",
    description: "The toilet keeps running after every flush unless I jiggle the handle.",
  });
  await seedJobAtStatus(backdateByWorkingHours(seed, 1), {
    ...MAPLE_COURT_JOB,
    status: "scheduled",
    reporter: "member",
    title: "Kitchen sink leak",
    locationInUnit: "Kitchen",
    description:
      "Water drips from the pipe under the kitchen sink whenever it drains. I put a bowl under it.",
    artNames: ["sink-leak", "ceiling-stain"],
    entryPermitted: true,
    entryNotes: "One friendly cat, please keep her in",
    phoneSharingPermitted: true,
    capAmount: "100.00",
    note: "The key is at the office if nobody answers.",
    visitAt: findNextHour(14),
  });
}

async function seedCapRequest(seed: SeedContext): Promise<void> {
  const jobId = await seedJobAtStatus(backdateByWorkingHours(seed, 3), {
    ...MAPLE_COURT_JOB,
    status: "in_progress",
    reporter: "secondNeighbor",
    title: "Water heater drips",
    locationInUnit: "Utility closet",
    description: "The water heater drips from the bottom and there is a rusty puddle around it.",
    artNames: ["water-heater"],
    entryPermitted: true,
    capAmount: "200.00",
  });
  await backdateByWorkingHours(seed, 2.5).call("provider", "requestCapIncrease", {
    jobId,
    amount: "1450.00",
    reason: "The tank has rusted through. It needs a new heater, not a washer.",
  });
}

async function seedCompletedJobs(seed: SeedContext): Promise<void> {
  const jobId = await seedJobAtStatus(backdateByWorkingHours(seed, 5), {
    ...MAPLE_COURT_JOB,
    status: "completed",
    reporter: "neighbor",
    title: "Kitchen drain trap leak",
    locationInUnit: "Kitchen",
    description: "The trap under the kitchen sink leaks into the cabinet.",
    artNames: ["sink-leak"],
    capAmount: "120.00",
    completionNotes: "Replaced the trap and both washers, then ran the water for ten minutes.",
    completionArtNames: ["sink-repaired"],
  });
  await backdateByWorkingHours(seed, 2).call("neighbor", "submitResidentFeedback", {
    jobId,
    isFixed: false,
    note: "It still drips when the dishwasher drains.",
  });
  await seedJobAtStatus(backdateByWorkingHours(seed, 4), {
    manager: "manager",
    provider: "electrician",
    status: "completed",
    reporter: "member",
    title: "Bedroom outlet has no power",
    locationInUnit: "Bedroom",
    description: "The outlet beside the bed has no power. The breaker is on.",
    artNames: ["outlet"],
    completionNotes: "A wire had come loose. I replaced the outlet and tested the circuit.",
  });
  await seedJobAtStatus(backdateByWorkingHours(seed, 6), {
    ...OAKLINE_JOB,
    provider: "handyman",
    status: "completed",
    title: "Closet door is off its track",
    locationInUnit: "Bedroom",
    description: "The sliding closet door came off its track and will not go back.",
    noAccess: true,
    completionNotes: "Nobody was home. I waited 20 minutes.",
  });
}

async function seedConfirmedJob(seed: SeedContext): Promise<void> {
  await seedJobAtStatus(backdateByWorkingHours(seed, 10), {
    ...OAKLINE_JOB,
    status: "confirmed",
    title: "Kitchen faucet is loose",
    locationInUnit: "Kitchen",
    description: "The kitchen faucet wobbles and drips from its base.",
    artNames: ["faucet"],
    capAmount: "180.00",
    completionNotes: "Fitted a new gasket and tightened the mounting nut.",
    rating: 5,
  });
}

async function seedRevisit(seed: SeedContext): Promise<void> {
  const jobId = await seedJobAtStatus(backdateByWorkingHours(seed, 16), {
    ...OAKLINE_JOB,
    status: "completed",
    title: "Washer hookup leaks",
    locationInUnit: "Laundry closet",
    description: "The cold water valve behind the washer leaks down the wall.",
    artNames: ["ceiling-stain"],
    completionNotes: "Tightened the packing nut on the valve.",
  });
  await backdateByWorkingHours(seed, 13).call("tenant", "submitResidentFeedback", {
    jobId,
    isFixed: false,
    note: "The wall was wet again after one wash.",
  });
  await backdateByWorkingHours(seed, 8).call("landlord", "requestRevisit", {
    jobId,
    reason: "It still leaks. Please replace the valve.",
  });
  await backdateByWorkingHours(seed, 7).call("provider", "scheduleJob", {
    jobId,
    visitAt: findNextHour(9).toISOString(),
  });
}

async function seedCancelledJob(seed: SeedContext): Promise<void> {
  const jobId = await seedJobAtStatus(backdateByWorkingHours(seed, 4.5), {
    ...MAPLE_COURT_JOB,
    status: "assigned",
    reporter: "manager",
    title: "Garden spigot will not shut off",
    locationInUnit: "Courtyard",
    description:
      "The garden spigot in the courtyard keeps dripping, however hard we turn the faucet.",
    artNames: ["faucet"],
  });
  await backdateByWorkingHours(seed, 3).call("provider", "cancelJob", {
    jobId,
    reason: "My van is in the shop until next week.",
  });
}

export async function seedJobs(seed: SeedContext): Promise<void> {
  await seedRevisit(seed);
  await seedConfirmedJob(seed);
  await seedCompletedJobs(seed);
  await seedCancelledJob(seed);
  await seedCapRequest(seed);
  await seedUpcomingJobs(seed);
}
