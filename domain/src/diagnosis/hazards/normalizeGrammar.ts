import { compilePattern, matchAny } from "./patterns";

/** Verbs of an ongoing action, whose bare form becomes the present participle. */
const ACTION_VERBS = `back(?= up)|bang|beep|bend|bubble|burn|buzz|catch|come|crackle|cry|enter|fall|
  fill|flood|flow|go|gush|hang|hiss|lean|make|melt|move|overflow|pour|pump|ring|rise|run|scream|
  shake|shoot|shout|sink|sound|spark|spill|spray|spread|yell`.replace(/\s/g, "");

/** Verbs of a result, each with the past participle that its bare form becomes. */
// prettier-ignore
const PAST_PARTICIPLES = new Map(
  Object.entries({
    block: "blocked", break: "broken", close: "closed", cover: "covered", crack: "cracked",
    drop: "dropped", explode: "exploded", freeze: "frozen", jam: "jammed", lock: "locked",
    soak: "soaked", stick: "stuck", stop: "stopped", trap: "trapped",
  }),
);

const VERB = matchAny(ACTION_VERBS, ...PAST_PARTICIPLES.keys());
const AUXILIARY =
  "(?<!there )(is|are|am|was|were|its|im|be|been|keeps?|starts?|started)( (all|still|now|just|very))?";
const SUBJECT = "water|gas|smoke|elevator|lift|pipe|ceiling|roof|balcony|alarm|toilet|sewer";
/** Follows a verb but not a compound noun, which tells "elevator stop and" from "elevator stop button". */
const AFTER_VERB =
  "$| [.,]| (and|with|from|in|my|the|on|up|down|out|off|very|all|between|everywhere)\\b";

const BARE_VERB_PATTERN = compilePattern(
  `(${AUXILIARY}) ${VERB}|(${SUBJECT}) ${VERB}(?=${AFTER_VERB})`,
  "g",
);
const GENITIVE_PATTERN =
  /\b(pipe|line|hose|alarm|detector|sensor|water|box) (?:of|for) (?:the )?(gas|water|smoke|fire|toilet|sewer|garden|electric)\b/g;

function inflectVerb(verb: string): string {
  const stem = verb === "run" ? "runn" : verb.replace(/e$/, "");
  return PAST_PARTICIPLES.get(verb) ?? `${stem}ing`;
}

/**
 * Rewrites non-native grammar in the output of `normalizeWords` to the forms that the rules use:
 * "is stop" to "is stopped", "water come from" to "water coming from", "pipe of gas" to "gas pipe".
 */
export function normalizeGrammar(words: string): string {
  return words
    .replace(GENITIVE_PATTERN, "$2 $1")
    .replace(BARE_VERB_PATTERN, (phrase) => phrase.replace(/\w+$/, inflectVerb));
}
