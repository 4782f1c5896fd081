import { listSlotAvailability } from "@commonkeep/domain/amenities/availability";
import type { ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { getActiveUnitBookings } from "@commonkeep/domain/amenities/occupancy";
import { selectOccupancy, selectUnitBookings } from "../../api/amenities";
import { useLiveDocument } from "../useLiveQuery";

interface DaySlotsOptions {
  date: string;
  now: Date;
  unitKey: string;
  /** The user whose bookings have the status `yours`. */
  viewerId: string;
}

/** Returns the live slots of one day and the unit's active booking count, from two documents. */
export function useDaySlots(
  amenity: ZonedAmenity,
  { date, now, unitKey, viewerId }: DaySlotsOptions,
) {
  const occupancy = useLiveDocument(selectOccupancy(amenity.id, date));
  const unitBookings = useLiveDocument(selectUnitBookings(amenity.id, unitKey));
  const activeBookings = Object.values(getActiveUnitBookings(unitBookings.data, now));
  const slots = listSlotAvailability(amenity, {
    date,
    now,
    occupancy: occupancy.data,
    ownBookings: activeBookings.filter(({ userId }) => userId === viewerId),
  });
  const unreadyResult = [occupancy, unitBookings].find(({ status }) => status !== "ready");
  return {
    query: { ...(unreadyResult ?? occupancy), data: { slots } },
    activeCount: activeBookings.length,
  };
}
