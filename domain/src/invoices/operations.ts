import { z } from "zod";
import type { Money } from "../common/money";
import {
  dateSchema,
  emptyInputSchema,
  idSchema,
  photoKeysSchema,
  reasonSchema,
} from "../common/schemas";
import {
  descriptionSchema,
  MAX_LINE_COUNT,
  notesSchema,
  quantitySchema,
  taxRateSchema,
  unitPriceSchema,
} from "./schemas";

const revisionSchema = z.int().min(1);

const lineSchema = z.object({
  desc: descriptionSchema,
  qty: quantitySchema,
  unitPrice: unitPriceSchema,
});

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    error: "date_range_reversed",
    path: ["endDate"],
  });

export const invoiceOperations = {
  createPayoutAccount: {
    input: emptyInputSchema,
    output: z.custom<{ payoutReady: boolean; onboardingUrl?: string }>(),
  },
  createFundingAccount: {
    input: z.object({ orgId: idSchema }),
    output: z.custom<{ fundingReady: boolean; onboardingUrl?: string }>(),
  },
  submitInvoice: {
    input: z.object({
      jobId: idSchema,
      lines: z.array(lineSchema).min(1).max(MAX_LINE_COUNT),
      taxRate: taxRateSchema,
      notes: notesSchema,
      receiptPhotoKeys: photoKeysSchema.nullish().transform((keys) => keys ?? []),
      operationId: idSchema.nullish().transform((id) => id ?? null),
    }),
    output: z.custom<{ invoiceId: string; revision: number }>(),
  },
  approveInvoice: {
    input: z.object({
      invoiceId: idSchema,
      revision: revisionSchema,
      approveOverrun: z.boolean().nullish(),
    }),
    output: z.void(),
  },
  disputeInvoice: {
    input: z.object({ invoiceId: idSchema, revision: revisionSchema, reason: reasonSchema }),
    output: z.void(),
  },
  payInvoice: {
    input: z.object({ invoiceId: idSchema }),
    output: z.custom<{ status: "paid" | "failed" | "paying" }>(),
  },
  exportPayments: {
    input: dateRangeSchema.safeExtend({ orgId: idSchema }),
    output: z.custom<{ csv: string; invoiceCount: number; total: Money }>(),
  },
};

export type InvoiceRefusalReason =
  | "overrun_not_approved"
  | "stale_revision"
  | "funding_not_ready"
  | "payout_not_ready"
  | "export_too_large";
