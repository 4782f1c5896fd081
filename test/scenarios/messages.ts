import type { messageOperations } from "@commonkeep/domain/messages/operations";
import type { Scenarios } from "./types";

export const messageScenarios: Scenarios<keyof typeof messageOperations> = {};
