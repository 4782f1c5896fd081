import { HAZARDS, type Hazard } from "./documents";
import { extractAssertions } from "./hazards/extractAssertions";
import { HAZARD_RULES } from "./hazards/hazardRules";
import { normalizeWords } from "./hazards/normalizeWords";
import { compilePattern, type HazardRule } from "./hazards/patterns";

/** Patterns are compiled on first use, which keeps them out of the app's start-up. */
const compiledPatterns = new Map<string, RegExp>();

function matchesPattern(text: string, pattern: string): boolean {
  const expression = compiledPatterns.get(pattern) ?? compilePattern(pattern);
  compiledPatterns.set(pattern, expression);
  return expression.test(text);
}

function matchesRule(text: string, { when, unless }: HazardRule): boolean {
  const isMatch = [when].flat().every((pattern) => matchesPattern(text, pattern));
  return isMatch && !(unless && matchesPattern(text, unless));
}

/** Returns the hazards in progress that `text` describes, in the order of `HAZARDS`. */
export function detectHazards(text: string): Hazard[] {
  const assertions = extractAssertions(normalizeWords(text));
  return HAZARDS.filter((hazard) =>
    HAZARD_RULES[hazard].some((rule) => matchesRule(assertions, rule)),
  );
}
