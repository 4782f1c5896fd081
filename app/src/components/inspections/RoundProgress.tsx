import type { InspectionSchedule } from "@commonkeep/domain/inspections/documents";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/scales";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

export function RoundProgress({ schedule }: { schedule: InspectionSchedule }) {
  const { t } = useTranslation("inspections");
  const { unitCount, submittedCount } = schedule;
  if (unitCount === 0) {
    return (
      <Text variant="detail" color="textSecondary" style={styles.block}>
        {t("properties.noTenants")}
      </Text>
    );
  }
  return (
    <Column gap="sm" style={styles.block}>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {t("properties.round")}
        </Text>
        <Text variant="label">{t("properties.progress", { submittedCount, unitCount })}</Text>
      </Row>
      <ProgressBar fraction={submittedCount / unitCount} />
    </Column>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: spacing.md } });
