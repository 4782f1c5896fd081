import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ReasonSheet } from "../ui/ReasonSheet";
import { SubmitButton } from "../ui/SubmitButton";

/** Asks for a reason and closes the job with nothing owed. */
export function CloseWithoutPaymentButton({ jobId, side }: { jobId: string; side: JobSide }) {
  const { t } = useTranslation("invoices");
  const closeJobWithoutPayment = useOperation("closeJobWithoutPayment");
  const [isOpen, setIsOpen] = useState(false);

  async function closeJob(reason: string) {
    await closeJobWithoutPayment({ jobId, reason });
    showToast(t("close.done"));
  }

  return (
    <>
      <SubmitButton variant="link" label={t("close.action")} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ReasonSheet
          title={t("close.title")}
          subtitle={t(`close.subtitle.${side}`)}
          confirmLabel={t("close.confirm")}
          suggestions={t(`close.suggestions.${side}`, { returnObjects: true })}
          onSubmit={closeJob}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
