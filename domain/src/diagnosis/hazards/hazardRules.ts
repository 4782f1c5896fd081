import type { Hazard } from "../documents";
import { matchAny, matchNear, type HazardRule } from "./patterns";

// Shared terms

const SMELL = matchAny("smell*|odors?|stink*|stank|stench|reek*|whiffs?|fumes|scent|olor|huele");
const ALARM_SOUNDING = matchAny(
  "(?:going|goes|go|went|gone|set) off|sounding|sounded|blaring|alarming|ringing|screaming|screeching|shrieking|wailing",
  "triggered|tripped|activated|alerting|wont (?:stop|shut)|non ?stop",
);
const LOW_BATTERY = matchAny(
  "chirp*|batter(?:y|ies)|end of (?:its )?life|expired|replac*|test*|install*|missing",
  "(?:every|once) ~2 (?:seconds?|minutes?|min|hour|often|while)|single|one beep|occasional*",
);
/** Words that may stand between a subject and its verb. */
const AUXILIARIES = `(?: ${matchAny(
  "is|are|was|were|has|have|had|been|just|now|keeps?|kept|started|starting|beginning|to|all|still|also|\\w+ly",
  "partly|kind of|looks?|seems?|feels?|like|it|its|about|ready|going|gonna|might|could|will|may|be|very|really|and",
)}){0,7}`;

// Terms of one hazard

const GAS_APPLIANCE = matchAny(
  "stove*|range|oven|cooktop|burners?|grill|fireplace|logs?|dryer|furnace|heater|water|boiler",
);
const GAS = `(?:gas|propane|methane|mercaptan)(?! ${GAS_APPLIANCE}\\b)`;
const GAS_PIPING = matchAny(
  "(?:gas|propane) (?:supply |flex |shut ?off )?(?:line|pipe|piping|main|meter|valve|hose|connect*|fitting|tank|regulator)s?",
);
const BREAKAGE = matchAny(
  "broke*|burst|busted|ruptur*|crack*|snapped|sever(?:ed)?|cut|punctur*|split|blew|sheared|(?:came|come|knocked|pulled|ripped|popped|blown) (?:loose|off|out|apart)",
);

const CO = matchAny(
  "(?:carbon )?monoxide|carbon dioxide|co|carbon(?= (?:alarm|detector|monitor|sensor))|smoke_\\w{0,4}(?:co|carbon)_*",
);
const CO_SYMPTOM = matchAny(
  "dizz*|nause*|light ?headed|woozy|headaches?|drowsy|sleepy|vomit*|throwing up|confused|disoriented|faint(?:ed|ing)|passed out|passing out|groggy|(?:feel*|felt|getting|us|me|all) ~1 (?:sick|ill|faint|weak)",
);
const COMBUSTION_SOURCE = matchAny(
  "furnace|heaters?|boiler|stove|oven|fireplace|generator|exhaust|flue|heat(?:ing)? (?:is |was |came |comes |kicks |kicked |went |turn* )?(?:on|run*)|(?:on|run*) the heat",
);

const TOBACCO = matchAny(
  "cig*|tobacco|weed|marijuana|cannabis|pot|vap(?:e|es|ing)|hookah|incense|second ?hand|smokers?|stale|(?:previous|last|prior) (?:tenant|resident|owner)s?|nicotine|butts",
);
const PERSON_SMOKING = matchAny(
  "(?:neighbou?rs?|people|some(?:one|body)|residents?|tenants?|guests?|kids|teens?|teenagers|guys?|man|woman|he|she|they|who|workers?|upstairs|downstairs|next door)(?: \\w+){0,3} (?:smoking|smokes)",
  "(?:neighbou?rs?|people|residents|tenants|guests|they|who|to|i|we)(?: \\w+ly| always)? smoke",
  "smoking (?:is|allowed|permitted)",
);
const COOKING = matchAny(
  "cook(?:s|ing)?|toast|popcorn|bacon|food|dinner|bbq|barbe*|grilling|hood|self clean*|fire_pit|wildfires?|dust|candles?",
);
const COMBUSTIBLE = matchAny(
  "plastic|rubber|wir(?:e|es|ing)|electric*|insulation|wood|metal|chemical|motor",
);

