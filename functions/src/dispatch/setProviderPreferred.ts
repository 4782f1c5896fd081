import {
  getProviderRelationId,
  type ProviderRelation,
} from "@commonkeep/domain/dispatch/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { getRelationReference } from "./candidates";

/** Returns `relation`, or a new one, marked as preferred and with current names. */
export function buildPreferredRelation(
  organization: Organization,
  profile: ProviderProfile,
  relation: ProviderRelation | undefined,
): ProviderRelation {
  return {
    isBlockedByOrganization: false,
    isBlockedByProvider: false,
    ...relation,
    id: getProviderRelationId(organization.id, profile.id),
    orgId: organization.id,
    orgName: organization.name,
    providerId: profile.id,
    providerName: profile.displayName,
    businessName: profile.businessName,
    trades: profile.trades,
    isPreferred: true,
  };
}

export function setProviderPreferred(
  { orgId, providerId, isPreferred }: ParsedInput<"setProviderPreferred">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  const relationReference = getRelationReference(firestore, orgId, providerId);
  return runAction(context, async ({ transaction }) => {
    const [membership, organization, profile, relation] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, uid),
      getReference(firestore, "organizations", orgId),
      getReference(firestore, "providerProfiles", providerId),
      relationReference,
    );
    requireManager(membership);
    if (isPreferred === (relation?.isPreferred ?? false)) return;
    if (!isPreferred) {
      transaction.update(relationReference, { isPreferred });
      return;
    }
    transaction.set(
      relationReference,
      buildPreferredRelation(
        requireDocument(organization, `organization ${orgId}`),
        requireDocument(profile, `provider ${providerId}`),
        relation,
      ),
    );
  });
}
