import type { invoiceOperations } from "@commonkeep/domain/invoices/operations";
import type { AreaFunctions } from "../core/types";

export const invoiceFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof invoiceOperations>;
