import type { Booking } from "@commonkeep/domain/amenities/documents";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { getCollection, getReference, readDocuments, readPages } from "../core/documents";
import { runAction, type Action } from "../core/runAction";
import type { ServerContext, TriggerEvent } from "../core/types";
import { getUnitBookingsReference } from "./references";
import { releaseBooking, removeUnitBooking } from "./releaseBooking";
import { BOOKING_BATCH_SIZE, rereadBookings } from "./rereadBookings";

const FOLLOWED_FIELDS = ["propertyId", "unit", "displayName"] as const;

/** Cancels `booking` if it has not started, and removes the former resident's name from it. */
function detachBooking(action: Action, booking: Booking): void {
  if (booking.residentName === null) return;
  if (booking.status === "confirmed") {
    if (booking.startsAt <= action.now) removeUnitBooking(action, booking);
    else releaseBooking(action, booking, { cause: "moved_out", reason: null });
  }
  action.transaction.update(getReference(action.firestore, "bookings", booking.id), {
    residentName: null,
  });
}

/** Counts an active `booking` toward the resident's current unit, even if that exceeds the unit's limit. */
function moveBooking(
  action: Action,
  booking: Booking,
  fields: Pick<Booking, "residentName" | "unit" | "unitKey">,
): void {
  const { firestore, transaction, now } = action;
  if (booking.status !== "confirmed" || booking.endsAt <= now) return;
  transaction.update(getReference(firestore, "bookings", booking.id), fields);
  if (fields.unitKey === booking.unitKey) return;

  const { startsAt, endsAt, userId } = booking;
  removeUnitBooking(action, booking);
  transaction.set(
    getUnitBookingsReference(firestore, { ...booking, ...fields }),
    { bookingsById: { [booking.id]: { startsAt, endsAt, userId } } },
    { merge: true },
  );
}

function syncBooking(action: Action, booking: Booking, membership: Membership | undefined): void {
  if (membership?.propertyId === booking.propertyId && membership.unit && membership.unitKey) {
    const { displayName: residentName, unit, unitKey } = membership;
    moveBooking(action, booking, { residentName, unit, unitKey });
  } else {
    detachBooking(action, booking);
  }
}

/** Makes a user's bookings follow their membership. It applies the stored membership, not the event's. */
export async function syncMemberBookings(
  { params, before, after }: TriggerEvent,
  context: ServerContext,
): Promise<void> {
  const previous = before as Membership | undefined;
  const next = after as Membership | undefined;
  if (!previous || !params.membershipId) return;
  if (next && FOLLOWED_FIELDS.every((field) => previous[field] === next[field])) return;

  const { firestore } = context;
  const membershipReference = getReference(firestore, "memberships", params.membershipId);
  const bookings = getCollection(firestore, "bookings")
    .where("orgId", "==", previous.orgId)
    .where("userId", "==", previous.userId);
  for await (const page of readPages(bookings, BOOKING_BATCH_SIZE)) {
    await runAction(context, async (action) => {
      const [membership] = await readDocuments(action.transaction, membershipReference);
      for (const booking of await rereadBookings(action, page))
        syncBooking(action, booking, membership);
    });
  }
}
