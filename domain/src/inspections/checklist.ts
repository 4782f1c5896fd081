import { z } from "zod";
import { createOptionalTextSchema, idSchema } from "../common/schemas";
import { freeFormAnswersSchema, type FreeFormAnswers } from "./freeFormAnswers";

export const MAX_ITEM_PHOTO_COUNT = 4;
export const MAX_ITEM_NOTE_LENGTH = 500;

/** The rooms in the order that a tenant goes through them. */
export const CHECKLIST_ROOMS = [
  { id: "safety", itemIds: ["smoke_alarms", "carbon_monoxide_alarms", "fire_extinguisher"] },
  { id: "kitchen", itemIds: ["kitchen_sink", "stove", "refrigerator"] },
  { id: "bathroom", itemIds: ["toilet", "shower", "bathroom_fan"] },
  { id: "living_areas", itemIds: ["walls_ceilings", "windows_doors", "outlets_lights"] },
  { id: "whole_home", itemIds: ["heating_cooling", "water_heater", "pests"] },
] as const;

export type ChecklistRoom = (typeof CHECKLIST_ROOMS)[number];
export type ChecklistItemId = ChecklistRoom["itemIds"][number];

export const CHECKLIST_ITEM_IDS: ChecklistItemId[] = CHECKLIST_ROOMS.flatMap(
  (room) => room.itemIds,
);

export const ITEM_RESULTS = ["fine", "issue", "not_applicable"] as const;
export type ItemResult = (typeof ITEM_RESULTS)[number];

export const itemAnswerSchema = z
  .object({
    result: z.enum(ITEM_RESULTS, "inspection_answer_required"),
    note: createOptionalTextSchema(MAX_ITEM_NOTE_LENGTH),
    photoKeys: z
      .array(idSchema)
      .max(MAX_ITEM_PHOTO_COUNT)
      .nullish()
      .transform((photoKeys) => photoKeys ?? []),
  })
  .refine(({ result, note, photoKeys }) => result !== "issue" || note || photoKeys.length > 0, {
    path: ["note"],
    error: "inspection_issue_undescribed",
  });

/** One answer for every checklist item, by item id: `{ stove: { result: "issue", note, photoKeys } }`. */
export const answersSchema = z.record(z.enum(CHECKLIST_ITEM_IDS), itemAnswerSchema);

type ItemAnswer = z.output<typeof itemAnswerSchema>;
export type InspectionAnswers = Partial<Record<ChecklistItemId, ItemAnswer>>;

export type SubmittedAnswers = InspectionAnswers | FreeFormAnswers;

const checklistMarkerSchema = z.object({ result: z.string() });

/** True if `answers` has a `result` for at least one item of the built-in checklist. */
export function isChecklist(answers: SubmittedAnswers): answers is InspectionAnswers {
  return Object.entries(answers).some(
    ([key, answer]) =>
      CHECKLIST_ITEM_IDS.some((itemId) => itemId === key) &&
      checklistMarkerSchema.safeParse(answer).success,
  );
}

/** The built-in checklist, which must then be complete and valid, or answers to other questions. */
export const submittedAnswersSchema = z.union([
  answersSchema,
  freeFormAnswersSchema.refine(
    (answers) => !isChecklist(answers),
    "Expected a valid answer for every checklist item",
  ),
]);

/** Returns the answered checklist items of `answers` in order; none for free-form answers. */
export function listAnsweredItems(answers: SubmittedAnswers) {
  if (!isChecklist(answers)) return [];
  return CHECKLIST_ROOMS.flatMap((room) =>
    room.itemIds.flatMap((itemId) => {
      const answer = answers[itemId];
      return answer ? [{ roomId: room.id, itemId, ...answer }] : [];
    }),
  );
}

export type AnsweredItem = ReturnType<typeof listAnsweredItems>[number];
