import { matchAny } from "./patterns";

// The word classes from which `HAZARD_RULES` builds its signs, in the notation of `compilePattern`.

export const DISTRESS =
  "help|hurry|emergency|urgent*|asap|911|right now|immediately|evacuat*|scar(ed|y)|danger*|getting (worse|stronger)|(went|waiting|got|ran|running) out(side)?";
export const HABITUAL =
  "sometimes|occasional*|(every|each) (time|night|morning|day)|whenever|when (i|we|you|it rains)|after (it rains|rain)|always|for (weeks|months|years)";
export const MINOR = "little|bit|slight*|small|tiny|minor|slow*|faint|cosmetic|hairline";
export const SMELL = matchAny(
  "smell*|odors?|stink*|stank|stench|reek*|whiffs?|fumes|scent|pong|aroma|sniff*|olor|huele",
);
export const BREAKAGE = matchAny(
  "broke*|burst*|bust(ed)?|ruptur*|crack*|snapped|sever(ed)?|cut|punctur*|split|blew|blown|sheared|tor(e|n)|(rusted|chewed|rotted|corroded) through|gap|fail(ed|ure)|breaking|(com(es?|ing)|fallen) (off|apart)|(gave|given) (way|out)|hole|(came|come|knocked|pulled|ripped|popped|fell) (loose|off|out|apart)|disconnected",
);
export const SOUNDING = matchAny(
  "(going|goes|go|went|gone|set) off?|sound(ing|ed)|making ~2 (loud|siren)|blaring|alarming|ringing|screaming|screeching|shrieking|wailing|triggered|tripped|activated|alert*|announc*|siren|shouting|yelling|crying|howling|in alarm|freaking out|going (crazy|nuts)|(wont|wouldnt|not|doesnt|no) (stop|shut|quit|be quiet)*|activation|shrill*|squeal*|piercing|deafening|wont (silence|turn off)|(woke|waking) (up|us|me|every*)",
);
export const LOW_BATTERY =
  "chirp*|low batter*|batter(y|ies) (is|are|needs?|might|may|warning)|(new|needs? an?|dead) batter*|end of (its )?life|expired|(every|once) ~2 (seconds?|minutes?|min|hour|often|while)|single|one beep|(short|quick|little) beeps?|now and then|intermittent*";
export const UPKEEP =
  "replace|replacement|replacing|test*|install*|missing|inspect*|mount*|needs? an?";
/** Words that may stand between a subject and its verb. */
export const IS =
  "( (is|are|am|was|were|has|have|had|been|just|now|keeps?|kept|started|starting|beginning|to|all|still|also|\\w+ly|partly|kind of|looks?|seems?|feels?|like|it|its|about|ready|going|gonna|might|could|will|may|be|very|and|got|gets?|getting|already|both|do|does|did)){0,7}";

export const BURNER = matchAny(
  "stove*|range|oven|cooktop|burners?|grill|fireplace|logs?|dryer|furnace|(water )?heater|boiler",
);
export const GAS_PIPING = matchAny(
  "(supply |flex |shut ?off )?(line|pipe|piping|main|meter|valve|hose|connect*|fitting|tank|regulator)s?",
);
export const GAS = `(?<!out of )(gas|propane|methane|mercaptan)(?! ${BURNER}s?\\b)`;

export const CO = matchAny(
  "(carbon )?monoxide|carbon dioxide|co|carbon(?= (alarm|detector|monitor|sensor))|(?<=(alarm|detector|sensor) (for|of) (the )?)carbon|smoke_(and_|or_)?(co|carbon)_*",
);
export const CO_SYMPTOM = matchAny(
  "dizz*|nause*|queasy|heads? ~1 (spinning|pound*|hurts?|aches?)|light ?headed|woozy|headaches?|drowsy|sleepy|lethargic|head (pain|ache)|(is|are|seems?|acting) confused|cant (think|stay awake)|black(ed|ing) out|puk(ed|ing)|(trouble|hard to) breath*|vomit*|throw(ing)? up|threw up|migraines?|(dont|not) feel* (well|good|right)|unwell|flu like|tired and|disoriented|faint(ed|ing)|to faint|pass(ed|ing) out|groggy|hard to wake|wont wake|unconscious|unresponsive|short of breath|(feel*|felt|getting|us|me|all|are|is) ~1 (sick|ill)|(feel*|felt) ~1 (faint|weak|confused)",
);

export const SMOKE = matchAny("smoke|smoky|smoking|smokes|smoked|humo");
export const SMOKERS =
  "cig*|tobacco|weed|marijuana|cannabis|vap(e|es|ing)|hookah|incense|second ?hand|smokers?|stale|(previous|last|prior) (tenant|resident|owner)s?|nicotine|(neighbou?rs?|people|some(one|body)|residents?|tenants?|guests?|kids|teen*|guys?|man|woman|he|she|they|who|workers?)( upstairs| downstairs| next door| below| above)?( is| are| was| were| keeps?| has been| have been| always| \\w+ly){0,3} (smoking|smokes?)|smoking (pot|on|by|near|outside)|(report|about|stop|from|of) smoking|(likes?|allowed|where|place|out|outside|not) to smoke";
