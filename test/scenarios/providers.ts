import type { providerOperations } from "@commonkeep/domain/providers/operations";
import type { Scenarios } from "./types";

export const providerScenarios: Scenarios<keyof typeof providerOperations> = {};
