import { buildDocument } from "@commonkeep/domain/common/timestamps";
import type { CollectionId, Documents } from "@commonkeep/domain/documents";
import {
  and,
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type FirestoreError,
  type SnapshotMetadata,
} from "firebase/firestore";
import type { FirebaseClient } from "./client";
import type { DocumentSpec, Filter, QuerySpec } from "./queries";

export interface ListenerUpdate<Id extends CollectionId> {
  documents: Documents[Id][];
  metadata: Pick<SnapshotMetadata, "fromCache" | "hasPendingWrites">;
}

function buildFilters(filters: readonly Filter[] = []) {
  return filters.map(([field, operator, value]) => where(field, operator, value));
}

function buildQuery({ firestore }: FirebaseClient, spec: QuerySpec, maxCount?: number) {
  const filter = and(
    ...buildFilters(spec.where),
    ...(spec.anyOf ? [or(...buildFilters(spec.anyOf))] : []),
  );
  const ordering = (spec.orderBy ?? []).map(([field, direction]) => orderBy(field, direction));
  return query(
    collection(firestore, spec.collectionPath),
    filter,
    ...ordering,
    ...(maxCount ? [limit(maxCount)] : []),
  );
}

function parseSnapshots<Id extends CollectionId>(snapshots: DocumentSnapshot[]): Documents[Id][] {
  return snapshots.flatMap((snapshot) => {
    const data = snapshot.data({ serverTimestamps: "estimate" });
    return data ? [buildDocument<Documents[Id]>(snapshot.id, data)] : [];
  });
}

/** Listens to the first `pageCount` pages of a query, or to one document. Returns the unsubscribe function. */
export function subscribeToDocuments<Id extends CollectionId>(
  client: FirebaseClient,
  spec: QuerySpec<Id> | DocumentSpec<Id>,
  pageCount: number,
  onUpdate: (update: ListenerUpdate<Id>) => void,
  onError: (error: FirestoreError) => void,
): () => void {
  const options = { includeMetadataChanges: true };
  if ("documentId" in spec) {
    const reference = doc(client.firestore, spec.collectionPath, spec.documentId);
    return onSnapshot(
      reference,
      options,
      (snapshot) =>
        onUpdate({ documents: parseSnapshots<Id>([snapshot]), metadata: snapshot.metadata }),
      onError,
    );
  }
  const pagedQuery = buildQuery(client, spec, spec.pageSize * pageCount);
  return onSnapshot(
    pagedQuery,
    options,
    ({ docs, metadata }) => onUpdate({ documents: parseSnapshots<Id>(docs), metadata }),
    onError,
  );
}

/** Reads one document, or the first page of a query, from the server once. */
export async function fetchDocuments<Id extends CollectionId>(
  client: FirebaseClient,
  spec: QuerySpec<Id> | DocumentSpec<Id>,
) {
  if ("documentId" in spec) {
    return parseSnapshots<Id>([
      await getDocFromServer(doc(client.firestore, spec.collectionPath, spec.documentId)),
    ]);
  }
  return parseSnapshots<Id>(
    (await getDocsFromServer(buildQuery(client, spec, spec.pageSize))).docs,
  );
}

/** Counts all matches of `spec` on the server; `pageSize` does not apply. */
export async function fetchCount(client: FirebaseClient, spec: QuerySpec): Promise<number> {
  return (await getCountFromServer(buildQuery(client, spec))).data().count;
}
