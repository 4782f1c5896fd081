import type { Inspection } from "@commonkeep/domain/inspections/documents";
import type { Property } from "@commonkeep/domain/organizations/documents";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection, readQuery } from "../core/documents";

export interface Unit {
  unitKey: string;
  /** As an occupant typed it. */
  unit: string;
  occupantIds: string[];
  currentInspection: Inspection | undefined;
}

/** Reads every unit of `property` that is occupied or has a current inspection, or only `onlyUnitKey`. */
export async function readUnits(
  firestore: Firestore,
  property: Property,
  onlyUnitKey: string | undefined,
): Promise<Unit[]> {
  function selectDocuments<Id extends "memberships" | "inspections">(collectionId: Id) {
    const query = getCollection(firestore, collectionId)
      .where("orgId", "==", property.orgId)
      .where("propertyId", "==", property.id);
    return onlyUnitKey === undefined ? query : query.where("unitKey", "==", onlyUnitKey);
  }
  const [memberships, inspections] = await Promise.all([
    readQuery(selectDocuments("memberships")),
    readQuery(selectDocuments("inspections").where("isCurrent", "==", true)),
  ]);

  const unitsByKey = new Map<string, Unit>();
  for (const inspection of inspections) {
    const { unit, unitKey } = inspection;
    unitsByKey.set(unitKey, { unitKey, unit, occupantIds: [], currentInspection: inspection });
  }
  for (const { unit, unitKey, userId } of memberships) {
    if (!unit || unitKey === null) continue;
    const entry = unitsByKey.get(unitKey);
    if (entry) entry.occupantIds.push(userId);
    else
      unitsByKey.set(unitKey, {
        unitKey,
        unit,
        occupantIds: [userId],
        currentInspection: undefined,
      });
  }
  return [...unitsByKey.values()];
}
