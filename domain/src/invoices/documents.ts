export type InvoiceDocuments = Record<never, never>;
