import { expect, it } from "vitest";
import { instantSchema } from "./schemas";

it("parses an instant with an offset", () => {
  expect(instantSchema.parse("2027-03-14T09:00:00-04:00")).toEqual(new Date("2027-03-14T13:00Z"));
});

it.each(["0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z"])("refuses the instant %s", (text) => {
  expect(instantSchema.safeParse(text).success).toBe(false);
});
