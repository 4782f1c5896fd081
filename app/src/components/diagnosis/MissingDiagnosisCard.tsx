import { getDiagnosisProgress } from "@commonkeep/domain/diagnosis/diagnosisState";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useNow } from "../../hooks/useNow";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { useTheme } from "../../theme/useTheme";
import { ActionRow } from "../ui/ActionRow";
import { Card } from "../ui/Card";
import { IconBox } from "../ui/IconBox";
import { Column, Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

const DEADLINE_CHECK_INTERVAL_MS = 1000;

interface MissingDiagnosisCardProps {
  request: MaintenanceRequest;
  /** Absent for someone who cannot classify the request. */
  onClassify?(): void;
}

/** The analyzing and unavailable states. */
export function MissingDiagnosisCard({ request, onClassify }: MissingDiagnosisCardProps) {
  const { t } = useTranslation(["diagnosis", "common"]);
  const { colors } = useTheme();
  const now = useNow(request.diagnosisStatus ? undefined : DEADLINE_CHECK_INTERVAL_MS);
  const retryDiagnosis = useOperation("retryDiagnosis");
  const retry = useAsyncAction(async () => {
    const { diagnosisStatus } = await retryDiagnosis({ requestId: request.id });
    if (diagnosisStatus === "unavailable") showToast(t("unavailable.retryFailed"), "danger");
  });

  const isSubmitted = request.status === "submitted";
  const isAnalyzing =
    retry.isPending || (isSubmitted && getDiagnosisProgress(request, now) === "analyzing");
  const failure = request.diagnosisFailure ?? "timeout";

  function getMessage() {
    if (isAnalyzing) return t("analyzing.message");
    if (!isSubmitted) return t("unavailable.ended");
    return onClassify ? t(`unavailable.causes.${failure}`) : t("unavailable.resident");
  }

  return (
    <Card>
      <Row aria-live="polite">
        <IconBox
          icon={isAnalyzing ? "sparkles" : "sparkles-outline"}
          tone={isAnalyzing ? "diagnosis" : "neutral"}
        />
        <Column gap="none" fill>
          <Text role="heading" variant="bodyStrong">
            {t(isAnalyzing ? "analyzing.title" : "unavailable.title")}
          </Text>
          <Text variant="detail" color="textSecondary">
            {getMessage()}
          </Text>
        </Column>
        {isAnalyzing ? <ActivityIndicator color={colors.diagnosis} aria-hidden /> : null}
      </Row>
      {onClassify ? (
        <ActionRow gap="sm">
          <SubmitButton
            compact
            fill
            variant={isAnalyzing ? "secondary" : "primary"}
            label={t("classify")}
            onPress={onClassify}
          />
          {isAnalyzing || failure === "not_configured" ? null : (
            <SubmitButton
              compact
              fill
              variant="secondary"
              label={t("common:retry")}
              onPress={retry.runAction}
            />
          )}
        </ActionRow>
      ) : null}
    </Card>
  );
}
