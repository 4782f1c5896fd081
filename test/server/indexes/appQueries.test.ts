import * as consoleQueries from "@commonkeep/admin/src/api/queries";
import { OPEN_STATUSES } from "@commonkeep/domain/requests/requestState";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import indexFile from "../../../firestore.indexes.json";
import { findMissingIndex, type QueryShape } from "../../support/findMissingIndex";

const API_DIRECTORY = path.resolve("app/src/api");
/** Firestore's limit on the alternatives of `in`, `array-contains-any` and `or` together. */
const MAX_DISJUNCTION_COUNT = 30;

const ID = ["id"];
const REQUEST = [
  {
    orgId: "org",
    propertyId: "property",
    unitKey: "4b",
    createdAt: new Date(),
    diagnosis: { category: "plumbing" },
    locationInUnit: "Kitchen",
    title: "Kitchen sink leak",
    description:
      "Water drips under cabinet floor whenever dishwasher drains, pipe joint swollen, smells moldy, bucket overflowing",
  },
];
const REQUEST_FILTERS = [
  {},
  { propertyId: "id" },
  { urgency: "high" },
  { propertyId: "id", urgency: "high" },
];
const BOOKING_SCOPE = [{ orgId: "org", uid: "id", cutoff: new Date() }];
const MEMBERSHIPS = ["manager", "member"].map((role) => ({ orgId: "org", role, propertyId: "id" }));
const ACTIONS = [["review", "pay"]];

/** For each query of the app, the values of each parameter that give it a different shape. Every combination is checked. */
const PARAMETER_VALUES: Record<string, unknown[][]> = {
  selectActiveInviteCodes: [ID, ["member"], [undefined, "id"]],
  selectAnnouncements: [MEMBERSHIPS],
  selectAudience: [ID, [null, "id"]],
  selectEventRevisions: [ID],
  selectEvents: [ID, ["upcoming", "past"], [new Date()], [3]],
  selectLatestAnnouncements: [MEMBERSHIPS, [true], [3]],
  selectRsvps: [ID, ["yes"]],
  selectBookableAmenities: [ID, ID],
  selectConfirmedBookings: [BOOKING_SCOPE, [3]],
  selectDayBookings: [ID, ID, ["2027-01-16"]],
  selectDuplicateCandidates: [REQUEST],
  selectEarlierOffers: [ID],
  selectEarlierRequests: [REQUEST],
  selectFinishedJobs: [ID],
  selectFirstProperties: [ID],
  selectInspectableProperties: [ID],
  selectInspectionsToReview: [ID],
  selectJobsToInvoice: [ID],
  selectManagedAmenities: [ID],
  selectManagers: [ID],
  selectMembers: [
    ID,
    [{}, { propertyId: "id" }, { search: "maya" }, { propertyId: "id", search: "maya" }],
  ],
  selectMessages: [ID],
  selectMonthlyTotals: [ID, [{ startDate: "2027-01-01", endDate: "2027-06-30" }]],
  selectNotifications: [ID],
  selectOpenOffers: [ID],
  selectOrganizationInvoices: [ID, ["waiting", "failed", "paid"]],
  selectOrganizationRelations: [ID],
  selectOwnBookings: [BOOKING_SCOPE, ["upcoming", "past"]],
  selectOwnInspections: [ID, ID],
  selectOwnMemberships: [ID],
  selectOwnRequests: [[{ role: "member" }, { role: "manager", unit: "9C" }], [OPEN_STATUSES]],
  selectPastJobs: [ID],
  selectProperties: [ID],
  selectPropertyInspections: [ID, ID, ["current", "toReview", "reviewed"]],
  selectProviderInvoices: [ID, ["all", "open", "paid"]],
  selectProviderRelation: [ID, ID],
  selectProviderRelations: [ID],
  selectProviderTotals: [ID, ["2027-01"]],
  selectReadMarkers: [ID],
  selectRecentInvoices: [ID],
  selectRequestNotes: [ID],
  selectRequestOffers: [ID, ID, [1]],
  selectRequestsByAction: [ID, REQUEST_FILTERS, ACTIONS],
  selectRequestsByStatus: [ID, REQUEST_FILTERS, [OPEN_STATUSES]],
  selectRequestsByToken: [ID, REQUEST_FILTERS, ["sink"]],
  selectSubmittedRequests: [ID, REQUEST_FILTERS],
  selectThreads: [
    ID,
    [undefined, "org"],
    [{}, { isUnreadOnly: true }, { searchPrefixes: ["may"] }, { kind: "job" }],
  ],
  selectUnreadNotifications: [ID],
  selectUpcomingJobs: [ID],
};

