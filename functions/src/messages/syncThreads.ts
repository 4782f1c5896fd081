import type { Thread } from "@commonkeep/domain/messages/documents";
import type { Query } from "firebase-admin/firestore";
import { getMembershipReference } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { recountThread } from "./recountThread";
import { routeThread } from "./routeThread";

const MAX_CONCURRENT_THREADS = 20;

/** Brings one thread in line with the current records. The result does not depend on the order of calls. */
export async function syncThread(context: ServerContext, threadId: string): Promise<void> {
  await runAction(context, async (action) => {
    const { firestore, transaction } = action;
    const [thread] = await readDocuments(transaction, getReference(firestore, "threads", threadId));
    if (!thread) return;
    const { orgId, memberId } = thread;
    const [[organization], [membership]] = await Promise.all([
      readDocuments(transaction, getReference(firestore, "organizations", orgId)),
      memberId
        ? readDocuments(transaction, getMembershipReference(firestore, orgId, memberId))
        : [],
    ]);
    if (organization) await routeThread(action, { thread, organization, membership });
  });
  await recountThread(context.firestore, threadId);
}

export function syncThreads(context: ServerContext, query: Query<Thread>): Promise<void> {
  return processBacklog(query, ({ id }) => syncThread(context, id), MAX_CONCURRENT_THREADS);
}
