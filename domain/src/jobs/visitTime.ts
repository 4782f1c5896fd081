import { DateTime } from "luxon";
import { z } from "zod";
import { dateSchema } from "../common/schemas";

/** A visit may be entered this long after it began, by a provider who is already on site. */
const BACKDATE_LIMIT_MS = 3_600_000;

export function isVisitTimePast(visitAt: Date, now: Date): boolean {
  return visitAt.getTime() < now.getTime() - BACKDATE_LIMIT_MS;
}

/** Returns the wall-clock `yyyy-mm-dd` and `HH:mm` of `instant` in `timeZone`. */
export function splitVisitTime(instant: Date, timeZone: string) {
  const localTime = DateTime.fromJSDate(instant, { zone: timeZone });
  return { date: localTime.toFormat("yyyy-MM-dd"), time: localTime.toFormat("HH:mm") };
}

/** Returns a schema that parses a wall-clock date and time in `timeZone` to the instant of a visit. */
export function createVisitTimeSchema(timeZone: string, getNow: () => Date) {
  return z
    .object({ date: dateSchema, time: z.string().regex(/^\d\d:\d\d$/, "visit_time_required") })
    .transform(({ date, time }, context) => {
      const visitAt = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
      if (splitVisitTime(visitAt, timeZone).time !== time)
        context.addIssue({ code: "custom", path: ["time"], message: "visit_time_skipped" });
      else if (isVisitTimePast(visitAt, getNow()))
        context.addIssue({ code: "custom", path: ["time"], message: "visit_time_past" });
      return { visitAt };
    });
}
