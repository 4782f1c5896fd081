import type { Amenity, Booking } from "@commonkeep/domain/amenities/documents";
import { getUnitKey } from "@commonkeep/domain/common/units";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import type { Action } from "../core/runAction";

type BookingParty = Pick<Booking, "userId" | "residentName" | "unit" | "unitKey">;

/** Authorizes `uid` to book `amenity`, and returns whom the booking is for and the property's time zone. */
export async function readBookingParty(
  { firestore, transaction }: Action,
  amenity: Amenity,
  { memberId, unit }: Pick<ParsedInput<"createBooking">, "memberId" | "unit">,
  uid: string,
): Promise<{ party: BookingParty; timeZone: string }> {
  const [caller, resident, property] = await readDocuments(
    transaction,
    getMembershipReference(firestore, amenity.orgId, uid),
    getMembershipReference(firestore, amenity.orgId, memberId ?? uid),
    getReference(firestore, "properties", amenity.propertyId),
  );
  if (memberId || unit) requireManager(caller);
  const { timeZone } = requireDocument(property, `property ${amenity.propertyId}`);

  if (unit && !memberId) {
    const party = { userId: null, residentName: null, unit, unitKey: getUnitKey(unit) };
    return { party, timeZone };
  }
  if (resident?.propertyId !== amenity.propertyId || !resident.unit || !resident.unitKey) {
    throw createRefusal(
      "forbidden",
      `User ${memberId ?? uid} has no unit at the property of amenity ${amenity.id}`,
    );
  }
  const party = {
    userId: resident.userId,
    residentName: resident.displayName,
    unit: resident.unit,
    unitKey: resident.unitKey,
  };
  return { party, timeZone };
}
