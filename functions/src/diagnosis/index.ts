import type { diagnosisOperations } from "@commonkeep/domain/diagnosis/operations";
import type { AreaFunctions } from "../core/types";

export const diagnosisFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof diagnosisOperations>;
