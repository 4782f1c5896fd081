import type { ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { getBookableDateRange, listSlots } from "@commonkeep/domain/amenities/slots";
import { addDays } from "@commonkeep/domain/common/time";
import { useState } from "react";

/**
 * Holds the selected date within the bookable range of `amenity`. Until the user selects one, it is
 * today, or tomorrow once today's last slot has started.
 */
export function useBookableDate(amenity: ZonedAmenity, now: Date, initialDate?: string) {
  const [selectedDate, setDate] = useState(initialDate);
  const { firstDate, lastDate } = getBookableDateRange(amenity, now);
  const hasSlotsToday = listSlots(amenity, firstDate).some(({ startsAt }) => startsAt > now);
  const defaultDate = hasSlotsToday ? firstDate : addDays(firstDate, 1);
  const date = selectedDate && selectedDate >= firstDate ? selectedDate : defaultDate;
  return { date: date < lastDate ? date : lastDate, setDate, firstDate, lastDate };
}
