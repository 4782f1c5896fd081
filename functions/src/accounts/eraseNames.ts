import { anonymizeNames } from "@commonkeep/domain/accounts/anonymizeNames";
import type { AccountDeletion } from "@commonkeep/domain/accounts/documents";
import type { CollectionId } from "@commonkeep/domain/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { buildSearchTokens } from "@commonkeep/domain/requests/searchTokens";
import { getCollection, getReference, readPages, readSnapshotPages } from "../core/documents";
import type { ServerContext } from "../core/types";
import { rewriteDocument, rewriteDocuments } from "./rewriteDocuments";

/** Invoices are absent from these lists: they are the financial record and stay as issued. */
const RECORDS_BY_UID: [CollectionId, idField: string][] = [
  ["offers", "providerId"],
  ["jobs", "providerId"],
  ["inspections", "submitterId"],
  ["messageReports", "senderId"],
  ["messageReports", "reporterId"],
];

/** These can name a manager without their uid, so all of the organization's are searched. */
const RECORDS_BY_ORGANIZATION: CollectionId[] = ["offers", "jobs", "announcements", "inspections"];
const NESTED_RECORDS: [parent: CollectionId, child: CollectionId][] = [
  ["requests", "notes"],
  ["events", "revisions"],
];

function anonymizeRequest(request: MaintenanceRequest, deletion: AccountDeletion) {
  const anonymized = anonymizeNames(request, deletion);
  const isNamedInSearch = [request.reporterId, request.residentId].includes(deletion.id);
  return isNamedInSearch
    ? { ...anonymized, searchTokens: buildSearchTokens(anonymized) }
    : anonymized;
}

async function eraseNameInRequests(context: ServerContext, deletion: AccountDeletion) {
  const { firestore } = context;
  const replaceName = (request: MaintenanceRequest) => anonymizeRequest(request, deletion);
  const requests = getCollection(firestore, "requests");
  const queries = [
    requests.where("reporterId", "==", deletion.id),
    requests.where("residentId", "==", deletion.id),
    ...deletion.managedOrgIds.map((orgId) => requests.where("orgId", "==", orgId)),
  ];
  for (const query of queries) await rewriteDocuments(context, query, replaceName);

  const providedJobs = getCollection(firestore, "jobs").where("providerId", "==", deletion.id);
  for await (const jobs of readPages(providedJobs)) {
    for (const { requestId } of jobs) {
      await rewriteDocument(context, getReference(firestore, "requests", requestId), replaceName);
    }
  }
}

async function eraseNameInOrganization(
  context: ServerContext,
  deletion: AccountDeletion,
  orgId: string,
) {
  const { firestore } = context;
  const replaceName = <Data>(data: Data) => anonymizeNames(data, deletion);
  await rewriteDocument(context, getReference(firestore, "organizations", orgId), replaceName);
  for (const collectionId of RECORDS_BY_ORGANIZATION) {
    const query = getCollection(firestore, collectionId).where("orgId", "==", orgId);
    await rewriteDocuments(context, query, replaceName);
  }
  for (const [parentCollectionId, collectionId] of NESTED_RECORDS) {
    const parents = getCollection(firestore, parentCollectionId).where("orgId", "==", orgId);
    for await (const snapshots of readSnapshotPages(parents)) {
      await Promise.all(
        snapshots.map(({ ref }) =>
          rewriteDocuments(context, getCollection(ref, collectionId), replaceName),
        ),
      );
    }
  }
}

/** Replaces the deleted user's name in the records that organizations keep. */
export async function eraseNames(context: ServerContext, deletion: AccountDeletion): Promise<void> {
  await eraseNameInRequests(context, deletion);
  for (const [collectionId, idField] of RECORDS_BY_UID) {
    const query = getCollection(context.firestore, collectionId).where(idField, "==", deletion.id);
    await rewriteDocuments(context, query, (data) => anonymizeNames(data, deletion));
  }
  for (const orgId of deletion.managedOrgIds) {
    await eraseNameInOrganization(context, deletion, orgId);
  }
}
