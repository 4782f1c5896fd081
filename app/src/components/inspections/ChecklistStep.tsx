import {
  answersSchema,
  CHECKLIST_ITEM_IDS,
  CHECKLIST_ROOMS,
  itemAnswerSchema,
  type ChecklistItemId,
} from "@commonkeep/domain/inspections/checklist";
import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { useChecklistDraft } from "../../hooks/inspections/useChecklistDraft";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useOperation } from "../../hooks/useOperation";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { showToast } from "../../stores/overlayStore";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { StackHeader } from "../ui/Headers";
import { IconBox } from "../ui/IconBox";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Screen } from "../ui/Screen";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { ChecklistItemCard, type ChecklistItemHandle } from "./ChecklistItemCard";
import { formatDueDate } from "./inspectionLabels";
import { ROOM_ICONS } from "./roomIcons";

interface ChecklistStepProps {
  inspection: Inspection;
  draft: ReturnType<typeof useChecklistDraft>;
}

/** The screen for the room at `draft.roomIndex`. Key it by that index, so that each room starts at the top. */
export function ChecklistStep({ inspection, draft }: ChecklistStepProps) {
  const { t } = useTranslation("inspections");
  const submitInspection = useOperation("submitInspection");
  const itemHandles = useRef<Partial<Record<ChecklistItemId, ChecklistItemHandle | null>>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const { roomIndex, answers } = draft;
  const room = CHECKLIST_ROOMS[roomIndex] ?? CHECKLIST_ROOMS[0];
  const isLastRoom = roomIndex === CHECKLIST_ROOMS.length - 1;
  const answeredCount = CHECKLIST_ITEM_IDS.filter((itemId) => answers[itemId]?.result).length;
  useAnnouncement(t(`rooms.${room.id}`));

  /** Leaving the room unmounts its cards, so their uploads must finish first. */
  async function readAnswersWithPhotos() {
    const updatedAnswers = { ...answers };
    for (const itemId of room.itemIds) {
      const photoKeys = await itemHandles.current[itemId]?.waitForUploads();
      updatedAnswers[itemId] = { ...answers[itemId], photoKeys };
    }
    return updatedAnswers;
  }

  async function openPreviousRoom() {
    await readAnswersWithPhotos();
    draft.setRoomIndex(roomIndex - 1);
  }

  async function finishRoom() {
    const updatedAnswers = await readAnswersWithPhotos();
    const isValid = (itemId: ChecklistItemId) =>
      itemAnswerSchema.safeParse(updatedAnswers[itemId]).success;
    const invalidItemId = room.itemIds.find((itemId) => !isValid(itemId));
    if (invalidItemId) {
      setShowsErrors(true);
      // The card with the error may be scrolled out of view.
      showToast(t("checklist.incomplete", { item: t(`items.${invalidItemId}.title`) }), "danger");
    } else if (isLastRoom) {
      await submitInspection({
        inspectionId: inspection.id,
        answers: answersSchema.parse(updatedAnswers),
        photoKeys: [],
      });
      await draft.clearDraft();
      showToast(t("checklist.sentToast"));
    } else {
      draft.setRoomIndex(roomIndex + 1);
    }
  }

  const footer = (
    <ActionRow gap="sm">
      {roomIndex > 0 ? (
        <Button variant="secondary" label={t("checklist.previous")} onPress={openPreviousRoom} />
      ) : null}
      {isLastRoom ? (
        <SubmitButton fill label={t("checklist.submit")} onPress={finishRoom} />
      ) : (
        <Button fill label={t("checklist.next")} onPress={finishRoom} />
      )}
    </ActionRow>
  );
  const subtitle = joinDetails(formatUnit(inspection.unit), formatDueDate(inspection, new Date()));

  return (
    <Screen header={<StackHeader title={t("ownTitle")} subtitle={subtitle} />} footer={footer}>
      <Row>
        <IconBox icon={ROOM_ICONS[room.id]} tone="primary" size={48} />
        <Column gap="none" fill>
          <Text role="heading" variant="heading">
            {t(`rooms.${room.id}`)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails(
              t("checklist.step", { number: roomIndex + 1, total: CHECKLIST_ROOMS.length }),
              t("checklist.progress", { answeredCount, total: CHECKLIST_ITEM_IDS.length }),
            )}
          </Text>
        </Column>
      </Row>
      <ProgressBar fraction={answeredCount / CHECKLIST_ITEM_IDS.length} trackColor="border" />
      {room.itemIds.map((itemId) => (
        <ChecklistItemCard
          key={itemId}
          ref={(handle) => {
            itemHandles.current[itemId] = handle;
          }}
          itemId={itemId}
          answer={answers[itemId]}
          showsErrors={showsErrors}
          onChange={draft.updateAnswer}
        />
      ))}
      <Text variant="detail" color="textSecondary" align="center">
        {t("checklist.intro")}
      </Text>
    </Screen>
  );
}
