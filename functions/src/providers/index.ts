import type { providerOperations } from "@commonkeep/domain/providers/operations";
import type { AreaFunctions } from "../core/types";

export const providerFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof providerOperations>;
