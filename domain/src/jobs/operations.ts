import { z } from "zod";
import { positiveAmountSchema } from "../common/money";
import {
  createOptionalTextSchema,
  idSchema,
  instantSchema,
  MAX_REASON_LENGTH,
  photoKeysSchema,
  reasonSchema,
} from "../common/schemas";
import { MAX_CAP_REQUEST_COUNT } from "./jobState";

export const MAX_COMPLETION_NOTES_LENGTH = 2000;

export interface JobContact {
  role: "manager" | "provider" | "resident";
  name: string;
  phone: string;
}

const jobInputSchema = z.object({ jobId: idSchema });
const jobReasonInputSchema = jobInputSchema.extend({ reason: reasonSchema });
const noteSchema = createOptionalTextSchema(MAX_REASON_LENGTH);

export const jobOperations = {
  scheduleJob: { input: jobInputSchema.extend({ visitAt: instantSchema }), output: z.void() },
  startJob: { input: jobInputSchema, output: z.void() },
  completeJob: {
    input: jobInputSchema.extend({
      completionPhotoKeys: photoKeysSchema.nullish(),
      notes: createOptionalTextSchema(MAX_COMPLETION_NOTES_LENGTH),
      noAccess: z.boolean().nullish(),
    }),
    output: z.void(),
  },
  submitResidentFeedback: {
    input: jobInputSchema.extend({ isFixed: z.boolean(), note: noteSchema }),
    output: z.void(),
  },
  requestRevisit: { input: jobReasonInputSchema, output: z.void() },
  confirmJob: {
    input: jobInputSchema.extend({ rating: z.int().min(1).max(5).nullish() }),
    output: z.void(),
  },
  cancelJob: { input: jobReasonInputSchema, output: z.void() },
  closeJobWithoutPayment: { input: jobReasonInputSchema, output: z.void() },
  requestCapIncrease: {
    input: jobReasonInputSchema.extend({ amount: positiveAmountSchema }),
    output: z.void(),
  },
  answerCapRequest: {
    input: jobInputSchema.extend({
      /** The index in `capRequests`, so that an answer never applies to a later request. */
      capRequestIndex: z
        .int()
        .min(0)
        .max(MAX_CAP_REQUEST_COUNT - 1),
      /** The new cap; null declines. */
      approvedAmount: positiveAmountSchema.nullable(),
      note: noteSchema,
    }),
    output: z.void(),
  },
  getJobContacts: { input: jobInputSchema, output: z.custom<{ contacts: JobContact[] }>() },
};

export type JobRefusalReason =
  "cap_not_higher" | "cap_request_pending" | "cap_request_limit_reached" | "revisit_limit_reached";
