export const communityStrings = {} as const;

export const communityErrors = {} as const;
