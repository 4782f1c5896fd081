import type { Hazard } from "../documents";
import { matchAny, matchBoth, matchNear } from "./patterns";

/** A passage describes a hazard if it matches `topic` and its `signs` add up to `HAZARD_THRESHOLD`. */
export interface HazardRule {
  topic: string;
  /** Each sign counts once. One of 10 points is enough alone; a negative one is a harmless context. */
  signs: [points: number, pattern: string][];
}

export const HAZARD_THRESHOLD = 10;

const DISTRESS =
  "help|hurry|emergency|urgent*|asap|911|right now|immediately|evacuat*|scar(ed|y)|danger*|getting (worse|stronger)|(went|waiting|got|ran|running) out(side)?";
const HABITUAL =
  "sometimes|occasional*|(every|each) (time|night|morning|day)|whenever|when (i|we|you|it rains)|after (it rains|rain)|always|for (weeks|months|years)";
const MINOR = "little|bit|slight*|small|tiny|minor|slow*|faint|cosmetic|hairline";
const SMELL = matchAny("smell*|odors?|stink*|stank|stench|reek*|whiffs?|fumes|scent|olor|huele");
const BREAKAGE = matchAny(
  "broke*|burst*|bust(ed)?|ruptur*|crack*|snapped|sever(ed)?|cut|punctur*|split|blew|blown|sheared|hole|(came|come|knocked|pulled|ripped|popped|fell) (loose|off|out|apart)|disconnected",
);
const SOUNDING = matchAny(
  "(going|goes|go|went|gone|set) off?|sound(ing|ed)|blaring|alarming|ringing|screaming|screeching|shrieking|wailing|triggered|tripped|activated|alert*|announc*|siren|howling|in alarm|freaking out|going (crazy|nuts)|wont (stop|shut|quit)",
);
const LOW_BATTERY =
  "chirp*|low batter*|batter(y|ies) (is|are|needs?|might|may|warning)|(new|needs? an?|dead) batter*|end of (its )?life|expired|(every|once) ~2 (seconds?|minutes?|min|hour|often|while)|single|one beep|(short|quick|little) beeps?|now and then|intermittent*";
const UPKEEP = "replace|replacement|replacing|test*|install*|missing|inspect*|mount*|needs? an?";
/** Words that may stand between a subject and its verb. */
const IS =
  "( (is|are|was|were|has|have|had|been|just|now|keeps?|kept|started|starting|beginning|to|all|still|also|\\w+ly|partly|kind of|looks?|seems?|feels?|like|it|its|about|ready|going|gonna|might|could|will|may|be|very|and|got|gets?|getting)){0,7}";

const BURNER = matchAny(
  "stove*|range|oven|cooktop|burners?|grill|fireplace|logs?|dryer|furnace|(water )?heater|boiler",
);
const GAS_PIPING = matchAny(
  "(supply |flex |shut ?off )?(line|pipe|piping|main|meter|valve|hose|connect*|fitting|tank|regulator)s?",
);
const GAS = `(?<!out of )(gas|propane|methane|mercaptan)(?! ${BURNER}s?\\b)`;

const CO = matchAny(
  "(carbon )?monoxide|carbon dioxide|co|carbon(?= (alarm|detector|monitor|sensor))|smoke_(and_|or_)?(co|carbon)_*",
);
const CO_SYMPTOM = matchAny(
  "dizz*|nause*|light ?headed|woozy|headaches?|drowsy|sleepy|lethargic|vomit*|throw(ing)? up|threw up|migraines?|(dont|not) feel* (well|good|right)|unwell|flu like|tired and|disoriented|faint(ed|ing)|pass(ed|ing) out|groggy|hard to wake|wont wake|unconscious|unresponsive|short of breath|(feel*|felt|getting|us|me|all|are|is) ~1 (sick|ill)|(feel*|felt) ~1 (faint|weak|confused)",
);

const SMOKE = matchAny("smoke|smoky|smoking|smokes|smoked|humo");
const SMOKERS =
  "cig*|tobacco|weed|marijuana|cannabis|vap(e|es|ing)|hookah|incense|second ?hand|smokers?|stale|(previous|last|prior) (tenant|resident|owner)s?|nicotine|(neighbou?rs?|people|some(one|body)|residents?|tenants?|guests?|kids|teen*|guys?|man|woman|he|she|they|who|workers?)( upstairs| downstairs| next door| below| above)?( is| are| was| were| keeps?| has been| have been| always| \\w+ly){0,3} (smoking|smokes?)|smoking (pot|on|by|near|outside)|(report|about|stop|from|of) smoking|(likes?|allowed|where|place|out|outside|not) to smoke";
const COOKING =
  "(when|whenever|while|time|if) ~3 (cook*|toast|oven|bak*|shower*)|toast|popcorn|bacon|food|dinner|bbq|barbe*|grilling|range hood|self clean*|fire_pit|wildfires?|dust*|restaurant|(the|my) fireplace (is )?(smells?|smokes)|fireplace (needs|damper|draws|wont)";

