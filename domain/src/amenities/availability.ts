import type { DailyOccupancy, Interval, ZonedAmenity } from "./documents";
import { countOverlappingBookings } from "./occupancy";
import { getBookableDateRange, isOverlapping, listSlots } from "./slots";

type SlotStatus = "free" | "taken" | "yours" | "closed" | "past";

export interface SlotAvailability extends Interval {
  status: SlotStatus;
  /** The number of further bookings that the capacity admits. */
  remainingCount: number;
}

interface DayState {
  date: string;
  occupancy: DailyOccupancy | undefined;
  now: Date;
  /** The viewer's bookings; a slot that overlaps one has the status `yours`. */
  ownBookings?: readonly Interval[];
}

/** Returns each slot of `date` with its status. The grid shows this list and the server validates against it. */
export function listSlotAvailability(
  amenity: ZonedAmenity,
  { date, occupancy, now, ownBookings = [] }: DayState,
): SlotAvailability[] {
  const isDateClosed = amenity.isArchived || date > getBookableDateRange(amenity, now).lastDate;

  function getStatus(slot: Interval, remainingCount: number): SlotStatus {
    if (ownBookings.some((booking) => isOverlapping(booking, slot))) return "yours";
    if (slot.startsAt <= now) return "past";
    if (isDateClosed || amenity.closures.some((closure) => isOverlapping(closure, slot)))
      return "closed";
    return remainingCount > 0 ? "free" : "taken";
  }

  return listSlots(amenity, date).map((slot) => {
    const remainingCount = Math.max(
      amenity.capacity - countOverlappingBookings(occupancy, slot),
      0,
    );
    return { ...slot, remainingCount, status: getStatus(slot, remainingCount) };
  });
}
