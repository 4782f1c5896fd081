import type { Offer } from "@commonkeep/domain/dispatch/documents";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { hasResidentAccount } from "@commonkeep/domain/jobs/residentFeedback";
import { getJobThreadId } from "@commonkeep/domain/messages/documents";
import type { Organization, Property } from "@commonkeep/domain/organizations/documents";
import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import type { JobSummary, MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { randomUUID } from "node:crypto";
import { buildWorkScope } from "../dispatch/workScope";

interface JobSources {
  offer: Offer;
  request: MaintenanceRequest;
  organization: Organization;
  property: Property;
  profile: ProviderProfile;
  manager: { id: string; displayName: string };
}

/** Returns the new job for an accepted `offer`. */
export function buildJob(
  { offer, request, organization, property, profile, manager }: JobSources,
  now: Date,
): Job {
  const id = randomUUID();
  return {
    ...buildWorkScope(request, property),
    id,
    status: "assigned",
    orgId: offer.orgId,
    orgName: offer.orgName,
    requestId: request.id,
    requestNumber: request.requestNumber ?? null,
    title: offer.title,
    category: offer.category,
    trade: offer.trade,
    providerId: profile.id,
    providerName: profile.displayName,
    businessName: profile.businessName,
    currency: offer.currency,
    capAmount: offer.capAmount,
    managerNote: offer.managerNote,
    dispatcherId: manager.id,
    dispatcherName: manager.displayName,
    propertyId: property.id,
    propertyName: property.name,
    unit: request.unit,
    locationInUnit: request.locationInUnit,
    entryPermitted: request.entryPermitted ?? false,
    entryNotes: request.entryNotes,
    threadId: getJobThreadId(id),
    hasResidentAccount: hasResidentAccount(request, organization.managerIds),
    visitAt: null,
    completionPhotoKeys: [],
    completionNotes: null,
    confirmedAt: null,
    cancelledAt: null,
    voidedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns the fields of the resident's summary that change as `job` proceeds. */
export function getJobProgress(job: Job) {
  return {
    status: job.status,
    visitAt: job.visitAt,
    completionPhotoKeys: job.completionPhotoKeys,
    completionNotes: job.completionNotes,
    noAccess: job.noAccess ?? false,
    revisitRequested: job.isRevisitOpen ?? false,
    residentFeedback: job.residentFeedback ?? null,
  } satisfies Partial<JobSummary>;
}

export function buildJobSummary(job: Job, profile: ProviderProfile): JobSummary {
  return {
    id: job.id,
    providerName: job.providerName,
    businessName: job.businessName,
    trade: job.trade,
    ratingAvg: profile.ratingCount > 0 ? profile.ratingAvg : null,
    ...getJobProgress(job),
  };
}
