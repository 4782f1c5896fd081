export const accountOperations = {};

export type AccountRefusalReason = never;
