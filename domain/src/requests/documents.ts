import type { Trade, Urgency } from "../common/trades";
import type { RequestDiagnosisFields } from "../diagnosis/documents";
import type { JobStatus, ResidentFeedback } from "../jobs/documents";

export type RequestStatus =
  "submitted" | "diagnosed" | "approved" | "rejected" | "dispatched" | "closed";

/** The step that a request is waiting for a manager to take. */
export const PENDING_ACTIONS = [
  "review",
  "dispatch",
  "redispatch",
  "approve_cap",
  "confirm",
  "pay",
] as const;
export type PendingAction = (typeof PENDING_ACTIONS)[number];

export type TimelineEvent =
  | "reported"
  | "diagnosed"
  | "classified"
  | "approved"
  | "rejected"
  | "offers_sent"
  | "offers_withdrawn"
  | "offers_ended"
  | "assigned"
  | "scheduled"
  | "rescheduled"
  | "started"
  | "completed"
  | "no_access"
  | "resident_answered"
  | "revisit_requested"
  | "confirmed"
  | "job_cancelled"
  | "invoiced"
  | "invoice_disputed"
  | "paid"
  | "handled_externally"
  | "closed";

/** The resident can read the timeline, so an entry never holds an amount or an internal reason. */
export interface TimelineEntry {
  event: TimelineEvent;
  at: Date;
  /** Null for the system and the model. */
  actorName: string | null;
  note: string | null;
}

/** The part of the active job that the resident may read. */
export interface JobSummary {
  id: string;
  status: JobStatus;
  providerName: string;
  businessName: string;
  trade: Trade;
  /** Null for a provider without ratings. */
  ratingAvg: number | null;
  visitAt: Date | null;
  completionPhotoKeys: string[];
  completionNotes: string | null;
  noAccess: boolean;
  revisitRequested: boolean;
  residentFeedback: ResidentFeedback | null;
}

/** The fields that the reporter's client writes. */
export interface RequestSubmission {
  orgId: string;
  propertyId: string;
  /** Empty for a common area. */
  unit: string;
  locationInUnit: string;
  description: string;
  photoKeys: string[];
  reporterId: string;
  status: RequestStatus;
  createdAt: Date;
  entryPermitted?: boolean;
  entryNotes?: string;
  /** Consent to show the resident's phone number to the technician while the job is open. */
  phoneSharingPermitted?: boolean;
  /** Written by a manager only: the member for whom the request was filed. */
  residentId?: string;
  /** Written by a manager only: a resident who has no account. */
  contactName?: string;
  contactPhone?: string;
}

/** The fields that `updateRequestState` writes. They are absent until its first call. */
export interface RequestStateFields {
  pendingAction: PendingAction | null;
  /** When the current step began; null once the request is closed or rejected. */
  waitingSince: Date | null;
  /** When the current step becomes overdue; null if it cannot, or once it has been marked. */
  overdueAt: Date | null;
  isOverdue: boolean;
  urgency: Urgency;
  /** Index of `urgency` in `URGENCIES`, for sorting. */
  urgencyRank: number;
  activeOfferIds: string[];
  activeJobId: string | null;
  job: JobSummary | null;
  timeline: TimelineEntry[];
  updatedAt: Date;
}

/** A repair that the organization arranged outside the app. */
export interface ExternalHandling {
  handlerName: string;
  visitAt: Date | null;
}

/** A request that was closed as a duplicate, recorded on its original. */
export interface DuplicateReport {
  requestId: string;
  residentId: string;
}

export interface MaintenanceRequest
  extends RequestSubmission, RequestDiagnosisFields, Partial<RequestStateFields> {
  id: string;
  requestNumber?: number;
  title?: string;
  reporterName?: string;
  residentName?: string;
  propertyName?: string;
  timeZone?: string;
  unitKey?: string;
  searchTokens?: string[];
  rejectReason?: string;
  closeReason?: string;
  /** Fixed without a job of its own: outside the app, or through the request that it duplicates. */
  closedAsFixed?: boolean;
  duplicateOfId?: string;
  duplicates?: DuplicateReport[];
  /** Current only while `isHandledExternally` holds. */
  externalHandling?: ExternalHandling;
}

/** A managers' private note, at `requests/{id}/notes/{id}`. */
export interface RequestNote {
  id: string;
  orgId: string;
  authorId: string;
  authorName: string;
  text: string;
  createdAt: Date;
}

export interface RequestDocuments {
  requests: MaintenanceRequest;
  notes: RequestNote;
}
