export const providerStrings = {} as const;

export const providerErrors = {} as const;
