export const messageOperations = {};

export type MessageRefusalReason = never;
