import type { Category, Trade, Urgency } from "@commonkeep/domain/common/trades";
import { DEFAULT_TRADE_BY_CATEGORY } from "@commonkeep/domain/diagnosis/diagnosisState";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import type { DiagnosisModel } from "@commonkeep/functions/services/diagnosisModel";

/** `{room}` in a title stands for the room, if one is named. The trade defaults to the category's. */
type KeywordRule = [
  patterns: RegExp[],
  title: string,
  category: Category,
  urgency: Urgency,
  likelyCause: string,
  trade?: Trade,
];

const ROOM =
  /kitchen|bathroom|bedroom|living room|hallway|laundry|lobby|clubhouse|stairwell|garage/;
const LEAK = /leak|drip|puddl|wet\b|seep/;
const CLOG = /clog|slow|block|back(s|ed|ing)? up|not drain|won.t drain/;

/** The first rule whose patterns all match wins. */
// prettier-ignore
const KEYWORD_RULES: KeywordRule[] = [
  [[/\bgas\b|rotten egg/, /smell|leak|odor|hiss/], "Gas smell", "plumbing", "emergency", "Loose connector or valve on a gas line"],
  [[/sewage|sewer/], "Sewer backup", "plumbing", "emergency", "Blockage in the main sewer line"],
  [[/burst|pouring|gushing|flood(ed|ing)/], "{room} flooding", "plumbing", "emergency", "Burst supply line or failed fitting"],
  [[/spark|scorch/], "Outlet sparking", "electrical", "emergency", "Loose terminal arcing behind the faceplate"],
  [[/(smoke|monoxide|\bco) (alarm|detector)/], "Alarm needs attention", "safety", "normal", "Low battery, or an alarm at the end of its life"],
  [[/elevator/], "Elevator fault", "elevator", "high", "Door sensor out of alignment"],
  [[/dishwasher/], "Dishwasher not working right", "appliance", "normal", "Clogged filter or worn drain pump"],
  [[/disposal/], "Garbage disposal jammed", "plumbing", "normal", "Debris wedged against the impeller"],
  [[/fridge|refrigerator|freezer/, LEAK], "Water under the refrigerator", "appliance", "high", "Blocked defrost drain spilling onto the floor"],
  [[/fridge|refrigerator|freezer/], "Refrigerator not cooling", "appliance", "high", "Iced-over evaporator or failed fan"],
  [[/\boven|stove|burner|cooktop/], "Stove not heating", "appliance", "normal", "Failed igniter or heating element"],
  [[/dryer/], "Dryer not drying", "appliance", "normal", "Blocked vent or blown thermal fuse"],
  [[/washing machine|washer/], "Washing machine fault", "appliance", "normal", "Blocked drain pump or worn hose"],
  [[/water heater/, LEAK], "Water heater leak", "plumbing", "high", "Corroded tank or weeping relief valve"],
  [[/water heater|hot water/], "No hot water", "plumbing", "high", "Failed heating element or pilot in the water heater"],
  [[/toilet/, /\brun|refill/], "Running toilet", "plumbing", "normal", "Worn flapper that no longer seals the tank"],
  [[/toilet/, LEAK], "Toilet leak", "plumbing", "high", "Failed wax ring or loose supply line"],
  [[/toilet/], "Toilet not flushing", "plumbing", "high", "Blockage in the trap or a broken flush lever"],
  [[/roof|shingle/], "Roof damage", "roofing", "high", "Lifted flashing or missing shingles"],
  [[/gutter|downspout/], "Gutter overflowing", "roofing", "normal", "Leaves blocking the downspout"],
  [[/ceiling/, /stain|spot|patch|ring/], "Ceiling stain", "plumbing", "normal", "Slow leak from a pipe or tub seal above"],
  [[/sprinkler|irrigation/], "Broken sprinkler", "grounds", "normal", "Cracked head or stuck zone valve"],
  [[/faucet|\btap\b|spigot|hose bib/, LEAK], "{room} faucet dripping", "plumbing", "normal", "Worn cartridge inside the faucet"],
  [[/sink/, LEAK], "{room} sink leak", "plumbing", "high", "Worn washer at the drain trap, leaking only while the sink drains"],
  [[/shower|\b(bath)?tub\b/, CLOG], "Slow shower drain", "plumbing", "normal", "Hair and soap built up in the drain"],
  [[/sink|drain/, CLOG], "{room} drain running slow", "plumbing", "normal", "Build-up in the trap"],
  [[/pressure/], "Low water pressure", "plumbing", "normal", "Scale in the aerator or a failing pressure valve"],
  [[/shower|\b(bath)?tub\b/, LEAK], "Shower leak", "plumbing", "normal", "Worn valve cartridge or cracked seal"],
  [[/\bgate\b/, /pool/], "Pool gate will not latch", "safety", "high", "Sagging hinge keeps the latch from catching"],
  [[/\bgate\b/], "Gate will not close", "doors_windows", "normal", "Sagging hinge or worn closer"],
  [[/garage door/], "Garage door stuck", "doors_windows", "normal", "Misaligned sensor or worn spring"],
  [[/\block\b|deadbolt|\bkey\b/], "Door lock sticking", "doors_windows", "high", "Worn cylinder or misaligned strike plate", "locksmith"],
  [[/\ba\/?c\b|air condition|cooling/], "Air conditioning not cooling", "hvac", "high", "Low refrigerant or a clogged filter"],
  [[/\bheat|furnace|radiator|thermostat/], "{room} heater not working", "hvac", "high", "Failed igniter or thermostat"],
  [[/outlet|socket|gfci/], "{room} outlet not working", "electrical", "normal", "Tripped GFCI or a loose connection"],
  [[/breaker|\bpower\b/], "Breaker keeps tripping", "electrical", "high", "Overloaded circuit or a worn breaker"],
  [[/\blights?\b|lamp|bulb/], "{room} lights not working", "electrical", "normal", "Failing driver or a loose connection in the fixture"],
  [[/\bfan\b/], "{room} fan not working", "electrical", "low", "Worn motor bearings"],
  [[/\bpool\b|hot tub/], "Pool needs service", "pool", "normal", "Clogged filter or a pump that has lost its prime"],
  [[/\bants\b|roach|\bmice\b|mouse|\brats?\b|wasp|termite|\bbugs?\b|vermin/], "{room} pest problem", "pests", "normal", "Pests nesting nearby or entering through a gap"],
  [[/\bmou?ld\b|mildew/], "{room} mold", "cleaning", "normal", "Trapped moisture and poor ventilation"],
  [[/trash|garbage|graffiti|litter/], "Clean-up needed", "cleaning", "low", "Missed pickup or dumping"],
  [[/\btree\b|branch|lawn|hedge|weeds/], "Landscaping needs work", "grounds", "low", "Overgrowth or storm damage"],
  [[/fence/], "Damaged fence", "grounds", "low", "Rotted post or loose panel", "carpenter"],
  [[/railing|handrail|stair|\bdeck\b/], "Loose railing or step", "structural", "high", "Fasteners pulling out of worn wood"],
  [[/window/], "{room} window not closing", "doors_windows", "normal", "Worn balance or warped frame"],
  [[LEAK], "{room} water leak", "plumbing", "high", "Loose fitting on a supply or drain line"],
  [[/cabinet|drawer|closet/], "{room} cabinet repair", "other", "low", "Stripped hinge screws or a bent track"],
  [[/\bdoor/], "{room} door sticking", "doors_windows", "normal", "Loose hinges have let the door drop"],
  [[/paint/], "{room} paint peeling", "structural", "low", "Moisture under the paint", "painter"],
  [[/wall|ceiling|floor|tile/], "{room} surface damage", "structural", "low", "Settling or ordinary wear", "handyman"],
];

function formatTitle(template: string, text: string): string {
  const title = template.replace("{room}", ROOM.exec(text)?.[0] ?? "").trim();
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** A stand-in that classifies by keywords and ignores the photos. Its confidence is arbitrary. */
export const keywordDiagnosisModel: DiagnosisModel = {
  async diagnose({ description, locationInUnit }) {
    const text = description.toLowerCase();
    const rule = KEYWORD_RULES.find(([patterns]) =>
      patterns.every((pattern) => pattern.test(text)),
    );
    if (!rule) {
      return {
        title: getRequestTitle({ description }),
        category: "other",
        urgency: "normal",
        likelyCause: "Not clear from the description; someone needs to take a look",
        suggestedTrade: "handyman",
        confidence: 0.42,
      };
    }
    const [patterns, title, category, urgency, likelyCause, trade] = rule;
    return {
      title: formatTitle(title, `${locationInUnit.toLowerCase()} ${text}`),
      category,
      urgency,
      likelyCause,
      suggestedTrade: trade ?? DEFAULT_TRADE_BY_CATEGORY[category],
      confidence: patterns.length > 1 ? 0.86 : 0.78,
    };
  },
};
