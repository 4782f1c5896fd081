import {
  itemAnswerSchema,
  MAX_ITEM_NOTE_LENGTH,
  MAX_ITEM_PHOTO_COUNT,
  type ChecklistItemId,
  type ItemResult,
} from "@commonkeep/domain/inspections/checklist";
import { useImperativeHandle, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DraftAnswer } from "../../hooks/inspections/useChecklistDraft";
import { usePhotoAttachments } from "../../hooks/photos/usePhotoAttachments";
import { spacing } from "../../theme/scales";
import { PhotoAttachments } from "../photos/PhotoAttachments";
import { AnswerChoice } from "../ui/AnswerChoice";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FieldFrame } from "../ui/FieldFrame";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

const RESULT_STYLES = [
  { value: "fine", icon: "checkmark-circle", tone: "primary" },
  { value: "issue", icon: "alert-circle", tone: "warning" },
  { value: "not_applicable", icon: "remove-circle", tone: "neutral" },
] as const;

export interface ChecklistItemHandle {
  /** Resolves to the item's photo keys once all of its uploads have finished. */
  waitForUploads(): Promise<string[]>;
}

interface ChecklistItemCardProps {
  itemId: ChecklistItemId;
  answer: DraftAnswer | undefined;
  showsErrors: boolean;
  onChange(itemId: ChecklistItemId, fields: DraftAnswer): void;
  ref: Ref<ChecklistItemHandle>;
}

export function ChecklistItemCard({
  itemId,
  answer = {},
  showsErrors,
  onChange,
  ref,
}: ChecklistItemCardProps) {
  const { t } = useTranslation(["inspections", "common"]);
  const { result, note = "", photoKeys = [] } = answer;
  const [isExpanded, setIsExpanded] = useState(note !== "" || photoKeys.length > 0);
  const attachments = usePhotoAttachments({
    initialKeys: photoKeys,
    maxCount: MAX_ITEM_PHOTO_COUNT,
    onKeysChange: (keys) => onChange(itemId, { photoKeys: keys }),
  });
  useImperativeHandle(ref, () => ({ waitForUploads: attachments.waitForUploads }));

  const item = t(`items.${itemId}.title`);
  const issues = showsErrors ? itemAnswerSchema.safeParse(answer).error?.issues : undefined;
  const getError = (field: keyof DraftAnswer) =>
    issues?.find(({ path }) => path[0] === field)?.message;
  const options = RESULT_STYLES.map((style) => ({
    ...style,
    label: t(
      style.value === "not_applicable" ? "checklist.notApplicable" : `results.${style.value}`,
    ),
    accessibleName: t("checklist.answerName", { item, result: t(`results.${style.value}`) }),
  }));

  function selectResult(value: ItemResult) {
    onChange(itemId, { result: value });
    setIsExpanded(value === "issue" || note !== "" || attachments.items.length > 0);
  }

  return (
    <Card>
      <Column gap="none">
        <Text variant="subheading">{item}</Text>
        <Text variant="detail" color="textSecondary">
          {t(`items.${itemId}.hint`)}
        </Text>
      </Column>
      <FieldFrame error={getError("result")}>
        <AnswerChoice options={options} value={result} onChange={selectResult} />
      </FieldFrame>
      {isExpanded || result === "issue" ? (
        <>
          <TextField
            label={t("checklist.note")}
            aria-label={t("checklist.noteName", { item })}
            placeholder={t(result === "issue" ? "checklist.issuePlaceholder" : "common:optional")}
            value={note}
            onChangeText={(text) => onChange(itemId, { note: text })}
            maxLength={MAX_ITEM_NOTE_LENGTH}
            error={getError("note")}
            multiline
          />
          <PhotoAttachments attachments={attachments} label={t("checklist.photos")} />
        </>
      ) : null}
      {result && result !== "issue" && !isExpanded ? (
        <Row style={styles.addDetails}>
          <Button
            variant="link"
            icon="add"
            label={t("checklist.addDetails")}
            accessibleName={t("checklist.addDetailsName", { item })}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      ) : null}
    </Card>
  );
}

// The link's touch target is taller than its text.
const styles = StyleSheet.create({ addDetails: { marginVertical: -spacing.sm } });
