import type { Booking } from "@commonkeep/domain/amenities/documents";
import { selectConfirmedBookings } from "../../api/amenities";
import { useLiveQuery, type LiveQuery } from "../useLiveQuery";
import { useOwnBookingsScope } from "./useOwnBookingsScope";

/** Returns the signed-in user's next `maxCount` confirmed bookings. */
export function useUpcomingBookings(maxCount: number): LiveQuery<Booking> {
  const scope = useOwnBookingsScope();
  const query = useLiveQuery(selectConfirmedBookings(scope, maxCount));
  // The offline mirror can hold bookings that have ended since it was saved.
  return { ...query, data: query.data.filter(({ endsAt }) => endsAt > scope.cutoff) };
}
