import { z } from "zod";
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  MAX_REASON_LENGTH,
  optionalPhoneSchema,
} from "../common/schemas";
import { getUnitKey, MAX_UNIT_LENGTH } from "../common/units";
import {
  CURRENCIES,
  MEMBERSHIP_ROLES,
  ORGANIZATION_TYPES,
  type MembershipRole,
  type ResolvedAddress,
} from "./documents";
import { inviteCodeSchema } from "./inviteCodes";

export const MAX_ADDRESS_LENGTH = 300;

export const addressSchema = createTextSchema(1, MAX_ADDRESS_LENGTH);

const nameSchema = createTextSchema(1, 120);

const optionalIdSchema = idSchema.nullish().transform((id) => id ?? null);

const optionalUnitSchema = createOptionalTextSchema(MAX_UNIT_LENGTH).refine(
  (unit) => unit === null || getUnitKey(unit) !== "",
  "invalid_unit",
);

/** What the holder of an invite code may learn before joining. */
export interface InvitePreview {
  orgId: string;
  orgName: string;
  role: MembershipRole;
  propertyName: string | null;
}

export const organizationOperations = {
  geocodeAddress: {
    input: z.object({ address: addressSchema }),
    output: z.custom<ResolvedAddress>(),
  },
  submitApplication: {
    input: z.object({
      name: nameSchema,
      type: z.enum(ORGANIZATION_TYPES),
      address: addressSchema,
      operationId: optionalIdSchema,
    }),
    output: z.custom<{ orgId: string; propertyId: string }>(),
  },
  reviewApplication: {
    input: z.object({
      orgId: idSchema,
      decision: z.enum(["approved", "declined"]),
      declineReason: createOptionalTextSchema(MAX_REASON_LENGTH),
    }),
    output: z.void(),
  },
  closeApplication: { input: z.object({ orgId: idSchema }), output: z.void() },
  updateOrganization: {
    input: z.object({
      orgId: idSchema,
      name: nameSchema,
      officePhone: optionalPhoneSchema,
      afterHoursPhone: optionalPhoneSchema,
      currency: z.enum(CURRENCIES),
    }),
    output: z.void(),
  },
  saveProperty: {
    input: z.object({
      orgId: idSchema,
      propertyId: idSchema,
      name: nameSchema,
      address: addressSchema,
      maintenanceContactId: optionalIdSchema,
    }),
    output: z.custom<{ propertyId: string }>(),
  },
  createInviteCode: {
    input: z.object({
      orgId: idSchema,
      role: z.enum(MEMBERSHIP_ROLES),
      propertyId: optionalIdSchema,
      operationId: optionalIdSchema,
    }),
    output: z.custom<{ code: string }>(),
  },
  revokeInviteCode: { input: z.object({ code: inviteCodeSchema }), output: z.void() },
  previewInviteCode: {
    input: z.object({ code: inviteCodeSchema }),
    output: z.custom<InvitePreview>(),
  },
  joinOrganization: {
    input: z.object({ code: inviteCodeSchema, unit: optionalUnitSchema }),
    output: z.custom<{ orgId: string }>(),
  },
  updateMembershipUnit: {
    input: z
      .object({
        orgId: idSchema,
        userId: idSchema,
        propertyId: optionalIdSchema,
        unit: optionalUnitSchema,
      })
      .refine(({ propertyId, unit }) => (propertyId === null) === (unit === null), {
        path: ["unit"],
        error: "unit_required",
      }),
    output: z.void(),
  },
  removeMembership: { input: z.object({ orgId: idSchema, userId: idSchema }), output: z.void() },
};

export type OrganizationRefusalReason =
  | "address_not_found"
  | "address_ambiguous"
  | "invalid_invite_code"
  | "last_manager"
  | "currency_locked";
