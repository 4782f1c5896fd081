import { expect, it } from "vitest";
import { anonymizeNames, DELETED_ACCOUNT_NAME } from "./anonymizeNames";

const maya = { id: "maya", displayName: "Maya Chen" };

it("replaces a former name that is stored with the person's uid", () => {
  const request = { reporterId: "maya", reporterName: "Maya Lee" };

  expect(anonymizeNames(request, maya).reporterName).toBe(DELETED_ACCOUNT_NAME);
});

it("keeps a namesake who has another uid", () => {
  const request = { reporterId: "other", reporterName: "Maya Chen" };

  expect(anonymizeNames(request, maya)).toEqual(request);
});

it("replaces only the person's entries in a timeline", () => {
  const at = new Date("2027-01-01T00:00:00Z");
  const timeline = [
    { actorName: "Maya Chen", at },
    { actorName: "Dana Whitfield", at },
  ];

  expect(anonymizeNames({ timeline }, maya).timeline).toEqual([
    { actorName: DELETED_ACCOUNT_NAME, at },
    { actorName: "Dana Whitfield", at },
  ]);
});

it("keeps a business that is named after the person", () => {
  expect(anonymizeNames({ businessName: "Maya Chen" }, maya).businessName).toBe("Maya Chen");
});
