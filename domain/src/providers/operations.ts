export const providerOperations = {};

export type ProviderRefusalReason = never;
