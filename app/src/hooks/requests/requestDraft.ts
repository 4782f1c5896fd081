import type { Membership } from "@commonkeep/domain/organizations/documents";
import {
  requestFormValuesSchema,
  ROOMS,
  type RequestFormValues,
} from "@commonkeep/domain/requests/requestForm";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { i18n } from "../../i18n/i18n";

/** Values that another screen hands to the request form. */
export interface RequestPrefill {
  propertyId?: string;
  unit?: string;
  /** The member for whom a manager files the request. */
  residentId?: string;
  locationInUnit?: string;
  description?: string;
  photoKeys?: string[];
}

export const requestDraftSchema = z.object({
  /** Fixed before the first attempt to send, so that no later attempt can create a second request. */
  requestId: z.string(),
  /** The JSON of the prefill that the draft started from. */
  prefillKey: z.string(),
  values: requestFormValuesSchema,
  photoKeys: z.array(z.string()),
  /** Picked photos that are not uploaded yet. */
  localUris: z.array(z.string()),
});
export type RequestDraft = z.infer<typeof requestDraftSchema>;

export function getPrefillKey(prefill: RequestPrefill | undefined): string {
  return JSON.stringify(prefill ?? {});
}

export function hasDraftContent({ values, photoKeys, localUris }: RequestDraft): boolean {
  const texts = [values.description, values.entryNotes, values.contactName];
  return texts.some((text) => text.trim() !== "") || photoKeys.length + localUris.length > 0;
}

function getSubject({ role, userId }: Membership, residentId: string | undefined) {
  if (role === "member" || residentId === userId) return "self";
  return residentId ? "resident" : "property";
}

function getLocation(locationInUnit: string): RequestFormValues["location"] {
  if (!locationInUnit) return null;
  const room = ROOMS.find(
    (name) => i18n.t(`form.locations.${name}`, { ns: "requests" }) === locationInUnit,
  );
  return room ?? "other";
}

export function createRequestDraft(membership: Membership, prefill?: RequestPrefill): RequestDraft {
  const { propertyId, residentId, unit = "", locationInUnit = "" } = prefill ?? {};
  const subject = getSubject(membership, residentId);
  return {
    requestId: randomUUID(),
    prefillKey: getPrefillKey(prefill),
    photoKeys: prefill?.photoKeys ?? [],
    localUris: [],
    values: {
      subject,
      propertyId: propertyId ?? membership.propertyId ?? "",
      unit,
      residentId: subject === "resident" && residentId ? residentId : "",
      contactName: "",
      contactPhone: "",
      location: getLocation(locationInUnit),
      locationInUnit,
      description: prefill?.description ?? "",
      entryPermitted: false,
      entryNotes: "",
      phoneSharingPermitted: false,
      phone: "",
    },
  };
}
