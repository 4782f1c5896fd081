import type { Urgency } from "@commonkeep/domain/common/trades";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import type { PendingAction, RequestStatus } from "@commonkeep/domain/requests/documents";
import { defineDocument, defineQuery } from "./queries";

const PAGE_SIZE = 15;
const SHORT_PAGE_SIZE = 5;
const NEWEST_FIRST = ["createdAt", "desc"] as const;

export interface RequestFilters {
  propertyId: string | null;
  urgency: Urgency | null;
}

function buildScope(orgId: string, { propertyId, urgency }: RequestFilters) {
  return [
    ["orgId", "==", orgId] as const,
    ...(propertyId ? [["propertyId", "==", propertyId] as const] : []),
    ...(urgency ? [["urgency", "==", urgency] as const] : []),
  ];
}

export function selectRequest(requestId: string) {
  return defineDocument("requests", requestId);
}

/** Requests that a resident filed or that were filed for them. Of a manager's, only those about their own unit. */
export function selectOwnRequests(
  { orgId, userId, role, unit }: Membership,
  statuses: readonly RequestStatus[],
  pageSize = PAGE_SIZE,
) {
  return defineQuery("requests", {
    where: [
      ["orgId", "==", orgId],
      ["status", "in", statuses],
      ...(role === "manager" && unit ? [["unit", "==", unit] as const] : []),
    ],
    anyOf: [
      ["reporterId", "==", userId],
      ["residentId", "==", userId],
    ],
    orderBy: [NEWEST_FIRST],
    pageSize,
  });
}

/** Most urgent first. A request has no `pendingAction` until the server has processed it. */
export function selectRequestsByAction(
  orgId: string,
  filters: RequestFilters,
  actions: readonly PendingAction[],
) {
  return defineQuery("requests", {
    where: [...buildScope(orgId, filters), ["pendingAction", "in", actions]],
    orderBy: [["urgencyRank", "desc"], NEWEST_FIRST],
    pageSize: PAGE_SIZE,
  });
}

export function selectRequestsByStatus(
  orgId: string,
  filters: RequestFilters,
  statuses: readonly RequestStatus[],
) {
  return defineQuery("requests", {
    where: [...buildScope(orgId, filters), ["status", "in", statuses]],
    orderBy: [NEWEST_FIRST],
    pageSize: PAGE_SIZE,
  });
}

/** The unprocessed requests are among these; no query can ask for an absent field. */
export function selectSubmittedRequests(orgId: string, filters: RequestFilters) {
  return { ...selectRequestsByStatus(orgId, filters, ["submitted"]), pageSize: SHORT_PAGE_SIZE };
}

export function selectRequestsByToken(orgId: string, filters: RequestFilters, token: string) {
  return defineQuery("requests", {
    where: [...buildScope(orgId, filters), ["searchTokens", "array-contains", token]],
    orderBy: [NEWEST_FIRST],
    pageSize: PAGE_SIZE,
  });
}

export function selectRequestNotes(requestId: string) {
  return defineQuery("notes", {
    parentPath: `requests/${requestId}`,
    orderBy: [NEWEST_FIRST],
    pageSize: SHORT_PAGE_SIZE,
  });
}
