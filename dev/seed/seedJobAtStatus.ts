import type { JobStatus } from "@commonkeep/domain/jobs/documents";
import { hasJobReached } from "@commonkeep/domain/jobs/jobState";
import { DateTime } from "luxon";
import type { LoginName } from "../logins";
import { backdateSeed } from "./backdateSeed";
import {
  seedApprovedRequest,
  type ApprovedRequestSeed,
  type Classification,
} from "./seedApprovedRequest";
import type { SeedContext } from "./seedContext";
import { seedPhoto } from "./seedPhoto";
import { backdateByWorkingHours } from "./workingHours";

/** Within the two hours that an emergency offer lasts. */
const OFFER_ANSWER_HOURS = 0.4;

/** The working hours from accepting the offer to each status. */
const STEP_HOURS = {
  assigned: 0,
  scheduled: 0.5,
  in_progress: 7,
  completed: 8,
  confirmed: 10,
} satisfies Partial<Record<JobStatus, number>>;

const PLUMBING: Classification = { category: "plumbing", suggestedTrade: "plumber" };
const DEFAULT_CLASSIFICATIONS: Partial<Record<LoginName, Classification>> = {
  electrician: { category: "electrical", suggestedTrade: "electrician" },
  handyman: { category: "doors_windows", suggestedTrade: "handyman" },
};

interface JobSeed extends ApprovedRequestSeed {
  status: keyof typeof STEP_HOURS;
  provider: LoginName;
  capAmount?: string;
  /** The manager's note on the offer. */
  note?: string;
  /** Defaults to the quarter hour at which the work starts. */
  visitAt?: Date;
  completionNotes?: string;
  completionArtNames?: string[];
  noAccess?: boolean;
  rating?: number;
}

function floorToQuarterHour(instant: Date): Date {
  const time = DateTime.fromJSDate(instant).startOf("minute");
  return time.minus({ minutes: time.minute % 15 }).toJSDate();
}

/**
 * Takes a new request through the real operations to a job at `status`, and returns the job's id.
 * The last step happens at the seed's clock, or at closing time before it, and the earlier ones in
 * the 10 working hours before that.
 */
export async function seedJobAtStatus(seed: SeedContext, jobSeed: JobSeed): Promise<string> {
  const {
    status,
    provider,
    capAmount,
    note,
    visitAt,
    completionNotes,
    completionArtNames = [],
    noAccess,
    rating,
    ...requestSeed
  } = jobSeed;
  const { manager } = requestSeed;
  const getStepSeed = (step: JobSeed["status"]) =>
    backdateByWorkingHours(seed, STEP_HOURS[status] - STEP_HOURS[step]);

  const acceptanceSeed = getStepSeed("assigned");
  const offerSeed = backdateSeed(acceptanceSeed, OFFER_ANSWER_HOURS);
  const requestId = await seedApprovedRequest(offerSeed, {
    classification: DEFAULT_CLASSIFICATIONS[provider] ?? PLUMBING,
    ...requestSeed,
  });
  const {
    offerIds: [offerId = ""],
  } = await offerSeed.call(manager, "sendOffers", {
    requestId,
    providerIds: [provider],
    capAmount,
    note,
  });
  const { jobId } = await acceptanceSeed.call(provider, "acceptOffer", { offerId });

  if (hasJobReached(jobSeed, "scheduled")) {
    const startTime = floorToQuarterHour(getStepSeed("in_progress").services.clock.now());
    await getStepSeed("scheduled").call(provider, "scheduleJob", {
      jobId,
      visitAt: (visitAt ?? startTime).toISOString(),
    });
  }
  if (hasJobReached(jobSeed, "in_progress"))
    await getStepSeed("in_progress").call(provider, "startJob", { jobId });
  if (hasJobReached(jobSeed, "completed")) {
    await getStepSeed("completed").call(provider, "completeJob", {
      jobId,
      completionPhotoKeys: await Promise.all(
        completionArtNames.map((artName) => seedPhoto(seed, provider, artName)),
      ),
      notes: completionNotes,
      noAccess,
    });
  }
  if (status === "confirmed")
    await getStepSeed("confirmed").call(manager, "confirmJob", { jobId, rating });
  return jobId;
}
