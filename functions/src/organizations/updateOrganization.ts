import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";

export function updateOrganization(
  { orgId, ...settings }: ParsedInput<"updateOrganization">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  return runAction(context, async ({ transaction }) => {
    const reference = getReference(firestore, "organizations", orgId);
    const [membership, organization] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, uid),
      reference,
    );
    requireManager(membership);
    const { hasInvoices, currency } = requireDocument(organization, `organization ${orgId}`);
    if (hasInvoices && settings.currency !== currency) {
      throw createRefusal("currency_locked", `Organization ${orgId} has invoices in ${currency}`);
    }
    transaction.update(reference, settings);
  });
}
