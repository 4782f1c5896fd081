import type { ResolvedAddress } from "@commonkeep/domain/organizations/documents";
import { HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { enforceRateLimit } from "../core/rateLimits";
import { createRefusal } from "../core/refusals";
import type { OperationContext } from "../core/types";
import type { Geocoder } from "../services/geocoder";

const GEOCODING_LIMIT = { action: "geocode", maxPerHour: 120 };

async function findMatches(geocoder: Geocoder, address: string): Promise<ResolvedAddress[]> {
  try {
    return await geocoder.findMatches(address);
  } catch (error) {
    if (error instanceof HttpsError) throw error;
    logger.error("Geocoding failed", { errorName: (error as Error).name });
    throw createRefusal("service_unavailable", "The geocoder gave no valid response");
  }
}

/** Returns the one street-level point of `address`, or refuses. It counts against the caller's rate limit. */
export async function resolveAddress(
  context: OperationContext,
  address: string,
): Promise<ResolvedAddress> {
  await enforceRateLimit(context, context.uid, GEOCODING_LIMIT);
  const matches = await findMatches(context.services.geocoder, address);
  if (matches.length > 1) {
    throw createRefusal("address_ambiguous", `address matches ${matches.length} points`);
  }
  if (!matches[0])
    throw createRefusal("address_not_found", "address matches no street-level point");
  return matches[0];
}
