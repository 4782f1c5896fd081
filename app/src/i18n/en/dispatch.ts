export const dispatchStrings = {} as const;

export const dispatchErrors = {} as const;
