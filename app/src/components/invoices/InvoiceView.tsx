import { formatMoney } from "@commonkeep/domain/common/money";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { canVoidInvoice, formatInvoiceNumber } from "@commonkeep/domain/invoices/invoiceFields";
import { renderInvoiceHtml } from "@commonkeep/domain/invoices/renderInvoiceHtml";
import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../i18n/formatters";
import { useServices } from "../../services/useServices";
import { PhotoStrip } from "../photos/PhotoStrip";
import { Card } from "../ui/Card";
import { StackHeader } from "../ui/Headers";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { useMirrorAge } from "../ui/QueryView";
import { Screen } from "../ui/Screen";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";
import { CapNotice } from "./CapNotice";
import { CloseWithoutPaymentButton } from "./CloseWithoutPaymentButton";
import { DisputeSheet } from "./DisputeSheet";
import { hasInvoiceActions, InvoiceActions } from "./InvoiceActions";
import { InvoiceHistory } from "./InvoiceHistory";
import { InvoiceJobSection } from "./InvoiceJobSection";
import { InvoiceLinesCard } from "./InvoiceLinesCard";
import { InvoiceStatusChip } from "./InvoiceStatusChip";
import { InvoiceStatusNotice } from "./InvoiceStatusNotice";
import { PaymentSheet } from "./PaymentSheet";
import { PayoutAccountCard } from "./PayoutAccountCard";

interface InvoiceViewProps {
  invoice: Invoice;
  side: JobSide;
  /** When `invoice` was saved, while it comes from the offline mirror. */
  mirroredAt: Date | null;
}

function InvoiceHeader({ invoice, side }: Omit<InvoiceViewProps, "mirroredAt">) {
  const { t } = useTranslation("invoices");
  const { documentSharing } = useServices();
  const { businessName, orgName, requestNumber } = invoice;
  const title = t("detail.title", { number: formatInvoiceNumber(invoice.invoiceNumber) });
  return (
    <StackHeader
      title={title}
      subtitle={joinDetails(
        side === "manager" ? businessName : orgName,
        requestNumber !== null && t("detail.requestNumber", { number: requestNumber }),
      )}
      actions={
        <IconButton
          icon="share-outline"
          label={t("detail.share")}
          onPress={() =>
            documentSharing.sharePdf(`${title} ${businessName}.pdf`, renderInvoiceHtml(invoice))
          }
        />
      }
    />
  );
}

function InvoiceAmount({ invoice, side, mirroredAt }: InvoiceViewProps) {
  useMirrorAge({ mirroredAt });
  const { t } = useTranslation("invoices");
  const { total, previousTotal, currency } = invoice;
  return (
    <Column gap="xs" align="center">
      <Text color="textSecondary" align="center">
        {invoice.title}
      </Text>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(total, currency)}
      </Text>
      {previousTotal ? (
        <Text variant="detail" color="textSecondary">
          {t("earlierTotal", { amount: formatMoney(previousTotal, currency) })}
        </Text>
      ) : null}
      <InvoiceStatusChip isDetailed invoice={invoice} side={side} />
    </Column>
  );
}

/** One revision of an invoice. Give it a new `key` for each revision, so that no approval carries over. */
export function InvoiceView({ invoice, side, mirroredAt }: InvoiceViewProps) {
  const { t } = useTranslation("invoices");
  const [openSheet, setOpenSheet] = useState<"payment" | "dispute" | null>(null);
  const [isOverrunApproved, setIsOverrunApproved] = useState(false);
  const { status, notes, receiptPhotoKeys } = invoice;
  const overrunApproval = { value: isOverrunApproved, onChange: setIsOverrunApproved };
  const hasActions = hasInvoiceActions(invoice, side);
  const isStalled = canVoidInvoice(invoice) && (status === "disputed" || status === "failed");
  const needsPayoutAccount =
    isStalled && side === "provider" && invoice.failureCause === "payout_account_unavailable";

  return (
    <Screen
      header={<InvoiceHeader invoice={invoice} side={side} />}
      footer={
        hasActions ? (
          <InvoiceActions
            invoice={invoice}
            onPay={() => setOpenSheet("payment")}
            onDispute={() => setOpenSheet("dispute")}
          />
        ) : null
      }
    >
      <InvoiceAmount invoice={invoice} side={side} mirroredAt={mirroredAt} />
      <InvoiceStatusNotice invoice={invoice} side={side} />
      {needsPayoutAccount ? <PayoutAccountCard /> : null}
      <InvoiceLinesCard invoice={invoice} />
      <CapNotice
        invoice={invoice}
        side={side}
        approval={hasActions && status === "submitted" ? overrunApproval : undefined}
      />
      {notes ? (
        <Card gap="xs">
          <Text variant="label">{t("notes")}</Text>
          <Text>{notes}</Text>
        </Card>
      ) : null}
      <InvoiceJobSection invoice={invoice} side={side} />
      {receiptPhotoKeys.length > 0 ? <SectionHeader title={t("receipts")} /> : null}
      <PhotoStrip photoKeys={receiptPhotoKeys} />
      <SectionHeader title={t("history.title")} />
      <InvoiceHistory invoice={invoice} />
      {isStalled ? <CloseWithoutPaymentButton jobId={invoice.jobId} side={side} /> : null}
      {openSheet === "payment" ? (
        <PaymentSheet
          invoice={invoice}
          overrunApproval={overrunApproval}
          onClose={() => setOpenSheet(null)}
        />
      ) : null}
      {openSheet === "dispute" ? (
        <DisputeSheet invoice={invoice} onClose={() => setOpenSheet(null)} />
      ) : null}
    </Screen>
  );
}
