/**
 * A pattern is a regular expression over whole, normalized words, with three additions: `~3` skips up
 * to three words of the same sentence, `*` stands for the rest of a word, as in `leak*`, and `@` for
 * an optional article or possessive, as in `@floor`.
 */
export function compilePattern(pattern: string, flags = ""): RegExp {
  const source = pattern
    .replace(/(?<!\\[wd])\*/g, "\\w*")
    .replace(/~(\d+) /g, "(\\w+ ){0,$1}")
    .replace(/@/g, "((the|an?|my|our|his|her|their|this) )?")
    .replace(/\((?!\?)/g, "(?:");
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

/** Matches any of the alternatives. Each argument may itself hold several, separated by `|`. */
export function matchAny(...alternatives: string[]): string {
  return `(${alternatives.join("|")})`;
}

/** Matches `first` and `second` in either order, anywhere in the text. */
export function matchBoth(first: string, second: string): string {
  return matchAny(`(${first})\\b.+\\b(${second})`, `(${second})\\b.+\\b(${first})`);
}

/** Matches `first` and `second` in either order, with at most `maxGap` words between them. */
export function matchNear(first: string, second: string, maxGap: number): string {
  return matchAny(`(${first}) ~${maxGap} (${second})`, `(${second}) ~${maxGap} (${first})`);
}
