import type { ParsedInput } from "@commonkeep/domain/operations";
import { getCollection, getReference, readDocuments, readQuery } from "../core/documents";
import { enforceRateLimit } from "../core/rateLimits";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { queueNotification } from "../notifications/queueNotification";
import { getRelationReference } from "./candidates";
import { buildPreferredRelation } from "./setProviderPreferred";

const REDEEM_RATE_LIMIT = { action: "redeemTechnicianInvite", maxPerHour: 20 };

/** Makes the calling provider one of the own technicians of the organization that issued `code`. */
export async function redeemTechnicianInvite(
  { code }: ParsedInput<"redeemTechnicianInvite">,
  context: OperationContext,
) {
  const { firestore, uid } = context;
  const [[profile], [invite]] = await Promise.all([
    readDocuments(firestore, getReference(firestore, "providerProfiles", uid)),
    readQuery(getCollection(firestore, "technicianInvites").where("code", "==", code).limit(1)),
    enforceRateLimit(context, uid, REDEEM_RATE_LIMIT),
  ]);
  if (!profile) throw createRefusal("forbidden", "The caller has no provider profile");
  if (!invite) throw createRefusal("invalid_technician_code", "No organization has this code");

  const relationReference = getRelationReference(firestore, invite.id, uid);
  return runAction(context, async (action) => {
    const [organization, relation] = await readDocuments(
      action.transaction,
      getReference(firestore, "organizations", invite.id),
      relationReference,
    );
    if (!organization || relation?.isBlockedByOrganization)
      throw createRefusal("invalid_technician_code", "The code is not valid for the caller");
    const result = { orgId: organization.id, orgName: organization.name };
    if (relation?.isPreferred) return result;

    action.transaction.set(
      relationReference,
      buildPreferredRelation(organization, profile, relation),
    );
    queueNotification(action, {
      id: `technician_joined_${organization.id}_${uid}`,
      recipientIds: organization.managerIds,
      actorId: uid,
      orgId: organization.id,
      kind: "account",
      title: `${profile.businessName} joined your technicians`,
      body: `${profile.displayName} used your code and is now selected first for matching jobs.`,
      target: { type: "technicians", id: organization.id },
    });
    return result;
  });
}
