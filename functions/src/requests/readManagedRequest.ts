import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { requireDocument } from "../core/refusals";
import type { Action } from "../core/runAction";

/** Reads a request with its organization, and refuses unless `uid` manages that organization. */
export async function readManagedRequest(
  { firestore, transaction }: Action,
  requestId: string,
  uid: string,
) {
  const [storedRequest] = await readDocuments(
    transaction,
    getReference(firestore, "requests", requestId),
  );
  const request = requireDocument(storedRequest, `request ${requestId}`);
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
