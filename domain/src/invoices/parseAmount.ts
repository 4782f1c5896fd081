import Big from "big.js";

export type AmountError =
  "required" | "invalid_amount" | "amount_negative" | "amount_ambiguous" | "amount_too_precise";

type ParsedAmount =
  { value: string; error?: undefined } | { value?: undefined; error: AmountError };

/** The separators of the phone's locale; null where it reports none. */
export interface NumberSeparators {
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

/** Money has two places, and keeps trailing zeros. Quantities and percentages have up to three. */
export type AmountKind = "money" | "quantity" | "percent";

const SYMBOL_PATTERNS: Record<AmountKind, RegExp | null> = {
  money: /^(?:[A-Z]{0,2}[$€£¥₹])|[$€£¥₹]$/g,
  quantity: null,
  percent: /%$/,
};

/** Thousands, or the lakh grouping of India, with one and the same separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
/** A separator that could as well mark thousands as decimals. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Maps the full-width and Arabic-Indic characters that some keypads type, and any space, to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize("NFKC"))
    .replace(/\s/g, " ")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, ".")
    .trim();
}

/** Returns the index of the decimal separator, `text.length` if there is none, or null if that is ambiguous. */
function findDecimalIndex(text: string, separators: NumberSeparators): number | null {
  const index = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  const separator = text[index];
  if (separator === undefined || text.indexOf(separator) < index) return text.length;
  if (!AMBIGUOUS_NUMBER.test(text) || separator === separators.decimalSeparator) return index;
  return separator === separators.digitGroupingSeparator ? text.length : null;
}

/** Reads a non-negative number as people type it, to a decimal string. It never rounds and never guesses. */
export function parseAmount(
  text: string,
  separators: NumberSeparators,
  kind: AmountKind = "money",
): ParsedAmount {
  const symbolPattern = SYMBOL_PATTERNS[kind];
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === "") return { error: "required" };
  const numberText = (
    symbolPattern ? normalizedText.replace(symbolPattern, "") : normalizedText
  ).trim();
  if (/^[-−–(].*\d/.test(numberText)) return { error: "amount_negative" };
  if (!/\d/.test(numberText)) return { error: "invalid_amount" };

  const decimalIndex = findDecimalIndex(numberText, separators);
  if (decimalIndex === null) return { error: "amount_ambiguous" };
  const integerText = numberText.slice(0, decimalIndex);
  const fractionText = numberText.slice(decimalIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isIntegerValid || !/^\d*$/.test(fractionText)) return { error: "invalid_amount" };
  if (fractionText.length > (kind === "money" ? 2 : 3)) return { error: "amount_too_precise" };

  const value = Big(`0${integerText.replace(/\D/g, "")}.${fractionText}0`);
  return { value: kind === "money" ? value.toFixed(2) : value.toFixed() };
}

/** Writes a decimal string as text that `parseAmount` reads back unchanged under `separators`. */
export function formatAmountInput(value: string, separators: NumberSeparators): string {
  return separators.decimalSeparator === "," ? value.replace(".", ",") : value;
}
