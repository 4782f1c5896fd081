import { DELETED_ACCOUNT_NAME } from "@commonkeep/domain/accounts/anonymizeNames";
import type { Thread } from "@commonkeep/domain/messages/documents";
import { chooseContactId, isJobChatEnded } from "@commonkeep/domain/messages/threadRouting";
import type { Membership, Organization } from "@commonkeep/domain/organizations/documents";
import { getReference, readDocuments } from "../core/documents";
import type { Action } from "../core/runAction";
import { getRelationReference } from "../dispatch/candidates";
import { appendEvent } from "./appendEvent";
import { buildThread } from "./buildThread";
import { getReadMarkerReference } from "./references";

interface RoutingInput {
  thread: Thread;
  organization: Organization;
  /** The membership of `thread.memberId`; undefined for a job thread and for a member who has left. */
  membership?: Membership;
}

/** The fields that depend on the thread's kind, and the managers that it should go to, best first. */
interface Route {
  fields: Partial<Thread>;
  preferredContactIds: (string | null | undefined)[];
}

async function readMemberRoute(
  { firestore, transaction }: Action,
  { thread, membership }: RoutingInput,
): Promise<Route> {
  if (!membership?.propertyId)
    return { fields: { isClosed: true }, preferredContactIds: [thread.contactId] };
  const { propertyId, unit } = membership;
  const [property] = await readDocuments(
    transaction,
    getReference(firestore, "properties", propertyId),
  );
  return {
    fields: { isClosed: false, propertyId, propertyName: property?.name ?? null, unit },
    preferredContactIds: [property?.maintenanceContactId],
  };
}

async function readJobRoute(
  { firestore, transaction }: Action,
  thread: Thread,
  { jobId, providerId }: { jobId: string; providerId: string },
): Promise<Route> {
  const [job, relation, provider] = await readDocuments(
    transaction,
    getReference(firestore, "jobs", jobId),
    getRelationReference(firestore, thread.orgId, providerId),
    getReference(firestore, "users", providerId),
  );
  return {
    fields: { isClosed: !job || !provider || isJobChatEnded(job, relation) },
    preferredContactIds: [thread.contactId, ...thread.joinedManagerIds],
  };
}

/** Reads the names of everyone who is, was or may become a participant. */
async function readNames(
  { firestore, transaction }: Action,
  { thread, organization }: RoutingInput,
): Promise<Map<string, string>> {
  const userIds = new Set([...Object.keys(thread.participantNames), ...organization.managerIds]);
  if (thread.memberId) userIds.add(thread.memberId);
  const users = await readDocuments(
    transaction,
    ...[...userIds].map((id) => getReference(firestore, "users", id)),
  );
  return new Map(users.flatMap((user) => (user ? [[user.id, user.displayName]] : [])));
}

async function readContactMarker({ firestore, transaction }: Action, thread: Thread) {
  if (!thread.contactId) return undefined;
  const reference = getReadMarkerReference(firestore, thread.id, thread.contactId);
  return (await transaction.get(reference)).data();
}

/**
 * Writes `thread` with the participants, labels and closed state that follow from the current
 * records, and returns it. Its reads run in parallel, as one round trip.
 */
export async function routeThread(action: Action, input: RoutingInput): Promise<Thread> {
  const { thread, organization, membership } = input;
  const { jobId, providerId } = thread;
  const [route, names, contactMarker] = await Promise.all([
    jobId && providerId
      ? readJobRoute(action, thread, { jobId, providerId })
      : readMemberRoute(action, input),
    readNames(action, input),
    readContactMarker(action, thread),
  ]);

  const { managerIds } = organization;
  const contactId = chooseContactId(route.preferredContactIds, managerIds, thread.memberId);
  const joinedManagerIds = thread.joinedManagerIds.filter((id) => managerIds.includes(id));
  const participantIds = [
    ...new Set([providerId ?? membership?.userId, contactId, ...joinedManagerIds]),
  ].filter((id) => typeof id === "string");
  const namedIds = [...Object.keys(thread.participantNames), ...participantIds];
  const routedThread = buildThread({
    ...thread,
    ...route.fields,
    orgName: organization.name,
    contactId,
    joinedManagerIds,
    participantIds,
    participantNames: Object.fromEntries(
      namedIds.map((id) => [id, names.get(id) ?? DELETED_ACCOUNT_NAME]),
    ),
  });
  action.transaction.set(getReference(action.firestore, "threads", thread.id), routedThread);

  if (thread.contactId && contactId && contactId !== thread.contactId) {
    appendEvent(action, thread.id, contactId, { type: "moved" });
    // The new contact inherits the read position, so that the whole history does not count as unread.
    if (contactMarker && !thread.participantIds.includes(contactId)) {
      const reference = getReadMarkerReference(action.firestore, thread.id, contactId);
      action.transaction.set(reference, contactMarker);
    }
  }
  return routedThread;
}
