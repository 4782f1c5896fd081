import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { requireDocument } from "../core/refusals";
import type { Action } from "../core/runAction";

/** Reads a request with its organization, and refuses unless `uid` manages that organization. */
export async function readManagedRequest(
  { firestore, transaction }: Action,
  requestId: string,
  uid: string,
) {
  const request = await readRequiredDocument(
    transaction,
    getReference(firestore, "requests", requestId),
  );
  const [membership, organization] = await readDocuments(
    transaction,
    getMembershipReference(firestore, request.orgId, uid),
    getReference(firestore, "organizations", request.orgId),
  );
  return {
    request,
    manager: requireManager(membership),
    organization: requireDocument(organization, `organization ${request.orgId}`),
  };
}
