export const invoiceOperations = {};

export type InvoiceRefusalReason = never;
