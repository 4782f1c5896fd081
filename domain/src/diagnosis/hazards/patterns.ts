/**
 * A pattern is a regular expression over whole, normalized words, with two additions:
 * `~3` skips up to three words of the same sentence, and `*` stands for the rest of a word.
 */
export function compilePattern(pattern: string, flags = ""): RegExp {
  const source = pattern.replace(/\*/g, "\\w*").replace(/~(\d+) /g, "(?:\\w+ ){0,$1}");
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

/** Matches any of the alternatives. Each argument may itself hold several, separated by `|`. */
export function matchAny(...alternatives: string[]): string {
  return `(?:${alternatives.join("|")})`;
}

/** Matches `first` and `second` in either order, with at most `maxGap` words between them. */
export function matchNear(first: string, second: string, maxGap: number): string {
  return matchAny(`(?:${first}) ~${maxGap} (?:${second})`, `(?:${second}) ~${maxGap} (?:${first})`);
}

export interface HazardRule {
  /** Must match. Each pattern of an array must match somewhere in the text. */
  when: string | string[];
  /** Cancels this rule, and no other, if it matches anywhere in the text. */
  unless?: string;
}
