import { DateTime } from "luxon";
import { z } from "zod";
import { dateSchema } from "../common/schemas";
import type { TimeRange } from "./documents";
import { eventTextsSchema } from "./operations";

const timeOfDaySchema = z.string().regex(/^\d{2}:\d{2}$/, "event_time_required");

const wallClockFieldsSchema = z.object({
  startDate: dateSchema,
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
  /** Empty for an event that ends on `startDate`. */
  endDate: z.literal("").or(dateSchema),
});

type WallClockFields = z.output<typeof wallClockFieldsSchema>;

function parseTimeRange(fields: WallClockFields, zone: string): TimeRange {
  const parseInstant = (date: string, time: string) =>
    DateTime.fromISO(`${date}T${time}`, { zone }).toJSDate();
  return {
    startsAt: parseInstant(fields.startDate, fields.startTime),
    endsAt: parseInstant(fields.endDate || fields.startDate, fields.endTime),
  };
}

export function getWallClockFields({ startsAt, endsAt }: TimeRange, zone: string): WallClockFields {
  const start = DateTime.fromJSDate(startsAt, { zone });
  const end = DateTime.fromJSDate(endsAt, { zone });
  return {
    startDate: start.toFormat("yyyy-MM-dd"),
    startTime: start.toFormat("HH:mm"),
    endTime: end.toFormat("HH:mm"),
    endDate: end.hasSame(start, "day") ? "" : end.toFormat("yyyy-MM-dd"),
  };
}

/** The event editor's schema. Its dates and times are in `timeZone`, and the event must end after `earliestEnd`. */
export function createEventFormSchema(timeZone: string, earliestEnd: Date | null) {
  return eventTextsSchema
    .extend({ ...wallClockFieldsSchema.shape, pushed: z.boolean() })
    .transform(({ title, place, description, pushed, ...fields }, context) => {
      const { startsAt, endsAt } = parseTimeRange(fields, timeZone);
      if (endsAt <= startsAt) {
        context.addIssue({ code: "custom", path: ["endTime"], message: "event_ends_before_start" });
      } else if (earliestEnd && endsAt <= earliestEnd) {
        context.addIssue({ code: "custom", path: ["startDate"], message: "event_in_past" });
      }
      const instants = { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
      return { title, place, description, pushed, ...instants };
    });
}

export type EventFormValues = z.input<ReturnType<typeof createEventFormSchema>>;
export type EventFormOutput = z.output<ReturnType<typeof createEventFormSchema>>;
