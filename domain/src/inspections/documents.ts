import type { SubmittedAnswers } from "./checklist";

export type InspectionStatus = "due" | "submitted" | "reviewed";

/** The order of a manager's list: what needs a review first, what is finished last. */
export const INSPECTION_STATUS_RANKS: Record<InspectionStatus, number> = {
  submitted: 0,
  due: 1,
  reviewed: 2,
};

export interface Inspection {
  id: string;
  orgId: string;
  propertyId: string;
  timeZone: string;
  unit: string;
  unitKey: string;
  /** The occupants that it was issued to. It follows the unit's memberships only while `due`. */
  memberIds: string[];
  roundNumber: number;
  /** False once a later round or a new occupant has superseded it. A unit has at most one current inspection. */
  isCurrent: boolean;
  status: InspectionStatus;
  /** See `INSPECTION_STATUS_RANKS`. */
  statusRank: number;
  /** `yyyy-mm-dd` in `timeZone`. */
  dueAt: string;
  /** Empty while `due`. */
  answers: SubmittedAnswers;
  /** Every photo: those of the items, then those of the unit as a whole. */
  photoKeys: string[];
  issueCount: number;
  issuedAt: Date;
  /** When the next automatic reminder is sent; null if none remains. */
  nextReminderAt: Date | null;
  /** When a manager last sent a reminder. */
  remindedAt: Date | null;
  submittedAt: Date | null;
  submitterId: string | null;
  submitterName: string | null;
  reviewedAt: Date | null;
  reviewerName: string | null;
}

/** The current round of one property, under the property's id. It exists once inspections have been turned on. */
export interface InspectionSchedule {
  id: string;
  orgId: string;
  roundNumber: number;
  roundStartedAt: Date;
  /** Null while inspections are off. */
  nextRoundAt: Date | null;
  /** The number of current inspections, and of those among them that are no longer `due`. */
  unitCount: number;
  submittedCount: number;
}

export interface InspectionDocuments {
  inspections: Inspection;
  inspectionSchedules: InspectionSchedule;
}
