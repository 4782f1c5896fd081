import type { dispatchOperations } from "@commonkeep/domain/dispatch/operations";
import type { Scenarios } from "./types";

export const dispatchScenarios: Scenarios<keyof typeof dispatchOperations> = {};
