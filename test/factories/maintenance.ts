import { getUnitKey } from "@commonkeep/domain/common/units";
import { JOB_STATUSES, type Job } from "@commonkeep/domain/jobs/documents";
import { getJobThreadId } from "@commonkeep/domain/messages/documents";
import type {
  MaintenanceRequest,
  PendingAction,
  RequestStatus,
} from "@commonkeep/domain/requests/documents";
import { getRequestState } from "@commonkeep/domain/requests/requestState";
import { getReference } from "@commonkeep/functions/core/documents";
import { runAction } from "@commonkeep/functions/core/runAction";
import { createJobThread } from "@commonkeep/functions/messages/jobThreads";
import { randomUUID } from "node:crypto";
import type { TestServer } from "../support/testServer";
import type { Community, Provider } from "./people";

const PENDING_ACTION_BY_STATUS: Partial<Record<RequestStatus, PendingAction>> = {
  submitted: "review",
  diagnosed: "review",
  approved: "dispatch",
};

/** Returns a request as the member's client writes it. */
export function buildSubmittedRequest(
  { property, member }: Community,
  overrides: Partial<MaintenanceRequest> = {},
): MaintenanceRequest {
  return {
    id: randomUUID(),
    orgId: property.orgId,
    propertyId: property.id,
    unit: member.unit,
    locationInUnit: "Kitchen",
    description: "Water drips under the sink whenever it drains.",
    photoKeys: [],
    reporterId: member.id,
    status: "submitted",
    createdAt: new Date(),
    ...overrides,
  };
}

/** Stores a request that the server has processed: by default "Kitchen sink leak", `diagnosed`, for a plumber. */
export async function createRequest(
  server: TestServer,
  community: Community,
  overrides: Partial<MaintenanceRequest> = {},
) {
  const submission = buildSubmittedRequest(community, { status: "diagnosed", ...overrides });
  const urgency = overrides.urgency ?? "high";
  const fields: MaintenanceRequest = {
    requestNumber: 1042,
    title: "Kitchen sink leak",
    reporterName: community.member.displayName,
    propertyName: community.property.name,
    timeZone: community.property.timeZone,
    unitKey: getUnitKey(submission.unit),
    hazards: [],
    urgency,
    diagnosisStatus: "ready",
    diagnosis: {
      requestId: submission.id,
      category: "plumbing",
      urgency,
      likelyCause: "Worn washer at the drain trap",
      suggestedTrade: "plumber",
      confidence: 0.86,
      source: "ai",
    },
    pendingAction: PENDING_ACTION_BY_STATUS[submission.status] ?? null,
    ...submission,
  };
  const request = { ...getRequestState(fields), ...fields };
  await getReference(server.firestore, "requests", request.id).set(request);
  return request;
}

/** Stores a job (by default `assigned`) with its dispatched request and its thread. */
export async function createJob(
  server: TestServer,
  community: Community,
  provider: Provider,
  overrides: Partial<Job> = {},
) {
  const { organization, property, manager, member } = community;
  const id = randomUUID();
  const statusIndex = JOB_STATUSES.indexOf(overrides.status ?? "assigned");
  const job: Job = {
    id,
    status: "assigned",
    orgId: organization.id,
    orgName: organization.name,
    requestId: randomUUID(),
    requestNumber: 1042,
    title: "Kitchen sink leak",
    category: "plumbing",
    trade: "plumber",
    providerId: provider.id,
    providerName: provider.displayName,
    businessName: provider.profile.businessName,
    currency: organization.currency,
    capAmount: null,
    managerNote: null,
    dispatcherId: manager.id,
    dispatcherName: manager.displayName,
    description: "Water drips under the sink whenever it drains.",
    likelyCause: "Worn washer at the drain trap",
    address: property.address,
    lat: property.lat,
    lng: property.lng,
    timeZone: property.timeZone,
    photoKeys: [],
    urgency: "high",
    propertyId: property.id,
    propertyName: property.name,
    unit: member.unit,
    locationInUnit: "Kitchen",
    entryPermitted: false,
    threadId: getJobThreadId(id),
    visitAt:
      statusIndex >= JOB_STATUSES.indexOf("scheduled") ? new Date(Date.now() + 3_600_000) : null,
    completionPhotoKeys: [],
    completionNotes: null,
    confirmedAt: statusIndex >= JOB_STATUSES.indexOf("confirmed") ? new Date() : null,
    cancelledAt: null,
    voidedAt: null,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...overrides,
  };
  const {
    status,
    providerName,
    businessName,
    trade,
    visitAt,
    completionPhotoKeys,
    completionNotes,
  } = job;
  const request = await createRequest(server, community, {
    id: job.requestId,
    title: job.title,
    status: "dispatched",
    pendingAction: status === "completed" ? "confirm" : null,
    activeJobId: job.id,
    job: {
      id: job.id,
      status,
      providerName,
      businessName,
      trade,
      visitAt,
      completionPhotoKeys,
      completionNotes,
      ratingAvg: provider.profile.ratingAvg,
      noAccess: false,
      revisitRequested: false,
      residentFeedback: null,
    },
  });
  await runAction(server, async (action) => {
    action.transaction.set(getReference(server.firestore, "jobs", job.id), job);
    createJobThread(action, job, manager);
  });
  return { job, request };
}
