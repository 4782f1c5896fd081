import { HOUR_MS } from "../common/time";
import type { Urgency } from "../common/trades";
import type { Offer } from "./documents";
import type { RankedProvider } from "./ranking";

export const MAX_OFFER_COUNT = 3;

export function getOfferLifetimeHours(urgency: Urgency): number {
  return urgency === "emergency" ? 2 : 24;
}

export function calculateOfferExpiry(urgency: Urgency, sentAt: Date): Date {
  return new Date(sentAt.getTime() + getOfferLifetimeHours(urgency) * HOUR_MS);
}

/** Returns the status of `offer` at `now`: past `expiresAt` it is expired, even before `expireOffers` has run. */
export function getOfferStatus(
  offer: Pick<Offer, "status" | "expiresAt">,
  now: Date,
): Offer["status"] {
  return offer.status === "sent" && offer.expiresAt <= now ? "expired" : offer.status;
}

/** Returns the ids to select at first: preferred providers, then the others, each in rank order, without `excludedIds`. */
export function preselectProviders(
  providers: readonly Pick<RankedProvider, "providerId" | "isPreferred">[],
  excludedIds: readonly string[],
): string[] {
  return [
    ...providers.filter(({ isPreferred }) => isPreferred),
    ...providers.filter(({ isPreferred }) => !isPreferred),
  ]
    .map(({ providerId }) => providerId)
    .filter((providerId) => !excludedIds.includes(providerId))
    .slice(0, MAX_OFFER_COUNT);
}
