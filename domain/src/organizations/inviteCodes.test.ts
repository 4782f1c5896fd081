import { expect, it } from "vitest";
import {
  buildJoinLink,
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  inviteCodeSchema,
} from "./inviteCodes";

const CODE = "7KQ4MXW92D";

it.each([
  ["surrounding spaces", "  7KQ4MXW92D\n"],
  ["lower case", "7kq4mxw92d"],
  ["a dash", formatInviteCode(CODE)],
  ["a typographic dash and inner spaces", "7KQ4M – XW92D"],
  ["a join link around it", buildJoinLink(CODE)],
  ["a whole invite message around it", `Your code is 7KQ4M-XW92D.\n${buildJoinLink(CODE)}`],
])("reads a code with %s", (_description, text) => {
  expect(inviteCodeSchema.parse(text)).toBe(CODE);
});

it("refuses a code without a letter or a digit", () => {
  expect(inviteCodeSchema.safeParse(" -/ ").success).toBe(false);
});

it("formats a code as two groups of five", () => {
  expect(formatInviteCode(CODE)).toBe("7KQ4M-XW92D");
});

it("uses no character that is misread as another", () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});
