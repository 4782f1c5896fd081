import { z } from "zod";
import { positiveAmountSchema } from "../common/money";
import { createOptionalTextSchema, idSchema, MAX_REASON_LENGTH } from "../common/schemas";
import { inviteCodeSchema } from "../organizations/inviteCodes";
import { MAX_OFFER_COUNT } from "./offerRules";
import type { IneligibilityCause, RankedProvider } from "./ranking";

export const MAX_MANAGER_NOTE_LENGTH = 500;
export const MAX_RANKED_PROVIDER_COUNT = 500;

export interface Ranking {
  /** The best eligible providers and every eligible preferred one, best first. */
  providers: RankedProvider[];
  eligibleCount: number;
  /** The number of nearby providers that fail each condition. Complete only when `providers` is empty. */
  ineligibleCounts: Record<IneligibilityCause, number>;
}

export const dispatchOperations = {
  rankProviders: {
    input: z.object({
      requestId: idSchema,
      /** How many of the best providers to return; `MAX_RANKED_PROVIDER_COUNT` if omitted. */
      maxCount: z.int().min(1).max(MAX_RANKED_PROVIDER_COUNT).nullish(),
    }),
    output: z.custom<Ranking>(),
  },
  sendOffers: {
    input: z.object({
      requestId: idSchema,
      providerIds: z
        .array(idSchema)
        .min(1)
        .max(MAX_OFFER_COUNT)
        .refine((ids) => new Set(ids).size === ids.length, "invalid_value"),
      capAmount: positiveAmountSchema.nullish(),
      note: createOptionalTextSchema(MAX_MANAGER_NOTE_LENGTH),
      operationId: idSchema.max(64).nullish(),
    }),
    output: z.custom<{ offerIds: string[] }>(),
  },
  withdrawOffers: { input: z.object({ requestId: idSchema }), output: z.void() },
  acceptOffer: { input: z.object({ offerId: idSchema }), output: z.custom<{ jobId: string }>() },
  declineOffer: {
    input: z.object({ offerId: idSchema, reason: createOptionalTextSchema(MAX_REASON_LENGTH) }),
    output: z.void(),
  },
  setProviderPreferred: {
    input: z.object({ orgId: idSchema, providerId: idSchema, isPreferred: z.boolean() }),
    output: z.void(),
  },
  /** Returns the organization's code for technicians. Passing that code as `replacedCode` revokes it for a new one. */
  getTechnicianInviteCode: {
    input: z.object({ orgId: idSchema, replacedCode: inviteCodeSchema.nullish() }),
    output: z.custom<{ code: string }>(),
  },
  redeemTechnicianInvite: {
    input: z.object({ code: inviteCodeSchema }),
    output: z.custom<{ orgId: string; orgName: string }>(),
  },
};

export type DispatchRefusalReason =
  "provider_ineligible" | "offers_pending" | "offer_unavailable" | "invalid_technician_code";
