export const jobOperations = {};

export type JobRefusalReason = never;
