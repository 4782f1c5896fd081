import { selectUnreadNotifications } from "../../api/notifications";
import { useCount } from "../useCount";
import { useLiveQuery } from "../useLiveQuery";
import { useSession } from "../useSession";

/** Listens to the newest unread notifications, and counts on the server only if there may be more. */
export function useUnreadNotificationCount(): number {
  const { uid } = useSession();
  const spec = selectUnreadNotifications(uid);
  const { data, hasMore } = useLiveQuery(spec);
  const totalCount = useCount(hasMore ? spec : null, data.map(({ id }) => id).join());
  return Math.max(totalCount ?? 0, data.length);
}
