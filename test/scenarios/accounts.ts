import type { accountOperations } from "@commonkeep/domain/accounts/operations";
import type { Scenarios } from "./types";

export const accountScenarios: Scenarios<keyof typeof accountOperations> = {};
