import type { Money } from "../common/money";
import type { WorkLabels, WorkScope } from "../dispatch/documents";

/** In the only order in which a job may move. */
export const JOB_STATUSES = [
  "assigned",
  "scheduled",
  "in_progress",
  "completed",
  "confirmed",
  "invoiced",
  "paid",
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** The resident's answer to "Is it fixed?". */
export interface ResidentFeedback {
  isFixed: boolean;
  note: string | null;
  at: Date;
}

/** What a provider reports at the end of a visit, and what the resident said about it. */
interface VisitOutcome {
  visitAt: Date | null;
  completionPhotoKeys: string[];
  completionNotes: string | null;
  /** True if the provider could not get in. */
  noAccess?: boolean;
  residentFeedback?: ResidentFeedback | null;
}

/** A manager's request for another visit, with the outcome of the visit before it. */
export interface Revisit {
  reason: string;
  requestedAt: Date;
  managerName: string;
  previousVisit: VisitOutcome;
}

/** A provider's request for a higher `capAmount`. */
export interface CapRequest {
  amount: Money;
  previousAmount: Money;
  reason: string;
  requestedAt: Date;
  /** Null until a manager has answered. */
  answer: {
    /** The new cap, which may differ from `amount`; null if the request was declined. */
    approvedAmount: Money | null;
    note: string | null;
    managerName: string;
    answeredAt: Date;
  } | null;
}

export type JobSide = "manager" | "provider";

export interface Job extends WorkLabels, WorkScope, VisitOutcome {
  id: string;
  status: JobStatus;
  propertyId: string;
  propertyName: string;
  unit: string;
  locationInUnit: string;
  entryPermitted: boolean;
  /** Deleted at confirmation or cancellation. */
  entryNotes?: string;
  threadId: string;
  /** False if nobody can be asked "Is it fixed?"; see `hasResidentAccount`. */
  hasResidentAccount?: boolean;
  revisits?: Revisit[];
  /** True from a request for another visit until that visit is completed. `status` stays `completed`. */
  isRevisitOpen?: boolean;
  capRequests?: CapRequest[];
  /** From 1 to 5. */
  rating?: number | null;
  /** Set together with `cancelledAt` or `voidedAt`. */
  termination?: { type: "cancelled" | "voided"; reason: string; actorName: string };
  confirmedAt: Date | null;
  cancelledAt: Date | null;
  voidedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface JobDocuments {
  jobs: Job;
}
