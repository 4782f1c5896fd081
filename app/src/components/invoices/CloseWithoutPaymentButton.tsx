import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton } from "../ui/SubmitButton";
import { CloseWithoutPaymentSheet } from "./CloseWithoutPaymentSheet";

export function CloseWithoutPaymentButton(props: { jobId: string; side: JobSide }) {
  const { t } = useTranslation("invoices");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SubmitButton variant="link" label={t("close.action")} onPress={() => setIsOpen(true)} />
      {isOpen ? <CloseWithoutPaymentSheet {...props} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
