import { getUnitKey } from "../common/units";
import { getMembershipId, type Membership } from "./documents";

const MAX_TOKEN_LENGTH = 20;
const MAX_INDEXED_WORD_COUNT = 6;
const SORTED_NUMBER_WIDTH = 8;

type MembershipFields = Omit<Membership, "id" | "unitKey" | "sortKey" | "searchTokens">;

/** Splits `text` into lower-case words without accents or punctuation. */
function splitWords(text: string): string[] {
  const unaccentedText = text.normalize("NFKD").replace(/\p{M}/gu, "");
  return unaccentedText.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

function listPrefixes(text: string): string[] {
  const characters = [...text].slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(""));
}

/** Indexes the name from each of its words onward, so that "maya ch" and "chen" both match. */
function buildSearchTokens(nameWords: string[], unitKey: string): string[] {
  const nameSuffixes = nameWords
    .slice(0, MAX_INDEXED_WORD_COUNT)
    .map((_, index) => nameWords.slice(index).join(""));
  return [...new Set([...nameSuffixes, unitKey].flatMap(listPrefixes))];
}

/** Returns a membership with its derived fields. Every write of a membership goes through this function. */
export function buildMembership(fields: MembershipFields): Membership {
  const unitKey = fields.unit === null ? null : getUnitKey(fields.unit);
  const nameWords = splitWords(fields.displayName);
  const paddedUnitKey = (unitKey ?? "").replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_WIDTH, "0"),
  );
  return {
    ...fields,
    id: getMembershipId(fields.orgId, fields.userId),
    unitKey,
    sortKey: [paddedUnitKey, ...nameWords].join(" "),
    searchTokens: buildSearchTokens(nameWords, unitKey ?? ""),
  };
}

/** Returns `searchText` read as a name and as a unit. A membership matches if its `searchTokens` hold either. */
export function getMemberSearchTokens(searchText: string): string[] {
  const readings = [splitWords(searchText).join(""), getUnitKey(searchText)];
  return [...new Set(readings.flatMap((reading) => listPrefixes(reading).slice(-1)))];
}
