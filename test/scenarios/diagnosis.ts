import type { diagnosisOperations } from "@commonkeep/domain/diagnosis/operations";
import type { Scenarios } from "./types";

export const diagnosisScenarios: Scenarios<keyof typeof diagnosisOperations> = {};
