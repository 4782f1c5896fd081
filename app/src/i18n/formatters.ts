import { DateTime } from "luxon";
import { i18n } from "./i18n";

const MINUTE_MS = 60_000;
const MAX_RELATIVE_DAY_COUNT = 7;

const DATE_STYLES = {
  /** 2:00 PM */
  time: { hour: "numeric", minute: "2-digit" },
  /** Jan 16 */
  monthDay: { month: "short", day: "numeric" },
  /** Sat, Jan 16 */
  weekdayMonthDay: { weekday: "short", month: "short", day: "numeric" },
  /** Jan 16, 2027 */
  full: { month: "short", day: "numeric", year: "numeric" },
  weekday: { weekday: "short" },
  day: { day: "numeric" },
  month: { month: "long" },
  shortMonth: { month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Creating a formatter is slow on Hermes. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Formats `instant` in `timeZone`, which defaults to the phone's. */
export function formatInstant(instant: Date, style: DateStyle, timeZone?: string): string {
  const cacheKey = `${style}/${timeZone}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat("en-US", { ...DATE_STYLES[style], timeZone });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(instant).replace(/\s/g, " ");
}

/** Formats a `yyyy-mm-dd` date; no time zone changes it. */
export function formatDate(date: string, style: Exclude<DateStyle, "time">): string {
  return formatInstant(new Date(`${date}T00:00:00Z`), style, "UTC");
}

/** Formats an `HH:mm` time of day as "2:00 PM". */
export function formatTimeOfDay(time: string): string {
  return formatInstant(new Date(`2001-01-01T${time}:00Z`), "time", "UTC");
}

/** "Today", "Tomorrow", "Yesterday", "Sat, Jan 16", or the full date in another year. */
export function formatDay(instant: Date, timeZone?: string, now = new Date()): string {
  const day = DateTime.fromJSDate(instant, { zone: timeZone }).startOf("day");
  const today = DateTime.fromJSDate(now, { zone: timeZone }).startOf("day");
  const dayOffset = Math.round(day.diff(today, "days").days);
  if (dayOffset === 0) return i18n.t("time.today");
  if (dayOffset === 1) return i18n.t("time.tomorrow");
  if (dayOffset === -1) return i18n.t("time.yesterday");
  return formatInstant(instant, day.year === today.year ? "weekdayMonthDay" : "full", timeZone);
}

/** "Today at 2:00 PM". */
export function formatDayAndTime(instant: Date, timeZone?: string, now = new Date()): string {
  return i18n.t("time.dayAtTime", {
    day: formatDay(instant, timeZone, now),
    time: formatInstant(instant, "time", timeZone),
  });
}

/** "Mon, Jan 11 at 10:00 AM": never "Today", which is ambiguous in text that is read later. */
export function formatDateAndTime(instant: Date, timeZone?: string): string {
  return i18n.t("time.dayAtTime", {
    day: formatInstant(instant, "weekdayMonthDay", timeZone),
    time: formatInstant(instant, "time", timeZone),
  });
}

/** "10:00 – 11:00 AM", or "11:00 AM – 12:00 PM" across noon. */
export function formatTimeRange(
  { startsAt, endsAt }: { startsAt: Date; endsAt: Date },
  timeZone: string,
): string {
  const start = formatInstant(startsAt, "time", timeZone);
  const end = formatInstant(endsAt, "time", timeZone);
  const [startClock = start, startPeriod] = start.split(" ");
  const hasOnePeriod = startPeriod === end.split(" ")[1];
  return i18n.t("time.range", { start: hasOnePeriod ? startClock : start, end });
}

/** "Now", "4m", "2h", "3d", and after a week the date. With `isPhrase`: "Just now", "2h ago". */
export function formatAge(instant: Date, now = new Date(), isPhrase = false): string {
  const minuteCount = Math.floor((now.getTime() - instant.getTime()) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return i18n.t(isPhrase ? "time.justNow" : "time.now");
  if (dayCount > MAX_RELATIVE_DAY_COUNT)
    return formatInstant(instant, dayCount < 365 ? "monthDay" : "full");

  let age: string = i18n.t("time.minutes", { count: minuteCount });
  if (hourCount > 0) age = i18n.t("time.hours", { count: hourCount });
  if (dayCount > 0) age = i18n.t("time.days", { count: dayCount });
  return isPhrase ? i18n.t("time.ago", { age }) : age;
}

/** "Unit 4B"; a unit typed with its own prefix ("Apt 4B") unchanged; "Common area" if empty. */
export function formatUnit(unit: string | null): string {
  if (!unit) return i18n.t("commonArea");
  return /^(#|[a-z]{3,})/i.test(unit) ? unit : i18n.t("unit", { unit });
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
