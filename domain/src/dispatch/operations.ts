export const dispatchOperations = {};

export type DispatchRefusalReason = never;
