import { DateTime } from "luxon";
import { addDays, getLocalDate } from "../common/time";
import type { Inspection } from "./documents";

export const DEFAULT_INTERVAL_DAYS = 180;
const MAX_RESPONSE_DAYS = 14;
/** Rounds start and reminders go out at this hour of the property's day, so that no push arrives at night. */
const NOTIFICATION_HOUR = 10;
/** Days relative to the due date. */
const REMINDER_DAY_OFFSETS = [-3, 1, 7];

function getNotificationTime(date: string, timeZone: string, dayOffset = 0): Date {
  return DateTime.fromISO(date, { zone: timeZone })
    .plus({ days: dayOffset })
    .set({ hour: NOTIFICATION_HOUR })
    .toJSDate();
}

/** A tenant has two weeks to submit, or `intervalDays` if that is shorter. */
export function calculateDueDate(issuedAt: Date, intervalDays: number, timeZone: string): string {
  return addDays(getLocalDate(issuedAt, timeZone), Math.min(intervalDays, MAX_RESPONSE_DAYS));
}

export function calculateNextRoundAt(
  roundStartedAt: Date,
  intervalDays: number,
  timeZone: string,
): Date {
  return getNotificationTime(getLocalDate(roundStartedAt, timeZone), timeZone, intervalDays);
}

/** Returns the first automatic reminder after `now`, or null if none remains. */
export function calculateNextReminderAt(
  { dueAt, timeZone }: Pick<Inspection, "dueAt" | "timeZone">,
  now: Date,
): Date | null {
  const reminderTimes = REMINDER_DAY_OFFSETS.map((dayOffset) =>
    getNotificationTime(dueAt, timeZone, dayOffset),
  );
  return reminderTimes.find((time) => time > now) ?? null;
}

/** An inspection is on time through the end of its due date in the property's time zone. */
export function isInspectionOverdue(
  { status, dueAt, timeZone }: Pick<Inspection, "status" | "dueAt" | "timeZone">,
  now: Date,
): boolean {
  return status === "due" && dueAt < getLocalDate(now, timeZone);
}

/** A manager can send one reminder per inspection and day. */
export function wasRemindedToday(
  { remindedAt, timeZone }: Pick<Inspection, "remindedAt" | "timeZone">,
  now: Date,
): boolean {
  return remindedAt !== null && getLocalDate(remindedAt, timeZone) === getLocalDate(now, timeZone);
}
