import { buildDocument } from "@commonkeep/domain/common/timestamps";
import type { CollectionId, Documents } from "@commonkeep/domain/documents";
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
  Transaction,
} from "firebase-admin/firestore";
import { requireDocument } from "./refusals";

type Stored<Id extends CollectionId> = Omit<Documents[Id], "id">;
export type Reference<Id extends CollectionId> = DocumentReference<Documents[Id], Stored<Id>>;

/** Anything that has subcollections: the database or a document. */
type Parent = Pick<Firestore, "collection">;

const converter: FirestoreDataConverter<DocumentData> = {
  toFirestore: ({ id: _id, ...fields }: DocumentData) => fields,
  fromFirestore: (snapshot) => buildDocument(snapshot.id, snapshot.data()),
};

/** Returns a typed collection. Its documents are read with `id` and with `Date`s, and written without `id`. */
export function getCollection<Id extends CollectionId>(parent: Parent, collectionId: Id) {
  return parent.collection(collectionId).withConverter(converter) as CollectionReference<
    Documents[Id],
    Stored<Id>
  >;
}

export function getReference<Id extends CollectionId>(
  parent: Parent,
  collectionId: Id,
  documentId: string,
): Reference<Id> {
  return getCollection(parent, collectionId).doc(documentId);
}

type DataOf<References> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

/** Reads `references` in one round trip. A missing document yields `undefined` at its index. */
export async function readDocuments<References extends DocumentReference<unknown>[]>(
  reader: Transaction | Firestore,
  ...references: References
): Promise<DataOf<References>> {
  const snapshots =
    references.length > 0 ? await reader.getAll(...(references as DocumentReference[])) : [];
  return snapshots.map((snapshot) => snapshot.data()) as DataOf<References>;
}

/** Reads `reference`, or refuses with `not_found`. */
export async function readRequiredDocument<Data>(
  reader: Transaction | Firestore,
  reference: DocumentReference<Data>,
): Promise<Data> {
  const [document] = await readDocuments(reader, reference);
  return requireDocument(document as Data | undefined, `document ${reference.path}`);
}

export async function readQuery<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Yields a snapshot of every result of `query`, `pageSize` documents at a time. */
export async function* readSnapshotPages<Data>(query: Query<Data>, pageSize = 200) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Like `readSnapshotPages`, but yields the documents' data. */
export async function* readPages<Data>(
  query: Query<Data>,
  pageSize?: number,
): AsyncGenerator<Data[]> {
  for await (const snapshots of readSnapshotPages(query, pageSize)) {
    yield snapshots.map((snapshot) => snapshot.data());
  }
}
