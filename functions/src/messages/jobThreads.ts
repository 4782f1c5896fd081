import type { Job } from "@commonkeep/domain/jobs/documents";
import type { JobEvent } from "@commonkeep/domain/messages/documents";
import { getCollection, getReference } from "../core/documents";
import type { Action } from "../core/runAction";

/** Creates the thread of a new `job`, between its provider and `manager`. */
export function createJobThread(
  { firestore, transaction, now }: Action,
  job: Job,
  manager: { id: string; displayName: string },
): void {
  transaction.create(getReference(firestore, "threads", job.threadId), {
    id: job.threadId,
    orgId: job.orgId,
    kind: "job",
    jobId: job.id,
    providerId: job.providerId,
    participantIds: [job.providerId, manager.id],
    participantNames: { [job.providerId]: job.providerName, [manager.id]: manager.displayName },
    lastMessage: null,
    unreadCounts: {},
    updatedAt: now,
  });
}

/** Adds a step of `job` to the stream of its thread. `actorId` is null for the system. It reads nothing. */
export function appendJobEvent(
  { firestore, transaction, now }: Action,
  job: Job,
  actorId: string | null,
  event: JobEvent,
): void {
  const reference = getCollection(
    getReference(firestore, "threads", job.threadId),
    "messages",
  ).doc();
  transaction.create(reference, {
    id: reference.id,
    senderId: actorId ?? "",
    text: "",
    photoKeys: [],
    createdAt: now,
    event,
  });
}
