import type { Broadcast, CommunityEvent } from "@commonkeep/domain/community/documents";
import type { Action } from "../core/runAction";
import { formatLocalTime } from "../notifications/formatLocalTime";
import { queueBroadcast } from "./queueBroadcast";

/** "Thu, Jan 21 at 6:30 PM · Clubhouse". */
export function describeEventPlan({ startsAt, timeZone, place }: CommunityEvent): string {
  return `${formatLocalTime(startsAt, timeZone)} · ${place}`;
}

/** Queues the notification of the latest revision of `event`. */
export function queueEventBroadcast(
  action: Action,
  event: CommunityEvent,
  fields: Pick<Broadcast, "audience" | "actorId" | "title" | "body" | "shouldPush">,
): void {
  queueBroadcast(action, {
    ...fields,
    id: `event_${event.id}_${event.revisionCount}`,
    orgId: event.orgId,
    target: { type: "event", id: event.id },
  });
}
