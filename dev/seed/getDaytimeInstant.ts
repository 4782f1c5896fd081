import { HOUR_MS } from "@commonkeep/domain/common/time";
import { DateTime } from "luxon";

/** The zone of every seeded property. */
export const SEED_TIME_ZONE = "America/Chicago";

const DAYTIME_START_HOUR = 7;
const DAYTIME_HOUR_COUNT = 14;
const DAY_MS = 24 * HOUR_MS;
/** Ages up to this are exact, so that the demo has recent activity at any hour. */
const MAX_EXACT_AGE_MS = HOUR_MS;

/**
 * Returns an instant about `ageMs` before `now`, between 07:00 and 21:00 in `SEED_TIME_ZONE`.
 * Each 24 hours of age map onto one daytime, so a greater `ageMs` always gives an earlier instant.
 */
export function getDaytimeInstant(now: Date, ageMs: number): Date {
  if (ageMs <= MAX_EXACT_AGE_MS) return new Date(now.getTime() - ageMs);

  const origin = DateTime.fromMillis(now.getTime() - MAX_EXACT_AGE_MS, { zone: SEED_TIME_ZONE });
  const originHour = origin.hour + origin.minute / 60 - DAYTIME_START_HOUR;
  const originFraction = Math.min(Math.max(originHour / DAYTIME_HOUR_COUNT, 0), 1);
  const fractionalDayOffset = originFraction - (ageMs - MAX_EXACT_AGE_MS) / DAY_MS;
  const dayOffset = Math.floor(fractionalDayOffset);
  return origin
    .startOf("day")
    .plus({ days: dayOffset })
    .set({ hour: DAYTIME_START_HOUR })
    .plus({ hours: (fractionalDayOffset - dayOffset) * DAYTIME_HOUR_COUNT })
    .toJSDate();
}
