import { expect, it } from "vitest";
import type { MaintenanceRequest } from "../requests/documents";
import { isSameProblem } from "./similarRequests";

function buildRequest(unit: string, description: string, overrides = {}) {
  return { unit, description, ...overrides } as MaintenanceRequest;
}

it("two reports of the pool gate are one problem", () => {
  const first = buildRequest("", "The pool gate will not latch.");
  const second = buildRequest("7A", "Kids can push the gate by the pool open, the latch is bent.");

  expect(isSameProblem(first, second)).toBe(true);
});

it("two different faults in the common areas are not", () => {
  const first = buildRequest("", "The pool gate will not latch.");
  const second = buildRequest("", "The pool water is cloudy and green.");

  expect(isSameProblem(first, second)).toBe(false);
});

it("one unit's sink, reported twice with the unit typed differently, is one problem", () => {
  const first = buildRequest("4B", "The kitchen sink is leaking.");
  const second = buildRequest("Apt 4-b", "Still a leak under my kitchen sink!");

  expect(isSameProblem(first, second)).toBe(true);
});

it("the leaking sinks of two units are not", () => {
  const description = "The kitchen sink is leaking.";

  expect(isSameProblem(buildRequest("4B", description), buildRequest("7A", description))).toBe(
    false,
  );
});

it("two units without hot water are one problem", () => {
  const first = buildRequest("4B", "No hot water since this morning.");
  const second = buildRequest("7A", "We have no hot water in the shower.");

  expect(isSameProblem(first, second)).toBe(true);
});

it("two units that report one hazard in different words are one problem", () => {
  const first = buildRequest("4B", "I smell gas.", { hazards: ["gas_leak"] });
  const second = buildRequest("7A", "Rotten eggs!", { hazards: ["gas_leak"] });

  expect(isSameProblem(first, second)).toBe(true);
});

it("a hazard does not repeat a harmless report in similar words", () => {
  const hazard = buildRequest("4B", "The bedroom outlet sparked.", {
    hazards: ["electrical_arcing"],
  });
  const harmless = buildRequest("4B", "The bedroom outlet has no power.");

  expect(isSameProblem(hazard, harmless)).toBe(false);
});
