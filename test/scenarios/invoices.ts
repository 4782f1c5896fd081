import type { invoiceOperations } from "@commonkeep/domain/invoices/operations";
import type { Scenarios } from "./types";

export const invoiceScenarios: Scenarios<keyof typeof invoiceOperations> = {};
