import { describe, expect, it } from "vitest";
import type { MaintenanceRequest } from "./documents";
import { calculateRequestState } from "./requestState";

const CREATED_AT = new Date("2027-01-04T08:00:00Z");
const NOW = new Date("2027-01-05T08:00:00Z");

function buildRequest(overrides: Partial<MaintenanceRequest> = {}): MaintenanceRequest {
  return {
    id: "request",
    orgId: "org",
    propertyId: "property",
    unit: "4B",
    locationInUnit: "Kitchen",
    description: "The sink is leaking.",
    photoKeys: [],
    reporterId: "member",
    status: "submitted",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

describe("calculateRequestState", () => {
  it("puts an unprocessed request up for review, with its report on the timeline", () => {
    expect(calculateRequestState(buildRequest(), {}, NOW)).toMatchObject({
      pendingAction: "review",
      urgency: "normal",
      timeline: [{ event: "reported", at: CREATED_AT }],
    });
  });

  it("throws on a transition that skips approval", () => {
    expect(() =>
      calculateRequestState(buildRequest({ status: "diagnosed" }), { status: "dispatched" }, NOW),
    ).toThrow(RangeError);
  });

  it("leaves a closed request with nothing pending or overdue", () => {
    const state = calculateRequestState(
      buildRequest({ isOverdue: true }),
      { status: "closed" },
      NOW,
    );
    expect(state).toMatchObject({ pendingAction: null, overdueAt: null, isOverdue: false });
  });

  it("makes a review overdue 48 hours after the report, whenever it was diagnosed", () => {
    expect(calculateRequestState(buildRequest(), { status: "diagnosed" }, NOW).overdueAt).toEqual(
      new Date("2027-01-06T08:00:00Z"),
    );
  });

  it("makes an emergency overdue after 1 hour", () => {
    expect(calculateRequestState(buildRequest(), { urgency: "emergency" }, NOW).overdueAt).toEqual(
      new Date("2027-01-04T09:00:00Z"),
    );
  });

  it("restarts the overdue timer at the next step", () => {
    const request = buildRequest({ status: "diagnosed", pendingAction: "review", isOverdue: true });
    expect(
      calculateRequestState(request, { status: "approved", pendingAction: "dispatch" }, NOW),
    ).toMatchObject({ isOverdue: false, overdueAt: new Date("2027-01-07T08:00:00Z") });
  });

  it("counts from the visit time for a scheduled job", () => {
    const job = { status: "scheduled", visitAt: new Date("2027-01-20T15:00:00Z") };
    expect(
      calculateRequestState(buildRequest({ status: "dispatched" }), { job }, NOW).overdueAt,
    ).toEqual(new Date("2027-01-22T15:00:00Z"));
  });
});
