import type { inspectionOperations } from "@commonkeep/domain/inspections/operations";
import type { AreaFunctions } from "../core/types";
import { applyInspectionSettings } from "./applyInspectionSettings";
import { followUnitOccupants } from "./followUnitOccupants";
import { remindDueInspections } from "./remindDueInspections";
import { reviewInspection } from "./reviewInspection";
import { sendInspectionReminder } from "./sendInspectionReminder";
import { startInspectionRounds } from "./startInspectionRounds";
import { submitInspection } from "./submitInspection";
import { updateInspectionSettings } from "./updateInspectionSettings";

export const inspectionFunctions = {
  operations: {
    updateInspectionSettings,
    submitInspection,
    reviewInspection,
    sendInspectionReminder,
  },
  triggers: { applyInspectionSettings, followUnitOccupants },
  scheduledJobs: { startInspectionRounds, remindDueInspections },
} satisfies AreaFunctions<keyof typeof inspectionOperations>;
