import type { invoiceOperations } from "@commonkeep/domain/invoices/operations";
import type { AreaFunctions } from "../core/types";
import { approveInvoice } from "./approveInvoice";
import { createFundingAccount } from "./createFundingAccount";
import { createPayoutAccount } from "./createPayoutAccount";
import { disputeInvoice } from "./disputeInvoice";
import { exportPayments } from "./exportPayments";
import { payInvoice } from "./payInvoice";
import { resolvePayouts } from "./resolvePayouts";
import { submitInvoice } from "./submitInvoice";

export const invoiceFunctions = {
  operations: {
    approveInvoice,
    createFundingAccount,
    createPayoutAccount,
    disputeInvoice,
    exportPayments,
    payInvoice,
    submitInvoice,
  },
  triggers: {},
  scheduledJobs: { resolvePayouts },
} satisfies AreaFunctions<keyof typeof invoiceOperations>;
