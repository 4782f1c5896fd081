import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ReasonSheet } from "../ui/ReasonSheet";

const REASON_NAMES = ["abusive", "spam", "photo"] as const;

interface ReportMessageSheetProps {
  threadId: string;
  messageId: string;
  onClose(): void;
}

export function ReportMessageSheet({ threadId, messageId, onClose }: ReportMessageSheetProps) {
  const { t } = useTranslation("messages");
  const reportMessage = useOperation("reportMessage");

  async function submitReport(reason: string) {
    await reportMessage({ threadId, messageId, reason });
    showToast(t("report.sent"));
  }

  return (
    <ReasonSheet
      title={t("report.title")}
      subtitle={t("report.subtitle")}
      confirmLabel={t("report.confirm")}
      suggestions={REASON_NAMES.map((name) => t(`report.reasons.${name}`))}
      onSubmit={submitReport}
      onClose={onClose}
    />
  );
}
