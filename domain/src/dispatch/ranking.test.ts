import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { ProviderProfile } from "../providers/documents";
import type { ProviderRelation } from "./documents";
import {
  findIneligibilityCause,
  listMatchingTrades,
  rankCandidates,
  scoreCandidate,
  type Candidate,
  type MatchCriteria,
} from "./ranking";

const CRITERIA: MatchCriteria = {
  trade: "plumber",
  timeZone: "America/Chicago",
  now: new Date("2027-03-01T18:00:00Z"),
};

function buildCandidate(
  profile: Partial<ProviderProfile> = {},
  distanceKm = 0,
  relation?: Partial<ProviderRelation>,
): Candidate {
  const defaults: Partial<ProviderProfile> = {
    id: "luis",
    trades: ["plumber"],
    radiusKm: 20,
    insuranceExpiry: "2027-12-31",
    ratingAvg: 0,
    jobsDone: 0,
    payoutReady: true,
  };
  return {
    profile: { ...defaults, ...profile } as ProviderProfile,
    distanceKm,
    relation: relation as ProviderRelation | undefined,
  };
}

describe("score", () => {
  it("adds the weighted trade, distance, rating and job terms", () => {
    const { score, scoreBreakdown } = scoreCandidate(
      buildCandidate({ ratingAvg: 4.5, jobsDone: 10 }, 5),
      "plumber",
    );

    expect(scoreBreakdown).toEqual({
      trade: 0.4,
      distance: 0.1875,
      rating: expect.closeTo(0.18),
      jobs: 0.075,
    });
    expect(score).toBeCloseTo(0.8425, 10);
  });

  it("gives a related trade half of the trade term", () => {
    expect(
      scoreCandidate(buildCandidate({ trades: ["handyman"] }), "plumber").scoreBreakdown.trade,
    ).toBe(0.2);
  });

  it("stops counting jobs at 20", () => {
    expect(scoreCandidate(buildCandidate({ jobsDone: 64 }), "plumber").scoreBreakdown.jobs).toBe(
      0.15,
    );
  });

  it("is the same for a preferred provider", () => {
    const preferredCandidate = buildCandidate({}, 5, { isPreferred: true });

    expect(scoreCandidate(preferredCandidate, "plumber").score).toBe(
      scoreCandidate(buildCandidate({}, 5), "plumber").score,
    );
  });

  it("stays between 0.4 and 1 for any eligible provider of the trade", () => {
    const createNumberArbitrary = (max: number) => fc.double({ min: 0, max, noNaN: true });
    fc.assert(
      fc.property(
        createNumberArbitrary(5),
        fc.nat(500),
        createNumberArbitrary(20),
        (ratingAvg, jobsDone, distanceKm) => {
          const { score } = scoreCandidate(
            buildCandidate({ ratingAvg, jobsDone }, distanceKm),
            "plumber",
          );
          return score >= 0.4 && score <= 1;
        },
      ),
      { seed: 1 },
    );
  });
});

describe("eligibility", () => {
  it.each([
    ["trade", buildCandidate({ trades: ["electrician"] })],
    ["radius", buildCandidate({}, 20.01)],
    ["blocked", buildCandidate({}, 0, { isBlockedByOrganization: true })],
    ["blocked", buildCandidate({}, 0, { isBlockedByProvider: true })],
    ["insurance", buildCandidate({ insuranceExpiry: "2027-02-28" })],
    ["payout", buildCandidate({ payoutReady: false })],
  ])("names the %s condition when it fails", (cause, candidate) => {
    expect(findIneligibilityCause(candidate, CRITERIA)).toBe(cause);
  });

  it("includes a property exactly on the radius", () => {
    expect(findIneligibilityCause(buildCandidate({}, 20), CRITERIA)).toBeNull();
  });

  it("keeps insurance valid until midnight in the property's time zone", () => {
    const candidate = buildCandidate({ insuranceExpiry: "2027-03-01" });

    expect(
      findIneligibilityCause(candidate, { ...CRITERIA, now: new Date("2027-03-02T05:59:00Z") }),
    ).toBeNull();
    expect(
      findIneligibilityCause(candidate, { ...CRITERIA, now: new Date("2027-03-02T06:00:00Z") }),
    ).toBe("insurance");
  });

  it.each(["plumber", "carpenter", "painter", "locksmith", "appliance"] as const)(
    "relates a handyman to %s",
    (trade) => {
      expect(listMatchingTrades(trade)).toContain("handyman");
    },
  );

  it.each(["electrician", "hvac", "elevator"] as const)(
    "never relates a handyman to %s",
    (trade) => {
      expect(listMatchingTrades(trade)).not.toContain("handyman");
    },
  );
});

it("ranks the nearer provider first when scores are equal", () => {
  const candidates = [
    buildCandidate({ id: "far", radiusKm: 30 }, 9),
    buildCandidate({ id: "near", radiusKm: 10 }, 3),
  ];

  expect(
    rankCandidates(candidates, CRITERIA).providers.map(({ providerId }) => providerId),
  ).toEqual(["near", "far"]);
});
