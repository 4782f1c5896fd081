import { z } from "zod";
import { idSchema, photoKeysSchema } from "../common/schemas";
import { submittedAnswersSchema } from "./checklist";

const MAX_INTERVAL_DAYS = 730;

const intervalDaysSchema = z.number().int().min(1).max(MAX_INTERVAL_DAYS);

/** The interval as a manager types it. */
export const intervalFormSchema = z.object({
  intervalDays: z
    .string()
    .trim()
    .regex(/^\d+$/, "inspection_interval_invalid")
    .transform(Number)
    .pipe(intervalDaysSchema),
});

const inspectionIdSchema = z.object({ inspectionId: idSchema });

export const inspectionOperations = {
  updateInspectionSettings: {
    input: z.object({
      propertyId: idSchema,
      selfInspectionEnabled: z.boolean(),
      inspectionIntervalDays: intervalDaysSchema.nullish(),
    }),
    output: z.void(),
  },
  submitInspection: {
    input: inspectionIdSchema.extend({
      answers: submittedAnswersSchema,
      /** Photos of the unit as a whole. An item's photos are in its answer. */
      photoKeys: photoKeysSchema.nullish(),
    }),
    output: z.void(),
  },
  reviewInspection: { input: inspectionIdSchema, output: z.void() },
  sendInspectionReminder: { input: inspectionIdSchema, output: z.void() },
};

export type InspectionRefusalReason = never;
