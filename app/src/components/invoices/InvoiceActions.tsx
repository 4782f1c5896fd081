import { formatMoney } from "@commonkeep/domain/common/money";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { isInvoiceOwed } from "@commonkeep/domain/invoices/invoiceFields";
import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePayInvoice } from "../../hooks/invoices/usePayInvoice";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { SubmitButton } from "../ui/SubmitButton";

/** A disputed invoice waits for its provider, and any other open one for a manager. */
export function hasInvoiceActions(invoice: Invoice, side: JobSide): boolean {
  return isInvoiceOwed(invoice) && (invoice.status === "disputed") === (side === "provider");
}

interface InvoiceActionsProps {
  invoice: Invoice;
  onPay(): void;
  onDispute(): void;
}

/** The footer for the side that `hasInvoiceActions`. */
export function InvoiceActions({ invoice, onPay, onDispute }: InvoiceActionsProps) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const payInvoice = usePayInvoice(invoice);
  const amount = formatMoney(invoice.total, invoice.currency);

  switch (invoice.status) {
    case "submitted":
      return (
        <ActionRow gap="sm">
          <SubmitButton variant="secondary" label={t("dispute.action")} onPress={onDispute} />
          <SubmitButton fill label={t("pay.approveAndPay", { amount })} onPress={onPay} />
        </ActionRow>
      );
    case "approved":
      return <SubmitButton label={t("pay.action", { amount })} onPress={onPay} />;
    case "failed":
      return <SubmitButton icon="refresh" label={t("pay.retry")} onPress={payInvoice} />;
    case "paying":
      return <SubmitButton variant="secondary" label={t("pay.check")} onPress={payInvoice} />;
    case "disputed":
      return (
        <Button
          label={t("detail.revise")}
          onPress={() => navigation.navigate("InvoiceEditor", { jobId: invoice.jobId })}
        />
      );
    case "paid":
      return null;
  }
}
