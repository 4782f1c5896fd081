import { useTranslation } from "react-i18next";
import { selectInvoice } from "../../api/invoices";
import { InvoiceView } from "../../components/invoices/InvoiceView";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

export function InvoiceDetailScreen() {
  const { t } = useTranslation("invoices");
  const { invoiceId } = useRouteParams<"InvoiceDetail">();
  const { uid } = useSession();
  const result = useLiveDocument(selectInvoice(invoiceId));
  const invoice = result.data;

  if (!invoice) {
    return (
      <QueryFallbackScreen title={t("detail.fallbackTitle")} query={result} skeleton="detail" />
    );
  }
  return (
    <InvoiceView
      key={`${invoice.id}/${invoice.revision}`}
      invoice={invoice}
      mirroredAt={result.mirroredAt}
      side={invoice.providerId === uid ? "provider" : "manager"}
    />
  );
}
