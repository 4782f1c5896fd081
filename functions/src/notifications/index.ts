import type { notificationOperations } from "@commonkeep/domain/notifications/operations";
import type { AreaFunctions } from "../core/types";
import { pushNotification } from "./pushNotification";
import { deletePushToken, releasePushTokens, savePushToken } from "./pushTokens";

export const notificationFunctions = {
  operations: { savePushToken, deletePushToken },
  triggers: { pushNotification, releasePushTokens },
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof notificationOperations>;
