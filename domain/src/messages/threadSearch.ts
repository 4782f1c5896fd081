import type { Thread } from "./documents";

const MAX_PREFIX_LENGTH = 12;
const MAX_QUERY_WORD_COUNT = 5;

/** Splits `text` into lowercase words without accents, each cut to `MAX_PREFIX_LENGTH` characters. */
function splitWords(text: string): string[][] {
  const normalizedText = text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  const words = normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => Array.from(word).slice(0, MAX_PREFIX_LENGTH));
}

/**
 * Returns every prefix of every word by which `thread` can be found. It is a map because a query
 * allows one `array-contains` filter, and the rules need that one for `participantIds`.
 */
export function buildSearchPrefixes(thread: Omit<Thread, "searchPrefixes">): Record<string, true> {
  const labels = [
    ...Object.values(thread.participantNames),
    thread.orgName,
    thread.businessName,
    thread.jobTitle,
    thread.requestNumber,
    thread.propertyName,
    thread.unit && `Unit ${thread.unit}`,
  ];
  const prefixes = splitWords(labels.join(" ")).flatMap((characters) =>
    characters.map((_character, index) => characters.slice(0, index + 1).join("")),
  );
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}

/** Returns the keys of `searchPrefixes` that a thread needs in order to match `searchText`. */
export function parseSearchText(searchText: string): string[] {
  const words = splitWords(searchText).map((characters) => characters.join(""));
  return [...new Set(words)].slice(0, MAX_QUERY_WORD_COUNT);
}
