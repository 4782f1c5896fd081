import type { Inspection } from "./documents";

interface UnitState {
  isEnabled: boolean;
  roundNumber: number;
  occupantIds: readonly string[];
  currentInspection: Pick<Inspection, "status" | "memberIds" | "roundNumber"> | undefined;
}

export interface UnitChange {
  /**
   * What happens to the current inspection. `withdraw` deletes one that is due, `archive` moves a
   * submitted one to the history, and `reassign` gives a due one the current occupants and round.
   */
  currentAction: "keep" | "withdraw" | "archive" | "reassign";
  shouldIssue: boolean;
}

/** Decides how one unit's inspections must change. Once the result is applied, it yields no further change. */
export function planUnitChange({
  isEnabled,
  roundNumber,
  occupantIds,
  currentInspection,
}: UnitState): UnitChange {
  const needsInspection = isEnabled && occupantIds.length > 0;
  if (!currentInspection) return { currentAction: "keep", shouldIssue: needsInspection };

  const { status, memberIds } = currentInspection;
  const remainingCount = memberIds.filter((memberId) => occupantIds.includes(memberId)).length;
  const isFromEarlierRound = currentInspection.roundNumber < roundNumber;

  if (status === "due") {
    if (!isEnabled || remainingCount === 0)
      return { currentAction: "withdraw", shouldIssue: needsInspection };
    const hasSameMembers =
      remainingCount === memberIds.length && remainingCount === occupantIds.length;
    const currentAction = hasSameMembers && !isFromEarlierRound ? "keep" : "reassign";
    return { currentAction, shouldIssue: false };
  }

  const hasNewHousehold = needsInspection && remainingCount === 0;
  return isFromEarlierRound || hasNewHousehold
    ? { currentAction: "archive", shouldIssue: needsInspection }
    : { currentAction: "keep", shouldIssue: false };
}
