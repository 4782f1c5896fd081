import type { Booking, Cancellation, ConflictCause } from "@commonkeep/domain/amenities/documents";
import type { Action } from "../core/runAction";
import { formatLocalTime } from "../notifications/formatLocalTime";
import { queueNotification } from "../notifications/queueNotification";

const CONFLICT_EXPLANATIONS: Record<ConflictCause, string> = {
  archived: "It can no longer be booked.",
  closure: "It's closed at that time.",
  hours: "Its opening hours have changed.",
  capacity: "It now has room for fewer bookings.",
};

function formatStart({ startsAt, timeZone }: Booking, format?: string): string {
  return formatLocalTime(startsAt, timeZone, format);
}

function notifyResident(
  action: Action,
  booking: Booking,
  draft: { id: string; title: string; body: string; actorId: string | null },
): void {
  queueNotification(action, {
    ...draft,
    orgId: booking.orgId,
    kind: "bookings",
    target: { type: "booking", id: booking.id },
    recipientIds: booking.userId ? [booking.userId] : [],
  });
}

export function notifyBookingCreated(action: Action, booking: Booking): void {
  notifyResident(action, booking, {
    id: `booked_${booking.id}`,
    title: `${booking.amenityName} is booked for you`,
    body: `The office booked it for ${formatStart(booking)}.`,
    actorId: booking.createdById,
  });
}

export function notifyBookingStarting(action: Action, booking: Booking): void {
  notifyResident(action, booking, {
    id: `booking_reminder_${booking.id}`,
    title: `${booking.amenityName} at ${formatStart(booking, "h:mm a")}`,
    body: "Your booking starts soon. If you can't make it, cancel so a neighbor can have the time.",
    actorId: null,
  });
}

/** A resident who cancelled, or who moved out, is not notified. */
export function notifyBookingCancelled(
  action: Action,
  booking: Booking,
  { cause, reason }: Cancellation,
): void {
  if (cause === "resident" || cause === "moved_out") return;
  const sentences = [
    `The office canceled your booking for ${formatStart(booking)}.`,
    cause === "manager" ? null : CONFLICT_EXPLANATIONS[cause],
    reason && `Reason: ${reason}`,
  ];
  notifyResident(action, booking, {
    id: `booking_cancelled_${booking.id}`,
    title: `${booking.amenityName} booking canceled`,
    body: sentences.filter(Boolean).join(" "),
    actorId: null,
  });
}
