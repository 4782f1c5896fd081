import { listSlotAvailability } from "@commonkeep/domain/amenities/availability";
import type {
  Booking,
  DailyOccupancy,
  Interval,
  UnitBookings,
  ZonedAmenity,
} from "@commonkeep/domain/amenities/documents";
import { getActiveUnitBookings, getIntervalKey } from "@commonkeep/domain/amenities/occupancy";
import { getLocalDate } from "@commonkeep/domain/common/time";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { getReference, readRequiredDocument } from "../core/documents";
import { createRefusal } from "../core/refusals";
import type { Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { notifyBookingCreated } from "./bookingNotifications";
import { readBookingParty } from "./readBookingParty";
import { getOccupancyReference, getUnitBookingsReference } from "./references";
import { runOptimisticAction, writeIfUnchanged } from "./runOptimisticAction";

const REMINDER_LEAD_MS = 3_600_000;

/** The documents that competing calls write, from one consistent read that takes no locks. */
interface ContendedSnapshots {
  occupancy: DocumentSnapshot<DailyOccupancy>;
  unitBookings: DocumentSnapshot<UnitBookings>;
  booking: DocumentSnapshot<Booking>;
}

async function readContendedSnapshots(
  firestore: Firestore,
  keys: Pick<Booking, "id" | "amenityId" | "date" | "unitKey">,
): Promise<ContendedSnapshots> {
  const [occupancy, unitBookings, booking] = await firestore.getAll(
    getOccupancyReference(firestore, keys),
    getUnitBookingsReference(firestore, keys),
    getReference(firestore, "bookings", keys.id),
  );
  return { occupancy, unitBookings, booking } as ContendedSnapshots;
}

function requireFreeSlot(
  amenity: ZonedAmenity,
  startsAt: Date,
  day: { date: string; occupancy: DailyOccupancy | undefined; now: Date },
): Interval {
  const slot = listSlotAvailability(amenity, day).find(
    (candidate) => candidate.startsAt.getTime() === startsAt.getTime(),
  );
  const description = `startsAt ${startsAt.toISOString()}`;
  if (!slot) throw createRefusal("invalid_slot", `${description} is not the start of a slot`);
  if (slot.status === "taken")
    throw createRefusal("slot_unavailable", `The slot at ${description} is at capacity`);
  if (slot.status !== "free")
    throw createRefusal("invalid_slot", `The slot at ${description} has status ${slot.status}`);
  return { startsAt, endsAt: slot.endsAt };
}

function requireUnitBelowLimit(
  amenity: ZonedAmenity,
  unitBookings: UnitBookings | undefined,
  now: Date,
) {
  const activeCount = Object.keys(getActiveUnitBookings(unitBookings, now)).length;
  if (activeCount >= amenity.maxActiveBookingsPerUnit) {
    throw createRefusal(
      "unit_limit_reached",
      `The unit has ${activeCount} active bookings; maxActiveBookingsPerUnit is ${amenity.maxActiveBookingsPerUnit}`,
    );
  }
}

function writeBooking(action: Action, snapshots: ContendedSnapshots, booking: Booking): void {
  const { transaction, now } = action;
  const { startsAt, endsAt, userId } = booking;
  const bookingCounts = snapshots.occupancy.data()?.bookingCounts ?? {};
  const intervalKey = getIntervalKey(booking);
  writeIfUnchanged(transaction, snapshots.occupancy, {
    bookingCounts: { ...bookingCounts, [intervalKey]: (bookingCounts[intervalKey] ?? 0) + 1 },
  });
  writeIfUnchanged(transaction, snapshots.unitBookings, {
    bookingsById: {
      ...getActiveUnitBookings(snapshots.unitBookings.data(), now),
      [booking.id]: { startsAt, endsAt, userId },
    },
  });
  transaction.create(snapshots.booking.ref, booking);
  notifyBookingCreated(action, booking);
}

export function createBooking(input: ParsedInput<"createBooking">, context: OperationContext) {
  const { bookingId, amenityId, startsAt } = input;
  const { firestore, uid } = context;
  return runOptimisticAction(context, async (action) => {
    const { transaction, now } = action;
    const storedAmenity = await readRequiredDocument(
      transaction,
      getReference(firestore, "amenities", amenityId),
    );
    const { party, timeZone } = await readBookingParty(action, storedAmenity, input, uid);
    const amenity = { ...storedAmenity, timeZone };
    const date = getLocalDate(startsAt, timeZone);
    const keys = { id: bookingId, amenityId, date, unitKey: party.unitKey };
    const snapshots = await readContendedSnapshots(firestore, keys);

    const existingBooking = snapshots.booking.data();
    if (existingBooking?.createdById === uid) return { bookingId };
    if (existingBooking)
      throw createRefusal("forbidden", `bookingId ${bookingId} belongs to another user`);

    const occupancy = snapshots.occupancy.data();
    const slot = requireFreeSlot(amenity, startsAt, { date, occupancy, now });
    requireUnitBelowLimit(amenity, snapshots.unitBookings.data(), now);

    const remindAt = new Date(startsAt.getTime() - REMINDER_LEAD_MS);
    writeBooking(action, snapshots, {
      ...keys,
      ...party,
      ...slot,
      orgId: amenity.orgId,
      propertyId: amenity.propertyId,
      amenityName: amenity.name,
      timeZone,
      status: "confirmed",
      cancellation: null,
      remindAt: remindAt > now ? remindAt : null,
      createdById: uid,
      createdAt: now,
    });
    return { bookingId };
  });
}
