import { z } from "zod";
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_REASON_LENGTH,
} from "../common/schemas";

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 5000;
const MAX_PLACE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;

const optionalFlagSchema = z
  .boolean()
  .nullish()
  .transform((value) => value ?? false);

export const announcementFieldsSchema = z.object({
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  body: createTextSchema(1, MAX_BODY_LENGTH),
  pinned: optionalFlagSchema,
  pushed: optionalFlagSchema,
  /** Absent for the whole community. */
  propertyId: idSchema.nullish(),
});

export const eventTextsSchema = z.object({
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  place: createTextSchema(1, MAX_PLACE_LENGTH),
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
});

export const communityOperations = {
  saveAnnouncement: {
    input: announcementFieldsSchema.extend({
      orgId: idSchema,
      announcementId: idSchema,
      /** A client-generated id that asks to push an edited announcement again, once per id. */
      resendId: idSchema.nullish(),
    }),
    output: z.custom<{ announcementId: string }>(),
  },
  deleteAnnouncement: {
    input: z.object({ orgId: idSchema, announcementId: idSchema }),
    output: z.void(),
  },
  saveEvent: {
    input: eventTextsSchema
      .extend({
        orgId: idSchema,
        eventId: idSchema,
        startsAt: instantSchema,
        endsAt: instantSchema,
        /** Whether the notification of a new event is also pushed. */
        pushed: optionalFlagSchema,
      })
      .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
        path: ["endsAt"],
        error: "event_ends_before_start",
      }),
    output: z.custom<{ eventId: string }>(),
  },
  cancelEvent: {
    input: z.object({
      orgId: idSchema,
      eventId: idSchema,
      reason: createOptionalTextSchema(MAX_REASON_LENGTH),
    }),
    output: z.void(),
  },
};

export type CommunityRefusalReason = never;
