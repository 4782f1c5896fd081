export const organizationStrings = {} as const;

export const organizationErrors = {} as const;
