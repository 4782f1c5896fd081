const UNIT_PREFIXES = new Set(["apt", "apartment", "unit", "suite", "ste", "flat", "no", "number"]);

export const MAX_UNIT_LENGTH = 40;

/**
 * Returns the comparison key of a unit as typed: "Apt 12-A", "#012a" and "12A" all give "12a".
 * Adjacent digit groups keep a separator, so "1-12" and "11-2" stay distinct.
 */
export function getUnitKey(unit: string): string {
  const tokens =
    unit
      .normalize("NFKC")
      .toLowerCase()
      .match(/\d+|\p{L}+/gu) ?? [];
  const significantTokens = tokens.filter((token) => !UNIT_PREFIXES.has(token));
  return (significantTokens.length > 0 ? significantTokens : tokens)
    .map((token) => token.replace(/^0+(?=\d)/, ""))
    .join("-")
    .replace(/-(?=\D)|(?<=\D)-/g, "");
}
