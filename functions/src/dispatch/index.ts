import type { dispatchOperations } from "@commonkeep/domain/dispatch/operations";
import type { AreaFunctions } from "../core/types";

export const dispatchFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof dispatchOperations>;
