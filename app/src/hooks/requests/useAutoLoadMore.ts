import { useEffect } from "react";
import type { LiveQuery } from "../useLiveQuery";

/** Loads further pages of `query` while `needsMore`, for a result that the app filters after reading it. */
export function useAutoLoadMore({ hasMore, loadMore }: LiveQuery<unknown>, needsMore: boolean) {
  useEffect(() => {
    if (hasMore && needsMore) loadMore();
  }, [hasMore, needsMore, loadMore]);
}
