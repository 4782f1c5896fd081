export type JobEventType =
  | "assigned"
  | "scheduled"
  | "rescheduled"
  | "started"
  | "completed"
  | "no_access"
  | "revisit_requested"
  | "cap_requested"
  | "cap_approved"
  | "cap_declined"
  | "confirmed"
  | "cancelled"
  | "voided"
  | "invoiced"
  | "disputed"
  | "paid"
  | "payment_failed";

/** A step of a job, shown in the stream of its thread. */
export interface JobEvent {
  type: JobEventType;
  visitAt?: Date;
  /** A formatted amount, such as "$111.10". */
  amountText?: string;
}

export interface Thread {
  id: string;
  orgId: string;
  kind: "member" | "job";
  jobId: string | null;
  providerId: string | null;
  participantIds: string[];
  participantNames: Record<string, string>;
  lastMessage: { senderId: string; text: string; photoCount: number; createdAt: Date } | null;
  unreadCounts: Record<string, number>;
  updatedAt: Date;
}

export interface Message {
  id: string;
  senderId: string;
  text: string;
  photoKeys: string[];
  createdAt: Date;
  /** Written by the server only. */
  event?: JobEvent;
}

export interface MessageDocuments {
  threads: Thread;
  messages: Message;
}

export function getJobThreadId(jobId: string): string {
  return `job_${jobId}`;
}
