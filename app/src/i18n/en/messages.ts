export const messageStrings = {} as const;

export const messageErrors = {} as const;
