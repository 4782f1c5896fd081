import type { ResidentFeedback } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { Notice } from "../ui/Notice";

/** The resident's answer to "Is it fixed?", as others read it. */
export function FeedbackNotice({ feedback }: { feedback: ResidentFeedback | null }) {
  const { t } = useTranslation("jobs");
  if (!feedback)
    return <Notice tone="neutral" icon="help-circle" title={t("feedback.unanswered")} />;
  return (
    <Notice
      tone={feedback.isFixed ? "primary" : "warning"}
      title={t(feedback.isFixed ? "feedback.fixed" : "feedback.notFixed")}
      message={feedback.note ?? undefined}
    />
  );
}
