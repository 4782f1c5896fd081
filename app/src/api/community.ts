import type { RsvpAnswer } from "@commonkeep/domain/community/documents";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { doc, setDoc } from "firebase/firestore";
import type { FirebaseClient } from "./client";
import { applyTimeout } from "./errors";
import { defineDocument, defineQuery } from "./queries";

const RSVP_TIMEOUT_MS = 15_000;
const REVISION_PAGE_SIZE = 10;

export type EventPeriod = "upcoming" | "past";

function getAnnouncementFilters({ orgId, role, propertyId }: Membership) {
  const organizationFilter = ["orgId", "==", orgId] as const;
  if (role === "manager") return [organizationFilter];
  const audiences = propertyId ? [orgId, propertyId] : [orgId];
  return [organizationFilter, ["audience", "in", audiences] as const];
}

/** The announcements that `membership` may read: pinned ones first, then the newest. */
export function selectAnnouncements(membership: Membership) {
  return defineQuery("announcements", {
    where: getAnnouncementFilters(membership),
    orderBy: [
      ["pinned", "desc"],
      ["createdAt", "desc"],
    ],
  });
}

export function selectLatestAnnouncements(
  membership: Membership,
  pinned: boolean,
  maxCount: number,
) {
  return defineQuery("announcements", {
    where: [...getAnnouncementFilters(membership), ["pinned", "==", pinned]],
    orderBy: [["createdAt", "desc"]],
    pageSize: maxCount,
  });
}

export function selectAnnouncement(announcementId: string) {
  return defineDocument("announcements", announcementId);
}

/** Everyone in the organization, or with a `propertyId` everyone who lives there. */
export function selectAudience(orgId: string, propertyId: string | null) {
  return defineQuery("memberships", {
    where: [
      ["orgId", "==", orgId],
      ...(propertyId ? [["propertyId", "==", propertyId] as const] : []),
    ],
  });
}

export function selectEvents(orgId: string, period: EventPeriod, cutoff: Date, pageSize: number) {
  const isUpcoming = period === "upcoming";
  return defineQuery("events", {
    where: [
      ["orgId", "==", orgId],
      ["endsAt", isUpcoming ? ">" : "<=", cutoff],
    ],
    orderBy: [["endsAt", isUpcoming ? "asc" : "desc"]],
    pageSize,
    mirrorName: `${period}/${orgId}/${pageSize}`,
  });
}

export function selectEvent(eventId: string) {
  return defineDocument("events", eventId);
}

export function selectEventRevisions(eventId: string) {
  return defineQuery("revisions", {
    parentPath: `events/${eventId}`,
    orderBy: [["revisionNumber", "desc"]],
    pageSize: REVISION_PAGE_SIZE,
  });
}

export function selectRsvp(eventId: string, uid: string) {
  return defineDocument("rsvps", uid, `events/${eventId}`);
}

export function selectRsvps(eventId: string, answer: RsvpAnswer) {
  return defineQuery("rsvps", {
    parentPath: `events/${eventId}`,
    where: [["answer", "==", answer]],
  });
}

export function saveRsvp(
  { firestore }: FirebaseClient,
  eventId: string,
  userId: string,
  answer: RsvpAnswer,
): Promise<void> {
  const reference = doc(firestore, "events", eventId, "rsvps", userId);
  return applyTimeout(setDoc(reference, { userId, answer }), RSVP_TIMEOUT_MS);
}
