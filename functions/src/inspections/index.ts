import type { inspectionOperations } from "@commonkeep/domain/inspections/operations";
import type { AreaFunctions } from "../core/types";

export const inspectionFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof inspectionOperations>;
