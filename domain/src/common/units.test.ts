import { describe, expect, it } from "vitest";
import { getUnitKey } from "./units";

describe("getUnitKey", () => {
  it.each(["12a", "Apt 12A", "12-A", "#012 a", " unit 12.A ", "Apt. #12A", "apt12a"])(
    "reads %j as unit 12a",
    (unit) => expect(getUnitKey(unit)).toBe("12a"),
  );

  it("keeps the separator between digit groups", () => {
    expect([getUnitKey("1-12"), getUnitKey("11 2"), getUnitKey("112")]).toEqual([
      "1-12",
      "11-2",
      "112",
    ]);
  });

  it("keeps a unit that consists of a prefix word alone", () => {
    expect(getUnitKey("Suite")).toBe("suite");
  });

  it("returns an empty key for a common area", () => {
    expect(getUnitKey("")).toBe("");
  });
});
