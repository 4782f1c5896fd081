import type { requestOperations } from "@commonkeep/domain/requests/operations";
import type { Scenarios } from "./types";

export const requestScenarios: Scenarios<keyof typeof requestOperations> = {};
