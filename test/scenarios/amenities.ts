import type { amenityOperations } from "@commonkeep/domain/amenities/operations";
import type { Scenarios } from "./types";

export const amenityScenarios: Scenarios<keyof typeof amenityOperations> = {};
