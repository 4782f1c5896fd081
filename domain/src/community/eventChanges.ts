import type { EventChange, EventDetails } from "./documents";

const TEXT_FIELDS = ["place", "title", "description"] as const;

/** Returns what differs between `before` and `after`, in the order time, place, title, description. */
export function listEventChanges(before: EventDetails, after: EventDetails): EventChange[] {
  const changes: EventChange[] = [];
  if (
    before.startsAt.getTime() !== after.startsAt.getTime() ||
    before.endsAt.getTime() !== after.endsAt.getTime()
  ) {
    changes.push({
      field: "time",
      from: { startsAt: before.startsAt, endsAt: before.endsAt },
      to: { startsAt: after.startsAt, endsAt: after.endsAt },
    });
  }
  for (const field of TEXT_FIELDS) {
    if (before[field] !== after[field])
      changes.push({ field, from: before[field], to: after[field] });
  }
  return changes;
}

/** True for a change of time or place, which attendees must hear about. */
export function isPlanChange({ field }: EventChange): boolean {
  return field === "time" || field === "place";
}
