import type { accountOperations } from "@commonkeep/domain/accounts/operations";
import type { AreaFunctions } from "../core/types";

export const accountFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof accountOperations>;
