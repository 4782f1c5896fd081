import type { Broadcast, CommunityEvent } from "@commonkeep/domain/community/documents";
import { DateTime } from "luxon";
import type { Action } from "../core/runAction";
import { queueBroadcast } from "./queueBroadcast";

/** "Thu, Jan 21 at 6:30 PM · Clubhouse". */
export function describeEventPlan({ startsAt, timeZone, place }: CommunityEvent): string {
  const start = DateTime.fromJSDate(startsAt, { zone: timeZone }).setLocale("en-US");
  return `${start.toFormat("ccc, LLL d 'at' h:mm a")} · ${place}`;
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
