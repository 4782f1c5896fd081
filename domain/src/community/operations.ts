export const communityOperations = {};

export type CommunityRefusalReason = never;