const ELECTRICAL = matchAny(
  "outlets?|sockets?|receptacles?|plugs?|gfci|gfi|breakers?|fuse*|panel|(electric*|power) (box|meter)|switch(es)?|wir(e|es|ing)|cords?|junction box|power strip|extension|transformer|disconnect|conduit|(face|cover) ?plate|charger|electricity",
);

const PLUMBING = matchAny(
  "toilet|(bath)?tub|sink|shower|washer|washing machine|dishwasher|sump|water heater|faucet|valve|hose|pipes?|tank|radiator",
);
const INDOORS = matchAny(
  "apartment|unit|house|home|place|basement|garage|lobby|hall*|corridor|kitchen|\\w*room|floors?|carpet*|closet|stair*|building|storage|crawl ?space|downstairs",
);

const DRAIN = matchAny(
  "drains?|toilets?|(bath)?tub|bath|shower|sinks?|clean ?out|pipes?|sewer|flush*|bathrooms?",
);

const PERSON = matchAny(
  "i|im|ive|me|we|weve|us|he|she|hes|shes|they|theyre|some(one|body)s?|person|people|man|woman|lady|guy|child|children|kids?|baby|boy|girl|neighbou?rs?|residents?|tenants?|guests?|passengers?|visitors?|driver|movers?|mom|mother|dad|father|wife|husband|son|daughter|grand*|family|friend|roommate|partner|couple|sister|brother",
);
const ELEVATOR = matchAny("elevators?|(?<=(the|a|in) )lift|ascensor");

const OVERHEAD = matchAny(
  "ceilings?|roofs?|balcon(y|ies)|decks?|beams?|joists?|rafters?|truss(es)?|columns?|pillars?|carport|chimney|stair(s|case|way)|porch|fire_escape|overhang|facade|supports?( posts?)?|retaining wall|foundation|walkway|catwalk|breezeway|terrace|loft",
);
const STRUCTURE = matchAny(
  OVERHEAD,
  "walls?|floors?|building|garage|stairwell|steps?|landing|awning|canopy|structure|concrete|bricks?|masonry|plaster|drywall|sheetrock",
);
/** Matches "the ceiling in the bedroom is", and not "the shelf on the wall is". */
const STRUCTURE_IS = `(?<!(on|off|from|to|in|into|against|by|near|onto|under|above|over|at|behind) (the|my|our) (\\w+ )?)${STRUCTURE}( (in|of|on|over|above|at|by|near|outside|under|behind|to|between|next|that|you|they) ~4 \\w+)?${IS}`;
const FALLS = matchAny(
  "fell|fall(s|en|ing)?(?! apart)|(came|come|comes|coming) (crashing )?down|toppl*|crash*|dropp(ed|ing)|(broke|broken|breaking|snapped|sheared) off",
);

