import { createExcerpt } from "@commonkeep/domain/common/createExcerpt";
import type { Broadcast } from "@commonkeep/domain/community/documents";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";

const MAX_BODY_LENGTH = 180;

/** Writes one document, whatever the size of the audience; `deliverBroadcast` then notifies each recipient. */
export function queueBroadcast(
  { firestore, transaction }: Action,
  draft: Omit<Broadcast, "cursor" | "recipientCount" | "isComplete">,
): void {
  transaction.create(getReference(firestore, "broadcasts", draft.id), {
    ...draft,
    body: createExcerpt(draft.body, MAX_BODY_LENGTH),
    cursor: null,
    recipientCount: 0,
    isComplete: false,
  });
}
