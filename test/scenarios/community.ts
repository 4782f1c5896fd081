import type { communityOperations } from "@commonkeep/domain/community/operations";
import type { Scenarios } from "./types";

export const communityScenarios: Scenarios<keyof typeof communityOperations> = {};
