import { DateTime } from "luxon";
import type { ProviderProfile } from "./documents";

/** The provider is warned from this many days before the insurance expiry date. */
export const INSURANCE_WARNING_DAY_COUNT = 30;

export type OfferBlocker = "insurance_expired" | "payout_not_ready";

/** Returns the days from today, at the provider's base, to the expiry date: 0 on the last insured day. */
export function countInsuredDaysLeft(
  { insuranceExpiry, timeZone }: Pick<ProviderProfile, "insuranceExpiry" | "timeZone">,
  now: Date,
): number {
  const zone = timeZone ?? "utc";
  const today = DateTime.fromJSDate(now, { zone }).startOf("day");
  return Math.round(DateTime.fromISO(insuranceExpiry, { zone }).diff(today, "days").days);
}

/** Returns the conditions that make the provider ineligible for every offer. */
export function listOfferBlockers(
  profile: Pick<ProviderProfile, "insuranceExpiry" | "timeZone" | "payoutReady">,
  now: Date,
): OfferBlocker[] {
  const blockers: OfferBlocker[] = [];
  if (countInsuredDaysLeft(profile, now) < 0) blockers.push("insurance_expired");
  if (!profile.payoutReady) blockers.push("payout_not_ready");
  return blockers;
}
