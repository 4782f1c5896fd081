import type { CollectionId, Documents } from "@commonkeep/domain/documents";

const DEFAULT_PAGE_SIZE = 20;

type FieldPath<Id extends CollectionId> =
  (keyof Documents[Id] & string) | `${keyof Documents[Id] & string}.${string}`;
type Operator = "==" | "<" | "<=" | ">" | ">=" | "in" | "array-contains" | "array-contains-any";
export type Filter<Field = string> = readonly [field: Field, operator: Operator, value: unknown];

interface QueryOptions<Field> {
  /** The path of the parent document of a subcollection, such as `threads/${threadId}`. */
  parentPath?: string;
  where?: readonly Filter<Field>[];
  /** At least one of these must also match. */
  anyOf?: readonly Filter<Field>[];
  orderBy?: readonly (readonly [field: Field, direction: "asc" | "desc"])[];
  pageSize?: number;
  /** Replaces the filters in the mirror's key. Set it if a filter holds the current time, or the key never repeats. */
  mirrorName?: string;
}

/** A query as plain data. Its JSON form identifies it, so a screen need not memoize it. */
export interface QuerySpec<Id extends CollectionId = CollectionId> extends Omit<
  QueryOptions<string>,
  "parentPath"
> {
  collectionId: Id;
  collectionPath: string;
  pageSize: number;
}

export interface DocumentSpec<Id extends CollectionId = CollectionId> {
  collectionId: Id;
  collectionPath: string;
  documentId: string;
}

function getCollectionPath(collectionId: string, parentPath: string | undefined): string {
  return parentPath ? `${parentPath}/${collectionId}` : collectionId;
}

export function defineQuery<Id extends CollectionId>(
  collectionId: Id,
  { parentPath, pageSize = DEFAULT_PAGE_SIZE, ...options }: QueryOptions<FieldPath<Id>>,
): QuerySpec<Id> {
  return {
    collectionId,
    collectionPath: getCollectionPath(collectionId, parentPath),
    pageSize,
    ...options,
  };
}

export function defineDocument<Id extends CollectionId>(
  collectionId: Id,
  documentId: string,
  parentPath?: string,
): DocumentSpec<Id> {
  return { collectionId, collectionPath: getCollectionPath(collectionId, parentPath), documentId };
}

export function getMirrorKey(spec: QuerySpec | DocumentSpec): string {
  if ("documentId" in spec) return `${spec.collectionPath}?id=${spec.documentId}`;
  const { where, anyOf, orderBy, pageSize } = spec;
  return `${spec.collectionPath}?${spec.mirrorName ?? JSON.stringify([where, anyOf, orderBy, pageSize])}`;
}
