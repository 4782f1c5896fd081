import type { Trade } from "@commonkeep/domain/common/trades";
import {
  getProviderRelationId,
  type ProviderRelation,
} from "@commonkeep/domain/dispatch/documents";
import {
  findIneligibilityCause,
  type Candidate,
  type MatchCriteria,
} from "@commonkeep/domain/dispatch/ranking";
import type { Property } from "@commonkeep/domain/organizations/documents";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import type { Firestore } from "firebase-admin/firestore";
import { distanceBetween } from "geofire-common";
import { getReference } from "../core/documents";
import { createRefusal } from "../core/refusals";

export function getRelationReference(firestore: Firestore, orgId: string, providerId: string) {
  return getReference(firestore, "providerRelations", getProviderRelationId(orgId, providerId));
}

export function createCandidate(
  profile: ProviderProfile,
  relation: ProviderRelation | undefined,
  property: Property,
): Candidate {
  const distanceKm = distanceBetween([profile.lat, profile.lng], [property.lat, property.lng]);
  return { profile, relation, distanceKm };
}

/** Returns the candidate for a provider, or refuses with `provider_ineligible`. */
export function requireEligibleCandidate(
  provider: {
    id: string;
    profile: ProviderProfile | undefined;
    relation: ProviderRelation | undefined;
  },
  property: Property,
  criteria: MatchCriteria,
): Candidate {
  const candidate =
    provider.profile && createCandidate(provider.profile, provider.relation, property);
  const cause = candidate ? findIneligibilityCause(candidate, criteria) : "profile";
  if (candidate && !cause) return candidate;
  throw createRefusal(
    "provider_ineligible",
    `Provider ${provider.id} fails the ${cause} condition`,
    {
      providerId: provider.id,
    },
  );
}

export function requireDiagnosis({ id, diagnosis }: MaintenanceRequest) {
  if (!diagnosis) throw createRefusal("invalid_status", `Request ${id} has no diagnosis`);
  return diagnosis;
}

export function createMatchCriteria(trade: Trade, property: Property, now: Date): MatchCriteria {
  return { trade, timeZone: property.timeZone, now };
}
