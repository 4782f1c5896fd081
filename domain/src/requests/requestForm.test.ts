import { describe, expect, it } from "vitest";
import { buildNewRequest, requestFormSchema, type RequestFormValues } from "./requestForm";

const MEMBER = { uid: "maya", orgId: "maple", isManager: false };
const MANAGER = { uid: "dana", orgId: "maple", isManager: true };

function parseForm(overrides: Partial<RequestFormValues>) {
  return requestFormSchema.safeParse({
    subject: "self",
    propertyId: "court",
    unit: "4B",
    residentId: "",
    contactName: "",
    contactPhone: "",
    location: "kitchen",
    locationInUnit: "Kitchen",
    description: "Water drips under the sink.",
    entryPermitted: false,
    entryNotes: "",
    phoneSharingPermitted: false,
    phone: "",
    ...overrides,
  });
}

function buildRequest(reporter: typeof MEMBER, overrides: Partial<RequestFormValues>) {
  const { data, error } = parseForm(overrides);
  if (!data) throw error;
  return buildNewRequest(data, reporter, []);
}

describe("requestFormSchema", () => {
  it.each<[string, Partial<RequestFormValues>, string]>([
    ["9 characters padded with spaces", { description: "  123456789  " }, "description"],
    ["2,001 characters", { description: "a".repeat(2001) }, "description"],
    ["a resident who is not chosen", { subject: "resident" }, "residentId"],
    ["a contact without a name", { subject: "contact" }, "contactName"],
    ["no property", { subject: "property", propertyId: "" }, "propertyId"],
    ["consent to share no number", { phoneSharingPermitted: true }, "phone"],
    ["a number that is not one", { phoneSharingPermitted: true, phone: "call me" }, "phone"],
  ])("refuses %s at its field", (_name, overrides, expectedField) => {
    expect(parseForm(overrides).error?.issues[0]?.path).toEqual([expectedField]);
  });
});

describe("buildNewRequest", () => {
  it("gives a common area no unit and no permission to enter", () => {
    expect(buildRequest(MEMBER, { location: "common_area", entryPermitted: true })).toMatchObject({
      unit: "",
      entryPermitted: false,
    });
  });

  it("writes none of a manager's fields for a member", () => {
    expect(buildRequest(MEMBER, { contactName: "Edith" })).not.toHaveProperty("contactName");
  });

  it("names a manager as the resident of their own home", () => {
    expect(buildRequest(MANAGER, {}).residentId).toBe(MANAGER.uid);
  });

  it("shares no number for a request that is for nobody", () => {
    const request = buildRequest(MANAGER, { subject: "property", phoneSharingPermitted: true });

    expect(request.phoneSharingPermitted).toBe(false);
  });
});