/** Returns the exported `select…` functions of the API files, except those that select one document. */
async function importQuerySelectors() {
  const selectors: [string, (...args: unknown[]) => unknown][] = [];
  for (const fileName of readdirSync(API_DIRECTORY)) {
    const filePath = path.join(API_DIRECTORY, fileName);
    if (!readFileSync(filePath, "utf8").includes("export function select")) continue;
    selectors.push(...Object.entries(await import(filePath)));
  }
  return selectors.filter(
    ([name, select]) => name.startsWith("select") && !String(select).includes("defineDocument"),
  );
}

function listCombinations(valuesByParameter: unknown[][]): unknown[][] {
  return valuesByParameter.reduce<unknown[][]>(
    (combinations, values) =>
      combinations.flatMap((args) => values.map((value) => [...args, value])),
    [[]],
  );
}

/** Returns the filter lists that an `anyOf` splits the query into. Each needs an index. */
function listBranches({ where = [], anyOf }) {
  return anyOf ? anyOf.map((filter) => [...where, filter]) : [where];
}

function buildShape(spec, filters): QueryShape {
  const getOperatorKind = (operator: string) =>
    operator.startsWith("array") ? "contains" : /^[<>]/.test(operator) ? "range" : "equality";
  return {
    collectionId: spec.collectionId,
    filters: filters.map(([field, operator]) => ({ field, operator: getOperatorKind(operator) })),
    orderBy: (spec.orderBy ?? []).map(([field, direction]) => ({
      field,
      order: direction === "asc" ? "ASCENDING" : "DESCENDING",
    })),
  };
}

function countDisjunctions(spec): number {
  return listBranches(spec).reduce(
    (sum, filters) =>
      sum +
      filters.reduce(
        (product, [, , value]) => product * (Array.isArray(value) ? value.length : 1),
        1,
      ),
    0,
  );
}

const selectors = await importQuerySelectors();

it("has parameter values for every query of the app", () => {
  expect([...new Set(selectors.map(([name]) => name))].sort()).toEqual(
    Object.keys(PARAMETER_VALUES).sort(),
  );
});

describe.each(selectors.filter(([name]) => name in PARAMETER_VALUES))("%s", (name, select) => {
  const specs = listCombinations(PARAMETER_VALUES[name]).map((args) => select(...args));

  it("has its indexes", () => {
    const missingIndexes = specs.flatMap((spec) =>
      listBranches(spec).flatMap(
        (filters) => findMissingIndex(buildShape(spec, filters), indexFile) ?? [],
      ),
    );
    expect(
      missingIndexes
        .map((index) => `firestore.indexes.json lacks ${JSON.stringify(index)}`)
        .join("\n"),
    ).toBe("");
  });

  it("stays within the limit of disjunctions", () => {
    expect(Math.max(...specs.map(countDisjunctions))).toBeLessThanOrEqual(MAX_DISJUNCTION_COUNT);
  });
});

it.each(Object.entries(consoleQueries))("the console's %s has its index", (_name, spec) => {
  expect(findMissingIndex(buildShape(spec, spec.where), indexFile)).toBeFalsy();
});
