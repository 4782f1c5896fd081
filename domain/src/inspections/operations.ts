export const inspectionOperations = {};

export type InspectionRefusalReason = never;
