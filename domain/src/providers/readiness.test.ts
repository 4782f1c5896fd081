import { expect, it } from "vitest";
import { listOfferBlockers } from "./readiness";

const PROFILE = { insuranceExpiry: "2030-07-31", timeZone: "Pacific/Honolulu", payoutReady: true };

it("insurance holds through its last day at the provider's base", () => {
  expect(listOfferBlockers(PROFILE, new Date("2030-07-31T23:59:00-10:00"))).toEqual([]);
});

it("expired insurance blocks offers from the next day", () => {
  expect(listOfferBlockers(PROFILE, new Date("2030-08-01T00:00:00-10:00"))).toEqual([
    "insurance_expired",
  ]);
});

it("a payout account that is not ready blocks offers", () => {
  const profile = { ...PROFILE, payoutReady: false };

  expect(listOfferBlockers(profile, new Date("2030-01-01T00:00:00Z"))).toEqual([
    "payout_not_ready",
  ]);
});
