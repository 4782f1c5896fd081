import { MAX_RANKED_PROVIDER_COUNT, type Ranking } from "@commonkeep/domain/dispatch/operations";
import { rankCandidates } from "@commonkeep/domain/dispatch/ranking";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import {
  getCollection,
  getReference,
  readDocuments,
  readQuery,
  readRequiredDocument,
} from "../core/documents";
import { requireDocument, requireStatus } from "../core/refusals";
import type { OperationContext } from "../core/types";
import { createCandidate, createMatchCriteria, requireDiagnosis } from "./candidates";
import { countRegionalProviders, queryNearbyProviders } from "./queryNearbyProviders";

export async function rankProviders(
  { requestId, maxCount }: ParsedInput<"rankProviders">,
  { uid, firestore, services }: OperationContext,
): Promise<Ranking> {
  const request = await readRequiredDocument(
    firestore,
    getReference(firestore, "requests", requestId),
  );
  const [membership, storedProperty] = await readDocuments(
    firestore,
    getMembershipReference(firestore, request.orgId, uid),
    getReference(firestore, "properties", request.propertyId),
  );
  requireManager(membership);
  requireStatus(request, ["approved", "dispatched"]);
  const property = requireDocument(storedProperty, `property ${request.propertyId}`);
  const trade = requireDiagnosis(request).suggestedTrade;

  const [profiles, relations] = await Promise.all([
    queryNearbyProviders(firestore, property, trade),
    readQuery(getCollection(firestore, "providerRelations").where("orgId", "==", request.orgId)),
  ]);
  const relationsByProviderId = new Map(
    relations.map((relation) => [relation.providerId, relation]),
  );
  const { providers, ineligibleCounts } = rankCandidates(
    profiles.map((profile) =>
      createCandidate(profile, relationsByProviderId.get(profile.id), property),
    ),
    createMatchCriteria(trade, property, services.clock.now()),
  );
  if (providers.length === 0) {
    const regionalCount = await countRegionalProviders(firestore, property, trade);
    ineligibleCounts.radius += Math.max(regionalCount - profiles.length, 0);
  }
  return {
    providers: providers.filter(
      ({ isPreferred }, index) => index < (maxCount ?? MAX_RANKED_PROVIDER_COUNT) || isPreferred,
    ),
    eligibleCount: providers.length,
    ineligibleCounts,
  };
}
