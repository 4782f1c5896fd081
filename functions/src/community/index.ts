import type { communityOperations } from "@commonkeep/domain/community/operations";
import type { AreaFunctions } from "../core/types";

export const communityFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof communityOperations>;
