import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ReasonSheet } from "../ui/ReasonSheet";

export function DisputeSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }) {
  const { t } = useTranslation("invoices");
  const disputeInvoice = useOperation("disputeInvoice");

  async function submitDispute(reason: string) {
    await disputeInvoice({ invoiceId: invoice.id, revision: invoice.revision, reason });
    showToast(t("dispute.done"));
  }

  return (
    <ReasonSheet
      title={t("dispute.title")}
      subtitle={t("dispute.subtitle", { name: invoice.businessName })}
      confirmLabel={t("dispute.confirm")}
      suggestions={t("dispute.suggestions", { returnObjects: true })}
      onSubmit={submitDispute}
      onClose={onClose}
    />
  );
}
