import type { ParsedInput } from "@commonkeep/domain/operations";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedNote } from "./readManagedNote";

export function deleteRequestNote(
  input: ParsedInput<"deleteRequestNote">,
  context: OperationContext,
): Promise<void> {
  return runAction(context, async (action) => {
    const { note, reference } = await readManagedNote(action, input, context.uid);
    if (!note) return;
    if (note.authorId !== context.uid)
      throw createRefusal("forbidden", `The caller is not the author of note ${note.id}`);
    action.transaction.delete(reference);
  });
}
