import { getUnitKey } from "../common/units";
import type { MaintenanceRequest } from "./documents";

const MIN_PREFIX_LENGTH = 3;
const MAX_TERM_LENGTH = 12;
const MAX_TOKEN_COUNT = 1000;
const STOP_WORDS = new Set(["the", "and", "in", "is", "of", "at", "unit", "apt", "apartment"]);

type SearchableFields = Pick<
  MaintenanceRequest,
  | "requestNumber"
  | "title"
  | "description"
  | "unit"
  | "locationInUnit"
  | "reporterName"
  | "residentName"
  | "contactName"
>;

/** "leaks", "leaked" and "leaking" all give "leak". */
function removeSuffix(word: string): string {
  return word.replace(/(?<=\p{L}{3})(?:ing|ed|(?<=ch|sh|x)es|(?<!s)s)$/u, "");
}

/** Returns the distinct terms of `text`, ignoring case and accents. A word with a digit is read as a unit or a number. */
export function parseSearchTerms(text: string): string[] {
  const words =
    text
      .normalize("NFKD")
      .replace(/[\u0300-\u036f'’]/g, "")
      .toLowerCase()
      .replace(/(\d) (\p{L})$/u, "$1$2")
      .match(/\p{L}{0,2}-?\d[\p{L}\d-]*|\p{L}+/gu) ?? [];
  const terms = words
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => (/\d/.test(word) ? getUnitKey(word) : removeSuffix(word)));
  return [...new Set(terms.map((term) => term.slice(0, MAX_TERM_LENGTH)))];
}

/** A word is also found by its beginning. A unit or a number must match whole: 104 is not 1042. */
function listTokens(term: string): string[] {
  if (/\d/.test(term) || term.length <= MIN_PREFIX_LENGTH) return [term];
  return Array.from({ length: term.length - MIN_PREFIX_LENGTH + 1 }, (_, index) =>
    term.slice(0, MIN_PREFIX_LENGTH + index),
  );
}

/** Returns the value of `searchTokens`: every term of `parseSearchTerms` that should find `request`. */
export function buildSearchTokens(request: SearchableFields): string[] {
  const texts = [
    request.requestNumber?.toString(),
    request.unit,
    request.title,
    request.locationInUnit,
    request.residentName ?? request.contactName ?? request.reporterName,
    request.description,
  ];
  const tokens = texts.flatMap((text) => parseSearchTerms(text ?? "")).flatMap(listTokens);
  return [...new Set(tokens)].slice(0, MAX_TOKEN_COUNT);
}

export function matchesSearchTerms(request: MaintenanceRequest, terms: readonly string[]): boolean {
  const tokens = request.searchTokens ?? buildSearchTokens(request);
  return terms.every((term) => tokens.includes(term));
}
