import type { JobSummary } from "@commonkeep/domain/requests/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ActionRow } from "../ui/ActionRow";
import { Column, Divider, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { ReasonSheet } from "../ui/ReasonSheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

/** Asks the resident "Is it fixed?", then shows their answer with a way to change it. */
export function FixedQuestion({ job }: { job: JobSummary }) {
  const { t } = useTranslation("jobs");
  const submitResidentFeedback = useOperation("submitResidentFeedback");
  const [isChanging, setIsChanging] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const feedback = job.residentFeedback;

  async function submitAnswer(isFixed: boolean, note?: string) {
    await submitResidentFeedback({ jobId: job.id, isFixed, note });
    setIsChanging(false);
    setIsSheetOpen(false);
    showToast(t("feedback.thanks"));
  }

  if (feedback && !isChanging) {
    return (
      <Notice
        tone={feedback.isFixed ? "primary" : "warning"}
        title={t(feedback.isFixed ? "feedback.ownFixed" : "feedback.ownNotFixed")}
        message={feedback.note ?? undefined}
      >
        <Row>
          <SubmitButton
            variant="link"
            label={t("feedback.change")}
            onPress={() => setIsChanging(true)}
          />
        </Row>
      </Notice>
    );
  }
  return (
    <>
      <Divider />
      <Column gap="none">
        <Text role="heading" variant="heading">
          {t("feedback.question")}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t("feedback.questionDetail")}
        </Text>
      </Column>
      <ActionRow gap="sm">
        <SubmitButton
          compact
          variant="secondary"
          label={t("feedback.no")}
          onPress={() => setIsSheetOpen(true)}
        />
        <SubmitButton compact fill label={t("feedback.yes")} onPress={() => submitAnswer(true)} />
      </ActionRow>
      {isSheetOpen ? (
        <ReasonSheet
          isOptional
          isDestructive={false}
          title={t("feedback.noTitle")}
          subtitle={t("feedback.noSubtitle")}
          label={t("feedback.note")}
          confirmLabel={t("feedback.send")}
          onSubmit={(note) => submitAnswer(false, note)}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
