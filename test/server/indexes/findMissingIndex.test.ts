import { expect, it } from "vitest";
import { findMissingIndex } from "../../support/findMissingIndex";

const NEWEST_FIRST = [{ field: "createdAt", order: "DESCENDING" }];
const NO_INDEXES = { indexes: [], fieldOverrides: [] };

function buildShape(equalityFields: string[], orderBy = NEWEST_FIRST) {
  return {
    collectionId: "requests",
    filters: equalityFields.map((field) => ({ field, operator: "equality" })),
    orderBy,
  };
}

function buildIndex(equalityField: string, order = "DESCENDING") {
  return {
    collectionGroup: "requests",
    queryScope: "COLLECTION",
    fields: [
      { fieldPath: equalityField, order: "ASCENDING" },
      { fieldPath: "createdAt", order },
    ],
  };
}

it("needs no composite index for equality filters alone", () => {
  expect(findMissingIndex(buildShape(["orgId", "status"], []), NO_INDEXES)).toBeNull();
});

it("names the index for a filter combined with a sort", () => {
  expect(findMissingIndex(buildShape(["orgId"]), NO_INDEXES)).toEqual(buildIndex("orgId"));
});

it("accepts indexes that merge to cover the filters", () => {
  expect(
    findMissingIndex(buildShape(["orgId", "status"]), {
      ...NO_INDEXES,
      indexes: [buildIndex("orgId"), buildIndex("status")],
    }),
  ).toBeNull();
});

it("rejects an index that sorts in the other direction", () => {
  expect(
    findMissingIndex(buildShape(["orgId"]), {
      ...NO_INDEXES,
      indexes: [buildIndex("orgId", "ASCENDING")],
    }),
  ).toEqual(buildIndex("orgId"));
});

it("needs a field override for a collection group query", () => {
  expect(
    findMissingIndex({ ...buildShape(["userId"], []), isCollectionGroup: true }, NO_INDEXES),
  ).toMatchObject({ queryScope: "COLLECTION_GROUP" });
});
