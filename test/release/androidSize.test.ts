import { expect, it } from "vitest";
import { checkAndroidSize } from "../../scripts/androidSize";

it("accepts the largest export within both budgets", () => {
  expect(checkAndroidSize({ codeBytes: 6_399_999, totalBytes: 8_800_000 })).toEqual([]);
});

it("reports bytecode of 6.4 MB", () => {
  expect(checkAndroidSize({ codeBytes: 6_400_000, totalBytes: 8_000_000 })).toEqual([
    "The Android bytecode is 6400000 bytes; expected below 6400000.",
  ]);
});

it("reports an export above 8.8 MB", () => {
  expect(checkAndroidSize({ codeBytes: 6_000_000, totalBytes: 8_800_001 })).toEqual([
    "The Android export is 8800001 bytes; expected at most 8800000.",
  ]);
});
