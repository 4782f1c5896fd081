import {
  PENDING_ACTIONS,
  type MaintenanceRequest,
  type PendingAction,
} from "@commonkeep/domain/requests/documents";
import { FINAL_STATUSES, OPEN_STATUSES } from "@commonkeep/domain/requests/requestState";
import { matchesSearchTerms, parseSearchTerms } from "@commonkeep/domain/requests/searchTokens";
import { useMemo } from "react";
import {
  selectRequestsByAction,
  selectRequestsByStatus,
  selectRequestsByToken,
  selectSubmittedRequests,
  type RequestFilters,
} from "../../api/requests";
import { useLiveQuery, type LiveQuery } from "../useLiveQuery";
import { useCommunity } from "../useSession";
import { useAutoLoadMore } from "./useAutoLoadMore";

/** Enough rows to fill the screen, so that scrolling loads the rest. */
const MIN_MATCH_COUNT = 8;

export const SEGMENTS = ["needsYou", "active", "closed"] as const;

export const ACTIONS_BY_GROUP = {
  review: ["review"],
  dispatch: ["dispatch", "redispatch"],
  confirm: ["confirm", "approve_cap"],
  pay: ["pay"],
} satisfies Record<string, PendingAction[]>;
export type ActionGroup = keyof typeof ACTIONS_BY_GROUP;

export interface RequestListOptions {
  segment: (typeof SEGMENTS)[number];
  /** Narrows the `needsYou` segment. */
  group: ActionGroup | null;
  filters: RequestFilters;
  /** Its terms are searched in every segment. */
  searchText: string;
}

/** A query takes one token. A unit or number matches the fewest requests, and after that the longest word. */
function chooseSearchToken(terms: readonly string[]): string | undefined {
  return (
    terms.find((term) => /\d/.test(term)) ??
    [...terms].sort((first, second) => second.length - first.length)[0]
  );
}

function selectSegment(orgId: string, { segment, group, filters }: RequestListOptions) {
  if (segment === "needsYou")
    return selectRequestsByAction(
      orgId,
      filters,
      group ? ACTIONS_BY_GROUP[group] : PENDING_ACTIONS,
    );
  const statuses = segment === "active" ? OPEN_STATUSES : FINAL_STATUSES;
  return selectRequestsByStatus(orgId, filters, statuses);
}

function isUnprocessed(request: MaintenanceRequest | undefined): boolean {
  return request !== undefined && request.pendingAction === undefined;
}

/** Nobody has judged the urgency of an unprocessed request, so only known emergencies come before it. */
function insertUnprocessed(listed: MaintenanceRequest[], unprocessed: MaintenanceRequest[]) {
  const listedIds = new Set(listed.map(({ id }) => id));
  const firstIndex = listed.findIndex(({ urgency }) => urgency !== "emergency");
  const index = firstIndex === -1 ? listed.length : firstIndex;
  return [
    ...listed.slice(0, index),
    ...unprocessed.filter(({ id }) => !listedIds.has(id)),
    ...listed.slice(index),
  ];
}

export function useManagerRequests(options: RequestListOptions): LiveQuery<MaintenanceRequest> {
  const { orgId } = useCommunity();
  const { segment, group, filters, searchText } = options;
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  const token = chooseSearchToken(terms);
  const listed = useLiveQuery(
    token ? selectRequestsByToken(orgId, filters, token) : selectSegment(orgId, options),
  );
  const includesReviews = segment === "needsYou" && (group === null || group === "review");
  const submitted = useLiveQuery(
    token || includesReviews ? selectSubmittedRequests(orgId, filters) : null,
  );

  // The list reports its end again whenever `data` changes identity.
  const data = useMemo(() => {
    if (listed.status !== "ready") return [];
    const requests = insertUnprocessed(listed.data, submitted.data.filter(isUnprocessed));
    return requests.filter((request) => matchesSearchTerms(request, terms));
  }, [listed.status, listed.data, submitted.data, terms]);
  useAutoLoadMore(listed, data.length < MIN_MATCH_COUNT);
  useAutoLoadMore(submitted, isUnprocessed(submitted.data.at(-1)));

  const isStillLooking = listed.hasMore || submitted.status === "loading";
  const isLoading = listed.status === "ready" && data.length === 0 && isStillLooking;
  return {
    ...listed,
    data,
    status: isLoading ? "loading" : listed.status,
    retry: () => [listed, submitted].forEach((query) => query.retry()),
  };
}
