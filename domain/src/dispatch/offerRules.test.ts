import { expect, it } from "vitest";
import { calculateOfferExpiry, getOfferStatus, preselectProviders } from "./offerRules";

const SENT_AT = new Date("2027-03-01T12:00:00Z");
const PROVIDERS = ["first", "second", "third", "own"].map((providerId) => ({
  providerId,
  isPreferred: providerId === "own",
}));

it("an offer expires after 24 hours", () => {
  expect(calculateOfferExpiry("high", SENT_AT)).toEqual(new Date("2027-03-02T12:00:00Z"));
});

it("an emergency offer expires after 2 hours", () => {
  expect(calculateOfferExpiry("emergency", SENT_AT)).toEqual(new Date("2027-03-01T14:00:00Z"));
});

it("an unanswered offer counts as expired from its deadline", () => {
  expect(getOfferStatus({ status: "sent", expiresAt: SENT_AT }, SENT_AT)).toBe("expired");
});

it("an accepted offer stays accepted after its deadline", () => {
  expect(getOfferStatus({ status: "accepted", expiresAt: SENT_AT }, SENT_AT)).toBe("accepted");
});

it("preselects three providers, a preferred one ahead of better-ranked ones", () => {
  expect(preselectProviders(PROVIDERS, [])).toEqual(["own", "first", "second"]);
});

it("does not preselect an excluded provider", () => {
  expect(preselectProviders(PROVIDERS, ["own"])).toEqual(["first", "second", "third"]);
});
