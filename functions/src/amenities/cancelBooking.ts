import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager, requireMembership } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { releaseBooking } from "./releaseBooking";

export function cancelBooking(
  { bookingId, reason }: ParsedInput<"cancelBooking">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  return runAction(context, async (action) => {
    const { transaction, now } = action;
    const booking = await readRequiredDocument(
      transaction,
      getReference(firestore, "bookings", bookingId),
    );
    const [membership] = await readDocuments(
      transaction,
      getMembershipReference(firestore, booking.orgId, uid),
    );
    const isOwnBooking = booking.userId === uid;
    if (isOwnBooking) requireMembership(membership);
    else requireManager(membership);

    if (booking.status === "cancelled") return;
    if (booking.startsAt <= now) {
      throw createRefusal(
        "booking_started",
        `Booking ${bookingId} started at ${booking.startsAt.toISOString()}`,
      );
    }
    releaseBooking(action, booking, {
      cause: isOwnBooking ? "resident" : "manager",
      reason: reason ?? null,
    });
  });
}
