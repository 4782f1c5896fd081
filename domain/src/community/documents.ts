import type { UserNotification } from "../notifications/documents";

export interface Announcement {
  id: string;
  orgId: string;
  /** The `orgId` for the whole community, or one `propertyId`. */
  audience: string;
  /** Null if the audience is the whole community. */
  propertyName: string | null;
  title: string;
  body: string;
  pinned: boolean;
  /** True once any delivery has included a push. */
  pushed: boolean;
  authorName: string;
  /** The number of recipients of the last complete delivery; null until the first one completes. */
  recipientCount: number | null;
  createdAt: Date;
  /** When `title` or `body` last changed. */
  editedAt: Date | null;
}

export interface TimeRange {
  startsAt: Date;
  endsAt: Date;
}

/** The fields of an event that a manager edits. */
export interface EventDetails extends TimeRange {
  title: string;
  place: string;
  description: string | null;
}

export type EventChange =
  | { field: "time"; from: TimeRange; to: TimeRange }
  | { field: "title" | "place" | "description"; from: string | null; to: string | null };

export interface EventRevision {
  id: string;
  orgId: string;
  /** Starts at 1, with the revision of kind `created`. */
  revisionNumber: number;
  kind: "created" | "edited" | "cancelled";
  /** Empty unless `kind` is `edited`. */
  changes: EventChange[];
  actorName: string;
  createdAt: Date;
}

export interface CommunityEvent extends EventDetails {
  id: string;
  orgId: string;
  /** The IANA zone in which the times are shown. */
  timeZone: string;
  yesCount: number;
  noCount: number;
  /** The sortable read time of the counts, so that an older recount never overwrites a newer one. */
  rsvpCountVersion: string;
  revisionCount: number;
  /** The most recent change of time or place. */
  lastPlanChange: { change: EventChange; changedAt: Date } | null;
  cancelledAt: Date | null;
  cancelReason: string | null;
  createdAt: Date;
  updatedAt: Date;
}

export type RsvpAnswer = "yes" | "no";

export interface Rsvp {
  id: string;
  userId: string;
  answer: RsvpAnswer;
}

/** Everyone in the organization or in one property, or those who answered yes to an event. */
export type BroadcastAudience =
  { kind: "memberships"; propertyId: string | null } | { kind: "attendees"; eventId: string };

/** One notification to many recipients, with the progress of its delivery. No client can read it. */
export interface Broadcast extends Pick<UserNotification, "title" | "body" | "shouldPush"> {
  /** Also the id of each recipient's notification. */
  id: string;
  orgId: string;
  target: { type: "announcement" | "event"; id: string };
  audience: BroadcastAudience;
  actorId: string;
  /** The id of the last document of the last delivered page; null before the first page. */
  cursor: string | null;
  recipientCount: number;
  isComplete: boolean;
}

export interface CommunityDocuments {
  announcements: Announcement;
  events: CommunityEvent;
  revisions: EventRevision;
  rsvps: Rsvp;
  broadcasts: Broadcast;
}

const RECENT_DURATION_MS = 48 * 3_600_000;

/** True for two days after posting. */
export function isAnnouncementRecent(
  { createdAt }: Pick<Announcement, "createdAt">,
  now: Date,
): boolean {
  return now.getTime() - createdAt.getTime() < RECENT_DURATION_MS;
}

/** Returns the property that `announcement` is addressed to, or null for the whole community. */
export function getAudiencePropertyId({ audience, orgId }: Announcement): string | null {
  return audience === orgId ? null : audience;
}
