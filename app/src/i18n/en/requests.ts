export const requestStrings = {} as const;

export const requestErrors = {} as const;
