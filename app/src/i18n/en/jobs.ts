export const jobStrings = {} as const;

export const jobErrors = {} as const;
