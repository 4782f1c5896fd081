import type { ParsedInput } from "@commonkeep/domain/operations";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";

export function createUserProfile(
  { role, displayName }: ParsedInput<"createUserProfile">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid, email } = context;
  return runAction(context, async ({ transaction, now }) => {
    const reference = getReference(firestore, "users", uid);
    const [user] = await readDocuments(transaction, reference);
    if (user?.role === role) return;
    if (user) throw createRefusal("role_already_set", `User ${uid} already has role ${user.role}`);
    transaction.create(reference, {
      id: uid,
      role,
      displayName,
      email: email ?? "",
      phone: null,
      createdAt: now,
    });
  });
}
