/** The parts of a query that decide which index serves it. */
export interface QueryShape {
  collectionId: string;
  isCollectionGroup?: boolean;
  filters: { field: string; operator: "equality" | "contains" | "range" }[];
  orderBy: { field: string; order: "ASCENDING" | "DESCENDING" }[];
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

export interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, "fieldPath"> & { queryScope: string })[];
  }[];
}

function describeField({ fieldPath, order, arrayConfig }: IndexField) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

/** Firestore sorts by the explicit order, then by each other range field, in the last direction. */
function listSortFields({ filters, orderBy }: QueryShape): IndexField[] {
  const order = orderBy.at(-1)?.order ?? "ASCENDING";
  const rangeFields = filters.filter(
    ({ field, operator }) => operator === "range" && !orderBy.some((sort) => sort.field === field),
  );
  return [
    ...orderBy,
    ...[...new Set(rangeFields.map(({ field }) => field))]
      .sort()
      .map((field) => ({ field, order })),
  ]
    .filter(({ field }) => field !== "__name__")
    .map((sort) => ({ fieldPath: sort.field, order: sort.order }));
}

function hasSingleFieldIndex(
  { fieldOverrides }: IndexFile,
  collectionGroup: string,
  queryScope: string,
  field: IndexField,
) {
  const override = fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === field.fieldPath,
  );
  if (!override) return queryScope === "COLLECTION";
  return override.indexes.some(
    (index) =>
      index.queryScope === queryScope &&
      describeField({ ...field, order: index.order, arrayConfig: index.arrayConfig }) ===
        describeField(field),
  );
}

/**
 * Returns the index that `shape` needs and `indexFile` lacks, or null. Firestore serves a query by
 * merging indexes that end in its sort fields and together cover its equality and array filters.
 */
export function findMissingIndex(shape: QueryShape, indexFile: IndexFile): Index | null {
  const queryScope = shape.isCollectionGroup ? "COLLECTION_GROUP" : "COLLECTION";
  const sortFields = listSortFields(shape);
  const matchFields: IndexField[] = shape.filters
    .filter(
      ({ field, operator }) =>
        operator !== "range" &&
        field !== "__name__" &&
        !sortFields.some(({ fieldPath }) => fieldPath === field),
    )
    .map(({ field, operator }) =>
      operator === "contains"
        ? { fieldPath: field, arrayConfig: "CONTAINS" }
        : { fieldPath: field, order: "ASCENDING" },
    );
  const requiredIndex = {
    collectionGroup: shape.collectionId,
    queryScope,
    fields: [...matchFields, ...sortFields],
  };

  if (sortFields.length === 0 || requiredIndex.fields.length === 1) {
    return requiredIndex.fields.every((field) =>
      hasSingleFieldIndex(indexFile, shape.collectionId, queryScope, field),
    )
      ? null
      : requiredIndex;
  }

  const matchNames = matchFields.map(describeField);
  const usablePrefixes = indexFile.indexes
    .filter(
      (index) => index.collectionGroup === shape.collectionId && index.queryScope === queryScope,
    )
    .map((index) => index.fields.map(describeField))
    .filter(
      (names) => names.slice(-sortFields.length).join() === sortFields.map(describeField).join(),
    )
    .map((names) => names.slice(0, -sortFields.length))
    .filter((prefix) => prefix.every((name) => matchNames.includes(name)));
  const isCovered =
    usablePrefixes.length > 0 && matchNames.every((name) => usablePrefixes.flat().includes(name));
  return isCovered ? null : requiredIndex;
}
