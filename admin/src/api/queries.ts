import { convertTimestamps } from "@commonkeep/domain/common/timestamps";
import type { CollectionId, Documents } from "@commonkeep/domain/documents";
import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from "firebase/firestore";
import type { ConsoleClient } from "./client";

export interface QuerySpec<Id extends CollectionId> {
  collectionId: Id;
  constraints: QueryConstraint[];
}

export const PENDING_APPLICATIONS: QuerySpec<"organizations"> = {
  collectionId: "organizations",
  constraints: [where("status", "==", "pending"), orderBy("createdAt")],
};

/** Only a reviewed application has `reviewedAt`. */
export const PAST_APPLICATIONS: QuerySpec<"organizations"> = {
  collectionId: "organizations",
  constraints: [orderBy("reviewedAt", "desc")],
};

export const OPEN_REPORTS: QuerySpec<"messageReports"> = {
  collectionId: "messageReports",
  constraints: [where("status", "==", "open"), orderBy("createdAt")],
};

/** A range filter excludes the open reports, whose `resolvedAt` is null. */
export const RESOLVED_REPORTS: QuerySpec<"messageReports"> = {
  collectionId: "messageReports",
  constraints: [where("resolvedAt", ">", new Date(0)), orderBy("resolvedAt", "desc")],
};

/** Listens to the first `maxCount` results, as the server confirms them. Returns the unsubscribe function. */
export function subscribeToQuery<Id extends CollectionId>(
  { firestore }: ConsoleClient,
  { collectionId, constraints }: QuerySpec<Id>,
  maxCount: number,
  observer: { onDocuments(documents: Documents[Id][]): void; onError(): void },
): () => void {
  return onSnapshot(
    query(collection(firestore, collectionId), ...constraints, limit(maxCount)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      // Without a connection the SDK reports its empty cache, which must not look like an empty list.
      if (metadata.fromCache) return;
      observer.onDocuments(
        docs.map(
          (snapshot) =>
            ({
              ...(convertTimestamps(snapshot.data()) as object),
              id: snapshot.id,
            }) as Documents[Id],
        ),
      );
    },
    observer.onError,
  );
}
