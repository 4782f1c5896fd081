import { z } from "zod";
import { createTextSchema, dateSchema } from "../common/schemas";
import { TRADES } from "../common/trades";
import { addressSchema } from "../organizations/operations";

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 100;

export const providerProfileSchema = z.object({
  businessName: createTextSchema(1, 80),
  trades: z
    .array(z.enum(TRADES))
    .min(1, "trades_required")
    .max(TRADES.length)
    .transform((trades) => [...new Set(trades)]),
  address: addressSchema,
  radiusKm: z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
  licenceNo: createTextSchema(1, 40),
  /** A past date is accepted: it makes the provider ineligible, and the rest stays editable. */
  insuranceExpiry: dateSchema,
});

export const providerOperations = {
  saveProviderProfile: { input: providerProfileSchema, output: z.void() },
};

export type ProviderRefusalReason = never;
