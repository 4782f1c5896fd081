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

export interface Job extends WorkLabels, WorkScope {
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
  visitAt: Date | null;
  completionPhotoKeys: string[];
  completionNotes: string | null;
  confirmedAt: Date | null;
  cancelledAt: Date | null;
  voidedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface JobDocuments {
  jobs: Job;
}
