import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";

export function revokeInviteCode(
  { code }: ParsedInput<"revokeInviteCode">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  return runAction(context, async ({ transaction }) => {
    const reference = getReference(firestore, "inviteCodes", code);
    const [inviteCode] = await readDocuments(transaction, reference);
    const [membership] = inviteCode
      ? await readDocuments(transaction, getMembershipReference(firestore, inviteCode.orgId, uid))
      : [];
    // An unknown code is `forbidden` too, or this operation would confirm guesses without a rate limit.
    requireManager(membership);
    if (inviteCode?.status === "active") transaction.update(reference, { status: "revoked" });
  });
}
