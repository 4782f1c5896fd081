import { defineDocument, defineQuery } from "./queries";

/** Each card of the manager's list also reads its property and today's occupancy. */
const MANAGED_PAGE_SIZE = 12;

export function selectAmenity(amenityId: string) {
  return defineDocument("amenities", amenityId);
}

export function selectBookableAmenities(orgId: string, propertyId: string) {
  return defineQuery("amenities", {
    where: [
      ["orgId", "==", orgId],
      ["propertyId", "==", propertyId],
      ["isArchived", "==", false],
    ],
    orderBy: [["createdAt", "asc"]],
  });
}

/** Archived amenities come last. */
export function selectManagedAmenities(orgId: string) {
  return defineQuery("amenities", {
    where: [["orgId", "==", orgId]],
    orderBy: [
      ["isArchived", "asc"],
      ["createdAt", "asc"],
    ],
    pageSize: MANAGED_PAGE_SIZE,
  });
}

export function selectOccupancy(amenityId: string, date: string) {
  return defineDocument("dailyOccupancy", date, `amenities/${amenityId}`);
}

export function selectUnitBookings(amenityId: string, unitKey: string) {
  return defineDocument("unitBookings", unitKey, `amenities/${amenityId}`);
}

export function selectDayBookings(orgId: string, amenityId: string, date: string) {
  return defineQuery("bookings", {
    where: [
      ["orgId", "==", orgId],
      ["amenityId", "==", amenityId],
      ["date", "==", date],
    ],
    orderBy: [["startsAt", "asc"]],
  });
}

interface OwnBookingsScope {
  orgId: string;
  uid: string;
  /** Bookings that end after this instant are upcoming; the others are past. */
  cutoff: Date;
}

/** Includes cancelled bookings, so that a resident sees what the office cancelled. */
export function selectOwnBookings(
  { orgId, uid, cutoff }: OwnBookingsScope,
  period: "upcoming" | "past",
) {
  return defineQuery("bookings", {
    where: [
      ["orgId", "==", orgId],
      ["userId", "==", uid],
      ["endsAt", period === "upcoming" ? ">" : "<=", cutoff],
    ],
    orderBy: [["endsAt", period === "upcoming" ? "asc" : "desc"]],
    mirrorName: `${period}/${orgId}`,
  });
}

export function selectConfirmedBookings(
  { orgId, uid, cutoff }: OwnBookingsScope,
  pageSize: number,
) {
  return defineQuery("bookings", {
    where: [
      ["orgId", "==", orgId],
      ["userId", "==", uid],
      ["status", "==", "confirmed"],
      ["endsAt", ">", cutoff],
    ],
    orderBy: [["endsAt", "asc"]],
    pageSize,
    mirrorName: `confirmed/${orgId}/${pageSize}`,
  });
}
