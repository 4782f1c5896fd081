import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import type { Action } from "../core/runAction";

/** Reads a note, which may not exist, and refuses unless `uid` manages the organization of its request. */
export async function readManagedNote(
  { firestore, transaction }: Action,
  { requestId, noteId }: { requestId: string; noteId: string },
  uid: string,
) {
  const requestReference = getReference(firestore, "requests", requestId);
  const reference = getReference(requestReference, "notes", noteId);
  const [request, note] = await readDocuments(transaction, requestReference, reference);
  const { orgId } = requireDocument(request, `request ${requestId}`);
  const [membership] = await readDocuments(
    transaction,
    getMembershipReference(firestore, orgId, uid),
  );
  return { note, reference, manager: requireManager(membership) };
}
