import { describe, expect, it } from "vitest";
import type { JobSummary, MaintenanceRequest } from "./documents";
import { getRequestStage, isRequestOverdue } from "./requestStage";

type Fields = Partial<MaintenanceRequest>;

const EXTERNAL_HANDLING = { handlerName: "Joe", visitAt: null };

function buildJobFields(job: Partial<JobSummary>): Fields {
  return { status: "dispatched", job: job as JobSummary };
}

describe("getRequestStage", () => {
  it.each<[string, Fields, string]>([
    ["an unprocessed request", { status: "submitted" }, "review"],
    ["a request with offers", { status: "dispatched", job: null }, "offered"],
    [
      "a request handled outside the app",
      { status: "approved", pendingAction: null, externalHandling: EXTERNAL_HANDLING },
      "external",
    ],
    [
      "such a request once its later offers have ended",
      { status: "approved", pendingAction: "redispatch", externalHandling: EXTERNAL_HANDLING },
      "approved",
    ],
    ["unconfirmed work", buildJobFields({ status: "completed" }), "completed"],
    ["a revisit", buildJobFields({ status: "completed", revisitRequested: true }), "revisit"],
    ["confirmed work that is unpaid", buildJobFields({ status: "invoiced" }), "fixed"],
    [
      "a confirmed visit without access",
      buildJobFields({ status: "confirmed", noAccess: true }),
      "no_access",
    ],
    ["a duplicate", { status: "closed", duplicateOfId: "a" }, "duplicate"],
    ["a fixed duplicate", { status: "closed", duplicateOfId: "a", closedAsFixed: true }, "fixed"],
  ])("gives the stage of %s", (_name, fields, expectedStage) => {
    expect(getRequestStage(fields as MaintenanceRequest)).toBe(expectedStage);
  });
});

describe("isRequestOverdue", () => {
  const request = { overdueAt: new Date("2027-01-10T12:00:00Z") } as MaintenanceRequest;

  it("is false before overdueAt", () => {
    expect(isRequestOverdue(request, new Date("2027-01-10T11:59:00Z"))).toBe(false);
  });

  it("is true from overdueAt, before the scheduled job has marked the request", () => {
    expect(isRequestOverdue(request, new Date("2027-01-10T12:00:00Z"))).toBe(true);
  });
});
