import type { ParsedInput } from "@commonkeep/domain/operations";
import { getReference } from "../core/documents";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { applyAmenityToBookings } from "./applyAmenityToBookings";
import { readManagedAmenity } from "./readManagedAmenity";

export async function setAmenityArchived(
  { amenityId, isArchived }: ParsedInput<"setAmenityArchived">,
  context: OperationContext,
): Promise<void> {
  const updatedAmenity = await runAction(context, async ({ firestore, transaction }) => {
    const amenity = await readManagedAmenity(transaction, amenityId, context);
    transaction.update(getReference(firestore, "amenities", amenityId), { isArchived });
    return { ...amenity, isArchived };
  });
  if (isArchived) await applyAmenityToBookings(context, updatedAmenity);
}
