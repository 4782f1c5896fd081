export const invoiceStrings = {} as const;

export const invoiceErrors = {} as const;
