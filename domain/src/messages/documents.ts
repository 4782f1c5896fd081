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

/** A change of the managers in a thread, shown in its stream. */
export interface ParticipantEvent {
  type: "joined" | "moved";
}

export const MAX_MESSAGE_LENGTH = 4000;

/** The `senderId` of an event. Events are neither counted as unread nor shown as the last message. */
export const SYSTEM_SENDER_ID = "";

export interface Thread {
  id: string;
  orgId: string;
  orgName: string;
  kind: "member" | "job";
  /** Set for kind `member`. */
  memberId: string | null;
  /** `jobId`, `providerId`, `businessName`, `jobTitle` and `requestNumber` are set for kind `job`. */
  jobId: string | null;
  providerId: string | null;
  businessName: string | null;
  jobTitle: string | null;
  requestNumber: number | null;
  propertyId: string | null;
  propertyName: string | null;
  unit: string | null;
  /** The manager to whom the thread is routed. */
  contactId: string | null;
  /** Managers who joined by choice. They stay when `contactId` changes. */
  joinedManagerIds: string[];
  participantIds: string[];
  /** Also holds former participants, whose messages remain. */
  participantNames: Record<string, string>;
  /** A closed thread is readable and accepts no message. */
  isClosed: boolean;
  /** See `buildSearchPrefixes`. */
  searchPrefixes: Record<string, true>;
  lastMessage: MessagePreview | null;
  lastJobEvent: { type: JobEventType; createdAt: Date } | null;
  unreadCounts: Record<string, number>;
  /** The participants whose unread count is positive, in a form that an equality filter can match. */
  unreadBy: Record<string, true>;
  /** The number of recounts so far. */
  recountVersion: number;
  /** The time of the last message or job event, else of creation. */
  updatedAt: Date;
}

export interface MessagePreview {
  id: string;
  senderId: string;
  /** The start of the message's text. */
  text: string;
  photoCount: number;
  createdAt: Date;
}

export interface Message {
  id: string;
  senderId: string;
  text: string;
  photoKeys: string[];
  createdAt: Date;
  /** `event`, `actorId` and `isRemoved` are written by the server only. */
  event?: JobEvent | ParticipantEvent;
  /** The user whom `event` is about; null for the system. */
  actorId?: string | null;
  /** The platform admin erased the text and the photos. */
  isRemoved?: boolean;
}

export interface ReadMarker {
  /** The participant's uid. */
  id: string;
  readAt: Date;
}

/** A copy of one user's positive `Thread.unreadCounts`, so that a tab badge costs one read. */
export interface UnreadSummary {
  /** The `orgId`, or `PROVIDER_SUMMARY_ID` for all threads of a provider. */
  id: string;
  countsByThreadId: Record<string, number>;
}

export const PROVIDER_SUMMARY_ID = "provider";

/** A participant's report of a message, with a copy of it, for the platform admin. */
export interface MessageReport {
  id: string;
  orgId: string;
  orgName: string;
  threadId: string;
  messageId: string;
  text: string;
  photoKeys: string[];
  sentAt: Date;
  senderId: string;
  senderName: string;
  reporterId: string;
  reporterName: string;
  reason: string;
  status: "open" | "dismissed" | "removed";
  createdAt: Date;
  resolvedAt: Date | null;
}

export interface MessageDocuments {
  threads: Thread;
  messages: Message;
  readMarkers: ReadMarker;
  unreadSummaries: UnreadSummary;
  messageReports: MessageReport;
}

export function getJobThreadId(jobId: string): string {
  return `job_${jobId}`;
}

export function getMemberThreadId(orgId: string, memberId: string): string {
  return `member_${orgId}_${memberId}`;
}
