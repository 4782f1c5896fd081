import type { organizationOperations } from "@commonkeep/domain/organizations/operations";
import type { Scenarios } from "./types";

export const organizationScenarios: Scenarios<keyof typeof organizationOperations> = {};
