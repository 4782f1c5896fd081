import { listProblemTerms } from "@commonkeep/domain/diagnosis/similarRequests";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { OPEN_STATUSES } from "@commonkeep/domain/requests/requestState";
import { defineQuery } from "./queries";

const CANDIDATE_PAGE_SIZE = 15;
const HISTORY_PAGE_SIZE = 3;
/** Firestore allows 30 combinations of status and term in one query. */
const MAX_TERM_COUNT = Math.floor(30 / OPEN_STATUSES.length);

/** Open requests at the property that share a word with `request`; null if it has no telling word. */
export function selectDuplicateCandidates(request: MaintenanceRequest) {
  const terms = listProblemTerms(request).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return null;
  return defineQuery("requests", {
    where: [
      ["orgId", "==", request.orgId],
      ["propertyId", "==", request.propertyId],
      ["status", "in", OPEN_STATUSES],
      ["searchTokens", "array-contains-any", terms],
    ],
    orderBy: [["createdAt", "desc"]],
    pageSize: CANDIDATE_PAGE_SIZE,
  });
}

/** The unit's earlier requests in the category of `request`; null until it has a diagnosis. */
export function selectEarlierRequests(request: MaintenanceRequest) {
  if (!request.diagnosis || request.unitKey === undefined) return null;
  return defineQuery("requests", {
    where: [
      ["orgId", "==", request.orgId],
      ["propertyId", "==", request.propertyId],
      ["unitKey", "==", request.unitKey],
      ["diagnosis.category", "==", request.diagnosis.category],
      ["createdAt", "<", request.createdAt],
    ],
    orderBy: [["createdAt", "desc"]],
    pageSize: HISTORY_PAGE_SIZE,
  });
}
