import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Firestore } from "firebase-admin/firestore";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getCollection, getReference, readDocuments, readQuery } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";

/** An open or accepted offer has a copy of the currency, and its invoice will use that copy. */
async function hasOpenOrAcceptedOffer(firestore: Firestore, orgId: string): Promise<boolean> {
  const [offer] = await readQuery(
    getCollection(firestore, "offers")
      .where("orgId", "==", orgId)
      .where("status", "in", ["sent", "accepted"])
      .limit(1),
  );
  return offer !== undefined;
}

export async function updateOrganization(
  { orgId, ...settings }: ParsedInput<"updateOrganization">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  await runAction(context, async ({ transaction }) => {
    const reference = getReference(firestore, "organizations", orgId);
    const [membership, organization] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, uid),
      reference,
    );
    requireManager(membership);
    const { hasInvoices, currency } = requireDocument(organization, `organization ${orgId}`);
    if (
      settings.currency !== currency &&
      (hasInvoices || (await hasOpenOrAcceptedOffer(firestore, orgId)))
    ) {
      throw createRefusal(
        "currency_locked",
        `Organization ${orgId} has offers or invoices in ${currency}`,
      );
    }
    transaction.update(reference, settings);
  });
}
