import { expect, it } from "vitest";
import { createVisitTimeSchema } from "./visitTime";

const schema = createVisitTimeSchema("America/New_York", () => new Date("2027-03-10T17:00:00Z"));

function findProblem(date: string, time: string) {
  return schema.safeParse({ date, time }).error?.issues[0]?.message;
}

it("reads a visit time in the property's time zone, after a clock change", () => {
  expect(schema.parse({ date: "2027-03-14", time: "09:00" }).visitAt).toEqual(
    new Date("2027-03-14T13:00:00Z"),
  );
});

it("refuses a time that the clock change skips", () => {
  expect(findProblem("2027-03-14", "02:30")).toBe("visit_time_skipped");
});

it("accepts a visit that began within the last hour", () => {
  expect(findProblem("2027-03-10", "11:15")).toBeUndefined();
});

it("refuses a visit that began more than an hour ago", () => {
  expect(findProblem("2027-03-10", "10:59")).toBe("visit_time_past");
});

it("asks for a missing time", () => {
  expect(findProblem("2027-03-11", "")).toBe("visit_time_required");
});
