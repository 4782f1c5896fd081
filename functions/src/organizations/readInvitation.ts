import type { InviteCode } from "@commonkeep/domain/organizations/documents";
import { isInviteCodeUsable } from "@commonkeep/domain/organizations/inviteCodes";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getMembershipReference } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { enforceRateLimit } from "../core/rateLimits";
import { createRefusal } from "../core/refusals";
import type { OperationContext } from "../core/types";
import { requireJoinableUser } from "./requireJoinableUser";

const CODE_ATTEMPT_LIMIT = { action: "inviteCode", maxPerHour: 20 };

/** One refusal for every cause, so that a caller cannot tell a revoked code from an unknown one. */
function createInvalidCodeRefusal() {
  return createRefusal("invalid_invite_code", "code is unknown, revoked, used or expired");
}

/** Returns the document of `code`, usable or not, and counts one attempt against the caller's rate limit. */
export async function findInviteCode(context: OperationContext, code: string): Promise<InviteCode> {
  const [[inviteCode]] = await Promise.all([
    readDocuments(context.firestore, getReference(context.firestore, "inviteCodes", code)),
    enforceRateLimit(context, context.uid, CODE_ATTEMPT_LIMIT),
  ]);
  if (!inviteCode) throw createInvalidCodeRefusal();
  return inviteCode;
}

/** Reads the current state of an invite code and the records around it. Refuses unless it admits the caller. */
export async function readInvitation(
  reader: Transaction | Firestore,
  { firestore, services, uid }: OperationContext,
  { id, orgId, propertyId }: InviteCode,
) {
  const [storedUser, inviteCode, organization, membership, property] = await readDocuments(
    reader,
    getReference(firestore, "users", uid),
    getReference(firestore, "inviteCodes", id),
    getReference(firestore, "organizations", orgId),
    getMembershipReference(firestore, orgId, uid),
    ...(propertyId ? [getReference(firestore, "properties", propertyId)] : []),
  );
  const user = requireJoinableUser(storedUser);
  if (!inviteCode || !organization) throw createInvalidCodeRefusal();

  const removal = user.removals?.[orgId];
  const predatesRemoval = removal !== undefined && inviteCode.createdAt <= removal.removedAt;
  const isRepeat = inviteCode.usedById === uid && membership?.role === "manager";
  const isUsable = isInviteCodeUsable(inviteCode, organization, services.clock.now());
  if (predatesRemoval || !(isUsable || isRepeat)) throw createInvalidCodeRefusal();
  return { user, inviteCode, organization, membership, property };
}
