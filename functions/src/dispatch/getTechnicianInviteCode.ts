import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { generateInviteCode } from "../organizations/generateInviteCode";

export function getTechnicianInviteCode(
  { orgId, replacedCode }: ParsedInput<"getTechnicianInviteCode">,
  context: OperationContext,
) {
  const inviteReference = getReference(context.firestore, "technicianInvites", orgId);
  return runAction(context, async ({ firestore, transaction, now }) => {
    const [membership, invite] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, context.uid),
      inviteReference,
    );
    requireManager(membership);
    if (invite && invite.code !== replacedCode) return { code: invite.code };

    const code = generateInviteCode();
    transaction.set(inviteReference, { id: orgId, code, createdAt: now });
    return { code };
  });
}
