import { FieldValue, type DocumentReference, type Query } from "firebase-admin/firestore";
import { isDeepStrictEqual } from "node:util";
import { readSnapshotPages } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";

export async function deleteDocuments<Data>(query: Query<Data>): Promise<void> {
  for await (const snapshots of readSnapshotPages(query)) {
    await Promise.all(snapshots.map(({ ref }) => ref.delete()));
  }
}

/** Stores the fields that `rewriteData` changes, in a transaction. A field that becomes undefined is deleted. */
export function rewriteDocument<Data extends object>(
  context: ServerContext,
  reference: DocumentReference<Data>,
  rewriteData: (data: Data) => Data,
): Promise<void> {
  return runAction(context, async ({ transaction }) => {
    const data = (await transaction.get(reference)).data();
    if (!data) return;
    const changes = Object.entries(rewriteData(data))
      .filter(([field, value]) => !isDeepStrictEqual(value, data[field as keyof Data]))
      .map(([field, value]) => [field, value === undefined ? FieldValue.delete() : value]);
    if (changes.length > 0) transaction.update(reference, Object.fromEntries(changes));
  });
}

/** Applies `rewriteDocument` to each result of `query` that `rewriteData` would change. */
export async function rewriteDocuments<Data extends object>(
  context: ServerContext,
  query: Query<Data>,
  rewriteData: (data: Data) => Data,
): Promise<void> {
  for await (const snapshots of readSnapshotPages(query)) {
    const affectedSnapshots = snapshots.filter(
      (snapshot) => !isDeepStrictEqual(rewriteData(snapshot.data()), snapshot.data()),
    );
    await Promise.all(
      affectedSnapshots.map(({ ref }) => rewriteDocument(context, ref, rewriteData)),
    );
  }
}
