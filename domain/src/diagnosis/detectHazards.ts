import { HAZARDS, type Hazard } from "./documents";
import { extractAssertions } from "./hazards/extractAssertions";
import { HAZARD_RULES, HAZARD_THRESHOLD, type HazardRule } from "./hazards/hazardRules";
import { normalizeGrammar } from "./hazards/normalizeGrammar";
import { normalizeWords } from "./hazards/normalizeWords";
import { compilePattern } from "./hazards/patterns";

/** Signs that lie further apart than this are not added up, so a long list of small faults raises no alarm. */
const PASSAGE_SENTENCE_COUNT = 3;

/** Patterns are compiled on first use, which keeps them out of the app's start-up. */
const compiledPatterns = new Map<string, RegExp>();

function matchesPattern(text: string, pattern: string): boolean {
  const expression = compiledPatterns.get(pattern) ?? compilePattern(pattern);
  compiledPatterns.set(pattern, expression);
  return expression.test(text);
}

/**
 * Returns each sentence, and each run of up to `PASSAGE_SENTENCE_COUNT`. A sentence stands alone too, so
 * that a harmless word in its neighbor cannot hide a plain report.
 */
function listPassages(assertions: string): string[] {
  const sentences = assertions.split(/ ?\. ?/).filter(Boolean);
  const passageCount = Math.max(1, sentences.length - PASSAGE_SENTENCE_COUNT + 1);
  const runs = Array.from({ length: passageCount }, (_, index) =>
    sentences.slice(index, index + PASSAGE_SENTENCE_COUNT).join(" . "),
  );
  return [...new Set([...runs, ...sentences])];
}

function scorePassage(passage: string, { topic, signs }: HazardRule): number {
  if (!matchesPattern(passage, topic)) return 0;
  return signs.reduce(
    (score, [points, pattern]) => score + (matchesPattern(passage, pattern) ? points : 0),
    0,
  );
}

/** Returns the hazards in progress that `text` describes, in the order of `HAZARDS`. */
export function detectHazards(text: string): Hazard[] {
  const passages = listPassages(extractAssertions(normalizeGrammar(normalizeWords(text))));
  return HAZARDS.filter((hazard) =>
    passages.some((passage) => scorePassage(passage, HAZARD_RULES[hazard]) >= HAZARD_THRESHOLD),
  );
}
