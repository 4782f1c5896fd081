import type { CollectionId } from "@commonkeep/domain/documents";

/** A query as plain data, so that a test can check it against the indexes. */
export interface QuerySpec<Id extends CollectionId> {
  collectionId: Id;
  where: [field: string, operator: "==" | ">", value: unknown][];
  orderBy: [field: string, direction: "asc" | "desc"][];
}

export const PENDING_APPLICATIONS: QuerySpec<"organizations"> = {
  collectionId: "organizations",
  where: [["status", "==", "pending"]],
  orderBy: [["createdAt", "asc"]],
};

/** Only a reviewed application has `reviewedAt`. */
export const PAST_APPLICATIONS: QuerySpec<"organizations"> = {
  collectionId: "organizations",
  where: [],
  orderBy: [["reviewedAt", "desc"]],
};

export const OPEN_REPORTS: QuerySpec<"messageReports"> = {
  collectionId: "messageReports",
  where: [["status", "==", "open"]],
  orderBy: [["createdAt", "asc"]],
};

/** A range filter excludes the open reports, whose `resolvedAt` is null. */
export const RESOLVED_REPORTS: QuerySpec<"messageReports"> = {
  collectionId: "messageReports",
  where: [["resolvedAt", ">", new Date(0)]],
  orderBy: [["resolvedAt", "desc"]],
};
