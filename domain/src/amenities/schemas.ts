import { Duration } from "luxon";
import { z } from "zod";
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  reasonSchema,
} from "../common/schemas";
import { addDays } from "../common/time";
import { getUnitKey, MAX_UNIT_LENGTH } from "../common/units";
import { COVER_ARTS } from "./documents";
import { MIDNIGHT, resolveLocalTime } from "./slots";

export const MAX_CLOSURE_COUNT = 20;
const MINUTES_PER_DAY = 1440;

export const AMENITY_LIMITS = {
  slotMinutes: { minimum: 15, maximum: 240 },
  capacity: { minimum: 1, maximum: 500 },
  maxActiveBookingsPerUnit: { minimum: 1, maximum: 100 },
  advanceDays: { minimum: 0, maximum: 365 },
} as const;

function createLimitedSchema(field: keyof typeof AMENITY_LIMITS) {
  const { minimum, maximum } = AMENITY_LIMITS[field];
  return z.int().min(minimum).max(maximum);
}

export const capacitySchema = createLimitedSchema("capacity");
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A unit as typed. Its `unitKey` is a document id, so it must not be empty. */
export const bookedUnitSchema = createTextSchema(1, MAX_UNIT_LENGTH).refine(
  (unit) => getUnitKey(unit) !== "",
  "booked_unit_invalid",
);

function countOpenMinutes({ openTime, closeTime }: { openTime: string; closeTime: string }) {
  const closeMinute =
    closeTime === MIDNIGHT ? MINUTES_PER_DAY : Duration.fromISOTime(closeTime).as("minutes");
  return closeMinute - Duration.fromISOTime(openTime).as("minutes");
}

export const amenitySchema = z
  .object({
    amenityId: idSchema,
    propertyId: idSchema,
    name: createTextSchema(1, 80),
    openTime: timeOfDaySchema,
    closeTime: timeOfDaySchema,
    slotMinutes: createLimitedSchema("slotMinutes"),
    capacity: capacitySchema,
    maxActiveBookingsPerUnit: createLimitedSchema("maxActiveBookingsPerUnit"),
    advanceDays: createLimitedSchema("advanceDays"),
    houseRules: createOptionalTextSchema(2000),
    coverArt: z.enum(COVER_ARTS).nullish(),
    coverPhotoKey: idSchema.nullish(),
  })
  .superRefine((fields, context) => {
    const openMinuteCount = countOpenMinutes(fields);
    if (openMinuteCount <= 0)
      context.addIssue({ code: "custom", path: ["closeTime"], message: "hours_cross_midnight" });
    else if (openMinuteCount < fields.slotMinutes)
      context.addIssue({ code: "custom", path: ["closeTime"], message: "hours_shorter_than_slot" });
  });

/** A closure in the property's wall-clock time. An `endTime` of `00:00` is the end of `endDate`. */
export const closurePeriodSchema = z
  .object({
    startDate: dateSchema,
    startTime: timeOfDaySchema,
    endDate: dateSchema,
    endTime: timeOfDaySchema,
    reason: reasonSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    message: "closure_not_ordered",
  })
  .refine(
    ({ startDate, startTime, endDate, endTime }) =>
      startDate !== endDate || endTime === MIDNIGHT || startTime < endTime,
    { path: ["endTime"], message: "closure_not_ordered" },
  );

type ClosurePeriod = z.output<typeof closurePeriodSchema>;

export function resolveClosurePeriod(
  { startDate, startTime, endDate, endTime, reason }: ClosurePeriod,
  timeZone: string,
) {
  return {
    startsAt: resolveLocalTime(startDate, startTime, timeZone),
    endsAt: resolveLocalTime(
      endTime === MIDNIGHT ? addDays(endDate, 1) : endDate,
      endTime,
      timeZone,
    ),
    reason,
  };
}
