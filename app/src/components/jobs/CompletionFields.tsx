import { MAX_COMPLETION_NOTES_LENGTH } from "@commonkeep/domain/jobs/operations";
import { useTranslation } from "react-i18next";
import type { CompletionForm } from "../../hooks/jobs/useCompletionForm";
import { PhotoAttachments } from "../photos/PhotoAttachments";
import { Card } from "../ui/Card";
import { TextField } from "../ui/TextField";

export function CompletionFields({ form }: { form: CompletionForm }) {
  const { t } = useTranslation("jobs");
  return (
    <Card gap="lg">
      <PhotoAttachments attachments={form.attachments} label={t("completion.photos")} />
      <TextField
        label={t("completion.notes")}
        hint={t("completion.notesHint")}
        value={form.notes}
        onChangeText={form.changeNotes}
        maxLength={MAX_COMPLETION_NOTES_LENGTH}
        multiline
      />
    </Card>
  );
}