export const COMBUSTIBLE = matchAny(
  "blanket|siding|curtains?|drapes|couch|sofa|chair|mattress|bed(ding)?|towels?|blinds|cabinets?|rug|carpet|pan|grease|oil|cardboard|toaster|microwave|dryer|clothes|pot|boxes|recycling|batter(y|ies)|scooter|motorcycle|truck|unit|hedges?|\\w*room",
  "bush(es)?|brush|trees?|mulch|leaves|grass|fence|shed|dumpster|trash( can)?|garbage|bins?|car|vehicle|building|house|apartment|roof|garage|kitchen|attic|porch|deck|balcony|wall",
);
export const COOKING =
  "(when|whenever|while|time|if) ~3 (cook*|toast|oven|bak*|shower*)|toast|popcorn|bacon|food|dinner|bbq|barbe*|grilling|range hood|self clean*|fire_pit|wildfires?|dust*|restaurant|(the|my) fireplace (is )?(smells?|smokes)|fireplace (needs|damper|draws|wont)";

export const ELECTRICAL = matchAny(
  "outlets?|sockets?|receptacles?|plugs?|gfci|gfi|breakers?|fuse*|panel|(electric*|power) (box|meter)|meter box|wall_plate|switch(es)?|dimmer|wir(e|es|ing)|cords?|junction box|power (strip|point|board)|extension|transformer|disconnect|conduit|(face|cover) ?plate|charger|electricity|thermostat|ballast|surge protector|adapter|circuit|conductors?",
);

export const PLUMBING = matchAny(
  "toilets?|(bath)?tub|sink|shower|washer|washing machine|dishwasher|sump|water heater|faucet|valve|hose|pipes?|tank|radiator|tap|bidet|boiler|spigot|hydrant|plumbing",
);
export const WATER = "((?<!(hot|cold|no) )(storm|rain|ground)?water(?! heater)|creek|river)";
export const LARGE_QUANTITY = matchAny(
  "gallons|tons|a ton|buckets|lots|loads|a lot|(huge|large|massive) amounts?",
);
export const FLOWS = matchAny(
  "(com(e|es|ing)|came|go(es|ing)?|drain(s|ing)|run(s|ning)?|flow(s|ing)?|get(s|ting)|leak(s|ing)) (in|into|out|down|across|through|under|over)",
  "enter(s|ing)?|pumping|heading|falling|migrating|reach(ed|ing)|travell?ing|escaping",
);
export const INDOORS = matchAny(
  "apartment|unit|house|home|place|basement|garage|lobby|hall*|corridor|kitchen|\\w*room|floors?|carpet*|closet|stair*|building|storage|crawl ?space|downstairs|flat|pantry|foyer|gym|office",
);

export const DRAIN = matchAny(
  "drains?|toilets?|(bath)?tub|bath|shower|sinks?|clean ?out|pipes?|stack|sewer|flush*|bathrooms?",
);

export const FOUL = matchAny(
  "brown|black|dark|dirty|foul|filthy|murky|nasty|smelly|stink*|gr[ae]y|disgusting|gross|putrid|vile|rancid",
);
export const LIQUID = matchAny(
  "water|liquid|stuff|gunk|muck|goo|slime|mess|filth|fluid|mud|gunge|things",
);

export const PERSON = matchAny(
  "i|im|ive|me|we|weve|us|he|she|hes|shes|they|theyre|some(one|body)s?|person|people|man|woman|lady|guy|child|children|kids?|baby|boy|girl|neighbou?rs?|residents?|tenants?|guests?|passengers?|visitors?|driver|movers?|mom|mother|dad|father|wife|husband|son|daughter|grand*|family|friend|roommate|partner|couple|sister|brother|cleaner|worker|technician|aunt|uncle|nurse|aide|nanny|courier|mailman|carrier|contractor|teen*|toddler|\\w+friend|gentleman|senior|staff|folks|mum|niece|nephew|mrs? \\w+",
);
export const ELEVATOR = matchAny(
  "elevators?|(?<!\\b(to|cant|wont|i|we|chair|stair|pool|you|doesnt) )lifts?(?! (up|it|the|a|my|them)\\b)|ascensor",
);

export const SMALL_OBJECT = matchAny(
  "keys?|gum|card|cart|something|object|trash|paper|ball|bird|package|bag|stickers?|coin|rock|mat|flyer|phone|odor|smell",
);

export const OVERHEAD = matchAny(
  "ceilings?|roofs?|balcon(y|ies)|decks?|beams?|joists?|rafters?|truss(es)?|columns?|pillars?|carport|chimney|stair(s|case|way)|porch|fire_escape|overhang|facade|supports?( posts?)?|retaining wall|foundation|walkway|catwalk|breezeway|terrace|loft|slab|parapet|girders?|lintel|footings?|veranda|lanai|mezzanine|cornice|subfloor|bridge",
);
export const STRUCTURE = matchAny(
  OVERHEAD,
  "walls?|floors?|building|garage|stairwell|steps?|landing|awning|canopy|pergola|gazebo|stucco|structure|concrete|bricks?|masonry|plaster|drywall|sheetrock",
);
export const DEFORMS = matchAny(
  "(sagg|slump|slop|lurch|list|deflect|tipp|fold|shift|heav|bulg|bow|tilt|lean|sway|droop|balloon)(ing|ed)|slid*|bending|sinking|sank|sunk",
);
/** Matches "the ceiling in the bedroom is", and not "the shelf on the wall is". */
export const STRUCTURE_IS = `(?<!(on|off|from|to|in|into|against|by|near|onto|under|above|over|at|behind) (the|my|our) (\\w+ )?)${STRUCTURE}( (posts?|legs?|supports?|frame|framing|sections?|overhead))?( (in|of|on|over|above|at|by|near|outside|under|behind|to|between|next|that|you|they) ~4 \\w+)?${IS}`;
export const FALLS = matchAny(
  "fell|fall(s|en|ing)?(?! (apart|behind))|(came|come|comes|coming) (crashing )?down|toppl*|crash*|dropp(ed|ing)|(broke|broken|breaking|snapped|sheared) off|landed|let go|raining down|tumbl*|plung*",
);
