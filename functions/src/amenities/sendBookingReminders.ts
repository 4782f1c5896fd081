import { getCollection, getReference, readPages } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { notifyBookingStarting } from "./bookingNotifications";
import { BOOKING_BATCH_SIZE, rereadBookings } from "./rereadBookings";

/** Sends each due reminder once. One that is overdue past the start of its booking is dropped. */
export async function sendBookingReminders(context: ServerContext): Promise<void> {
  const { firestore, services } = context;
  const dueBookings = getCollection(firestore, "bookings")
    .where("remindAt", "<=", services.clock.now())
    .orderBy("remindAt");
  for await (const page of readPages(dueBookings, BOOKING_BATCH_SIZE)) {
    await runAction(context, async (action) => {
      for (const booking of await rereadBookings(action, page)) {
        if (!booking.remindAt) continue;
        action.transaction.update(getReference(firestore, "bookings", booking.id), {
          remindAt: null,
        });
        if (booking.startsAt > action.now) notifyBookingStarting(action, booking);
      }
    });
  }
}
