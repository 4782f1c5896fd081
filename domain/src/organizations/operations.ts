export const organizationOperations = {};

export type OrganizationRefusalReason = never;
