import { getJobThreadId, getMemberThreadId } from "@commonkeep/domain/messages/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { getMembershipReference, requireManager, requireMembership } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { appendEvent } from "./appendEvent";
import { buildThread } from "./buildThread";
import { routeThread } from "./routeThread";

/** Routes the thread with `managerId` among its participants, and shows in the stream that they joined. */
async function joinThread(
  action: Action,
  input: Parameters<typeof routeThread>[1],
  managerId: string,
): Promise<void> {
  const joinedManagerIds = [...new Set([...input.thread.joinedManagerIds, managerId])];
  const { id, contactId } = await routeThread(action, {
    ...input,
    thread: { ...input.thread, joinedManagerIds },
  });
  if (contactId === managerId) {
    // The contact takes part as the contact only, and so leaves when the thread moves.
    action.transaction.update(getReference(action.firestore, "threads", id), {
      joinedManagerIds: joinedManagerIds.filter((joinedId) => joinedId !== managerId),
    });
  } else if (!input.thread.participantIds.includes(managerId)) {
    appendEvent(action, id, managerId, { type: "joined" });
  }
}

async function openJobThread(action: Action, jobId: string, uid: string): Promise<string> {
  const { firestore, transaction } = action;
  const thread = await readRequiredDocument(
    transaction,
    getReference(firestore, "threads", getJobThreadId(jobId)),
  );
  if (thread.providerId === uid) return thread.id;

  const [membership, organization] = await readDocuments(
    transaction,
    getMembershipReference(firestore, thread.orgId, uid),
    getReference(firestore, "organizations", thread.orgId),
  );
  requireManager(membership);
  if (!thread.participantIds.includes(uid)) {
    const input = { thread, organization: requireDocument(organization, "organization") };
    await joinThread(action, input, uid);
  }
  return thread.id;
}

async function openMemberThread(
  action: Action,
  { orgId, memberId }: { orgId: string; memberId: string },
  uid: string,
): Promise<string> {
  const { firestore, transaction, now } = action;
  const id = getMemberThreadId(orgId, memberId);
  const [storedThread, storedOrganization, callerMembership, membership] = await readDocuments(
    transaction,
    getReference(firestore, "threads", id),
    getReference(firestore, "organizations", orgId),
    getMembershipReference(firestore, orgId, uid),
    getMembershipReference(firestore, orgId, memberId),
  );
  const isOwnThread = memberId === uid;
  (isOwnThread ? requireMembership : requireManager)(callerMembership);
  if (!membership?.propertyId)
    throw createRefusal("not_found", `User ${memberId} is not a resident of organization ${orgId}`);
  if (storedThread?.participantIds.includes(uid) && !storedThread.isClosed) return id;

  const organization = requireDocument(storedOrganization, `organization ${orgId}`);
  const thread =
    storedThread ??
    buildThread({
      id,
      orgId,
      orgName: organization.name,
      kind: "member",
      memberId,
      updatedAt: now,
    });
  const input = { thread, organization, membership };
  await (isOwnThread ? routeThread(action, input) : joinThread(action, input, uid));
  return id;
}

export function getOrCreateThread(
  input: ParsedInput<"getOrCreateThread">,
  context: OperationContext,
) {
  const { uid } = context;
  return runAction(context, async (action) => ({
    threadId:
      input.jobId === undefined
        ? await openMemberThread(
            action,
            { orgId: input.orgId, memberId: input.memberId ?? uid },
            uid,
          )
        : await openJobThread(action, input.jobId, uid),
  }));
}
