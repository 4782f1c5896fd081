import { PROVIDER_SUMMARY_ID } from "@commonkeep/domain/messages/documents";
import { selectUnreadSummary } from "../../api/messages";
import { useLiveDocument } from "../useLiveQuery";
import { useSession } from "../useSession";

/** Returns the number of unread messages in the thread `threadId`, or without it in all of the user's threads. */
export function useUnreadMessageCount(threadId?: string): number {
  const { uid, organization } = useSession();
  const summary = useLiveDocument(
    selectUnreadSummary(uid, organization?.id ?? PROVIDER_SUMMARY_ID),
  );
  const counts = summary.data?.countsByThreadId ?? {};
  if (threadId) return counts[threadId] ?? 0;
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}
