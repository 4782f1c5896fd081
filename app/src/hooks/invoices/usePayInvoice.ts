import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { useTranslation } from "react-i18next";
import { showToast } from "../../stores/overlayStore";
import { useOperation } from "../useOperation";

/** Returns a function that approves the revision in `invoice`, if it still needs that, and pays it. */
export function usePayInvoice({ id: invoiceId, status, revision }: Invoice) {
  const { t } = useTranslation("invoices");
  const approveInvoice = useOperation("approveInvoice");
  const payInvoice = useOperation("payInvoice");

  return async (approveOverrun = false): Promise<void> => {
    if (status === "submitted") await approveInvoice({ invoiceId, revision, approveOverrun });
    const result = await payInvoice({ invoiceId });
    showToast(t(`pay.results.${result.status}`), result.status === "failed" ? "danger" : "primary");
  };
}
