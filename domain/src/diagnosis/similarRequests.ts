import type { Category } from "../common/trades";
import { getUnitKey } from "../common/units";
import type { MaintenanceRequest } from "../requests/documents";
import { getRequestTitle } from "../requests/requestFields";
import { parseSearchTerms } from "../requests/searchTokens";

const MIN_TERM_LENGTH = 3;
const MIN_SHARED_TERM_COUNT = 2;
const MIN_OVERLAP_IN_CATEGORY = 0.3;
const MIN_OVERLAP_ACROSS_CATEGORIES = 0.6;

/** Words that say nothing about which problem is meant. */
const GENERIC_TERMS = new Set(
  parseSearchTerms(`about after again all also any are back been broken but can cannot cant come could
    day does doesnt dont even every fix for from get had has have help how into isnt issue its just keep
    last like look morning near need night not now off one our out over please problem properly repair
    right seem since some someone still thank that their them there they this time today too under until
    very was week when whenever which while will with wont work would yesterday you`),
);

/** A fault in these is the same fault whichever unit reports it. */
const SHARED_CATEGORIES: readonly Category[] = ["elevator", "pool", "grounds", "roofing"];
const BUILDING_WIDE_PROBLEM =
  /\bno (hot |running )?(water|heat|power|electricity|gas)\b|\b(outage|water pressure|hallway|lobby|stairwell|parking|gate)\b/i;

function listSpecificTerms(text: string): string[] {
  return parseSearchTerms(text).filter(
    (term) => term.length >= MIN_TERM_LENGTH && !GENERIC_TERMS.has(term),
  );
}

/** Returns the search terms that describe the problem of `request`, those of its title first. */
export function listProblemTerms(request: MaintenanceRequest): string[] {
  return listSpecificTerms(`${getRequestTitle(request)} ${request.description}`);
}

/** Returns the share of the shorter list that both contain, or 0 if they share too few terms to judge. */
function calculateOverlap(first: string[], second: string[]): number {
  const sharedCount = first.filter((term) => second.includes(term)).length;
  if (sharedCount < MIN_SHARED_TERM_COUNT) return 0;
  return sharedCount / Math.min(first.length, second.length);
}

function canAffectOtherUnits({ unit, diagnosis, description, hazards }: MaintenanceRequest) {
  return (
    unit.trim() === "" ||
    Boolean(hazards?.length) ||
    SHARED_CATEGORIES.some((category) => category === diagnosis?.category) ||
    BUILDING_WIDE_PROBLEM.test(description)
  );
}

/**
 * Whether `first` probably repeats `second`, a request at the same property. Two units' leaking sinks
 * do not. A hazard repeats only the same hazard, because closing it as a duplicate ends its emergency.
 */
export function isSameProblem(first: MaintenanceRequest, second: MaintenanceRequest): boolean {
  const isSameUnit = getUnitKey(first.unit) === getUnitKey(second.unit);
  if (!isSameUnit && !(canAffectOtherUnits(first) && canAffectOtherUnits(second))) return false;
  if (first.hazards?.length)
    return first.hazards.some((hazard) => second.hazards?.includes(hazard));

  const overlap = calculateOverlap(listProblemTerms(first), listProblemTerms(second));
  const hasOtherCategory =
    first.diagnosis && second.diagnosis && first.diagnosis.category !== second.diagnosis.category;
  return overlap >= (hasOtherCategory ? MIN_OVERLAP_ACROSS_CATEGORIES : MIN_OVERLAP_IN_CATEGORY);
}
