import { TRADES } from "@commonkeep/domain/common/trades";
import { providerProfileSchema } from "@commonkeep/domain/providers/operations";
import { z } from "zod";
import { useSchemaForm } from "../useSchemaForm";

const DEFAULT_RADIUS_KM = 25;

/** Accepts unfinished input, and picks the editable fields out of a stored profile. */
export const providerFormValuesSchema = z.object({
  businessName: z.string().default(""),
  trades: z.array(z.enum(TRADES)).default([]),
  address: z.string().default(""),
  radiusKm: z.number().default(DEFAULT_RADIUS_KM),
  licenceNo: z.string().default(""),
  insuranceExpiry: z.string().default(""),
});

type ProviderFormValues = z.output<typeof providerFormValuesSchema>;

/** The parts of the profile, in the order of the setup, with the fields that each one edits. */
export const PROFILE_SECTION_FIELDS = {
  business: ["businessName", "trades"],
  serviceArea: ["address", "radiusKm"],
  credentials: ["licenceNo", "insuranceExpiry"],
} satisfies Record<string, (keyof ProviderFormValues)[]>;

export type ProfileSection = keyof typeof PROFILE_SECTION_FIELDS;

export function useProviderForm(initialValues: Partial<ProviderFormValues> = {}) {
  return useSchemaForm(providerProfileSchema, providerFormValuesSchema.parse(initialValues));
}

export type ProviderForm = ReturnType<typeof useProviderForm>;
