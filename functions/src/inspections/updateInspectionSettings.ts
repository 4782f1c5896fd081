import { DEFAULT_INTERVAL_DAYS } from "@commonkeep/domain/inspections/schedule";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";

/** Writes only the property; `applyInspectionSettings` then issues or withdraws its inspections. */
export function updateInspectionSettings(
  input: ParsedInput<"updateInspectionSettings">,
  context: OperationContext,
) {
  const { propertyId, selfInspectionEnabled, inspectionIntervalDays } = input;
  return runAction(context, async ({ firestore, transaction }) => {
    const reference = getReference(firestore, "properties", propertyId);
    const property = await readRequiredDocument(transaction, reference);
    const [membership, organization] = await readDocuments(
      transaction,
      getMembershipReference(firestore, property.orgId, context.uid),
      getReference(firestore, "organizations", property.orgId),
    );
    requireManager(membership);
    if (organization?.type !== "landlord") {
      throw createRefusal("forbidden", "Self-inspections require an organization of type landlord");
    }

    transaction.update(reference, {
      selfInspectionEnabled,
      inspectionIntervalDays:
        inspectionIntervalDays ??
        property.inspectionIntervalDays ??
        (selfInspectionEnabled ? DEFAULT_INTERVAL_DAYS : null),
    });
  });
}
