import type { inspectionOperations } from "@commonkeep/domain/inspections/operations";
import type { Scenarios } from "./types";

export const inspectionScenarios: Scenarios<keyof typeof inspectionOperations> = {};
