import { getCollection, getReference, readDocuments } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { notifyBookingStarting } from "./bookingNotifications";

function sendBookingReminder(context: ServerContext, bookingId: string): Promise<void> {
  const reference = getReference(context.firestore, "bookings", bookingId);
  return runAction(context, async (action) => {
    const [booking] = await readDocuments(action.transaction, reference);
    if (!booking?.remindAt) return;
    action.transaction.update(reference, { remindAt: null });
    if (booking.startsAt > action.now) notifyBookingStarting(action, booking);
  });
}

/** Sends each due reminder once. One that is overdue past the start of its booking is dropped. */
export async function sendBookingReminders(context: ServerContext): Promise<void> {
  const { firestore, services } = context;
  const dueBookings = getCollection(firestore, "bookings")
    .where("remindAt", "<=", services.clock.now())
    .orderBy("remindAt");
  await processBacklog(dueBookings, ({ id }) => sendBookingReminder(context, id));
}
