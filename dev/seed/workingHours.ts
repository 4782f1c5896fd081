import { DateTime } from "luxon";
import { backdateSeed } from "./backdateSeed";
import { SEED_TIME_ZONE } from "./getDaytimeInstant";
import type { SeedContext } from "./seedContext";

const OPENING_HOUR = 8;
const CLOSING_HOUR = 17;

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

/**
 * Returns a copy of `seed` whose clock is `hourCount` working hours behind, so that it shows a time
 * of day from 8 AM to 5 PM at the properties whenever the seed runs.
 */
export function backdateByWorkingHours(seed: SeedContext, hourCount: number): SeedContext {
  const now = DateTime.fromJSDate(seed.services.clock.now(), { zone: SEED_TIME_ZONE });
  return backdateSeed(seed, now.diff(subtractWorkingHours(now, hourCount)).as("hours"));
}
