import { z } from "zod";
import { createTextSchema, optionalPhoneSchema } from "../common/schemas";
import { MAX_UNIT_LENGTH } from "../common/units";
import type { RequestSubmission } from "./documents";

export const ROOMS = ["kitchen", "bathroom", "bedroom", "living_room"] as const;
export const LOCATIONS = [...ROOMS, "common_area", "other"] as const;
export type RequestLocation = (typeof LOCATIONS)[number];

/** Whom a request is for: the reporter's own home or, for a manager, the property, a member or someone without an account. */
export const SUBJECTS = ["property", "resident", "contact", "self"] as const;
export type RequestSubject = (typeof SUBJECTS)[number];

/** The form's values while they are unfinished, as a draft stores them. */
export const requestFormValuesSchema = z.object({
  subject: z.enum(SUBJECTS),
  propertyId: z.string(),
  unit: z.string(),
  residentId: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  location: z.enum(LOCATIONS).nullable(),
  locationInUnit: z.string(),
  description: z.string(),
  entryPermitted: z.boolean(),
  entryNotes: z.string(),
  phoneSharingPermitted: z.boolean(),
  /** The reporter's own number, which is saved to their profile. */
  phone: z.string(),
});
export type RequestFormValues = z.infer<typeof requestFormValuesSchema>;

const typedPhoneSchema = z.string().pipe(optionalPhoneSchema as z.ZodType<string | null, string>);

/** The limits are those of `firestore.rules`. */
export const requestFormSchema = requestFormValuesSchema
  .extend({
    unit: z.string().max(MAX_UNIT_LENGTH),
    contactName: createTextSchema(0, 80),
    contactPhone: typedPhoneSchema,
    locationInUnit: createTextSchema(0, 80),
    description: createTextSchema(0, 2000).min(10, "description_too_short"),
    entryNotes: createTextSchema(0, 500),
    phone: typedPhoneSchema,
  })
  .superRefine((form, context) => {
    const { subject, phoneSharingPermitted } = form;
    const isRequired = {
      propertyId: subject === "property" || subject === "contact",
      residentId: subject === "resident",
      contactName: subject === "contact",
      contactPhone: subject === "contact" && phoneSharingPermitted,
      phone: subject === "self" && phoneSharingPermitted,
    };
    for (const field of Object.keys(isRequired) as (keyof typeof isRequired)[]) {
      if (isRequired[field] && !form[field])
        context.addIssue({ code: "custom", path: [field], message: "required" });
    }
  });
export type RequestForm = z.output<typeof requestFormSchema>;

export type NewRequest = Omit<RequestSubmission, "status" | "createdAt">;

interface Reporter {
  uid: string;
  orgId: string;
  isManager: boolean;
}

function getSubjectFields(form: RequestForm, { uid, isManager }: Reporter): Partial<NewRequest> {
  switch (form.subject) {
    case "property":
      return { phoneSharingPermitted: false };
    case "resident":
      return { residentId: form.residentId };
    case "contact":
      return { contactName: form.contactName, contactPhone: form.contactPhone ?? undefined };
    case "self":
      return isManager ? { residentId: uid } : {};
  }
}

export function buildNewRequest(
  form: RequestForm,
  reporter: Reporter,
  photoKeys: string[],
): NewRequest {
  const isCommonArea = form.location === "common_area";
  // The rules compare a member's unit with the membership's, so only a typed unit is trimmed.
  const unit = form.subject === "self" ? form.unit : form.unit.trim();
  return {
    orgId: reporter.orgId,
    reporterId: reporter.uid,
    propertyId: form.propertyId,
    unit: isCommonArea ? "" : unit,
    locationInUnit: form.locationInUnit,
    description: form.description,
    photoKeys,
    entryPermitted: form.entryPermitted && !isCommonArea,
    entryNotes: form.entryNotes,
    phoneSharingPermitted: form.phoneSharingPermitted,
    ...getSubjectFields(form, reporter),
  };
}
