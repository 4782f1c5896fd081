import { encode } from "uqr";
import { expect, it } from "vitest";
import { encodeQrCode } from "./renderQrCode";

it("covers exactly the dark modules of the QR code with its runs", () => {
  const link = "commonkeep://join?code=7KQ4MXW92D";

  const { moduleCount, darkRuns } = encodeQrCode(link);

  const rows = Array.from({ length: moduleCount }, () => Array(moduleCount).fill(false));
  for (const { rowIndex, columnIndex, length } of darkRuns)
    rows[rowIndex]?.fill(true, columnIndex, columnIndex + length);
  expect(rows).toEqual(encode(link, { ecc: "M", border: 2 }).data);
});
