import type { organizationOperations } from "@commonkeep/domain/organizations/operations";
import type { AreaFunctions } from "../core/types";

export const organizationFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof organizationOperations>;
