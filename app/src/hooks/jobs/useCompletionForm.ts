import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { showDialog, showToast } from "../../stores/overlayStore";
import { usePhotoAttachments } from "../photos/usePhotoAttachments";
import { useDraft } from "../useDraft";
import { useOperation } from "../useOperation";

const draftSchema = z.object({ notes: z.string(), photoKeys: z.array(z.string()) });

export function useCompletionDraft(jobId: string) {
  return useDraft(`jobCompletion/${jobId}`, draftSchema);
}

export type CompletionDraft = ReturnType<typeof useCompletionDraft>;

/** The photos and notes with which a provider completes a job. `draft` must be loaded. */
export function useCompletionForm(jobId: string, draft: CompletionDraft) {
  const { t } = useTranslation("jobs");
  const completeJob = useOperation("completeJob");
  const [notes, setNotes] = useState(draft.initialDraft?.notes ?? "");
  const attachments = usePhotoAttachments({
    initialKeys: draft.initialDraft?.photoKeys,
    onKeysChange: (photoKeys) => draft.saveDraft({ notes, photoKeys }),
  });

  function changeNotes(text: string): void {
    setNotes(text);
    draft.saveDraft({ notes: text, photoKeys: attachments.photoKeys });
  }

  async function submitVisit(outcome: { notes: string; noAccess: boolean }): Promise<void> {
    await completeJob({
      jobId,
      completionPhotoKeys: await attachments.waitForUploads(),
      ...outcome,
    });
    setNotes("");
    attachments.reset();
    await draft.clearDraft();
  }

  function confirmEmptyReport(): Promise<boolean> {
    return showDialog({
      title: t("completion.emptyTitle"),
      message: t("completion.emptyMessage"),
      icon: "camera",
      confirmLabel: t("completion.emptyConfirm"),
      cancelLabel: t("completion.emptyCancel"),
    });
  }

  async function submitCompletion(): Promise<void> {
    const isReportEmpty = notes.trim() === "" && attachments.items.length === 0;
    if (isReportEmpty && !(await confirmEmptyReport())) return;
    await submitVisit({ notes, noAccess: false });
    showToast(t("completion.saved"));
  }

  return {
    notes,
    changeNotes,
    attachments,
    submitCompletion,
    submitNoAccess: (reason: string) => submitVisit({ notes: reason || notes, noAccess: true }),
  };
}

export type CompletionForm = ReturnType<typeof useCompletionForm>;
