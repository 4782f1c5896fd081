import { INSPECTION_STATUS_RANKS, type Inspection } from "@commonkeep/domain/inspections/documents";
import type { UnitChange } from "@commonkeep/domain/inspections/planUnitChange";
import { calculateDueDate, calculateNextReminderAt } from "@commonkeep/domain/inspections/schedule";
import type { Property } from "@commonkeep/domain/organizations/documents";
import { randomUUID } from "node:crypto";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";
import { notifyInspectionDue, notifyInspectionIssued } from "./inspectionNotifications";
import type { Unit } from "./readUnits";

interface Round {
  property: Property;
  roundNumber: number;
  intervalDays: number;
}

function issueInspection(
  action: Action,
  { property, roundNumber, intervalDays }: Round,
  { unit, unitKey, occupantIds }: Unit,
): void {
  const { timeZone } = property;
  const dueAt = calculateDueDate(action.now, intervalDays, timeZone);
  const inspection: Inspection = {
    id: randomUUID(),
    orgId: property.orgId,
    propertyId: property.id,
    timeZone,
    unit,
    unitKey,
    memberIds: occupantIds,
    roundNumber,
    isCurrent: true,
    status: "due",
    statusRank: INSPECTION_STATUS_RANKS.due,
    dueAt,
    answers: {},
    photoKeys: [],
    issueCount: 0,
    issuedAt: action.now,
    nextReminderAt: calculateNextReminderAt({ dueAt, timeZone }, action.now),
    remindedAt: null,
    submittedAt: null,
    submitterId: null,
    submitterName: null,
    reviewedAt: null,
    reviewerName: null,
  };
  action.transaction.create(
    getReference(action.firestore, "inspections", inspection.id),
    inspection,
  );
  notifyInspectionIssued(action, inspection, occupantIds);
}

/** Writes `change`, which `planUnitChange` returned for `unit`. */
export function applyUnitChange(
  action: Action,
  round: Round,
  unit: Unit,
  change: UnitChange,
): void {
  const { firestore, transaction } = action;
  const { currentInspection, occupantIds } = unit;
  if (currentInspection) {
    const reference = getReference(firestore, "inspections", currentInspection.id);
    if (change.currentAction === "withdraw") transaction.delete(reference);
    if (change.currentAction === "archive") transaction.update(reference, { isCurrent: false });
    if (change.currentAction === "reassign") {
      transaction.update(reference, { memberIds: occupantIds, roundNumber: round.roundNumber });
      const newMemberIds = occupantIds.filter((id) => !currentInspection.memberIds.includes(id));
      notifyInspectionIssued(action, currentInspection, newMemberIds);
      const isCarriedOver = currentInspection.roundNumber < round.roundNumber;
      if (isCarriedOver)
        notifyInspectionDue(action, { ...currentInspection, memberIds: occupantIds }, null);
    }
  }
  if (change.shouldIssue) issueInspection(action, round, unit);
}
