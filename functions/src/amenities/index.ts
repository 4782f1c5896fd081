import type { amenityOperations } from "@commonkeep/domain/amenities/operations";
import type { AreaFunctions } from "../core/types";

export const amenityFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof amenityOperations>;
