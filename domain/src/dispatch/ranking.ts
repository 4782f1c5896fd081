import { getLocalDate } from "../common/time";
import type { Trade } from "../common/trades";
import type { ProviderProfile } from "../providers/documents";
import type { ProviderRelation } from "./documents";

/** For each required trade, the other trades that can do the work. They score half. */
const RELATED_TRADES: Record<Trade, readonly Trade[]> = {
  plumber: ["handyman"],
  electrician: [],
  hvac: [],
  appliance: ["handyman"],
  handyman: ["carpenter", "painter"],
  carpenter: ["handyman"],
  painter: ["handyman"],
  roofer: ["carpenter"],
  locksmith: ["handyman"],
  pest_control: [],
  landscaper: [],
  pool: ["plumber"],
  elevator: [],
  cleaner: [],
};

export const SCORE_WEIGHTS = { trade: 0.4, distance: 0.25, rating: 0.2, jobs: 0.15 } as const;
const MAX_RATING = 5;
const FULL_SCORE_JOB_COUNT = 20;

/** The weighted terms of a score, which is their sum. */
export type ScoreBreakdown = Record<keyof typeof SCORE_WEIGHTS, number>;

export type IneligibilityCause = "trade" | "radius" | "blocked" | "insurance" | "payout";

export interface Candidate {
  profile: ProviderProfile;
  relation: ProviderRelation | undefined;
  /** From the provider's base to the property. */
  distanceKm: number;
}

export interface MatchCriteria {
  trade: Trade;
  /** The property's time zone. */
  timeZone: string;
  now: Date;
}

export interface RankedProvider extends Pick<
  ProviderProfile,
  | "displayName"
  | "businessName"
  | "licenceNo"
  | "insuranceExpiry"
  | "ratingAvg"
  | "ratingCount"
  | "jobsDone"
> {
  providerId: string;
  /** From 0 to 1. */
  score: number;
  scoreBreakdown: ScoreBreakdown;
  distanceKm: number;
  isRelatedTrade: boolean;
  isPreferred: boolean;
}

export function listMatchingTrades(requiredTrade: Trade): Trade[] {
  return [requiredTrade, ...RELATED_TRADES[requiredTrade]];
}

function calculateTradeMatch(trades: readonly Trade[], requiredTrade: Trade): number {
  if (trades.includes(requiredTrade)) return 1;
  return RELATED_TRADES[requiredTrade].some((trade) => trades.includes(trade)) ? 0.5 : 0;
}

export function isRelationBlocked(relation: ProviderRelation | undefined): boolean {
  return (
    relation !== undefined && (relation.isBlockedByOrganization || relation.isBlockedByProvider)
  );
}

/** Returns the first condition that `candidate` fails, or null if it is eligible. */
export function findIneligibilityCause(
  { profile, relation, distanceKm }: Candidate,
  { trade, timeZone, now }: MatchCriteria,
): IneligibilityCause | null {
  if (calculateTradeMatch(profile.trades, trade) === 0) return "trade";
  if (distanceKm > profile.radiusKm) return "radius";
  if (isRelationBlocked(relation)) return "blocked";
  if (profile.insuranceExpiry < getLocalDate(now, timeZone)) return "insurance";
  return profile.payoutReady ? null : "payout";
}

/** Scores an eligible `candidate`. Being preferred does not change the score. */
export function scoreCandidate(
  { profile, relation, distanceKm }: Candidate,
  requiredTrade: Trade,
): RankedProvider {
  const tradeMatch = calculateTradeMatch(profile.trades, requiredTrade);
  const scoreBreakdown = {
    trade: SCORE_WEIGHTS.trade * tradeMatch,
    distance: SCORE_WEIGHTS.distance * (1 - distanceKm / profile.radiusKm),
    rating: SCORE_WEIGHTS.rating * (profile.ratingAvg / MAX_RATING),
    jobs: SCORE_WEIGHTS.jobs * Math.min(profile.jobsDone / FULL_SCORE_JOB_COUNT, 1),
  };
  return {
    providerId: profile.id,
    score: Object.values(scoreBreakdown).reduce((sum, term) => sum + term),
    scoreBreakdown,
    distanceKm,
    isRelatedTrade: tradeMatch < 1,
    isPreferred: relation?.isPreferred ?? false,
    displayName: profile.displayName,
    businessName: profile.businessName,
    licenceNo: profile.licenceNo,
    insuranceExpiry: profile.insuranceExpiry,
    ratingAvg: profile.ratingAvg,
    ratingCount: profile.ratingCount,
    jobsDone: profile.jobsDone,
  };
}

/** Removes floating-point noise, so that equal scores compare as equal. */
function roundScore(score: number): number {
  return Math.round(score * 1e9);
}

function compareProviders(first: RankedProvider, second: RankedProvider): number {
  return (
    roundScore(second.score) - roundScore(first.score) ||
    first.distanceKm - second.distanceKm ||
    first.providerId.localeCompare(second.providerId)
  );
}

/** Returns the eligible `candidates`, best first with ties to the nearer, and counts the others by cause. */
export function rankCandidates(candidates: readonly Candidate[], criteria: MatchCriteria) {
  const providers: RankedProvider[] = [];
  const ineligibleCounts: Record<IneligibilityCause, number> = {
    trade: 0,
    radius: 0,
    blocked: 0,
    insurance: 0,
    payout: 0,
  };
  for (const candidate of candidates) {
    const cause = findIneligibilityCause(candidate, criteria);
    if (cause) ineligibleCounts[cause] += 1;
    else providers.push(scoreCandidate(candidate, criteria.trade));
  }
  return { providers: providers.sort(compareProviders), ineligibleCounts };
}
