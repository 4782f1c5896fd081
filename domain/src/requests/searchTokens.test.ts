import { expect, it } from "vitest";
import { buildSearchTokens, parseSearchTerms } from "./searchTokens";

const tokens = buildSearchTokens({
  requestNumber: 1042,
  title: "Kitchen sink leak",
  description: "The café's dishwasher hose drips behind the benches.",
  unit: "Apt 12-A",
  locationInUnit: "Kitchen",
  reporterName: "Maya Chen",
});

function isFoundBy(searchText: string): boolean {
  const terms = parseSearchTerms(searchText);
  return terms.length > 0 && terms.every((term) => tokens.includes(term));
}

it.each(["1042", "#1042", " 01042 "])("finds a request by its number typed as %j", (text) => {
  expect(isFoundBy(text)).toBe(true);
});

it.each(["12a", "Apt 12A", "12-A", "unit 12 a", "#12A"])(
  "finds a request by its unit typed as %j",
  (text) => {
    expect(isFoundBy(text)).toBe(true);
  },
);

it.each(["SINK", "dishw", "leaking", "drip", "bench", "cafe", "maya", "sink in the kitchen"])(
  "finds a request by the words %j",
  (text) => {
    expect(isFoundBy(text)).toBe(true);
  },
);

it.each(["104", "12b", "toilet", "sink toilet"])("does not find that request by %j", (text) => {
  expect(isFoundBy(text)).toBe(false);
});

it("has no terms for punctuation alone", () => {
  expect(parseSearchTerms(" #!? ")).toEqual([]);
});
