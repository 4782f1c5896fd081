import type { Booking, Cancellation } from "@commonkeep/domain/amenities/documents";
import { getIntervalKey } from "@commonkeep/domain/amenities/occupancy";
import { FieldValue } from "firebase-admin/firestore";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";
import { notifyBookingCancelled } from "./bookingNotifications";
import { getOccupancyReference, getUnitBookingsReference } from "./references";

/** Stops counting `booking` toward the limit of its unit. */
export function removeUnitBooking({ firestore, transaction }: Action, booking: Booking): void {
  transaction.set(
    getUnitBookingsReference(firestore, booking),
    { bookingsById: { [booking.id]: FieldValue.delete() } },
    { merge: true },
  );
}

/**
 * Cancels `booking`, frees its slot and its unit's limit, and notifies its resident. The action must
 * have read `booking` as confirmed. The shared documents are not read, so cancellations never contend.
 */
export function releaseBooking(action: Action, booking: Booking, cancellation: Cancellation): void {
  const { firestore, transaction } = action;
  transaction.update(getReference(firestore, "bookings", booking.id), {
    status: "cancelled",
    cancellation,
    remindAt: null,
  });
  transaction.set(
    getOccupancyReference(firestore, booking),
    { bookingCounts: { [getIntervalKey(booking)]: FieldValue.increment(-1) } },
    { merge: true },
  );
  removeUnitBooking(action, booking);
  notifyBookingCancelled(action, booking, cancellation);
}
