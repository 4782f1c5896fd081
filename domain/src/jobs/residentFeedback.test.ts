import { expect, it } from "vitest";
import { hasResidentAccount } from "./residentFeedback";

const MANAGER_IDS = ["manager"];

it("a member's own request has a resident to ask", () => {
  expect(hasResidentAccount({ reporterId: "member" }, MANAGER_IDS)).toBe(true);
});

it("a request that a manager filed for a member has a resident to ask", () => {
  expect(hasResidentAccount({ reporterId: "manager", residentId: "member" }, MANAGER_IDS)).toBe(
    true,
  );
});

it("a request that a manager filed for no member has no resident to ask", () => {
  expect(hasResidentAccount({ reporterId: "manager" }, MANAGER_IDS)).toBe(false);
});
