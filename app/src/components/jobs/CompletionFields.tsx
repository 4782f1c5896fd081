import { MAX_COMPLETION_NOTES_LENGTH } from "@commonkeep/domain/jobs/operations";
import { useTranslation } from "react-i18next";
import type { CompletionForm } from "../../hooks/jobs/useCompletionForm";
import { PhotoAttachments } from "../photos/PhotoAttachments";
import { Card } from "../ui/Card";
import { FieldFrame } from "../ui/FieldFrame";
import { Column } from "../ui/Layout";
import { TextField } from "../ui/TextField";

export function CompletionFields({ form }: { form: CompletionForm }) {
  const { t } = useTranslation("jobs");
  return (
    <Card gap="lg">
      <PhotoAttachments attachments={form.attachments} label={t("completion.photos")} />
      <Column gap="sm">
        {/* The hint stands above the input, where neither the footer nor the keyboard covers it. */}
        <FieldFrame label={t("completion.notes")} hint={t("completion.notesHint")} />
        <TextField
          hideLabel
          label={t("completion.notes")}
          accessibilityHint={t("completion.notesHint")}
          placeholder={t("completion.notesPlaceholder")}
          value={form.notes}
          onChangeText={form.changeNotes}
          maxLength={MAX_COMPLETION_NOTES_LENGTH}
          multiline
        />
      </Column>
    </Card>
  );
}
