import { expect, it } from "vitest";
import type { Thread } from "./documents";
import { buildSearchPrefixes, parseSearchText } from "./threadSearch";

const searchPrefixes = buildSearchPrefixes({
  participantNames: { provider: "José O'Núñez", manager: "Dana Whitfield" },
  businessName: "Weatherproofing Co.",
  jobTitle: "Kitchen sink leak",
  requestNumber: 1042,
  unit: "4B",
} as Partial<Thread> as Thread);

function isMatch(searchText: string): boolean {
  return parseSearchText(searchText).every((prefix) => searchPrefixes[prefix] === true);
}

it.each(["jo", "JOSE", "o'nuñ", "sink dana", "#1042", "unit 4b", "weatherproofing"])(
  "finds a thread by %s",
  (searchText) => expect(isMatch(searchText)).toBe(true),
);

it.each(["maya", "sink maya", "itchen", "null"])("does not find a thread by %s", (searchText) =>
  expect(isMatch(searchText)).toBe(false),
);

it("drops the characters that a field path cannot hold", () =>
  expect(parseSearchText("a.b/c*[d]~__e__")).toEqual(["a", "b", "c", "d", "e"]));
