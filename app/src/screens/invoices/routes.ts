import type { AreaRoutes } from "../../navigation/types";
import { InvoiceDetailScreen } from "./InvoiceDetailScreen";
import { InvoiceEditorScreen } from "./InvoiceEditorScreen";
import { PaymentsScreen } from "./PaymentsScreen";
import { PaymentTotalsScreen } from "./PaymentTotalsScreen";

export type InvoiceParams = {
  InvoiceEditor: { jobId: string };
  InvoiceDetail: { invoiceId: string };
  Payments: undefined;
  PaymentTotals: undefined;
};

export const invoiceRoutes: AreaRoutes<InvoiceParams> = {
  InvoiceEditor: {
    component: InvoiceEditorScreen,
    accountRoutes: ["provider"],
    path: "jobs/:jobId/invoice",
  },
  InvoiceDetail: {
    component: InvoiceDetailScreen,
    accountRoutes: ["manager", "provider"],
    path: "invoices/:invoiceId",
  },
  Payments: { component: PaymentsScreen, accountRoutes: ["manager"], path: "payments" },
  PaymentTotals: {
    component: PaymentTotalsScreen,
    accountRoutes: ["manager"],
    path: "payments/totals",
  },
};
