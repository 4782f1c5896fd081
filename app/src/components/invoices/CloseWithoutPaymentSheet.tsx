import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ReasonSheet } from "../ui/ReasonSheet";

interface CloseWithoutPaymentSheetProps {
  jobId: string;
  side: JobSide;
  onClose(): void;
}

/** Asks for a reason and closes the job with nothing owed. */
export function CloseWithoutPaymentSheet({ jobId, side, onClose }: CloseWithoutPaymentSheetProps) {
  const { t } = useTranslation("invoices");
  const closeJobWithoutPayment = useOperation("closeJobWithoutPayment");

  async function closeJob(reason: string) {
    await closeJobWithoutPayment({ jobId, reason });
    showToast(t("close.done"));
  }

  return (
    <ReasonSheet
      title={t("close.title")}
      subtitle={t(`close.subtitle.${side}`)}
      confirmLabel={t("close.confirm")}
      suggestions={t(`close.suggestions.${side}`, { returnObjects: true })}
      onSubmit={closeJob}
      onClose={onClose}
    />
  );
}
