import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { DateTime } from "luxon";
import { useMemo } from "react";
import { selectEvents, type EventPeriod } from "../../api/community";
import { useLiveQuery, type LiveQuery } from "../useLiveQuery";
import { useNow } from "../useNow";
import { useCommunity } from "../useSession";

/** Listens to the organization's events. One counts as upcoming through the day on which it ends. */
export function useEvents(period: EventPeriod, pageSize: number): LiveQuery<CommunityEvent> {
  const { orgId } = useCommunity();
  const cutoffMs = DateTime.fromJSDate(useNow()).startOf("day").toMillis();
  const query = useLiveQuery(selectEvents(orgId, period, new Date(cutoffMs), pageSize));
  const data = useMemo(() => {
    if (period === "past") return query.data;
    // The query is ordered by its end filter, and the mirror may be older than the cutoff.
    return query.data
      .filter(({ endsAt }) => endsAt.getTime() > cutoffMs)
      .sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
  }, [query.data, period, cutoffMs]);
  return { ...query, data };
}