const ELECTRICAL = matchAny(
  "outlets?|sockets?|receptacles?|plugs?|gfci|gfi|breakers?|fuse*|(?:electric*|power|service|main|circuit) (?:panel|box|meter)|panel",
  "switch(?:es)?|wir(?:e|es|ing)|cords?|junction box|power strip|transformer|fixture|(?:face|cover) ?plate",
);
const IGNITER = matchAny(
  "ignit*|stove*|burners?|range|cooktop|grill|pilot|lighter|fireplace|debate|interest|argument",
);

const GUSH = matchAny(
  "pour(?:s|ed|ing)?|gush*|spew*|rush(?:es|ing)|streaming|cascad*|shooting|blasting|spurting|bursting|erupt*|dumping|spraying (?:out|everywhere|all|from|across)|raining",
);
const WATER_PIPING = matchAny(
  "(?<!gas |exhaust |vent |flue |sewer |propane )(?:pipes?|(?:water|supply) (?:line|main|hose)|water (?:heater|tank)|washer hose|washing machine hose|radiator)",
);
const FIXTURE = matchAny(
  "toilet|(?:bath)?tub|sink|shower|washer|washing machine|dishwasher|sump|water heater",
);
const UNSTOPPABLE = matchAny(
  "(?:cant|wont|couldnt|unable to|not able to|how to|no way to|doesnt|not) ~3 (?:stop(?:ping)?|shut*|turn ~3 off)|keeps? (?:coming|rising|spreading)",
);
const HARMLESS_WATER = matchAny(
  "lawn|grass|gutters?|downspouts?|flower ?beds?|garden|sidewalk|walkway|planters?|irrigation|sprinkler head|pool|puddles?|(?:when|whenever|after|every time) it rains",
);

const SEWAGE = matchAny("sewage|waste ?water|black ?water|effluent|aguas negras");
const EXCREMENT = matchAny(
  "(?<!dog |cat |bird |pet |mouse |rat |pigeon |animal |goose |duck )(?:poop?|feces|fecal|excrement|shit|crap|turds?|waste|toilet paper|toilet water|sludge)",
);
const BACKFLOW = matchAny(
  "back(?:s|ed|ing)? ?(?:up|flow*)|(?:com(?:e|es|ing)|came) (?:back )?(?:up|out|through|into|from)|bubbl*|rising|overflow*|spill*|spew*|seep*|ooz*|gurgl* up|pouring|flood*|all over|everywhere|filling",
);
const DRAIN = matchAny(
  "drains?|toilets?|(?:bath)?tub|shower|sinks?|clean ?out|pipes?|sewer|flush*|bathroom",
);

const ELEVATOR = matchAny("elevators?|(?:the|a|in) lift|ascensor");
const PERSON = matchAny(
  "i|im|me|we|us|he|she|hes|shes|they|theyre|some(?:one|body)s?|person|people|man|woman|lady|guy|child|children|kids?|baby|boy|girl",
  "neighbou?rs?|residents?|tenants?|guests?|passengers?|visitors?|driver|movers?|mom|mother|dad|father|wife|husband|son|daughter|grand*|family|friend|roommate|partner|couple|sister|brother",
);
const IMMOBILE = matchAny(
  "stuck|stopped|stall*|jammed|died|dead|froze*|broke*|(?:wont|not|isnt|doesnt|hasnt|cant|arent|dont) (?:mov|open|budg|go)*|between|power|shut",
);

