import { distance } from "fastest-levenshtein";

/** The words whose misspellings are corrected. */
const KEYWORDS = `alarm arcing backing balcony breaker burning burnt burst busted carbon ceiling
  collapse collapsed collapsing coming crackling detector dioxide dizzy electric electrical elevator
  falling feces fire flames flood flooded flooding fumes gas gushing headache hissing inside leak
  leaking monoxide nauseous odor outlet overflowed overflowing pouring propane rotten septic sewage
  sewer shocked smell smelling smells smoke smoking smoldering socket spark sparked sparking sparks
  spraying stuck sulfur toilet trapped water`.split(/\s+/);

/** Real words that are one edit away from a keyword. */
const DISTINCT_WORDS = new Set(
  `arching arming baking balking banking barking basking bleaker boring breaded breaks brunt
  bucking bumped buried burned burping burying busied buster butted cackling calling carton
  coding coiling collapses combing comping cooing cooling coping coring cracking deflector
  detect detects director elevate faces failing feeling fees felling fences filling flakes flame
  flamed flares floor floored flooring frames gashing gusting hitting inset insider lacking lake
  leading leafing leaning leaping leasing leaving outset porting pouting profane purring rotted
  rotting sealer selling sells server shacked sharks shelling shells shocker smalls smelly
  smiling snaking snoring socked soldering spanking spared spares sparing sparkle sparkled
  sparkling spaying spelling spells staying stocked stoking straying swelling swells tapped
  trapper tripped`.split(/\s+/),
);

/** Spellings that no general rule finds. */
// prettier-ignore
const REPLACEMENTS = new Map(
  Object.entries({
    c0: "co", c02: "co", co2: "co", gaz: "gas", leek: "leak", leeks: "leaks", lek: "leak",
    smelt: "smelled", odour: "odor", oder: "odor", propain: "propane", waters: "water is", sewar: "sewer", sewr: "sewer",
    gasleak: "gas leak", carbonmonoxide: "carbon monoxide", goin: "going", outta: "out of", frm: "from",
    ppl: "people", cought: "caught", arking: "arcing", egss: "eggs", smok: "smoke", smoek: "smoke",
    smokey: "smoky", btwn: "between", firr: "fire", fyre: "fire", flams: "flames",
    sparx: "sparks", sparcs: "sparks", flud: "flood", fludding: "flooding", fluded: "flooded",
    watr: "water", wter: "water", wata: "water", brust: "burst", bursted: "burst", suage: "sewage",
    sewerage: "sewage", suer: "sewer", faeces: "feces", stuk: "stuck", stuc: "stuck",
    thru: "through", cannot: "cant", rn: "now", bldg: "building", alot: "lots", n: "and", w: "with",
  }),
);

/** Regional and trade words, each mapped to the word that the rules use. */
// prettier-ignore
const SYNONYMS = new Map(
  Object.entries({
    lavatory: "toilet", loo: "toilet", commode: "toilet", wc: "toilet", restroom: "bathroom",
    restrooms: "bathrooms", washroom: "bathroom", cellar: "basement", apt: "apartment",
    condo: "apartment", cooker: "stove", hob: "stove", riser: "pipe", poo: "poop", caca: "poop",
    elev: "elevator", lpg: "propane", lp: "propane", butane: "propane", persons: "people",
    sewers: "sewer", outhouse: "sewer", cesspool: "septic", rainwater: "water",
    groundwater: "water", floodwater: "flood", switchgear: "breaker", busbar: "breaker", min: "minutes", mins: "minutes",
  }),
);

const MIN_TRANSPOSITION_LENGTH = 4;
const MIN_ONE_EDIT_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 8;

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1+/g, "$1");
}

function isTransposition(word: string, keyword: string): boolean {
  const sortLetters = (text: string) => text.split("").sort().join("");
  return distance(word, keyword) === 2 && sortLetters(word) === sortLetters(keyword);
}

function isMisspelling(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > 2) return false;
  if (collapseDoubleLetters(word) === collapseDoubleLetters(keyword)) return true;
  if (keyword.length >= MIN_TRANSPOSITION_LENGTH && isTransposition(word, keyword)) return true;
  // A plural is not a misspelling.
  if (keyword.length < MIN_ONE_EDIT_LENGTH || word === `${keyword}s`) return false;
  const isLongNoun = keyword.length >= MIN_TWO_EDIT_LENGTH && /(ide|tor)$/.test(keyword);
  return distance(word, keyword) <= (isLongNoun && !/(ed|ion)$/.test(word) ? 2 : 1);
}

/** Restores the endings that texting drops, as in "risin" and "backd". */
function restoreEnding(word: string): string {
  return word
    .replace(/^(?!within|basin|cabin)(\w{2,}[^aeiou]in)$/, "$1g")
    .replace(/^(\w{2,}[hkmpstw])d$/, "$1ed");
}

function correctWord(word: string): string {
  const replacement = REPLACEMENTS.get(word) ?? SYNONYMS.get(word);
  if (replacement) return replacement;
  if (KEYWORDS.includes(word) || DISTINCT_WORDS.has(word)) return word;
  return KEYWORDS.find((keyword) => isMisspelling(word, keyword)) ?? restoreEnding(word);
}

/**
 * Returns `text` as lower-case words without apostrophes or accents, separated by single spaces and
 * with misspelled keywords corrected. A "." token ends a sentence and a "," token a clause.
 */
export function normalizeWords(text: string): string {
  const tokens =
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\u0300-\u036f'’`]/g, "")
      .replace(/\b(mrs?|ms|dr|apt|bldg)\./g, "$1")
      .replace(/\bc\.o\./g, "co")
      .replace(/\bsulph/g, "sulf")
      .replace(/\bwill not\b/g, "wont")
      .replace(/\bno can\b/g, "cant")
      .replace(/\b(can|could|do|does|did|is|are|has|have) not\b/g, (_match, verb) =>
        verb === "can" ? "cant" : `${verb}nt`,
      )
      .replace(/[.!?;\n]+/g, " . ")
      .replace(/[,:()—–]| - /g, " , ")
      .replace(/\//g, " or ")
      .match(/[a-z0-9]+|[.,]/g) ?? [];
  return tokens.map(correctWord).join(" ");
}
