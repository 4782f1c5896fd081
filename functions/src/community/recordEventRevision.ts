import type { CommunityEvent, EventRevision } from "@commonkeep/domain/community/documents";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";

/** Writes `event` together with the revision that describes the write, numbered `event.revisionCount`. */
export function recordEventRevision(
  { firestore, transaction, now }: Action,
  event: CommunityEvent,
  revision: Pick<EventRevision, "kind" | "changes" | "actorName">,
): void {
  const reference = getReference(firestore, "events", event.id);
  const revisionId = String(event.revisionCount);
  transaction.set(reference, { ...event, updatedAt: now });
  transaction.set(getReference(reference, "revisions", revisionId), {
    ...revision,
    id: revisionId,
    orgId: event.orgId,
    revisionNumber: event.revisionCount,
    createdAt: now,
  });
}
