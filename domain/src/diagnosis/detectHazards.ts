import { HAZARDS, type Hazard } from "./documents";

const HAZARD_PATTERNS: Record<Hazard, RegExp> = {
  gas_leak: /smell(s| of)? (like )?gas|gas (leak|smell)|rotten egg/i,
  carbon_monoxide: /(carbon monoxide|\bco) (alarm|detector) is going off/i,
  fire_or_smoke: /on fire|smoke (is )?coming|burning smell/i,
  electrical_arcing: /\bspark(s|ing|ed)\b/i,
  flooding: /flooding|water (is )?pouring|burst pipe/i,
  sewage_backup: /sewage/i,
  elevator_entrapment: /(stuck|trapped) in the elevator/i,
  structural_collapse: /collaps/i,
};

/** Returns the hazards in progress that `text` describes, in the order of `HAZARDS`. */
export function detectHazards(text: string): Hazard[] {
  return HAZARDS.filter((hazard) => HAZARD_PATTERNS[hazard].test(text));
}
