import type { jobOperations } from "@commonkeep/domain/jobs/operations";
import type { AreaFunctions } from "../core/types";

export const jobFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof jobOperations>;
