import type { Invoice, InvoiceStatus } from "@commonkeep/domain/invoices/documents";
import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { Chip, type ChipProps } from "../ui/Chip";

type DisplayStatus = InvoiceStatus | "voided";

const APPEARANCES: Record<DisplayStatus, Omit<ChipProps, "label">> = {
  submitted: { tone: "warning" },
  approved: { tone: "info" },
  disputed: { tone: "danger" },
  paying: { tone: "info", icon: "time" },
  paid: { tone: "primary", icon: "checkmark" },
  failed: { tone: "danger", icon: "warning" },
  voided: { tone: "neutral" },
};

export function getDisplayStatus({ status, voidedAt }: Invoice): DisplayStatus {
  return voidedAt ? "voided" : status;
}

interface InvoiceStatusChipProps {
  invoice: Invoice;
  side: JobSide;
  /** Uses the longer words, where there is room for them. */
  isDetailed?: boolean;
}

export function InvoiceStatusChip({ invoice, side, isDetailed }: InvoiceStatusChipProps) {
  const { t } = useTranslation("invoices");
  const status = getDisplayStatus(invoice);
  const label =
    isDetailed && status === "submitted"
      ? t(`detail.awaitingApproval.${side}`)
      : t(`statuses.${side}.${status}`);
  return <Chip label={label} {...APPEARANCES[status]} />;
}