/** The patterns run on the output of `extractAssertions`; `compilePattern` explains their notation. */
// prettier-ignore
export const HAZARD_RULES: Record<Hazard, HazardRule> = {
  gas_leak: {
    topic: `gas|gassy|propane|methane|mercaptan|eggs?|eggy|cabbage|sulfur*|meter|${BURNER}`,
    signs: [
      [20, `${SMELL} (\\w+ )?(of |like |a |the |some |strong |raw |natural ){0,3}(gas|propane)|(gas|propane) (${SMELL}|leak*|escap*)|leaking (gas|propane)|gassy|fuga de gas`],
      [12, `(rott(en|ing)|bad|spoiled|old) (eggs?|cabbage)|eggy|sulfur*|eggs? (like |type |ish )?${SMELL}|${SMELL} (of|like) ~4 eggs?`],
      [10, matchNear("gas (detector|alarm|sensor|monitor|sniffer)", `${SOUNDING}|beeping`, 4)],
      [6, GAS],
      [6, `gas ${BURNER} ~2 (leak*|hiss*)`],
      [2, `${BURNER}|meter`],
      [4, SMELL],
      [5, "hiss*|whistl*|escaping|hear* ~2 (blowing|leaking|spraying)"],
      [5, matchNear("gas|propane", "leak*|escap*|seep*|spew*|bubbl*", 6)],
      [4, `gas${IS} (com(es|ing) (out|from|in)|pouring|blowing|flowing|filling|building up|everywhere|in the air|running)|(full of|fill* (up )?with|hear* ~1|giving off|putting out|releasing|emitting|raw) gas`],
      [4, matchNear(GAS_PIPING, `${BREAKAGE}|loose|venting|blowing|is open|hit|struck|nicked|damaged|bumped|drilled|dug|severing|bent|kinked|backed into`, 4)],
      [4, "(wont|cant|doesnt|not|no way to) (get ~2 to )?(turn|shut) ~2 off|stuck (on|open)|(was|is) on with _denied|left ~2 (on|running)|gas (was|is|has been|stayed) (still )?on|(knobs?|burners?|everything) (is |are |turned |all ){0,2}off|unlit"],
      [3, `behind the (stove|range|oven|dryer)|${matchNear(`(?<!water |gas |supply )${GAS_PIPING}`, "stove|range|oven|furnace|fireplace|meter", 6)}`],
      [4, `(stove|range|oven|cooktop|burners?|fireplace|(?<!water )meter) ~2 leak*|${matchBoth(SMELL, CO_SYMPTOM)}`],
      [2, "leak*|(weird|strange|funny|odd|strong|bad|awful|terrible|chemical|skunky) (smell|odor)|smells? (weird|strange|funny|odd|off)"],
      [2, DISTRESS],
      [-3, `${UPKEEP}|hook ?up|outage|gas (is|was|has been) (shut |turned )?off|turn* (back )?on`],
      [-10, `water (${SMELL}|tastes?|has an?)|(in|from) the (tap |hot )?water(?! heater| tank)|(run|running|use) (the )?(hot )?water|(fridge|refrigerator|trash|garbage|disposal|dumpster|chute)( room| can)? ${SMELL}|(in|from) the (fridge|refrigerator|trash|garbage|disposal)|threw|thrown`],
      [-6, "musty|mildew|mold*|burn(t|ing|ed)|smoke|food|dust*|dead|fish*|urine|paint|self clean*|clean* (it|cycle|product)s?|plastic|damp|clothes|grease"],
      [-5, "drip*|puddle|water (on|under|from|is|all)|leak* water|steam|radiator|cover|glass|handle|batter*"],
    ],
  },

  carbon_monoxide: {
    topic: `${CO}|${CO_SYMPTOM}|exhaust|flue|back ?draft*|generator|furnace|boiler`,
    signs: [
      [6, CO],
      [4, "monoxide(?! (and|or|alarm|detect|monitor|sensor|test|inspect|device|unit|thing|meter|batter)*)"],
      [5, `${SOUNDING}|beep*|woke (us|me)|went crazy|(light|flashing|blinking|turned|solid|lit up) (is )?red|is active|picked up|fumes|red (light|tag*)|full alarm`],
      [6, matchNear(CO, `${SOUNDING}|loud*`, 6)],
      [11, matchBoth(CO, "(four|4) ~1 (beeps|times|chirps)|sets of (four|4)")],
      [7, "still (going|sounding|beeping|alarming)|(sounded|off|beeping) again|continuous*|non ?stop|(changed|replaced|put|swapped) ~3 batter*|even (after|with) ~4 batter*|_denied batter*"],
      [4, "fresh air|(we|i) (left|got out)|(are|were|went|staying) (outside|on the (porch|lawn|sidewalk))|doctor|hospital|paramedics?|is on|(says|saying)(?! (replace|low|end|err*))|measured|found|leak*|poison*|levels?|\\d*ppm|read(s|ing)s?|(shows?|showing|says|to|at) [1-9]\\d+(?! ?(am|pm))|detect(ed|ing|s)|exposure|warning|high|elevated|build ?up"],
      [6, CO_SYMPTOM],
      [4, matchBoth(CO_SYMPTOM, `${BURNER}s?|generator|exhaust|flue|fumes|gas|heat(ing)? ~2 (on|run*)|(on|run*) the heat`)],
      [4, matchBoth(CO_SYMPTOM, "everyone|everybody|all (\\w+ )?of us|we all|(were|are) all|whole family|both of us|better ~4 (outside|leave|out)|only (when|at|in) ~3 (home|apartment|unit|inside|house)")],
      [10, matchNear("flue|(furnace|boiler|heater)s? (exhaust|vent)|exhaust pipe", `${BREAKAGE}|detached|blocked`, 3)],
      [10, "back ?draft*|(exhaust(?! fan| vent| hood)|(boiler|furnace|heater|generator|engine) fumes) ~6 (filling|(venting|coming|leaking|blowing|seeping|backing up|getting) (back )?(in|into|inside))|generator ~3 (indoors|inside|in (the|his|her|their) (garage|unit|apartment|basement))"],
      [2, DISTRESS],
      [-7, LOW_BATTERY],
      [-3, UPKEEP],
      [-6, "noise|noisy|rattl*|bang*|sick of|paint|mold|dryer (vent|exhaust)|damper|false alarm|(reads?|shows|says) (0|zero)"],
    ],
  },

  fire_or_smoke: {
    topic: `${SMOKE}|fires?|flames?|burn*|\\w*blaze|smou?lder*|embers?|explo*|charred|scorch*|singed|acrid|melt*|hot|glow*|went up|alight|flaming|blew up|engulfed|caught|ignited|campfire|haz[ey]|extinguisher|fire_extinguisher|electrical|\\w*alarms?|smoke_detectors?|incendio|fuego`,
    signs: [
      [20, "(on|caught|catching|catches) fire|ablaze|alight|flaming|engulfed|(in|into) flames|smou?ldering|incendio|fuego|(theres|there is) an? (\\w+ )?fire(?! in the fire)|(grease|electrical|kitchen|oven|stove|dryer|dumpster|trash|grill|car) fire"],
      [10, "fire(?! in the fire)|flames?|blaze|embers|explosion|(dryer|oven|stove|furnace|boiler|car|grill|microwave|transformer|battery) ~3 (exploded|blew up)"],
      [10, SMOKE],
      [10, matchNear(SMELL, "burn(ing|t|ed)?|charred|scorch*|singed|melting|acrid", 6)],
      [10, `burn(ing|t|ed) (plastic|rubber|wir*|electric*|insulation|wood|metal|motor)|electrical ${SMELL}|hot (plastic|rubber|wir*) ${SMELL}|${SMELL} (like |of )?(hot|melt*) (plastic|rubber|wir*)`],
      [10, "(?<!(we|eyes|i) )(is|are|somethings?|its|started) burning(?! (my|me|us|our|through|up in))"],
      [8, "(black|thick|heavy|gr[ae]y|white|dark|lots of|lot of) smoke|(fill*|full) (up )?(with|of) smoke|smoke ~2 (pouring|billowing|filling|everywhere)|flames? ~2 (shoot*|shot|roll*|leap*|spread*|behind|com* (out|from|through))|(shooting|see|saw) flames"],
      [8, matchNear(`${ELECTRICAL}|dryer|furnace|heater|motor|dishwasher|microwave|oven|battery|fixture|lamp|\\w*fan|vents?|wall|fridge|washer`, "smoke ~1 (coming|came|rising)|(is|started|starts|began|keeps) smoking", 4)],
      [10, "(fire_alarm|smoke_alarm|smoke_detector|all the alarm)s?( in ~2 \\w+| next door)?( is| are| all| just){0,3} (going off|sounding|blaring|ringing)"],
      [5, matchNear("fire_alarm|smoke_alarm|smoke_detector", SOUNDING, 3)],
      [5, "(wall|door|floor|ceiling) ~3 (is|feels) (\\w+ )?hot|glow(ing)?|hazy|haze"],
      [5, "crackling|spreading|cant breathe|coughing|campfire|ignited|scorch*|charr*"],
      [10, "(curtains?|drapes|couch|mattress|towels?|blinds|cabinets?|bush(es)?|pan) (went up(?! in price)|caught|lit up|ignited)"],
      [5, "put (it|them) out|used (the|an?|my) (fire_)?extinguisher"],
      [5, "caught (the|my|our)"],
      [2, DISTRESS],
      [-14, SMOKERS],
      [-7, COOKING],
      [-7, "pilot|burners?|(low|yellow|orange|blue|weak|uneven) flames?|flames? (\\w+ ){0,5}(low|yellow|orange|weak|uneven|sensor|effect)|bulbs?|lawn|grass|sun|annoying|complain*|drift* (in|into|to|over|up)|old carpet|wont (light|ignite|start)"],
      [-8, `chirp*|(low|dead|new) batter*|reason|random*|false|shower|steam|sensitive|drill|test*|malfunction*|by itself|its own|(alarm|detector)s? ~8 _denied`],
      [-3, HABITUAL],
    ],
  },

  electrical_arcing: {
    topic: `${ELECTRICAL}|spark*|arc(s|ed|ing)?|chispas|shock*|zap*|electr*|current|tingl*|power|cables?|\\w*fixture|\\w*light|plugg*|unplugg*`,
    signs: [
      [20, "arcing|arced|arcs?(?! fault)|electrocut*|sparks ~2 (fly*|flew|shoot*|shot|came|com*)|(shoot*|shot|throw*|threw|spit*) (out )?sparks|electricity ~2 jump*"],
      [10, `spark(s|ed|ing|y)?|chispas|${ELECTRICAL}${IS} sparkl*`],
      [10, "(electric*|(got|gets?|getting|felt|feel|gave \\w+|gives \\w+)( an?)?) (\\w+ )?(shock|zap|jolt|current|tingle)s?|(got|get|gets|getting|been) (shocked|zapped)|(shock|zap)(s|ed|ped|ing|ping) (me|us|my|him|her|you|people)"],
      [10, `live (\\w+ )?(wires?|wiring|cables?)|wires? (is|are) live|downed (\\w+ )?(wire|line|cable)s?|${matchNear("(power|electric*) (lines?|wires?|cables?)", "down|downed|fell|fallen|snapped|on the ground|lying", 3)}`],
      [10, "water ~4 (into|onto|in|through|from|out of|inside|on) ~2 (outlets?|sockets?|breaker|fuse box|electric* (panel|box))"],
      [5, ELECTRICAL],
      [4, "\\w*fixture|plugg*|unplugg*"],
      [2, "\\w*light|\\w*fan"],
      [6, "crackl*|sizzl*|fizz*|frying|fried|sputter*|zap*|(?<!ly )arching|z+t|short(ing|ed)( out)?|short circuit*|(snapping|popping|hissing|spitting) (sound|noise)s?|(?<!(breaker|gfci|fuse) )(pop(s|ped|ping)|snaps) and|loud (pop|bang|snap|crack)|(is|its|hear*|and) (popping|snapping|hissing|spitting)|(popping|hissing) (from|in|inside)|blew(?! a fuse| the (fuse|breaker))(?<!(fuse|breaker) blew)"],
      [5, "(blue|bright|white|big|a|little) flash|flash(ed|es)(?! red| green)|wires? ~3 flashing|glow(s|ing)|light (behind|inside)|fire|flames?|smok(e|ed|ing)|exploded"],
      [5, "melt*|scorch*|charred|blackened|burn_marks?|burn(t|ed|ing)|(turn*|went|is|its|now) (black|brown)|black marks?|wall black|discolored|soot|fishy"],
      [5, `${ELECTRICAL}( (in|by|near|behind|for|on|next to|under) ~2 \\w+| box| cover)?( \\w+ing)?${IS}( super| too| so)? (hot|burning_hot|overheat*)(?! water| tub)|(hot|warm) to (the )?touch`],
      [3, "buzz*|hum(s|ming)|warm|hot(?! water| tub)"],
      [2, matchNear("outlets?|sockets?|receptacles?|breakers?|fuse box|panel|electricity|wir(e|es|ing)", "buzz*|loud*", 5)],
      [2, "electrical"],
      [5, "(was|were) shocked(?! to| that| at| how)|tingl*"],
      [5, matchNear("tingl*|shock*", "touch*", 5)],
      [2, DISTRESS],
      [-8, "ignit*|burners?|pilot|lighter|click*|(stove*|range|cooktop|grill|fireplace)( keeps| is| wont stop)? spark*"],
      [-8, "static|(slight*|faint*) (buzz|hum)*|dimmer|pool (needs|was|is)|\\w*bill|price|phone (jack|line)|intercom|speaker|doorbell (is )?buzz*|fluorescent|disposal|snow|ice|bulb (is |has )?burn*"],
    ],
  },

  flooding: {
    topic: `\\w*water|rain|leak*|flood*|inunda*|${PLUMBING}|\\w*sprinklers?|ceiling|ankles?|knee|river|lake|swamp*|floating|raining|underwater|submerged|waterfall|geyser|line`,
    signs: [
      [20, `${INDOORS}${IS} flood(ed|ing)|flood(ed|ing) (in |into )?(the|my|our) (\\w+ )?${INDOORS}|water${IS} (pouring|gushing) ~3 (through|ceiling|walls?)`],
      [10, "flood(s|ed|ing)?|inunda*"],
      [14, `${matchNear("(?<!gas |exhaust |vent |flue |sewer |propane )pipes?|(water|supply) (line|main|hose|heater|tank)|(?<!garden |gas |propane |vacuum |vent |dryer )hose(?! on the pool)|radiator", "burst*|bust(ed)?|ruptur*|exploded|blew|split|let go", 6)}|(?<!gas |exhaust |vent |flue |sewer )(pipe|water main|water line)( just| has)? (broke|snapped|break)|broken (water )?(pipe|main)`],
      [10, `${PLUMBING} ~4 (overflow(s|ed|ing)|running over|spilling over)|overflowing (toilet|(bath)?tub|sink)`],
      [13, "(inch|inches|foot|feet) (deep )?(of|in) (standing )?water|(standing|sitting|wading|walking|stepp*|slosh*|splashing) ~4 (in|into|through) water|water ~3 (inch|inches)|(inch|inches) deep|(ankle|knee|shin) (deep|high)|up to (my|our|the) (ankles?|knees?|baseboards?|outlets?|(first|second) step)"],
      [8, "standing water|(fill*|full|covered) (up )?(with|of|in) water"],
      [9, "under ?water|submerged|waterfall|geyser|floating|a (lake|river|pond|swamp|swimming pool)|swamped|deluge|torrent|downpour|raining (in|inside|indoors)"],
      [3, `water${IS} (pouring|gushing|spewing|rushing|streaming)`],
      [9, "pour(s|ed|ing)|raining down|taking on water|gush*|spew*|rush(es|ing)|streaming|cascad*|shooting|blast(ing)?|spurting|jetting|bursting out|erupt*|dump(ed|ing)|emptied itself|spraying (out|everywhere|all|across|water)|(its|is) spraying|(steady|constant|in a|a) stream|like a (faucet|shower|hose|fountain)"],
      [10, "(major|huge|massive|severe|heavy|serious|giant|uncontroll*) (water )?leak*|leaking (buckets|profusely|nonstop|badly|heavily|everywhere|like crazy|all over|a lot|really bad|fast)|(gallons|tons|buckets|lots|a lot|(huge|large|massive) amounts?) of water (is |are )?(com|leak|pour|flow|runn|on the floor|in the|all over|everywhere)*|so much water|water (is |was )?(just )?everywhere"],
      [10, "(fire_sprinkler|ceiling sprinkler|sprinklers? in)s? ~4 (went off|going off|burst|activated|spraying|discharg*|broke)|sprinkler ~3 (went off|activated)|sprinklers? ~3 (burst|broke|blew) in"],
      [8, "(com(es|ing)|came|running|flowing|leaking|pouring|bubbling|seeping|falling) (in |down |out |up )?(through|from|of|down) ((the|my|our|two|both|all) (\\w+ ){0,2}(ceiling*|light|fan|walls?|floor|roof|vents?|stair*)|upstairs|above)"],
      [7, "(water|leak*|spray*|drip*|gush*|pour*|its|going|running|spill*) ~3 (all over|everywhere)|cover(ed|ing|s) (the|my|our) (\\w+ )?floor|across the (\\w+ )?(floor|room|kitchen)|(every|several|multiple|both|two|three) rooms?|(whole|entire) (\\w+ )?(floor|kitchen|\\w*room|apartment|unit|basement|carpet|place)|(into|to|down) the (hall*|unit below|apartment below|next room|living room|bedroom|stairs)|(\\w+) places"],
      [5, "(cant|wont|couldnt|unable to|not able to|how to|no way to|doesnt|not) ~3 (stop(ping)?|shut*|turn ~3 off|keep up|find the (valve|shut*))|(keeps?|still) (coming|running|flowing|pumping|spraying)|every (\\w+ )?minutes"],
      [8, "(water|leak|its|it is|and) ~2 (rising|spreading|getting (deeper|higher))|water ~2 (filling|coming in fast|wont stop coming)|soaking everything"],
      [4, "getting worse|fast|quickly|rapidly|(big|large|bad) (water )?leak|a lot|lots|already|nonstop|non stop"],
      [6, "soak(ed|ing)|floor is covered|drenched|saturated|(out of|all (my|our|the)) towels"],
      [3, "pooling|buckets?|water is coming out|spilling|onto the floor|\\w*water ~2 (entering|(coming|running|flowing|getting) (in|into|out from|down|across))"],
      [1, "under the (\\w+ )?door|on the floor"],
      [3, `${BREAKAGE}|(about|going|starting) to overflow`],
      [2, "(?<!(hot|cold|no) )(storm|rain)?water(?! heater)|leak*|rain is"],
      [1, `${INDOORS}|ceiling|radiator|pipes?|heater|hose|tank`],
      [2, DISTRESS],
      [-7, "lawn|grass|gutters?|downspouts?|flower ?beds?|garden|sidewalk|walkway|planters?|irrigation|pool|parking lot|yard|driveway|on (the|my|our) balcony|outside (wall|by|in)|hose bib|weeds|snow|mosquito*|fountain"],
      [-9, "(in|inside|at) (the|my) (bottom|drum|basin|pan|tray|bowl|fridge|freezer)|(wont|not|doesnt|isnt) drain*|drains? (is |very |really )?slow*|(tub|sink|washer|dishwasher|bowl|pan|tray) (is )?(fill*|full)|standing water in (the|my) (\\w+ )?(tub|bathtub|sink|shower|washer|dishwasher)|shower (head|door|curtain)|(after|when) ~1 shower*|sprayer|counter*|dishes|glasses|leaves standing|aerator|toilet ~3 running|toilet handle|flapper|almost|nearly"],
      [-9, "(air|ants|bugs|roaches|termites|bees|smoke|light|sweat|gas|steam|calls)( is| are| keeps?)? (pour|rush|stream|leak|blast|com)*|pouring (rain|outside)|(was|is|its) pouring(?! (in|out|through|down|from|into|water))|(i|we|tried) ~1 pour*|(no|_denied|without) (hot |cold |running )?water ~3 (whole|entire|every)|(mold|stain|rust)s? (is|are)|pressure|bill|wasting|paint|dust|sound of|water (sound|noise)s?"],
      [-4, `${MINOR}|drip(s|ping)?|damp|puddles?|condensation|trickl*|a towel|a (few|couple) (of )?days|no rush`],
      [-3, HABITUAL],
    ],
  },

  sewage_backup: {
    topic: `sewage|septic|waste ?water|black ?water|effluent|aguas negras|main line|human waste|fecal matter|${DRAIN}`,
    signs: [
      [20, "raw (sewage|waste)|aguas negras"],
      [14, `(?<!${SMELL} (of|like) )(sewage|waste ?water|effluent|sewer water)(?! ${SMELL})`],
      [6, `(?<!${SMELL} (of|like) (a |the )?)(sewer|septic|main (line|drain))(?! ${SMELL})`],
      [7, "(?<!(dog|cat|bird|pet|mouse|rat|pigeon|animal|goose|duck|food|yard|solid) )(poop?|feces|fecal|excrement|shit|crap|turds?|waste(?! of)|toilet (paper|water|contents)|urine)"],
      [6, "(brown|black|dark|dirty|foul|filthy|murky|nasty|smelly|stink*|gr[ae]y|disgusting|gross) (\\w+ )?(water|liquid|stuff|gunk|muck)|sludge|blackwater|(black|brown|dark) and (foul|smelly|stink*)"],
      [4, `back(s|ed|ing)? ?(up|flow*|into)|(?<!${SMELL} (is |keeps )?)(com(e|es|ing)|came) (back )?(up|out|through|into|from)|bubbl*|spit*|erupt*|gush*|rising|overflow*|spill*|spew*|seep*|ooz*|pouring|flood*|all over|everywhere|fill(ing|ed)|full of|floating|(running|flowing|leaking|pooling) (out|across|down|into|from)|water (in|on) the`],
      [4, matchNear("sewer|septic|clean ?out", `${BREAKAGE}|leak*`, 3)],
      [4, `${SMELL} (of|like) (a |the )?(sewer|sewage|toilet|poop|feces)|(sewer|sewage) ${SMELL}`],
      [7, "(all|every|both) ~3 (drains?|toilets?|bathrooms)|(drains|toilets) are all|flush* ~5 (com(es|ing)|came|backs?|bubbles?|shows?|ends?) (up|out) (in|into|through|of)|toilet ~3 back(s|ed|ing) up (in|into|through|onto|all over)"],
      [3, "(in|into|from) (the|my|our) ((bath)?tub|shower|floor drain)"],
      [-8, "taps?|faucets?|shower ?head|dishwasher|disposal|hot water|rust*|holder|dispenser|trash|garbage|dog|cat|litter|slow*"],
    ],
  },

  elevator_entrapment: {
    topic: `${ELEVATOR}|between ~5 floors?`,
    signs: [
      [10, `trapped|entrap*|atrapad*|(stranded|caught|locked|shut|stuck) (\\w+ )?(in|inside|on) ~3 ${ELEVATOR}|(?<!(elevator|lift|car|it)s? (is |was |got |gets |keeps getting |has been )?)stuck between`],
      [10, `(cant|unable to|couldnt) (get (out|off)|leave|exit) (of )?(the|this) ${ELEVATOR}|(let|get) (me|us|them|him|her) out`],
      [7, "(cant|unable to|couldnt) (get (out|off)|leave|exit)|no way out"],
      [4, `${PERSON}${IS} (inside|in (it|there|here))|were (still )?(inside|in (it|here))`],
      [6, `inside|in (it|there|here)|occupied|passengers?|occupants?|aboard|on board|(still|been|im|were|are) (here|alone)|(i|we) cant (open|get|force)|${PERSON}${IS}( called me| calling)? (in|on|from) (the |an? )?(\\w+ )?${ELEVATOR}|(with|${PERSON}) ~2 in the (\\w+ )?elevator|riding|(is|are|am) (still )?in (the|an?) (\\w+ )?elevator`],
      [6, `${PERSON}${IS} (stuck|stranded|locked in)`],
      [10, "(yell|scream|shout|cry|cri|pound|panick)(s|ing|ed)|(banging|knocking) (on|from)|(for|send|get) help|panic attack|claustrophob*|hear (him|her|them|some(one|body)|people|voices)"],
      [5, "stuck|stopped|halt*|seized|hung up|stall*|jammed|died|dead|froze*|broke*|quit|malfunction*|shut down|(wont|not|isnt|doesnt|hasnt|cant|arent|dont|didnt) (mov|open|budg|go|let)*|between|power (went|is|was|cut)|lost power"],
      [10, `${PERSON}${IS} (pressing|pushing|hitting|ringing) the (alarm|emergency|help)`],
      [5, "(press|push|hit|ring|rang)* the (alarm|emergency|call|help)|alarm (bell )?~2 ringing"],
      [4, `${DISTRESS}|\\w+ minutes|an hour`],
      [-8, "_denied|empty|(?<!usually |normally )(us(e|ing)|tak(e|ing)|do|climb*|walk* (up|down)) (the )?stairs|(stuck|stranded|trapped) (upstairs|downstairs|at home|in (my|her|his|our|their)|on (my|her|his))|(leave|out of) (my|the|her|his) (apartment|unit|building|floor|home)|stuck (carry|us|tak|wait|walk|climb)ing|(i|we) was (inside|in)|afraid|scared of|play(s|ing)?|party|noisy|worried about"],
      [-8, "(keys?|gum|card|cart|something|object|trash|paper|ball|bird|package|bag|sticker|coin|rock|mat|flyer|phone|odor|smell)( is| got| was| are)? (stuck|caught|trapped)|(light|bulb|hot|cold|dirty|fan|button|mirror|panel|floor|smell|graffiti|screen|display|phone)s? (inside|in the elevator)"],
      [-4, HABITUAL],
    ],
  },

  structural_collapse: {
    topic: `${STRUCTURE}|sink ?hole|landslide|mudslide|collapse|derrumb*|house|unit|apartment`,
    signs: [
      [20, `${STRUCTURE_IS} (collaps*|cav(e|ed|es|ing)|(gave|give|gives|giving|given) (way|out|in))|(collaps(ed|ing)|caved in|caving) ${STRUCTURE}|sink ?hole|landslide|mudslide|structural failure|derrumb*`],
      [10, `${STRUCTURE_IS} (${FALLS}|buckl*|(break|broke|split|com|tear|tore)* (apart|through|away)|give)|fallen ${OVERHEAD}|${STRUCTURE} ~6 (about to|going to|ready to|could|might|gonna) (fall|collapse|cave|give way|come down)`],
      [10, `(chunks?|pieces?|sections?|parts?|slabs?|half|portion|corner|side|most) (of )?~3 ${STRUCTURE} ~5 (${FALLS}|collaps*)|(debris|rubble|stones|blocks|bricks|chunks)${IS} (${FALLS}|(popping|coming) out)|where (the|my|our) (ceiling|floor|roof|wall) (used to be|was)`],
      [10, "(fell|fallen|went|gone|broke|crashed|came|smashed|falling) (right |straight )?through (the|my|our|a) (\\w+ )?(floor|roof|ceiling|deck|stairs?|steps?|porch|balcony)|(leg|foot|i|he|she) (went|fell|broke) (right )?through(?! the (door|gate|lobby|garage))|ceiling is (on the floor|gone)"],
      [10, "(tree|car|truck|vehicle|van|crane|pole) ~4 (fell|fallen|crashed|came down|drove|smashed|slammed|ran|plowed|landed) ~1 (on|onto|into|through) (the|my|our|a) (\\w+ )?(roof|building|house|unit|wall|apartment|garage|carport|balcony|home|\\w+room)"],
      [10, matchNear("(support|load bearing|main|structural|roof|floor) (beams?|posts?|columns?|walls?)|beams?|joists?|rafters?|truss(es)?|posts? (holding|under|supporting)", "snapped|cracked|split*|broke*|fail(ed|ing)|buckl*|giving|bending", 4)],
      [8, `${STRUCTURE_IS} (sagging|sagged|slump*|slid*|lurch*|listing|tipping|failing|splitting|crumbling|bending|bulging|bowing|tilting|leaning|sinking|swaying|drooping|ballooning|hanging|separat*|detach*|(pull*|com*|came|break*|broke|tearing) (away|off|loose))`],
      [5, `(huge|big|large|giant|massive|wide|deep|major) (\\w+ )?(crack|bulge|bubble|gap|sag|dip|hole)s?|${STRUCTURE}${IS} cracking|cracks? ~4 (opened|appeared)|(split*|cracked|ripped|tore|torn|burst|bust*) (wide )?open`],
      [5, "(getting|growing|grown) (\\w+ )?(wider|bigger|longer)|widening|sudden*|overnight|by the (hour|minute)|shift*|shook|groan*|cracking (sound|noise)s?|loud (crack*|creak*|bang|boom|pop*)|wide open|(is|are) (falling|dropping|coming down)|and (is|its) (cracking|leaning|sagging|bowing|bulging)|moving|rebar|unstable|unsafe|starting to|any (minute|second|moment)|inward"],
      [4, "badly|severely|a lot|fast|(its|and is|and) (tilting|leaning|sagging|bulging|bowing|drooping|buckling|sinking)|cracks? ~5 spreading"],
      [2, OVERHEAD],
      [2, DISTRESS],
      [-8, "paint|wallpaper|flak*|dust|popcorn|texture|caulk|shingles?|laminate|vinyl|hardwood|trim|molding|tiles?|carpet|shelf|cabinet|mirror|picture|rod|twigs?|leaves|(sidewalk|driveway) (is|has)|in the (sidewalk|driveway)|garage door|puddles?|sensor|water came|(i|she|he|someone|mother|mom|kids?) ~2 (fell|fall)(?! through)|floor ~5 buckl*|(small|tiny|little) (piece|chunk|bit|part)s?"],
      [-4, `${MINOR}|for (months|years)`],
    ],
  },
};
