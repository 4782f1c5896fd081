import {
  CHECKLIST_ITEM_IDS,
  CHECKLIST_ROOMS,
  ITEM_RESULTS,
  type ChecklistItemId,
} from "@commonkeep/domain/inspections/checklist";
import { useCallback, useEffect, useState } from "react";
import { z } from "zod";
import { useDraft } from "../useDraft";

const draftAnswerSchema = z.object({
  result: z.enum(ITEM_RESULTS).optional(),
  note: z.string().optional(),
  photoKeys: z.array(z.string()).optional(),
});

const draftSchema = z.object({
  roomIndex: z
    .number()
    .int()
    .min(0)
    .max(CHECKLIST_ROOMS.length - 1),
  answers: z.partialRecord(z.enum(CHECKLIST_ITEM_IDS), draftAnswerSchema),
});

export type DraftAnswer = z.output<typeof draftAnswerSchema>;
type ChecklistDraft = z.output<typeof draftSchema>;

const EMPTY_DRAFT: ChecklistDraft = { roomIndex: 0, answers: {} };

/** The unsent answers of one inspection and the room in progress, stored on the phone after every edit. */
export function useChecklistDraft(inspectionId: string) {
  const { isLoaded, initialDraft, saveDraft, clearDraft } = useDraft(
    `inspection/${inspectionId}`,
    draftSchema,
  );
  const storedDraft = initialDraft ?? EMPTY_DRAFT;
  const [editedDraft, setEditedDraft] = useState<ChecklistDraft | null>(null);
  useEffect(() => {
    if (editedDraft) saveDraft(editedDraft);
  }, [editedDraft, saveDraft]);

  const updateAnswer = useCallback(
    (itemId: ChecklistItemId, fields: DraftAnswer) =>
      setEditedDraft((previous) => {
        const { roomIndex, answers } = previous ?? storedDraft;
        return { roomIndex, answers: { ...answers, [itemId]: { ...answers[itemId], ...fields } } };
      }),
    [storedDraft],
  );

  function setRoomIndex(roomIndex: number) {
    setEditedDraft((previous) => ({ ...(previous ?? storedDraft), roomIndex }));
  }

  return { isLoaded, ...(editedDraft ?? storedDraft), updateAnswer, setRoomIndex, clearDraft };
}
