import type { requestOperations } from "@commonkeep/domain/requests/operations";
import type { AreaFunctions } from "../core/types";

export const requestFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof requestOperations>;
