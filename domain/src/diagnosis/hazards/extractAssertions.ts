import { compilePattern, matchAny } from "./patterns";

/** Phrases in which a hazard's word names something else. Each becomes one word, such as `fire_door`. */
const HARMLESS_PHRASES = [
  "fire (alarm|door|escape|exit|extinguisher|pit|place|lane|hydrant|sprinkler|hazard|drill|code|ant|risk|panel|pump|hose|wall|stair|box|stick|truck|table|key|plan|rating|blanket|cracker)s?",
  "fire (inspect*|marshal*|passage*|safety|department|dept|rated|suppression|system|insurance|damage*|wood|works|up|proof*|retardant|tv|station|prevention|protection|season|watch|evacuation|route|bowl|feature|starter|stop*|damper|riser|egress)",
  "(to|wont|doesnt|didnt|not|cant|will|please|should) fire",
  "smoke ((and |or )?(carbon monoxide|co) )?(alarm|detect|sensor)*",
  "smoke (stain*|damage*|free|shop|test*|break*|policy|residue|marks?|machine|gr[ae]y|colored)",
  "(no|non) smoking|smoking (area|policy|rules?|section|signs?|ban)",
  "flood (light*|lamps?|bulbs?|insurance|zone|plain|damage*|risk|sensors?|map|barriers?|policy|coverage|claim|history|cleanup|repairs?)|flooded with (?!water|sew)*|flood of (?!water|sew)*",
  "spark (plugs?|igniter|ignitor|arrestor|module|electrode)",
  "sewer gas|gas (bill|company|station|cap|can|grill cover|mileage|pedal|spring|strut|usage|account|charge)s?",
  "sew(er|age) (bill|charge|fee|rate|treatment|plant|fly|flies|cap|cover|grate|inspection)s?",
  "co (op|tenant|owner|worker|sign*|applicant|pay|resident|working)s?",
  "(ceiling|wall|floor|roof|porch|deck|balcony|stair|garage) (fan|light|lamp|tile|vent|clock|mirror|shelf|shelves|paper|paint|mount|hook|plate|mat|fixture|shingle|chair|umbrella|screen|cover|trim|art|grille?|register|table|furniture|blind|gutter)s?",
  "water (bill|pressure|stain|mark|spot|damage|filter|fountain|feature|bottle|dispenser)s?",
  "burn(ed|t|ing|s) out|burning hot|burn marks?|wood burning",
  "(fence|shower|solar|glass|door|wood|access|wall) panels?|(sink|tub|bath|drain) plugs?|blind cords?|cords? (for|of|on) the (blind|shade)s?",
  "overflow (cover|drain|plate|pipe|tube|valve|parking|pan|hole)s?",
  "elevator (button|key|light|fan|pad|mirror|carpet|certificate|reservation|lobby)s?|lift (gate|station|chair|arm)s?",
];

const NEGATION = matchAny(
  "no|not|never|without(?! it)|nothing|nobody|no one|neither|zero",
  "dont|doesnt|didnt|isnt|arent|wasnt|werent|hasnt|havent|wont|cant|couldnt|aint",
);

/** Only these may stand between a negation and what it denies, so "can't stop the flooding" denies nothing. */
const NEGATION_FILLER = matchAny(
  "a|an|any|the|is|are|was|been|be|being|it|its|there|theres|have|has|had|got|gotten|getting|longer|more",
  "see|seen|saw|hear|heard|notice*|detect*|found|find|think|believe|seem*|appear*|look*|feel*|to|like",
  "signs?|evidence|danger|risk|of|really|actual*|visible|visibly|active*|currently|obvious|real|major|strong|even|yet|that",
  "smell*|odors?|one|anyone|causing|making|produc*|make|create|from",
);

const DENIABLE_PHRASE = `${matchAny(
  "smell*|odors?|gas|propane|rotten eggs?|sulfur|leak*|hiss*|fumes|carbon monoxide|co|symptoms?|dizz*|sick|headaches?|nause*",
  "smok*|(on )?fire|flames?|burn*|spark*|arcing|shock*|buzz*|crackl*|hot|warm|scorch*|melt*|live",
  "flood*|overflow*|pouring|gushing|spraying|burst*|standing water|water(?= (on|coming|pouring|is|or|anywhere))|sewage|sewer|back(ed|ing)? ?up",
  "stuck|trapped|inside|in it|collaps*|sagging|bulging|falling|caving|(going|go|gone|went) off|alarming|sounding|beeping|coming (out|up)|low battery|chirp*|the battery|cigarettes?|cooking|drill|drip|urgent|emergency",
)}( (smell*|odors?|leak*|backup|chirp*|marks?|(of|like) (gas|smoke|burning|sewage|rotten eggs?)))?`;

