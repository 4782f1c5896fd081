import type { Broadcast } from "@commonkeep/domain/community/documents";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";

const MAX_BODY_LENGTH = 180;

function createExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, " "));
  if (characters.length <= MAX_BODY_LENGTH) return characters.join("");
  return `${characters.slice(0, MAX_BODY_LENGTH).join("").trimEnd()}…`;
}

/** Writes one document, whatever the size of the audience; `deliverBroadcast` then notifies each recipient. */
export function queueBroadcast(
  { firestore, transaction }: Action,
  draft: Omit<Broadcast, "cursor" | "recipientCount" | "isComplete">,
): void {
  transaction.create(getReference(firestore, "broadcasts", draft.id), {
    ...draft,
    body: createExcerpt(draft.body),
    cursor: null,
    recipientCount: 0,
    isComplete: false,
  });
}
