import { HOUR_MS } from "../common/time";
import { URGENCIES } from "../common/trades";
import type {
  MaintenanceRequest,
  PendingAction,
  RequestStateFields,
  RequestStatus,
  TimelineEntry,
} from "./documents";

const MAX_TIMELINE_LENGTH = 200;

const NEXT_STATUSES: Record<RequestStatus, readonly RequestStatus[]> = {
  submitted: ["diagnosed", "rejected", "closed"],
  diagnosed: ["approved", "rejected", "closed"],
  approved: ["dispatched", "closed"],
  dispatched: ["approved", "closed"],
  rejected: [],
  closed: [],
};

/** The statuses before a manager's decision. */
export const REVIEW_STATUSES: readonly RequestStatus[] = ["submitted", "diagnosed"];
export const OPEN_STATUSES: readonly RequestStatus[] = [
  ...REVIEW_STATUSES,
  "approved",
  "dispatched",
];
export const FINAL_STATUSES: readonly RequestStatus[] = ["rejected", "closed"];

export function canTransitionRequest(from: RequestStatus, to: RequestStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isRequestOpen(status: RequestStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Omitted fields keep their current value. */
export interface RequestStateChange extends Partial<
  Pick<RequestStateFields, "pendingAction" | "urgency" | "activeOfferIds" | "activeJobId" | "job">
> {
  status?: RequestStatus;
  timelineEntry?: Pick<TimelineEntry, "event" | "actorName"> & { note?: string | null };
}

export type RequestState = RequestStateFields & { status: RequestStatus };

/** Returns the state of `request`, with defaults for one that the server has not processed yet. */
export function getRequestState(request: MaintenanceRequest): RequestState {
  const urgency = request.urgency ?? "normal";
  const initialAction: PendingAction | null = request.status === "submitted" ? "review" : null;
  return {
    status: request.status,
    pendingAction: request.pendingAction === undefined ? initialAction : request.pendingAction,
    waitingSince: request.waitingSince === undefined ? request.createdAt : request.waitingSince,
    overdueAt: request.overdueAt ?? null,
    isOverdue: request.isOverdue ?? false,
    urgency,
    urgencyRank: URGENCIES.indexOf(urgency),
    activeOfferIds: request.activeOfferIds ?? [],
    activeJobId: request.activeJobId ?? null,
    job: request.job ?? null,
    timeline: request.timeline ?? [
      {
        event: "reported",
        at: request.createdAt,
        actorName: request.reporterName ?? null,
        note: null,
      },
    ],
    updatedAt: request.updatedAt ?? request.createdAt,
  };
}

/** Identifies the step that the request waits for. The overdue timer restarts when it changes. */
function getStepKey({ status, pendingAction, job }: RequestState): string {
  const stage = status === "submitted" ? "diagnosed" : status;
  return [stage, pendingAction, job?.status, job?.visitAt?.getTime(), job?.revisitRequested].join();
}

function calculateOverdueAt(
  state: RequestState,
  { externalHandling }: MaintenanceRequest,
): Date | null {
  if (!state.waitingSince || state.isOverdue) return null;
  // Nobody is late for a visit that is still ahead.
  const visitAt = (state.job ?? externalHandling)?.visitAt;
  const visitTime = state.pendingAction === null ? (visitAt?.getTime() ?? 0) : 0;
  const startTime = Math.max(state.waitingSince.getTime(), visitTime);
  return new Date(startTime + (state.urgency === "emergency" ? 1 : 48) * HOUR_MS);
}

/** Applies `change` to the state of `request`. Throws if the status transition is not in the table. */
export function calculateRequestState(
  request: MaintenanceRequest,
  { timelineEntry, ...fields }: RequestStateChange,
  now: Date,
): RequestState {
  const previous = getRequestState(request);
  const next: RequestState = { ...previous, ...fields, updatedAt: now };
  if (next.status !== previous.status && !canTransitionRequest(previous.status, next.status)) {
    throw new RangeError(
      `Request ${request.id} cannot move from status ${previous.status} to ${next.status}`,
    );
  }
  if (!isRequestOpen(next.status)) {
    Object.assign(next, {
      pendingAction: null,
      activeOfferIds: [],
      waitingSince: null,
      isOverdue: false,
    });
  } else if (
    getStepKey(next) !== getStepKey(previous) ||
    timelineEntry?.event === "handled_externally"
  ) {
    Object.assign(next, { waitingSince: now, isOverdue: false });
  }
  if (timelineEntry) {
    const entry = { ...timelineEntry, note: timelineEntry.note ?? null, at: now };
    next.timeline = [...previous.timeline, entry].slice(-MAX_TIMELINE_LENGTH);
  }
  return {
    ...next,
    urgencyRank: URGENCIES.indexOf(next.urgency),
    overdueAt: calculateOverdueAt(next, request),
  };
}
