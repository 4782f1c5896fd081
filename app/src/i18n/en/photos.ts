export const photoStrings = {} as const;

export const photoErrors = {} as const;
