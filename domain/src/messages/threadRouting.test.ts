import { expect, it } from "vitest";
import { chooseContactId, isJobChatEnded } from "./threadRouting";

const BLOCK = { isBlockedByOrganization: false, isBlockedByProvider: true };

it("skips a preferred contact who is no longer a manager", () =>
  expect(chooseContactId(["former"], ["first", "second"], "member")).toBe("first"));

it("never routes a resident manager's thread to that manager", () =>
  expect(chooseContactId(["first"], ["first", "second"], "first")).toBe("second"));

it("a block ends the chat of a cancelled job", () =>
  expect(
    isJobChatEnded({ status: "assigned", cancelledAt: new Date(), voidedAt: null }, BLOCK),
  ).toBe(true));

it("a paid job keeps its chat without a block", () =>
  expect(isJobChatEnded({ status: "paid", cancelledAt: null, voidedAt: null }, undefined)).toBe(
    false,
  ));
