import type { Job } from "@commonkeep/domain/jobs/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { spacing } from "../../theme/scales";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { FeedbackNotice } from "./FeedbackNotice";

const RATINGS = [1, 2, 3, 4, 5];

export function ConfirmWorkSheet({ job, onClose }: { job: Job; onClose(): void }) {
  const { t } = useTranslation("jobs");
  const confirmJob = useOperation("confirmJob");
  const [rating, setRating] = useState<number | null>(null);
  const name = job.providerName;

  async function submitConfirmation() {
    await confirmJob({ jobId: job.id, rating });
    showToast(t("confirm.saved"));
    onClose();
  }

  return (
    <Sheet
      title={t("confirm.title")}
      subtitle={t("confirm.subtitle", { name })}
      onClose={onClose}
      footer={
        <SubmitButton label={t("confirm.confirm")} icon="checkmark" onPress={submitConfirmation} />
      }
    >
      {job.residentFeedback ? <FeedbackNotice feedback={job.residentFeedback} /> : null}
      <Column gap="xs" align="center" style={styles.rating}>
        <Text variant="label" align="center">
          {t("confirm.ratingLabel", { name })}
        </Text>
        <Row gap="none" role="radiogroup">
          {RATINGS.map((value) => {
            const isFilled = value <= (rating ?? 0);
            return (
              <Touchable
                key={value}
                role="radio"
                label={t("confirm.star", { count: value })}
                aria-checked={value === rating}
                onPress={() => setRating(value === rating ? null : value)}
                style={styles.star}
              >
                <Icon
                  name={isFilled ? "star" : "star-outline"}
                  size={36}
                  color={isFilled ? "primary" : "borderStrong"}
                />
              </Touchable>
            );
          })}
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rating: { paddingTop: spacing.sm },
  star: { padding: spacing.sm },
});
