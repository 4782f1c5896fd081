import type { notificationOperations } from "@commonkeep/domain/notifications/operations";
import type { AreaFunctions } from "../core/types";

export const notificationFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof notificationOperations>;
