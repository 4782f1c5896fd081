import { MIN_TRUSTED_CONFIDENCE } from "@commonkeep/domain/diagnosis/diagnosisState";
import type { Diagnosis } from "@commonkeep/domain/diagnosis/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCommunity } from "../../hooks/useSession";
import { spacing } from "../../theme/scales";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { UrgencyChip } from "../ui/UrgencyChip";
import { DiagnosisHistory } from "./DiagnosisHistory";
import { formatPercent } from "./formatters";

/** `children` replaces the plain text of `value`. */
function Field({ label, value, children }: { label: string; value: string; children?: ReactNode }) {
  const { t } = useTranslation("diagnosis");
  return (
    <Column
      accessible
      aria-label={t("fieldName", { label, value })}
      gap="xs"
      align="flex-start"
      style={styles.field}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children ?? <Text variant="bodyStrong">{value}</Text>}
    </Column>
  );
}

function Confidence({ confidence }: { confidence: number }) {
  const { t } = useTranslation("diagnosis");
  const label = t("fields.confidence");
  const value = formatPercent(confidence);
  return (
    <Column accessible aria-label={t("fieldName", { label, value })} gap="xs">
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </Row>
      <ProgressBar
        fraction={confidence}
        color={confidence < MIN_TRUSTED_CONFIDENCE ? "warning" : "diagnosis"}
      />
    </Column>
  );
}

interface ReadyDiagnosisCardProps {
  request: MaintenanceRequest;
  diagnosis: Diagnosis;
  /** Absent for someone who cannot edit the diagnosis. */
  onEdit?(): void;
}

export function ReadyDiagnosisCard({ request, diagnosis, onEdit }: ReadyDiagnosisCardProps) {
  const { t } = useTranslation(["diagnosis", "common"]);
  const { isManager } = useCommunity();
  const isFromModel = diagnosis.source === "ai";
  const isUnreviewed = isFromModel && request.status === "diagnosed";
  const urgency = request.urgency ?? diagnosis.urgency;
  const editorName = request.diagnosisEdits?.at(-1)?.actorName;
  const manualTitle = editorName
    ? t("manualTitle", { name: editorName })
    : t("manualTitleAnonymous");
  const titleColor = isFromModel ? "diagnosis" : "textSecondary";

  return (
    <Card>
      <Row gap="sm">
        <Icon name={isFromModel ? "sparkles" : "person-circle"} size={18} color={titleColor} />
        <Text role="heading" variant="label" color={titleColor} fill>
          {isFromModel ? t("aiTitle") : manualTitle}
        </Text>
        {onEdit ? (
          <View style={styles.editButton}>
            <SubmitButton
              variant="link"
              label={t("common:edit")}
              accessibleName={t("editName")}
              onPress={onEdit}
            />
          </View>
        ) : null}
      </Row>
      {diagnosis.likelyCause ? (
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {t("fields.likelyCause")}
          </Text>
          <Text variant="subheading">{diagnosis.likelyCause}</Text>
        </Column>
      ) : null}
      <Row wrap align="flex-start">
        <Field label={t("fields.category")} value={t(`common:categories.${diagnosis.category}`)} />
        <Field label={t("fields.urgency")} value={t(`common:urgencies.${urgency}`)}>
          <UrgencyChip urgency={urgency} />
        </Field>
        <Field
          label={t("fields.suggestedTrade")}
          value={t(`common:trades.${diagnosis.suggestedTrade}`)}
        />
      </Row>
      {isFromModel ? <Confidence confidence={diagnosis.confidence} /> : null}
      {isUnreviewed && diagnosis.confidence < MIN_TRUSTED_CONFIDENCE ? (
        <Notice
          tone="warning"
          title={t("lowConfidence.title")}
          message={t(isManager ? "lowConfidence.manager" : "lowConfidence.resident")}
        />
      ) : null}
      {isUnreviewed && !isManager ? (
        <Text variant="detail" color="textSecondary">
          {t("residentCaveat")}
        </Text>
      ) : null}
      {isManager && request.diagnosisEdits ? (
        <DiagnosisHistory
          edits={request.diagnosisEdits}
          original={request.originalDiagnosis}
          timeZone={request.timeZone}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: "100%" },
  // The touch target overlaps the card's padding, so the title row stays one line high.
  editButton: { marginVertical: -spacing.md },
});
