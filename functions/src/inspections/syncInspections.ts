import type { InspectionSchedule } from "@commonkeep/domain/inspections/documents";
import { planUnitChange, type UnitChange } from "@commonkeep/domain/inspections/planUnitChange";
import {
  calculateNextRoundAt,
  DEFAULT_INTERVAL_DAYS,
} from "@commonkeep/domain/inspections/schedule";
import type { Property } from "@commonkeep/domain/organizations/documents";
import { getReference, readDocuments } from "../core/documents";
import { runAction, type Action } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { applyUnitChange } from "./applyUnitChange";
import { readUnits } from "./readUnits";

const MAX_UNITS_PER_TRANSACTION = 200;

function getIntervalDays(property: Property): number {
  return property.inspectionIntervalDays ?? DEFAULT_INTERVAL_DAYS;
}

function getRoundEnd(property: Property, { roundStartedAt }: InspectionSchedule): Date {
  return calculateNextRoundAt(roundStartedAt, getIntervalDays(property), property.timeZone);
}

/** Returns `stored`, or the next round once its interval has passed. Turning inspections off and on resumes a round. */
function getActiveSchedule(property: Property, stored: InspectionSchedule | undefined, now: Date) {
  if (!property.selfInspectionEnabled) return stored;
  if (stored && now < getRoundEnd(property, stored)) return stored;
  return {
    id: property.id,
    orgId: property.orgId,
    roundNumber: (stored?.roundNumber ?? 0) + 1,
    roundStartedAt: now,
    nextRoundAt: now,
    unitCount: stored?.unitCount ?? 0,
    submittedCount: stored?.submittedCount ?? 0,
  };
}

function calculateCounts(schedule: InspectionSchedule, changes: UnitChange[]) {
  const countAction = (name: UnitChange["currentAction"]) =>
    changes.filter(({ currentAction }) => currentAction === name).length;
  const issuedCount = changes.filter(({ shouldIssue }) => shouldIssue).length;
  return {
    unitCount: schedule.unitCount + issuedCount - countAction("withdraw") - countAction("archive"),
    submittedCount: schedule.submittedCount - countAction("archive"),
  };
}

/** Applies up to `MAX_UNITS_PER_TRANSACTION` unit changes, and returns whether none remains. */
async function syncNextUnits(action: Action, propertyId: string, onlyUnitKey?: string) {
  const { firestore, transaction, now } = action;
  const scheduleReference = getReference(firestore, "inspectionSchedules", propertyId);
  const [property, storedSchedule] = await readDocuments(
    transaction,
    getReference(firestore, "properties", propertyId),
    scheduleReference,
  );
  const schedule = property && getActiveSchedule(property, storedSchedule, now);
  if (!property || !schedule) return true;

  // Every sync and every submission writes the schedule, so its lock serializes them and the queries need none.
  const units = await readUnits(firestore, property, onlyUnitKey);
  const { roundNumber } = schedule;
  const isEnabled = property.selfInspectionEnabled;
  const pendingUnits = units
    .map((unit) => ({ unit, change: planUnitChange({ ...unit, isEnabled, roundNumber }) }))
    .filter(({ change }) => change.currentAction !== "keep" || change.shouldIssue);
  const page = pendingUnits.slice(0, MAX_UNITS_PER_TRANSACTION);
  const round = { property, roundNumber, intervalDays: getIntervalDays(property) };
  for (const { unit, change } of page) applyUnitChange(action, round, unit, change);

  // `nextRoundAt` moves on only once all units are covered, so the scheduled job finishes an interrupted round.
  const isComplete = page.length === pendingUnits.length;
  const isRoundCovered = isComplete && onlyUnitKey === undefined;
  const roundEnd = isEnabled ? getRoundEnd(property, schedule) : null;
  transaction.set(scheduleReference, {
    ...schedule,
    ...calculateCounts(
      schedule,
      page.map(({ change }) => change),
    ),
    nextRoundAt: isRoundCovered ? roundEnd : schedule.nextRoundAt,
  });
  return isComplete;
}

/**
 * Brings the inspections of a property, or of its unit `onlyUnitKey`, in line with its settings, its
 * round and its occupants. It works from the stored state alone, so it is safe to repeat in any order.
 */
export async function syncInspections(
  context: ServerContext,
  propertyId: string,
  onlyUnitKey?: string,
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    isComplete = await runAction(context, (action) =>
      syncNextUnits(action, propertyId, onlyUnitKey),
    );
  }
}
