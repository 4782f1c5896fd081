export const amenityStrings = {} as const;

export const amenityErrors = {} as const;
