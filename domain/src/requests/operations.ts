export const requestOperations = {};

export type RequestRefusalReason = never;
