import type { Thread } from "@commonkeep/domain/messages/documents";
import { parseSearchText } from "@commonkeep/domain/messages/threadSearch";
import { selectThreads } from "../../api/messages";
import { useIsOffline } from "../../stores/sessionStore";
import { useDebouncedValue } from "../useDebouncedValue";
import { useLiveQuery, type LiveQuery } from "../useLiveQuery";
import { useSession } from "../useSession";

const SEARCH_DELAY_MS = 250;

export type ThreadFilterName = "all" | "unread" | Thread["kind"];

/** The user's threads by recency. The server filters all of them; offline, the saved list is filtered here. */
export function useThreads(filterName: ThreadFilterName, searchText: string): LiveQuery<Thread> {
  const { uid, organization } = useSession();
  const isOffline = useIsOffline();
  const searchPrefixes = parseSearchText(useDebouncedValue(searchText, SEARCH_DELAY_MS));
  const isUnreadOnly = filterName === "unread";
  const kind = filterName === "all" || filterName === "unread" ? undefined : filterName;
  const threads = useLiveQuery(
    selectThreads(uid, organization?.id, isOffline ? {} : { kind, isUnreadOnly, searchPrefixes }),
  );

  const data = threads.data
    .filter((thread) => !kind || thread.kind === kind)
    .filter((thread) => !isUnreadOnly || thread.unreadBy[uid])
    .filter((thread) => searchPrefixes.every((prefix) => thread.searchPrefixes[prefix]))
    .sort((first, second) => second.updatedAt.getTime() - first.updatedAt.getTime());
  return { ...threads, data };
}
