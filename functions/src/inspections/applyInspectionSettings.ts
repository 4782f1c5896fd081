import type { Property } from "@commonkeep/domain/organizations/documents";
import type { Trigger } from "../core/types";
import { syncInspections } from "./syncInspections";

/** Issues or withdraws a property's inspections after its settings change. */
export const applyInspectionSettings: Trigger = {
  document: "properties/{propertyId}",
  eventType: "updated",
  async run({ params: { propertyId = "" }, before, after }, context) {
    const [previous, current] = [before, after] as [Property, Property];
    if (
      previous.selfInspectionEnabled !== current.selfInspectionEnabled ||
      previous.inspectionIntervalDays !== current.inspectionIntervalDays
    ) {
      await syncInspections(context, propertyId);
    }
  },
};
