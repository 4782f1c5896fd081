import type { jobOperations } from "@commonkeep/domain/jobs/operations";
import type { Scenarios } from "./types";

export const jobScenarios: Scenarios<keyof typeof jobOperations> = {};