const DENIAL = `${NEGATION}( ${NEGATION_FILLER}){0,5} ${DENIABLE_PHRASE}`;
/** "Never smelled gas this strong" asserts the smell. */
const COMPARISON = "(this|so|as) (strong|bad|much|thick|heavy)|like this";
const TRAILING_DENIAL = `(check|look|test)* for ~4 (and|but) ~3 (none|nothing)`;
const FURTHER_DENIALS = `(( , ${DENIABLE_PHRASE}){0,4}( ,)? n?or( ${NEGATION_FILLER}){0,3} ${DENIABLE_PHRASE}){0,3}`;

/** From one of these to the end of its clause, the text speaks of what could happen. */
const HYPOTHETICAL = matchAny(
  "prevent*|avoid*|in case|in the event|risk (of|for)|prone to|protect* (against|from)|chance of",
  "(what|who|where|how) ~7 if|if ~2 ever|next time",
  "before ~3 (\\w+s|catch|burst|flood|collapse|start|cause|get|have)(?= (a |an |on |stuck|trapped|fire|shocked))|before ~3 (bursts?|floods?|collapses?|overflows?|falls?|caves?)",
  "(could|might|may|will|would|can|going to|gonna)( \\w+ly| someday| one day)? (cause|start|lead to|catch|turn into|become|flood|burst|overflow|spark|get (stuck|trapped|shocked))",
  "(could|would|can|will) (they|it|this|that) (burst|flood|overflow|collapse|catch|cause|start)|in a (fire|flood)|(light|build|use) (a|the) fire",
  "so ~3 (dont|doesnt|wont|never)",
  "(after|from|since|during|by|following) (the|that|last \\w+) ~1 (flood|fire|backup|collapse|burst pipe)(?= ,| \\.|$| (in|last|is|was|we|has|have|and|the|my|our|needs?|still))",
);

const DISTANT_PAST = matchAny(
  "last (year|month|week|winter|spring|summer|fall)s?|(weeks?|months?|years?|winters?|summers?|a while|long) (ago|back)",
  "(in|last) (january|february|march|april|may|june|july|august|september|october|november|december|(19|20)\\d\\d)",
  "used to(?! be)|in the past|previously|before (i|we) moved|(old|previous|past|prior) (flood*|fire|gas leak|sewage|collapse)",
);

const RESOLVED = matchAny(
  "(was|were|been|got|already|now|is|are|they|you|plumber|electrician|company|crew|maintenance)( \\w+ly| all| already)? (fixed|repaired|resolved|cleaned up|rescued|dried out|put out|replaced)",
  "(thanks?|thank you) for ~1 (fix|repair|clean|clear|handl|deal|com|tak|stopp|gett|send)*",
  "(smell|odor|smoke) (is|has) (\\w+ )?gone",
);

/** Says that an earlier event has not ended, wherever it stands in the text. */
const RECURRENCE = compilePattern(
  matchAny(
    "again|(is|its|came|has come|are) back|worse|stronger|(same|happening) (thing|now)",
    "still (there|here|happening|going|doing|does|smell*(?! (musty|damp|mold*|stale))|leak*|spark*|coming|pouring|flood*|strong)",
  ),
);

const HARMLESS_PATTERN = compilePattern(matchAny(...HARMLESS_PHRASES), "g");
const DENIAL_PATTERN = compilePattern(
  matchAny(`${DENIAL}(?! ~2 (${COMPARISON}))${FURTHER_DENIALS}`, TRAILING_DENIAL),
  "g",
);
const HYPOTHETICAL_PATTERN = compilePattern(`${HYPOTHETICAL}( (?!and |but )\\w+){0,30}`, "g");
const ENDED_PATTERN = compilePattern(matchAny(DISTANT_PAST, RESOLVED));
const ONGOING_PATTERN = compilePattern(
  "since|started|now|today|tonight|just|is (\\w+ing|on fire)|smells?(?<!the \\w+ smell)",
);
const SUBJECT_PATTERN = compilePattern(
  "elevator|co|monoxide|detector|alarm|outlet|breaker|pipe|ceiling|toilet",
  "g",
);
const CLAUSE_PATTERN = /\w+( (?!(but|and|because) )\w+)*/g;

/** A clause about an ended event keeps its subjects, to which a later "it" may refer. */
function removeEndedEvent(clause: string): string {
  if (!ENDED_PATTERN.test(clause) || ONGOING_PATTERN.test(clause)) return clause;
  return ["_ended", ...(clause.match(SUBJECT_PATTERN) ?? [])].join(" ");
}

/**
 * Reduces the output of `normalizeWords` to what it asserts about the present. Whatever is denied becomes
 * the word `_denied`, what is hypothetical `_hypothetical`, and a clause about an ended event `_ended`.
 */
export function extractAssertions(words: string): string {
  const assertions = words
    .replace(HARMLESS_PATTERN, (phrase) => phrase.replace(/ /g, "_"))
    .replace(DENIAL_PATTERN, "_denied")
    .replace(HYPOTHETICAL_PATTERN, "_hypothetical");
  const presentAssertions = RECURRENCE.test(assertions)
    ? assertions
    : assertions.replace(CLAUSE_PATTERN, removeEndedEvent);
  return presentAssertions.replace(/ ,/g, "");
}
