import { formatMoney } from "@commonkeep/domain/common/money";
import { calculateOverrun } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { Toggle } from "../ui/Toggle";

export interface OverrunApproval {
  value: boolean;
  onChange(value: boolean): void;
}

interface CapNoticeProps {
  invoice: Invoice;
  side: JobSide;
  /** Given while a manager can approve the invoice. */
  approval?: OverrunApproval;
}

/** Compares the total with the job's cap. Renders nothing without a cap. */
export function CapNotice({ invoice, side, approval }: CapNoticeProps) {
  const { t } = useTranslation("invoices");
  const { total, capAmount, currency, history } = invoice;
  if (!capAmount) return null;
  const cap = formatMoney(capAmount, currency);
  const overrun = calculateOverrun(total, capAmount);
  if (!overrun)
    return (
      <Notice tone="neutral" icon="checkmark-circle" title={t(`cap.within.${side}`, { cap })} />
    );

  const title = t(`cap.over.${side}`, { overrun: formatMoney(overrun, currency), cap });
  const approverName = history.find(({ event }) => event === "approved")?.actorName;
  if (approverName)
    return (
      <Notice tone="neutral" title={title} message={t("cap.approvedBy", { name: approverName })} />
    );
  return (
    <Notice tone="warning" title={title}>
      {approval ? (
        <Row>
          <Text aria-hidden fill>
            {t("cap.approve")}
          </Text>
          <Toggle label={t("cap.approve")} {...approval} />
        </Row>
      ) : null}
    </Notice>
  );
}
