import { HOUR_MS } from "@commonkeep/domain/common/time";
import { FieldValue } from "firebase-admin/firestore";
import { createRefusal } from "./refusals";
import type { ServerContext } from "./types";

export interface RateLimit {
  /** Names the counter; one per limited action. */
  action: string;
  maxPerHour: number;
}

/**
 * Counts one use of `limit.action` by `uid` in the current clock hour and returns whether it is
 * within the limit. An atomic increment needs no transaction, so concurrent calls never contend.
 */
export async function consumeRateLimit(
  { firestore, services }: ServerContext,
  uid: string,
  limit: RateLimit,
): Promise<boolean> {
  const hourIndex = Math.floor(services.clock.now().getTime() / HOUR_MS);
  const reference = firestore.collection("rateLimits").doc(`${limit.action}_${uid}_${hourIndex}`);
  // A TTL policy on `expiresAt` deletes old counters.
  const expiresAt = new Date((hourIndex + 2) * HOUR_MS);
  await reference.set({ useCount: FieldValue.increment(1), expiresAt }, { merge: true });
  return Number((await reference.get()).get("useCount")) <= limit.maxPerHour;
}

/** Like `consumeRateLimit`, but refuses with `rate_limited` past the limit. */
export async function enforceRateLimit(
  context: ServerContext,
  uid: string,
  limit: RateLimit,
): Promise<void> {
  if (!(await consumeRateLimit(context, uid, limit))) {
    throw createRefusal(
      "rate_limited",
      `${limit.action} is limited to ${limit.maxPerHour} calls per hour`,
    );
  }
}
