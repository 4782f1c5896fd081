import type {
  Amenity,
  Booking,
  Cancellation,
  Interval,
} from "@commonkeep/domain/amenities/documents";
import { MIDNIGHT } from "@commonkeep/domain/amenities/slots";
import {
  formatDay,
  formatDayAndTime,
  formatInstant,
  formatTimeOfDay,
  formatTimeRange,
  formatUnit,
  joinDetails,
} from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";

const MINUTES_PER_HOUR = 60;

/** "Tomorrow · 10:00 – 11:00 AM". */
export function formatDayAndTimeRange(interval: Interval, timeZone: string): string {
  return joinDetails(formatDay(interval.startsAt, timeZone), formatTimeRange(interval, timeZone));
}

/** Whole days as "Sat, Jan 16 – Mon, Jan 18"; any other period with its times. */
export function formatClosurePeriod(closure: Interval, timeZone: string): string {
  const { startsAt, endsAt } = closure;
  const firstDay = formatDay(startsAt, timeZone);
  const lastDay = formatDay(new Date(endsAt.getTime() - 1), timeZone);
  const isAllDay = [startsAt, endsAt].every(
    (instant) => formatInstant(instant, "time", timeZone) === formatTimeOfDay(MIDNIGHT),
  );
  if (firstDay === lastDay) {
    return isAllDay
      ? joinDetails(firstDay, i18n.t("amenities:closure.allDay"))
      : formatDayAndTimeRange(closure, timeZone);
  }
  return i18n.t("time.range", {
    start: isAllDay ? firstDay : formatDayAndTime(startsAt, timeZone),
    end: isAllDay ? lastDay : formatDayAndTime(endsAt, timeZone),
  });
}

export function formatOpeningHours({ openTime, closeTime }: Amenity): string {
  if (openTime === MIDNIGHT && closeTime === MIDNIGHT) return i18n.t("amenities:alwaysOpen");
  return i18n.t("time.range", {
    start: formatTimeOfDay(openTime),
    end: closeTime === MIDNIGHT ? i18n.t("amenities:midnight") : formatTimeOfDay(closeTime),
  });
}

/** "45 min", "1 hour", "90 min", "3 hours". */
export function formatSlotLength(slotMinutes: number): string {
  return slotMinutes % MINUTES_PER_HOUR === 0
    ? i18n.t("amenities:hours", { count: slotMinutes / MINUTES_PER_HOUR })
    : i18n.t("amenities:minutes", { count: slotMinutes });
}

/** "Maya Chen · Unit 4B", or the unit alone. */
export function formatBookingParty({
  residentName,
  unit,
}: Pick<Booking, "residentName" | "unit">): string {
  return joinDetails(residentName, formatUnit(unit));
}

/** "Canceled by the office: The net is torn". */
export function formatCancellation({ cause, reason }: Cancellation): string {
  const causeText = i18n.t(`amenities:cancel.causes.${cause}`);
  return reason ? i18n.t("amenities:cancel.reason", { cause: causeText, reason }) : causeText;
}
