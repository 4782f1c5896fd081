import type { ParsedInput } from "@commonkeep/domain/operations";
import { getReference } from "../core/documents";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedAmenity } from "./readManagedAmenity";

/** Removes a closure. The bookings that it cancelled stay cancelled. */
export function reopenAmenity(
  { amenityId, closureId }: ParsedInput<"reopenAmenity">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async ({ firestore, transaction }) => {
    const { closures } = await readManagedAmenity(transaction, amenityId, context);
    transaction.update(getReference(firestore, "amenities", amenityId), {
      closures: closures.filter(({ id }) => id !== closureId),
    });
  });
}
