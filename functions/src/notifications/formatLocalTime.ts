import { DateTime } from "luxon";

/** Formats `instant` for the text of a notification; by default as "Sat, Jan 16 at 2:00 PM". */
export function formatLocalTime(
  instant: Date,
  timeZone: string | undefined,
  format = "ccc, LLL d 'at' h:mm a",
): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(format, { locale: "en-US" });
}
