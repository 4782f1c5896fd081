import type { Job } from "@commonkeep/domain/jobs/documents";
import type { JobEvent } from "@commonkeep/domain/messages/documents";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";
import { appendEvent } from "./appendEvent";
import { buildThread } from "./buildThread";

/** Creates the thread of a new `job`, between its provider and `manager`. It reads nothing. */
export function createJobThread(
  { firestore, transaction, now }: Action,
  job: Job,
  manager: { id: string; displayName: string },
): void {
  const thread = buildThread({
    id: job.threadId,
    orgId: job.orgId,
    orgName: job.orgName,
    kind: "job",
    jobId: job.id,
    providerId: job.providerId,
    businessName: job.businessName,
    jobTitle: job.title,
    requestNumber: job.requestNumber,
    propertyId: job.propertyId,
    propertyName: job.propertyName,
    contactId: manager.id,
    participantIds: [job.providerId, manager.id],
    participantNames: { [job.providerId]: job.providerName, [manager.id]: manager.displayName },
    updatedAt: now,
  });
  transaction.create(getReference(firestore, "threads", thread.id), thread);
}

/** Adds a step of `job` to the stream of its thread. `actorId` is null for the system. It reads nothing. */
export function appendJobEvent(
  action: Action,
  job: Job,
  actorId: string | null,
  event: JobEvent,
): void {
  appendEvent(action, job.threadId, actorId, event);
  action.transaction.update(getReference(action.firestore, "threads", job.threadId), {
    lastJobEvent: { type: event.type, createdAt: action.now },
    updatedAt: action.now,
  });
}
