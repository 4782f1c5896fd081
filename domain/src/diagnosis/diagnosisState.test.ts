import { expect, it } from "vitest";
import { getDiagnosisProgress } from "./diagnosisState";

const createdAt = new Date("2027-01-10T08:00:00Z");

it.each([
  [19_999, "analyzing"],
  [20_000, "unavailable"],
])("a request with no answer after %i ms is %s", (ageMs, expectedProgress) => {
  expect(getDiagnosisProgress({ createdAt }, new Date(createdAt.getTime() + ageMs))).toBe(
    expectedProgress,
  );
});

it("a failure shows before the deadline", () => {
  expect(getDiagnosisProgress({ createdAt, diagnosisStatus: "unavailable" }, createdAt)).toBe(
    "unavailable",
  );
});