const STRUCTURE = matchAny(
  "ceilings?|roofs?|walls?|floors?|flooring|balcon(?:y|ies)|decks?|porch|stair(?:s|case|way|well)?|steps|landing|carport|chimney|foundation",
  "beams?|joists?|columns?|pillars?|supports?|support posts?|building|garage|facade|overhang|awning|canopy|walkway|structure|fire_escape",
);
/** Lets "the ceiling in the back bedroom fell" match, and keeps "the shelf on the wall fell" from matching. */
const STRUCTURE_AS_SUBJECT = `(?<!(?:on|off|from|to|in|into|against|by|near|onto|under|above|over|at|behind) (?:the|my|our) (?:\\w+ )?)${STRUCTURE}(?: (?:in|of|on|over|above|at|by|near|outside|under|behind|to|between) ~3 \\w+)?${AUXILIARIES}`;
const COLLAPSE = matchAny(
  "collaps*|cav(?:e|ed|es|ing)|(?:gave|give|gives|giving|given) (?:way|out|in)|buckl*|toppl*|crash*",
  "fell|fall(?:s|en|ing)?(?! apart)|(?:came|come|comes|coming) (?:crashing )?down",
);
const OVERHEAD_STRUCTURE = matchAny(
  "ceilings?|roofs?|balcon(?:y|ies)|decks?|beams?|joists?|columns?|pillars?|carport|chimney|stair(?:s|case)|retaining wall|porch|fire_escape",
);

