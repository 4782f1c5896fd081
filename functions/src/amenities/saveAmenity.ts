import type { Amenity } from "@commonkeep/domain/amenities/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { applyAmenityToBookings } from "./applyAmenityToBookings";

export async function saveAmenity(
  { amenityId, coverArt, coverPhotoKey, ...fields }: ParsedInput<"saveAmenity">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  const reference = getReference(firestore, "amenities", amenityId);
  const editedAmenity = await runAction(context, async ({ transaction, now }) => {
    const [existing, property] = await readDocuments(
      transaction,
      reference,
      getReference(firestore, "properties", fields.propertyId),
    );
    const { orgId, timeZone } = requireDocument(property, `property ${fields.propertyId}`);
    const [membership] = await readDocuments(
      transaction,
      getMembershipReference(firestore, orgId, uid),
    );
    requireManager(membership);
    if (existing && existing.propertyId !== fields.propertyId)
      throw createRefusal("forbidden", `Amenity ${amenityId} belongs to another property`);

    const amenity: Amenity = {
      ...(existing ?? { id: amenityId, orgId, closures: [], isArchived: false, createdAt: now }),
      ...fields,
      coverArt: coverArt ?? existing?.coverArt ?? "clubhouse",
      coverPhotoKey: coverPhotoKey ?? null,
    };
    transaction.set(reference, amenity);
    return existing ? { ...amenity, timeZone } : null;
  });
  if (editedAmenity) await applyAmenityToBookings(context, editedAmenity);
}
