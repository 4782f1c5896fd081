import { z } from "zod";

const MAX_DEPTH = 5;
const MAX_LENGTH = 20_000;

type JsonValue = string | number | boolean | null | object;

/** Answers to questions other than the built-in checklist, stored as sent. */
export type FreeFormAnswers = Record<string, JsonValue> | JsonValue[];

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** Firestore stores no array directly inside an array, and no key that is empty or of the form `__key__`. */
function isStorable(value: unknown, remainingDepth: number): boolean {
  if (!isContainer(value)) return true;
  if (remainingDepth === 0) return false;
  if (Array.isArray(value) && value.some(Array.isArray)) return false;
  return Object.entries(value).every(
    ([key, child]) => /^(?!__.*__$).{1,200}$/.test(key) && isStorable(child, remainingDepth - 1),
  );
}

export const freeFormAnswersSchema = z.custom<FreeFormAnswers>(
  (value) =>
    isContainer(value) &&
    isStorable(value, MAX_DEPTH) &&
    JSON.stringify(value).length <= MAX_LENGTH,
  `Expected a JSON object or array of at most ${MAX_DEPTH} levels and ${MAX_LENGTH} characters`,
);
