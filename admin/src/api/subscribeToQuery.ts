import { buildDocument } from "@commonkeep/domain/common/timestamps";
import type { CollectionId, Documents } from "@commonkeep/domain/documents";
import { collection, limit, onSnapshot, orderBy, query, where } from "firebase/firestore";
import type { ConsoleClient } from "./client";
import type { QuerySpec } from "./queries";

/** Listens to the first `maxCount` results, as the server confirms them. Returns the unsubscribe function. */
export function subscribeToQuery<Id extends CollectionId>(
  { firestore }: ConsoleClient,
  spec: QuerySpec<Id>,
  maxCount: number,
  observer: { onDocuments(documents: Documents[Id][]): void; onError(): void },
): () => void {
  return onSnapshot(
    query(
      collection(firestore, spec.collectionId),
      ...spec.where.map((filter) => where(...filter)),
      ...spec.orderBy.map((order) => orderBy(...order)),
      limit(maxCount),
    ),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      // Without a connection the SDK reports its empty cache, which must not look like an empty list.
      if (metadata.fromCache) return;
      observer.onDocuments(docs.map((snapshot) => buildDocument(snapshot.id, snapshot.data())));
    },
    observer.onError,
  );
}