/** A hazard is detected if any one of its rules matches the output of `extractAssertions`. */
// prettier-ignore
export const HAZARD_RULES: Record<Hazard, HazardRule[]> = {
  gas_leak: [
    { when: `${SMELL} (?:\\w+ )?(?:of |like |a )?(?:natural )?(?:gas|propane)` },
    { when: matchNear(GAS, SMELL, 6) },
    { when: matchNear(GAS, "leak*|escap*|hiss*|seep*|spew*|fuga", 4) },
    { when: `${GAS}${AUXILIARIES} (?:com(?:es|ing) (?:out|from|in)|pouring|blowing|flowing|filling|building up|everywhere|in the air)` },
    { when: "(?:full of|fill* (?:up )?with) (?:gas|propane)|gassy|left the gas (?:on|running)|hear* ~1 gas" },
    { when: `gas ${GAS_APPLIANCE} ~2 (?:leak*|hiss*)`, unless: "water|drip*|puddle" },
    { when: matchNear(GAS_PIPING, `${BREAKAGE}|hit|struck|nicked|damaged|bubbl*|whistl*`, 5), unless: "cover|box|door|glass|handle|paint" },
    { when: [GAS_PIPING, "hiss*|leak*|whistl*"], unless: "water|drip*" },
    { when: matchNear(GAS, "(?:wont|cant|doesnt|not) (?:turn|shut) ~2 off|stuck (?:on|open)", 2) },
    { when: matchNear("gas (?:leak )?(?:detector|alarm|sensor|monitor)", `${ALARM_SOUNDING}|beeping`, 4), unless: LOW_BATTERY },
    { when: "(?:rott(?:en|ing)|bad|spoiled|old) (?:eggs?|cabbage)|eggy|sulfur*", unless: `(?<!hot )water (?:\\w+ )?(?:${SMELL}|tastes?|has)|hot water (?!heater|tank)\\w+|(?:in|from) the (?:tap |hot )?water(?! heater| tank)|fridge|refrigerator|threw|thrown|trash|garbage` },
    { when: `${SMELL} (?:of|like) eggs?|eggs? ${SMELL}`, unless: "water(?! heater)|fridge|refrigerator|trash|garbage" },
    { when: ["hiss*", "stove|range|oven|meter|furnace|fireplace|dryer", `${SMELL}|pipe|line|behind|valve`], unless: "water|steam|radiator" },
  ],

  carbon_monoxide: [
    { when: matchNear(CO, `${ALARM_SOUNDING}|beep*|flashing red|loud`, 8), unless: LOW_BATTERY },
    { when: [CO, "still (?:going|sounding|beeping|alarming)|blaring|screaming|(?:four|4) ~1 (?:beeps|times)|continuous*|evacuat*|(?:is|are) going off"], unless: "chirp*|end of life" },
    { when: [CO, CO_SYMPTOM], unless: "chirp*" },
    { when: matchNear(CO, "leak*|poison*|levels?|ppm|\\d+ppm|read(?:s|ing)s?|detected|exposure|warning|danger*|high|elevated|build ?up", 4), unless: `${LOW_BATTERY}|zero|0|normal` },
    { when: `(?:is|theres|have|has|be|of|suspect|its|smell*|with|detect(?:s|ing)) (?:carbon )?monoxide(?! (?:and|or|alarm|detect|monitor|sensor|test|inspect|device|unit)*)`, unless: LOW_BATTERY },
    { when: [CO_SYMPTOM, COMBUSTION_SOURCE], unless: "noise|noisy|loud|rattl*|bang*|sick of|confused (?:about|by)|paint|fan" },
    { when: [CO_SYMPTOM, "better (?:when|once|after) ~3 (?:outside|leave|out)|(?:everyone|everybody|all of us|we all|were all|are all|whole family|both of us) ~4 (?:dizzy|light ?headed|woozy|drowsy)"], unless: "paint|mold|noise" },
    { when: matchNear("flue|(?:furnace|boiler|heater) (?:exhaust|vent)|exhaust (?:pipe|vent)", `${BREAKAGE}|disconnected|detached|fell (?:off|down)|blocked`, 3), unless: "dryer|fan|bath*|kitchen|cover|damper|handle|filter" },
    { when: "back ?draft*|exhaust(?! fan| vent| hood) ~6 (?:filling|(?:venting|coming|leaking|blowing|seeping|backing up|getting) (?:back )?(?:in|into|inside))" },
  ],

  fire_or_smoke: [
    { when: "(?:on|caught|catching|catches|cought) fire|ablaze|blaze|up in flames|in flames|smoldering|smouldering|explo(?:sion|ded)|incendio|fuego", unless: "bulb|(?:pipe|hose|tank|bottle|can) ~1 exploded" },
    { when: "fire", unless: "fireplace|fire_pit|fire_place|pilot|burners?|furnace|grill" },
    { when: "(?:theres|is|was|have|see|started) an? (?:\\w+ )?fire(?! in the fire)|(?:grease|electrical|kitchen|oven|stove|dryer|dumpster|trash|grill) fire" },
    { when: "flames?", unless: "pilot|burners?|stove*|cooktop|fireplace|fire_pit|grill|low|yellow|orange|blue|weak|sensor|goes out|going out" },
    { when: "flames? ~2 (?:shoot*|shot|roll*|leap*|spread*|com(?:e|es|ing) (?:out|from|through)|behind|everywhere)|(?:shooting|see|saw|into) flames" },
    { when: "smoke|smoky|smoking|smokes|smoked|humo", unless: `${TOBACCO}|${PERSON_SMOKING}|${COOKING}|fireplace|chimney|sign|complain*|every (?:night|day|evening)` },
    { when: "(?:black|thick|heavy|gr[ae]y|white|dark|lots of|lot of) smoke|(?:fill*|full) (?:up )?(?:with|of) smoke|smoke ~2 (?:pouring|billowing|filling|everywhere)", unless: `${TOBACCO}|${PERSON_SMOKING}` },
    { when: matchNear(`${ELECTRICAL}|dryer|furnace|heater|motor|dishwasher|microwave|oven`, "smoke ~1 coming|(?:is|started|starts|began|keeps) smoking", 4), unless: `${TOBACCO}|${PERSON_SMOKING}` },
    { when: matchNear(SMELL, "burn(?:ing|t|ed)?|charred|scorch*|singed|melting|acrid", 5), unless: `${COOKING}|${TOBACCO}|eyes|nose|throat` },
    { when: `burn(?:ing|t|ed) ${COMBUSTIBLE}|electrical ${SMELL}|${SMELL} (?:like |of )?(?:hot|melt*) ${COMBUSTIBLE}` },
    { when: "(?:is|are|somethings?|its|started) burning(?! (?:my|me|us|our|through))", unless: `${COOKING}|${TOBACCO}|eyes|lawn|grass|pilot|flame|lights?|bulbs?|sun|leaves|water|apartment is|up in here` },
    { when: `(?:fire_alarm|smoke_alarm|smoke_detector)s? ~5 (?:(?:is|are|all) ~1 (?:going off|sounding|blaring|ringing))|(?:fire_alarm|smoke_alarm|smoke_detector)s? (?:going off|sounding|blaring)`, unless: `${LOW_BATTERY}|${COOKING}|_denied|reason|random*|false|when*|every|shower|steam|again|sensitive|drill|malfunction*|itself|own` },
  ],

  electrical_arcing: [
    { when: "spark(?:s|ed|ing|y)?|chispas", unless: IGNITER },
    { when: matchNear("spark(?:s|ed|ing)?", ELECTRICAL, 6), unless: "ignit*" },
    { when: "sparks ~2 (?:fly*|flew|shoot*|shot|behind|from the back)|(?:shoot*|shot|throw*|threw|spit*) (?:out )?sparks|arcing|arced|arcs|arc flash|arking" },
    { when: matchNear(ELECTRICAL, "crackl*|sizzl*|fizz*|popping|hissing|zap*|arching|glow(?:s|ing) (?:red|orange)|(?:are|is) glowing|short(?:ing|ed)|frying|fried", 6), unless: "breakers? ~2 popping|popping ~2 breakers?|popping (?:out|off)|phone|intercom|speaker" },
    { when: matchNear(ELECTRICAL, "melt*|scorch*|charred|blackened|burn_marks?|burn(?:t|ed)|(?:turned|went|is|its|now) black|black marks?|soot", 7), unless: "bulb|snow|ice|freezer" },
    { when: `${ELECTRICAL}(?: (?:in|by|near|behind|for|on|next to|under) ~2 \\w+| box| cover)?(?: \\w+ing)?${AUXILIARIES}(?: gets?| getting| got)?(?: very| really| super| too| so| extremely)? (?:hot|burning_hot|overheat*)(?! water| tub)` },
    { when: matchNear("outlets?|sockets?|receptacles?|breakers?|fuse box|(?:electric*|main) (?:panel|box)", "buzz*|(?:loud*) hum*|hum* loud*", 5), unless: "fridge|refrigerator|intercom|doorbell|disposal|faint*|slight*|fluorescent" },
    { when: [`${ELECTRICAL}|plugg*`, "(?:blue|bright|white|big|a|little) flash(?:es)?|flashed|loud (?:pop|bang|snap)"], unless: "flashed (?:red|green)|error" },
    { when: "electrocut*|(?:electric*|got an?|gets? an?|getting an?|gave \\w+ an?|gives \\w+ an?|felt an?) (?:\\w+ )?(?:shock|zap|jolt)|(?:got|get|gets|getting|been) (?:shocked|zapped)|(?:shock|zap)(?:s|ed|ped|ing|ping) (?:me|us|my|him|her|you|people)", unless: "static|pool|bill|price" },
    { when: matchNear("(?:was|were) shocked|tingl*", `${ELECTRICAL}|touch*`, 6), unless: "static|shocked (?:to|that|at|how)" },
    { when: `live (?:\\w+ )?(?:wires?|wiring|cables?)|wires? (?:is|are) live|${matchNear("(?:power|electric*) (?:lines?|wires?|cables?)", "down|downed|fell|fallen|snapped|on the ground|lying", 3)}` },
    { when: "water ~4 (?:into|onto|in|through|from|out of|inside|on) ~2 (?:outlets?|sockets?|breaker|fuse box|electric* (?:panel|box))" },
  ],

  flooding: [
    { when: "flood(?:s|ed|ing)?|inunda*", unless: `${HARMLESS_WATER}|flood(?:ing)? (?:was|has been)` },
    { when: matchNear("flood(?:s|ed|ing)?", "apartment|unit|house|home|basement|garage|lobby|hall*|kitchen|\\w+room|room|inside|floor|building", 3), unless: "(?:when|whenever|every time) it rains" },
    { when: matchNear("water", GUSH, 4), unless: `${HARMLESS_WATER}|pour(?:s|ed|ing)? (?:\\w+ )?water (?:in|into|down) the (?:drain|sink)|shower ?head|sideways|when (?:its|it is) raining|sound` },
    { when: `(?:${GUSH}) (?:\\w+ )?(?:through|from|out of|down) ~2 (?:ceiling|walls?|light)|(?:ceiling|pipe|toilet|${FIXTURE}|hose|valve|faucet|leak)${AUXILIARIES} (?:pouring|gushing|spewing|spraying (?:everywhere|all over))`, unless: "air|ants|bugs|smoke|roaches|termites|bees|light (?:is )?pour*|dust|shower ?head" },
    { when: matchNear(WATER_PIPING, "burst*|bust(?:ed)?|ruptur*|exploded|blew|blown|split|let go|gave out", 3), unless: "fuse|breaker|pilot|element" },
    { when: matchNear("pipes?|water (?:main|line)", "broke|broken|break|snapped", 1), unless: `${HARMLESS_WATER}|gas|vent|exhaust|drip*|cover|insulation|bracket|drain|fridge|ice` },
    { when: [`${BREAKAGE}|leak*|overflow*|running`, `water ~3 (?:everywhere|all over)|spraying (?:everywhere|all over|water)`], unless: `${HARMLESS_WATER}|shower ?head|sprinklers?|counter|aerator` },
    { when: "water (?:is |was )?(?:just )?(?:everywhere|all over (?:the|my|our) (?:\\w+ )?(?:floors?|place|apartment|unit|house|kitchen|\\w+room|hall*|basement|carpet))", unless: "shower (?:head|door|curtain)|when (?:i|we|you)" },
    { when: "(?:inch|inches|foot|feet) (?:deep )?(?:of|in) (?:standing )?water|standing water|(?:standing|wading|walking) (?:in|through) water|water ~3 (?:inch|inches) deep", unless: `${HARMLESS_WATER}|(?:in|inside|at) (?:the|my) (?:bottom|${FIXTURE}|drum|basin|fridge|pan|tray|parking|yard|driveway)|wont drain|not draining|roof|mosquito*|balcony|patio` },
    { when: "(?:ankle|knee|shin) (?:deep|high)|up to (?:my|our|the) (?:ankles?|knees?)|under ?water|submerged|waterfall|geyser|(?:like|is|into) a (?:lake|river|pond|swimming pool)|raining (?:in|inside|indoors)", unless: "lawn|grass|weeds|snow|leaves|trash|pool (?:light|waterfall)|pool|parking|faucet|fountain|feature" },
    { when: "(?:basement|garage|room|\\w+room|kitchen|apartment|unit|floor|lobby|hall*|closet|crawl ?space) ~3 (?:fill*|full|covered) (?:up )?(?:with|of|in) water|water (?:level )?(?:is |keeps )?(?:rising|spreading)", unless: "bowl|sink|tub|bill" },
    { when: `${FIXTURE} ~4 (?:overflow(?:s|ed|ing)|running over|spilling over)|overflowing (?:toilet|(?:bath)?tub|sink)`, unless: "almost|nearly|close to|about to|trash|yesterday|sometimes" },
    { when: "water ~2 (?:com(?:es|ing)|running|flowing|leaking) (?:in |down |out )?(?:through|from|of|down) (?:the|my|our) (?:\\w+ ){0,2}(?:ceiling|ceiling_light|light|walls?)", unless: "little|slow*|small|slight*|drip*|bit|when it rains|condensation|occasional*" },
    { when: ["water|leak*", UNSTOPPABLE, "floor|ceiling|everywhere|carpet|spray*|valve|wall"], unless: "drip*|slow*|small|little|toilet ~3 running" },
    { when: "(?:major|huge|massive|severe|heavy|serious|giant|uncontroll*) (?:water )?leak*|leaking (?:badly|heavily|everywhere|like crazy|all over)|(?:gallons|tons|buckets|lots|(?:huge|large|massive) amounts?|so much) of water|so much water", unless: `${HARMLESS_WATER}|gas|air|wast*|us(?:e|es|ing)|bill|draft` },
    { when: ["buckets?|towels|pots", "every (?:\\w+ )?minutes|cant keep up|(?:out of|all (?:my|our|the)) (?:buckets|towels)|fill* (?:up )?(?:fast|quickly)", "water|leak*|ceiling"] },
    { when: `(?:fire_)?sprinklers? ~4 (?:went off|going off|burst|activated|spraying|discharg*|broke)`, unless: `${HARMLESS_WATER}|yard|outside|cars?|timer|schedule|night|morning|am|street|patio|window|fence|courtyard` },
  ],

  sewage_backup: [
    { when: SEWAGE, unless: SMELL },
    { when: `raw sewage|${SEWAGE}${AUXILIARIES} (?:${BACKFLOW}|leak*|on the floor|in (?:the|my|our) (?:tub|bathtub|shower|sink|basement))`, unless: `${SMELL} (?:of|like) sewage${AUXILIARIES} com*` },
    { when: `(?:sewer|septic|main (?:line|drain))(?! ${SMELL})(?: \\w+)?${AUXILIARIES} (?:${BACKFLOW}|broke*|burst|leak*|ruptur*)|sewer water|back ?up (?:of|from|in) the sewer`, unless: `${SMELL} (?:of|like) (?:a |the )?sewer${AUXILIARIES} com*` },
    { when: [matchNear(EXCREMENT, BACKFLOW, 7), DRAIN], unless: "(?:dog|cat|bird|pet|mouse|rat|pigeon|food|yard) (?:poop|waste|feces|droppings)|waste (?:of|bin|basket)|holder|trash" },
    { when: "human (?:waste|feces|excrement) ~3 (?:seep*|com*|leak*|float*|back*)|(?:feces|fecal|poop|turds?) ~3 (?:in|into) (?:the|my|our) (?:(?:bath)?tub|shower|sink)", unless: "dog|cat|mouse|rat|bird" },
    { when: [matchNear("(?:brown|black|dark|dirty|foul|filthy|murky|nasty|smelly|stink*|gr[ae]y|disgusting) (?:\\w+ )?(?:water|liquid|stuff|gunk|muck|sludge)", BACKFLOW, 6), DRAIN], unless: "taps?|faucets?|shower ?head|dishwasher|disposal|hot water|rust*" },
    { when: "(?:all|every|both) ~3 (?:drains?|toilets?) ~4 (?:back(?:ed|ing) up|overflowing)|toilet ~3 back(?:s|ed|ing) up (?:in|into|through|onto|all over)|flush* ~5 (?:com(?:es|ing)|came|backs?) up (?:in|into|through)" },
  ],

  elevator_entrapment: [
    { when: `(?:trapped|stranded|caught|locked|stuck|atrapad*) (?:\\w+ ){0,2}?(?:in|inside|on|en) ~4 ${ELEVATOR}`, unless: "(?:keys?|gum|card|cart|something|object|trash|paper|ball|bird|package|bag|sticker|coin|rock|mat|flyer|ring|phone) ~3 (?:stuck|caught|trapped)|stuck (?:in|on) ~2 elevator (?:floor|door|wall|track)s?" },
    { when: [ELEVATOR, "trapped|entrap*"], unless: "bird|smell|odor|water|trash|afraid|scared|worried" },
    { when: [ELEVATOR, `${PERSON}${AUXILIARIES} (?:stuck|stranded|locked in)|(?:cant|cannot|unable to|couldnt) get (?:out|off)|(?:let|get) (?:me|us|them|him|her) out`], unless: "(?:stuck|stranded) (?:upstairs|downstairs|at home|in (?:my|her|his|our|their)|on (?:the|my|her) \\w+ floor|taking|using|with|carrying|waiting)|out of (?:my|the|her|his) (?:apartment|unit|building)" },
    { when: [ELEVATOR, IMMOBILE, `${PERSON}${AUXILIARIES} (?:inside|in (?:it|there|here)|(?:in|on) (?:the |an? )?(?:\\w+ )?elevator|on board)|with ~3 (?:inside|in it|in there|on board)|were (?:still )?(?:inside|in (?:it|here|the elevator))`], unless: "_denied|empty|(?:when|while) (?:i|im|we)|(?:i|we) was|fan|light|button" },
    { when: [ELEVATOR, "(?:yell|scream|shout|call|cry|cri|ask)* (?:out )?for help|(?:yell|scream|shout|cry|pound|bang|knock)* (?:\\w+ ){0,4}(?:from )?(?:inside|in there|from the elevator)|some(?:one|body)s? (?:is )?in there"], unless: "kids ~2 play*|noise|sound|rattl*|party" },
    { when: `${PERSON}${AUXILIARIES} (?:stuck|trapped|stranded) between ~5 floors?|were (?:stuck|trapped) between` },
  ],

  structural_collapse: [
    { when: `${STRUCTURE_AS_SUBJECT} ${COLLAPSE}`, unless: "(?:paint|paper|wallpaper|flakes?|dust|popcorn|texture|caulk|leaves|snow|ice|shingles?|laminate|vinyl) ~4 (?:fall*|fell|com* down|buckl*)|(?:floor|flooring) ~5 buckl*|(?:i|she|he|someone|mother|mom) ~2 fell" },
    { when: `(?:collapsed|collapsing|caved in|caving|fallen) ${STRUCTURE}|${STRUCTURE} (?:collapse|cave in)|collapse of|sink ?hole|landslide|mudslide|structural (?:failure|collapse)|derrumb*` },
    { when: [`(?:chunks?|pieces?|sections?|parts?|slabs?|half|portion|corner|most|all) (?:of )?~3 (?:${STRUCTURE}|concrete|plaster|drywall|sheetrock|masonry|stucco)`, COLLAPSE], unless: "small|tiny|little|paint|trim|molding|tile|shelf" },
    { when: `(?:concrete|bricks?|masonry|stones|debris|rubble)${AUXILIARIES} (?:falling|fell|coming down|dropping|crash*|breaking off)`, unless: "small|tiny|little|planter|tree" },
    { when: `${OVERHEAD_STRUCTURE}(?: (?:in|of|on|over|above|under) ~2 \\w+)?${AUXILIARIES} (?:sagging|bulging|bowing|tilting|leaning|sinking|swaying|drooping|dropped|ballooning|separat*|detach*|(?:pull*|com*|came|break*|broke|tearing) (?:away|off|loose))`, unless: "slight*|little|bit|years|always|small|minor|paint|trim|carpet|tread|cosmetic|rail*|handrail" },
    { when: matchNear("(?:support|load bearing|main|structural|roof|floor) (?:beams?|posts?|columns?|walls?|joists?)|beams?|joists?|truss(?:es)?", "snapped|cracked|split*|broke*|fail(?:ed|ing)|buckl*|giving", 4), unless: "hairline|paint|sensor|garage door|decorative|light|balance" },
    { when: "(?:fell|fallen|went|gone|broke|crashed|came|smashed|falling) (?:right |straight )?through (?:the|my|our|a) (?:\\w+ )?(?:floor|roof|ceiling|deck|stairs?|steps?|porch|wall|balcony)|(?:leg|foot) (?:went|fell|broke) (?:right )?through", unless: "water|rain|smell|noise|mouse|mice|knob|handle|nail|screw|drill|leak" },
    { when: "(?:tree|car|truck|vehicle|van|crane|pole) ~4 (?:fell|fallen|crashed|came down|drove|smashed|slammed|ran|plowed|landed) ~1 (?:on|onto|into|through) (?:the|my|our|a) (?:\\w+ )?(?:roof|building|house|unit|wall|apartment|garage|carport|balcony|home|\\w+room)", unless: "branch*|twigs?|leaves|garage door" },
    { when: ["(?:huge|big|large|giant|massive|wide|deep|major|new) (?:\\w+ )?cracks?|cracks? ~4 (?:opened|appeared)", STRUCTURE, "(?:getting|growing|grown) (?:\\w+ )?(?:wider|bigger|longer)|widening|spreading (?:fast|quickly)|sudden*|overnight|by the (?:hour|minute)|shift*|daylight|groan*|loud"] },
    { when: `(?:${OVERHEAD_STRUCTURE}|building|wall)(?: \\w+){0,6} (?:about to|going to|ready to|could|might|gonna) (?:fall|collapse|cave|give way|come down)`, unless: "shelf|cabinet|mirror|picture|rod|bar|tv|someone|somebody|people|kids?|child|paint" },
  ],
};
