import type { notificationOperations } from "@commonkeep/domain/notifications/operations";
import type { Scenarios } from "./types";

export const notificationScenarios: Scenarios<keyof typeof notificationOperations> = {};
