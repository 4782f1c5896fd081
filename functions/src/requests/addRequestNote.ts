import type { ParsedInput } from "@commonkeep/domain/operations";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedNote } from "./readManagedNote";

export function addRequestNote(
  { requestId, noteId, text }: ParsedInput<"addRequestNote">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const { note, reference, manager } = await readManagedNote(
      action,
      { requestId, noteId },
      context.uid,
    );
    if (note) return;
    action.transaction.create(reference, {
      id: noteId,
      orgId: manager.orgId,
      authorId: context.uid,
      authorName: manager.displayName,
      text,
      createdAt: action.now,
    });
  });
}
