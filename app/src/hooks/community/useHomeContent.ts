import type { Booking } from "@commonkeep/domain/amenities/documents";
import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { selectLatestAnnouncements } from "../../api/community";
import { useUpcomingBookings } from "../amenities/useUpcomingBookings";
import { useLiveQuery } from "../useLiveQuery";
import { useNow } from "../useNow";
import { useCommunity } from "../useSession";
import { combineResults } from "./combineResults";
import { useEvents } from "./useEvents";

const MAX_PINNED_COUNT = 2;
const MAX_UNPINNED_COUNT = 2;
/** Keeps "Coming up" within one scroll. */
const UNPINNED_COUNT_BESIDE_PINNED = 1;
const MAX_EVENT_COUNT = 4;
const MAX_BOOKING_COUNT = 3;

export type AgendaItem = Booking | CommunityEvent;

/** Reads Home's announcements, and its agenda of events and bookings in time order. */
export function useHomeContent() {
  const { membership } = useCommunity();
  const now = useNow();
  // Separate queries, so that many pinned announcements never hide the newest one.
  const pinned = useLiveQuery(selectLatestAnnouncements(membership, true, MAX_PINNED_COUNT));
  const unpinned = useLiveQuery(selectLatestAnnouncements(membership, false, MAX_UNPINNED_COUNT));
  const events = useEvents("upcoming", MAX_EVENT_COUNT);
  const bookings = useUpcomingBookings(MAX_BOOKING_COUNT);

  // The listeners update one at a time, so a newly pinned announcement is briefly in both.
  const unpinnedItems = unpinned.data
    .filter(({ id }) => !pinned.data.some((item) => item.id === id))
    .slice(0, pinned.data.length > 0 ? UNPINNED_COUNT_BESIDE_PINNED : MAX_UNPINNED_COUNT);
  const agendaItems: AgendaItem[] = [...events.data, ...bookings.data]
    .filter(({ endsAt }) => endsAt > now)
    .sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime());

  const announcements = combineResults([pinned, unpinned], [...pinned.data, ...unpinnedItems]);
  const agenda = combineResults([events, bookings], agendaItems);
  const isEmpty = [announcements, agenda].every(
    ({ status, data }) => status === "ready" && data.length === 0,
  );
  return { announcements, agenda, isEmpty };
}
