import type { EventChange, TimeRange } from "@commonkeep/domain/community/documents";
import {
  formatDay,
  formatDayAndTime,
  formatInstant,
  formatTimeRange,
  joinDetails,
} from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";
import { formatTimeInSentence } from "../requests/requestLabels";

function isSameDay(first: Date, second: Date, timeZone: string): boolean {
  return formatInstant(first, "full", timeZone) === formatInstant(second, "full", timeZone);
}

/** "6:30 – 8:00 PM", or across days "6:30 PM – Sat, Jan 23 at 1:00 AM". */
function formatEventHours(range: TimeRange, timeZone: string): string {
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

/** The day and the hours of an event, or for one of several days its start and its end. */
export function formatScheduleLines(range: TimeRange, timeZone: string): [string, string] {
  const { startsAt, endsAt } = range;
  if (isSameDay(startsAt, endsAt, timeZone))
    return [formatDay(startsAt, timeZone), formatTimeRange(range, timeZone)];
  return [
    i18n.t("community:event.startsAt", { time: formatTimeInSentence(startsAt, timeZone) }),
    i18n.t("community:event.endsAt", { time: formatTimeInSentence(endsAt, timeZone) }),
  ];
}

/** "Time changed from 6:00 PM"; the former date is named only if it differs. */
export function formatPlanChange(change: EventChange, timeZone: string): string {
  if (change.field !== "time")
    return i18n.t("community:event.placeChanged", { from: change.from ?? "" });
  const isStartChanged = change.from.startsAt.getTime() !== change.to.startsAt.getTime();
  const field = isStartChanged ? "startsAt" : "endsAt";
  const from = isSameDay(change.from[field], change.to[field], timeZone)
    ? formatInstant(change.from[field], "time", timeZone)
    : formatTimeInSentence(change.from[field], timeZone);
  return i18n.t(`community:event.${isStartChanged ? "timeChanged" : "endChanged"}`, { from });
}
