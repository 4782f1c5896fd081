import { z } from "zod";
import { idSchema, instantSchema, reasonSchema } from "../common/schemas";
import {
  amenitySchema,
  bookedUnitSchema,
  capacitySchema,
  closurePeriodSchema,
  timeOfDaySchema,
} from "./schemas";

/** The bookings that a change would cancel. `bookings` holds the earliest of `totalCount`. */
export interface AffectedBookings {
  totalCount: number;
  bookings: {
    id: string;
    residentName: string | null;
    unit: string;
    startsAt: string;
    timeZone: string;
  }[];
}

export const amenityOperations = {
  saveAmenity: { input: amenitySchema, output: z.void() },
  closeAmenity: {
    input: z.object({ amenityId: idSchema, closureId: idSchema, period: closurePeriodSchema }),
    output: z.void(),
  },
  reopenAmenity: {
    input: z.object({ amenityId: idSchema, closureId: idSchema }),
    output: z.void(),
  },
  setAmenityArchived: {
    input: z.object({ amenityId: idSchema, isArchived: z.boolean() }),
    output: z.void(),
  },
  listAffectedBookings: {
    input: z.object({
      amenityId: idSchema,
      openTime: timeOfDaySchema.nullish(),
      closeTime: timeOfDaySchema.nullish(),
      capacity: capacitySchema.nullish(),
      period: closurePeriodSchema.nullish(),
      isArchived: z.boolean().nullish(),
    }),
    output: z.custom<AffectedBookings>(),
  },
  createBooking: {
    input: z.object({
      bookingId: idSchema,
      amenityId: idSchema,
      startsAt: instantSchema,
      /** A manager books for this member, or without one for `unit`. */
      memberId: idSchema.nullish(),
      unit: bookedUnitSchema.nullish(),
    }),
    output: z.custom<{ bookingId: string }>(),
  },
  cancelBooking: {
    input: z.object({ bookingId: idSchema, reason: reasonSchema.nullish() }),
    output: z.void(),
  },
};

export type AmenityRefusalReason =
  | "slot_unavailable"
  | "unit_limit_reached"
  | "invalid_slot"
  | "booking_started"
  | "closure_in_past"
  | "too_many_closures";
