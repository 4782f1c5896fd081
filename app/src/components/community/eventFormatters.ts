import type { EventChange, TimeRange } from "@commonkeep/domain/community/documents";
import {
  formatDayAndTime,
  formatInstant,
  formatTimeRange,
  joinDetails,
} from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";

function isSameDay(first: Date, second: Date, timeZone: string): boolean {
  return formatInstant(first, "full", timeZone) === formatInstant(second, "full", timeZone);
}

/** "6:30 – 8:00 PM", or across days "6:30 PM – Sat, Jan 23 at 1:00 AM". */
export function formatEventHours(range: TimeRange, timeZone: string): string {
  if (isSameDay(range.startsAt, range.endsAt, timeZone)) return formatTimeRange(range, timeZone);
  return i18n.t("time.range", {
    start: formatInstant(range.startsAt, "time", timeZone),
    end: formatDayAndTime(range.endsAt, timeZone),
  });
}

/** "Thu 6:30 – 8:00 PM", for use beside a date badge. */
export function formatWeekdayAndHours(range: TimeRange, timeZone: string): string {
  return `${formatInstant(range.startsAt, "weekday", timeZone)} ${formatEventHours(range, timeZone)}`;
}

/** "Thu, Jan 21 · 6:30 – 8:00 PM". */
export function formatDateAndHours(range: TimeRange, timeZone: string): string {
  return joinDetails(
    formatInstant(range.startsAt, "weekdayMonthDay", timeZone),
    formatEventHours(range, timeZone),
  );
}

/** "Time changed from 6:00 – 8:00 PM"; the former date is named only if it differs. */
export function formatPlanChange(change: EventChange, timeZone: string): string {
  if (change.field !== "time")
    return i18n.t("community:event.placeChanged", { from: change.from ?? "" });
  const formatRange = isSameDay(change.from.startsAt, change.to.startsAt, timeZone)
    ? formatEventHours
    : formatDateAndHours;
  return i18n.t("community:event.timeChanged", { from: formatRange(change.from, timeZone) });
}
