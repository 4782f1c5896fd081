export const amenityOperations = {};

export type AmenityRefusalReason = never;
