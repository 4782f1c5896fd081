import type { messageOperations } from "@commonkeep/domain/messages/operations";
import type { AreaFunctions } from "../core/types";

export const messageFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof messageOperations>;
