import { HOUR_MS } from "@commonkeep/domain/common/time";
import { DateTime } from "luxon";
import { backdateSeed } from "./backdateSeed";
import type { SeedContext } from "./seedContext";

/** The zone of every seeded property. */
export const SEED_TIME_ZONE = "America/Chicago";

const OPENING_HOUR = 8;
const CLOSING_HOUR = 17;
/** Ages up to this are exact, so that the demo has recent activity at any hour. */
const MAX_EXACT_AGE_MS = HOUR_MS;

/** Returns the next time that the properties' clocks show `hour`. */
export function findNextHour(hour: number): Date {
  const now = DateTime.now().setZone(SEED_TIME_ZONE);
  const today = now.set({ hour }).startOf("hour");
  return (today > now ? today : today.plus({ days: 1 })).toJSDate();
}

/** Subtracts `hourCount` from `time`, counting only the hours between opening and closing. */
function subtractWorkingHours(time: DateTime, hourCount: number): DateTime {
  const opening = time.set({ hour: OPENING_HOUR }).startOf("hour");
  const closing = opening.set({ hour: CLOSING_HOUR });
  const previousClosing = closing.minus({ days: 1 });
  if (time < opening) return subtractWorkingHours(previousClosing, hourCount);

  const end = DateTime.min(time, closing);
  const workedHourCount = end.diff(opening).as("hours");
  return hourCount <= workedHourCount
    ? end.minus({ hours: hourCount })
    : subtractWorkingHours(previousClosing, hourCount - workedHourCount);
}

/** Returns an instant about `ageMs` before `now`. Each 24 hours of age count as one day's working hours. */
export function getDaytimeInstant(now: Date, ageMs: number): Date {
  if (ageMs <= MAX_EXACT_AGE_MS) return new Date(now.getTime() - ageMs);
  const origin = DateTime.fromJSDate(now, { zone: SEED_TIME_ZONE }).minus(MAX_EXACT_AGE_MS);
  const dayCount = (ageMs - MAX_EXACT_AGE_MS) / (24 * HOUR_MS);
  return subtractWorkingHours(origin, dayCount * (CLOSING_HOUR - OPENING_HOUR)).toJSDate();
}

/**
 * Returns a copy of `seed` whose clock is `hourCount` working hours behind, so that it shows a time
 * of day from 8 AM to 5 PM at the properties whenever the seed runs.
 */
export function backdateByWorkingHours(seed: SeedContext, hourCount: number): SeedContext {
  const now = DateTime.fromJSDate(seed.services.clock.now(), { zone: SEED_TIME_ZONE });
  return backdateSeed(seed, now.diff(subtractWorkingHours(now, hourCount)).as("hours"));
}
