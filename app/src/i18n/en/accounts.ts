export const accountStrings = {} as const;

export const accountErrors = {} as const;
