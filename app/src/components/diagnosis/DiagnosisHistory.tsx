import type { Diagnosis, DiagnosisEdit } from "@commonkeep/domain/diagnosis/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { sizes, spacing } from "../../theme/scales";
import { Icon } from "../ui/Icon";
import { Column, Divider } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { describeEdit, formatClassification, formatPercent } from "./formatters";

function HistoryEntry({
  title,
  lines,
  isFromModel,
}: {
  title: string;
  lines: string[];
  isFromModel?: boolean;
}) {
  return (
    <Column gap="none">
      <Text variant="label" color={isFromModel ? "diagnosis" : "text"}>
        {title}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="detail" color="textSecondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}

interface DiagnosisHistoryProps {
  edits: DiagnosisEdit[];
  /** The model's answer, if there was one. */
  original: Diagnosis | undefined;
  timeZone: string | undefined;
}

/** Who changed what, newest first, down to the model's own answer. */
export function DiagnosisHistory({ edits, original, timeZone }: DiagnosisHistoryProps) {
  const { t } = useTranslation("diagnosis");
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = t(isExpanded ? "history.hide" : "history.show");
  return (
    <Column gap="none">
      <Divider />
      <Touchable
        label={toggleLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.toggle, !isExpanded && styles.collapsedToggle]}
      >
        <Text variant="label" color="primary" fill>
          {toggleLabel}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="primary" />
      </Touchable>
      {isExpanded ? (
        <Column>
          {[...edits].reverse().map((edit) => (
            <HistoryEntry
              key={edit.at.getTime()}
              title={joinDetails(edit.actorName, formatDayAndTime(edit.at, timeZone))}
              lines={describeEdit(edit)}
            />
          ))}
          {original ? (
            <HistoryEntry
              isFromModel
              title={joinDetails(
                t("history.original"),
                t("history.originalConfidence", { percent: formatPercent(original.confidence) }),
              )}
              lines={[formatClassification(original), original.likelyCause]}
            />
          ) : null}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: "row", alignItems: "center", minHeight: sizes.touchTarget },
  collapsedToggle: { marginBottom: -spacing.md },
});
