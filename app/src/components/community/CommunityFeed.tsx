import {
  isAnnouncementRecent,
  type Announcement,
  type CommunityEvent,
} from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectAnnouncements, type EventPeriod } from "../../api/community";
import { combineResults } from "../../hooks/community/combineResults";
import { useEvents } from "../../hooks/community/useEvents";
import { useLiveQuery, type LiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { ChoiceChips } from "../ui/ChoiceChips";
import type { EmptyStateProps } from "../ui/EmptyState";
import { QueryList } from "../ui/QueryList";
import { SegmentedControl } from "../ui/SegmentedControl";
import { AnnouncementCard } from "./AnnouncementCard";
import { EventCard } from "./EventCard";

const FILTERS = ["all", "announcements", "events"] as const;
const PERIODS = ["upcoming", "past"] as const;
/** Each card also reads the user's RSVP. */
const EVENT_PAGE_SIZE = 10;
const MAX_EVENT_COUNT_IN_ALL = 3;

export type FeedFilter = (typeof FILTERS)[number];
type FeedItem = Announcement | CommunityEvent;

function renderFeedItem(item: FeedItem) {
  return "startsAt" in item ? <EventCard event={item} /> : <AnnouncementCard announcement={item} />;
}

/** Pinned and recent announcements, the next few events, then the older announcements, which page. */
function mergeFeed(
  announcements: LiveQuery<Announcement>,
  events: LiveQuery<CommunityEvent>,
): LiveQuery<FeedItem> {
  const isLeading = (item: Announcement) => item.pinned || isAnnouncementRecent(item, new Date());
  const items = [
    ...announcements.data.filter(isLeading),
    ...events.data.slice(0, MAX_EVENT_COUNT_IN_ALL),
    ...announcements.data.filter((item) => !isLeading(item)),
  ];
  return { ...announcements, ...combineResults([announcements, events], items) };
}

/** All announcements and events that the user may read. Place it in a `<Screen scroll={false}>`. */
export function CommunityFeed({ initialFilter }: { initialFilter?: FeedFilter }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { membership, isManager } = useCommunity();
  // `initialFilter` can come from a deep link, so it may hold any text.
  const [filter, setFilter] = useState(FILTERS.find((name) => name === initialFilter) ?? "all");
  const [period, setPeriod] = useState<EventPeriod>("upcoming");
  const announcements = useLiveQuery(selectAnnouncements(membership));
  const events = useEvents(filter === "events" ? period : "upcoming", EVENT_PAGE_SIZE);
  const queries = { all: mergeFeed(announcements, events), announcements, events };

  const view = filter === "events" ? period : filter;
  const createAction =
    filter === "events"
      ? { label: t("create.event"), onPress: () => navigation.navigate("EventEditor") }
      : {
          label: t("create.announcement"),
          onPress: () => navigation.navigate("AnnouncementEditor"),
        };
  const empty: EmptyStateProps = {
    icon: filter === "events" ? "calendar-outline" : "megaphone-outline",
    title: t(`feed.empty.${view}`),
    message: t(`feed.${isManager ? "managerHint" : "memberHint"}.${view}`),
    action: isManager && view !== "past" ? { ...createAction, requiresNetwork: true } : undefined,
  };

  return (
    <QueryList<FeedItem>
      query={queries[filter]}
      renderItem={renderFeedItem}
      empty={empty}
      header={
        <>
          <SegmentedControl<FeedFilter>
            options={FILTERS.map((value) => ({ value, label: t(`feed.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          {filter === "events" ? (
            <ChoiceChips<EventPeriod>
              options={PERIODS.map((value) => ({ value, label: t(`feed.periods.${value}`) }))}
              selection={period}
              onSelect={setPeriod}
            />
          ) : null}
        </>
      }
    />
  );
}
