import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getResidentId, isRequestFixed } from "@commonkeep/domain/requests/requestFields";
import { FINAL_STATUSES, OPEN_STATUSES } from "@commonkeep/domain/requests/requestState";
import { useMemo } from "react";
import { selectOwnRequests } from "../../api/requests";
import { useLiveQuery, type LiveQuery } from "../useLiveQuery";
import { useCommunity } from "../useSession";

export interface OwnRequestItem {
  id: string;
  request: MaintenanceRequest;
  /** Set on the first request of each section. */
  section: "active" | "past" | null;
}

function buildSection(section: OwnRequestItem["section"], requests: MaintenanceRequest[]) {
  return requests.map((request, index) => ({
    id: request.id,
    request,
    section: index === 0 ? section : null,
  }));
}

/** The signed-in resident's requests: unfinished repairs first, then the earlier ones. */
export function useOwnRequests(): LiveQuery<OwnRequestItem> {
  const { uid, membership } = useCommunity();
  const open = useLiveQuery(selectOwnRequests(membership, OPEN_STATUSES));
  const final = useLiveQuery(selectOwnRequests(membership, FINAL_STATUSES));

  const data = useMemo(() => {
    // The two listeners report a closed request one after the other, so it can briefly be in both.
    const finalIds = new Set(final.data.map(({ id }) => id));
    const openRequests = open.data.filter(({ id }) => !finalIds.has(id));
    const isOwn = (request: MaintenanceRequest) => getResidentId(request) === uid;
    const active = openRequests.filter((request) => !isRequestFixed(request));
    const past = [...openRequests.filter(isRequestFixed), ...final.data];
    return [
      ...buildSection("active", active.filter(isOwn)),
      ...buildSection("past", past.filter(isOwn)),
    ];
  }, [open.data, final.data, uid]);

  return {
    data,
    status: open.status === "ready" ? final.status : open.status,
    mirroredAt: open.mirroredAt,
    hasMore: open.hasMore || final.hasMore,
    loadMore: open.hasMore ? open.loadMore : final.loadMore,
    retry: () => [open, final].forEach((query) => query.retry()),
  };
}
