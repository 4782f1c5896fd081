import type { ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { requireDocument } from "../core/refusals";
import type { OperationContext } from "../core/types";

/** Reads an amenity and its time zone, and refuses unless the caller manages its organization. */
export async function readManagedAmenity(
  reader: Transaction | Firestore,
  amenityId: string,
  { firestore, uid }: OperationContext,
): Promise<ZonedAmenity> {
  const amenity = await readRequiredDocument(
    reader,
    getReference(firestore, "amenities", amenityId),
  );
  const [membership, property] = await readDocuments(
    reader,
    getMembershipReference(firestore, amenity.orgId, uid),
    getReference(firestore, "properties", amenity.propertyId),
  );
  requireManager(membership);
  const { timeZone } = requireDocument(property, `property ${amenity.propertyId}`);
  return { ...amenity, timeZone };
}
