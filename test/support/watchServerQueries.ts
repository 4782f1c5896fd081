import { Query } from "firebase-admin/firestore";
import type { QueryShape } from "./findMissingIndex";

const OPERATORS = {
  EQUAL: "equality",
  IN: "equality",
  IS_NULL: "equality",
  ARRAY_CONTAINS: "contains",
  ARRAY_CONTAINS_ANY: "contains",
};

function listFilters(filter): QueryShape["filters"] {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(listFilters);
  const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
  return [{ field: field.fieldPath, operator: OPERATORS[op] ?? "range" }];
}

/** Calls `onQuery` with the shape of each query that the Admin SDK sends from this process. */
export function watchServerQueries(onQuery: (shape: QueryShape) => void) {
  const { toProto } = Query.prototype;
  Query.prototype.toProto = function (...args) {
    const request = toProto.apply(this, args);
    const {
      from: [source],
      where,
      orderBy = [],
    } = request.structuredQuery;
    onQuery({
      collectionId: source.collectionId,
      isCollectionGroup: source.allDescendants,
      filters: listFilters(where),
      orderBy: orderBy.map(({ field, direction }) => ({
        field: field.fieldPath,
        order: direction,
      })),
    });
    return request;
  };
}
