import { formatMoney, type Money } from "@commonkeep/domain/common/money";
import { i18n } from "../../i18n/i18n";

const KM_PER_MILE = 1.609344;

function formatLength(length: number): string {
  return length.toFixed(length < 9.95 ? 1 : 0);
}

/** "2.0 mi (3.2 km)" */
export function formatDistance(distanceKm: number): string {
  return i18n.t("dispatch:distance", {
    miles: formatLength(distanceKm / KM_PER_MILE),
    kilometers: formatLength(distanceKm),
  });
}

/** "2.0 mi" */
export function formatMiles(distanceKm: number): string {
  return i18n.t("dispatch:miles", { miles: formatLength(distanceKm / KM_PER_MILE) });
}

/** "★ 4.9" */
export function formatRating(ratingAvg: number): string {
  return i18n.t("dispatch:rating", { rating: ratingAvg.toFixed(1) });
}

/** "Up to $100.00" */
export function formatCap(capAmount: Money, currency: string): string {
  return i18n.t("dispatch:upTo", { amount: formatMoney(capAmount, currency) });
}

/** "23h 41m", rounded down, and at least one minute. */
export function formatDurationUntil(deadline: Date, now: Date): string {
  const minuteCount = Math.max(1, Math.floor((deadline.getTime() - now.getTime()) / 60_000));
  const parts = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  return i18n.t(parts.hours > 0 ? "dispatch:duration.hours" : "dispatch:duration.minutes", parts);
}

/** "23h 41m left" */
export function formatTimeLeft(deadline: Date, now: Date): string {
  return i18n.t("dispatch:timeLeft", { duration: formatDurationUntil(deadline, now) });
}
