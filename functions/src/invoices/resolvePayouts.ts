import { getCollection, getReference, readDocuments } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import { runAction } from "../core/runAction";
import type { ScheduledJob, ServerContext } from "../core/types";
import { executePayout } from "./executePayout";
import { reacquirePayoutLease } from "./payoutLease";

const MAX_CONCURRENT_GATEWAY_CALLS = 20;

async function resolvePayout(context: ServerContext, invoiceId: string): Promise<void> {
  const attempt = await runAction(context, async (action) => {
    const reference = getReference(action.firestore, "payoutAttempts", invoiceId);
    const [storedAttempt] = await readDocuments(action.transaction, reference);
    return reacquirePayoutLease(action, storedAttempt);
  });
  if (attempt) await executePayout(context, attempt, null);
}

/** Repeats the gateway call for each invoice that a timeout or a crash has left in `paying`. */
export const resolvePayouts: ScheduledJob = {
  intervalMinutes: 1,
  async run(context) {
    const query = getCollection(context.firestore, "payoutAttempts")
      .where("leaseExpiresAt", "<=", context.services.clock.now())
      .orderBy("leaseExpiresAt");
    await processBacklog(
      query,
      ({ id }) => resolvePayout(context, id),
      MAX_CONCURRENT_GATEWAY_CALLS,
    );
  },
};
