import type { Membership } from "@commonkeep/domain/organizations/documents";
import { getReference, readDocuments } from "../core/documents";
import type { ServerContext, Trigger } from "../core/types";
import { syncInspections } from "./syncInspections";

async function syncUnitOf(context: ServerContext, membership: Membership | undefined) {
  if (!membership?.propertyId || membership.unitKey === null) return;
  const [property] = await readDocuments(
    context.firestore,
    getReference(context.firestore, "properties", membership.propertyId),
  );
  if (property?.selfInspectionEnabled)
    await syncInspections(context, property.id, membership.unitKey);
}

/** Keeps a unit's inspection with its occupants when someone joins, moves or leaves. */
export const followUnitOccupants: Trigger = {
  document: "memberships/{membershipId}",
  eventType: "written",
  async run({ before, after }, context) {
    const [previous, current] = [before, after] as (Membership | undefined)[];
    if (previous?.propertyId === current?.propertyId && previous?.unitKey === current?.unitKey)
      return;
    await syncUnitOf(context, previous);
    await syncUnitOf(context, current);
  },
};
