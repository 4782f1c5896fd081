import { z } from "zod";
import { createTextSchema, idSchema } from "../common/schemas";
import { CATEGORIES, TRADES, URGENCIES } from "../common/trades";
import type { DiagnosisStatus } from "./documents";

export const MAX_LIKELY_CAUSE_LENGTH = 300;

export const classificationSchema = z.object({
  category: z.enum(CATEGORIES, "category_required"),
  urgency: z.enum(URGENCIES),
  suggestedTrade: z.enum(TRADES, "trade_required"),
  /** When omitted, the current cause is kept unless the category changes. */
  likelyCause: createTextSchema(0, MAX_LIKELY_CAUSE_LENGTH).nullish(),
});

export const diagnosisOperations = {
  classifyRequest: {
    input: classificationSchema.extend({ requestId: idSchema }),
    output: z.void(),
  },
  retryDiagnosis: {
    input: z.object({ requestId: idSchema }),
    output: z.custom<{ diagnosisStatus: DiagnosisStatus }>(),
  },
};

export type DiagnosisRefusalReason = never;
