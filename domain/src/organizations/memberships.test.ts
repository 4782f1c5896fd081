import { expect, it } from "vitest";
import { buildMembership, getMemberSearchTokens } from "./memberships";

function buildResident(displayName: string, unit: string) {
  return buildMembership({
    orgId: "org",
    userId: "user",
    role: "member",
    propertyId: "property",
    createdAt: new Date(0),
    displayName,
    unit,
  });
}

function isFoundBy(searchText: string) {
  const { searchTokens } = buildResident("Chloé O'Neil-Martin", "12-A");
  return getMemberSearchTokens(searchText).some((token) => searchTokens.includes(token));
}

it.each(["ch", "CHLOE", "chloé o'n", "oneil", "martin", "12", "12a", "Apt 12A"])(
  "finds Chloé O'Neil-Martin in 12-A by %j",
  (searchText) => {
    expect(isFoundBy(searchText)).toBe(true);
  },
);

it.each(["chloe smith", "loe", "12b"])("does not find her by %j", (searchText) => {
  expect(isFoundBy(searchText)).toBe(false);
});

it("sorts units by their number", () => {
  const residents = ["10A", "Apt 2B", "2A"].map((unit) => buildResident("Maya", unit));

  residents.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  expect(residents.map(({ unit }) => unit)).toEqual(["2A", "Apt 2B", "10A"]);
});
