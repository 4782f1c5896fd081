import { error as logError } from "firebase-functions/logger";
import { getCollection, getReference, readDocuments, readPages } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ScheduledJob, ServerContext } from "../core/types";
import { executePayout } from "./executePayout";
import { reacquirePayoutLease } from "./payoutLease";

/** The number of concurrent gateway calls. */
const PAGE_SIZE = 20;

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
    for await (const attempts of readPages(query, PAGE_SIZE)) {
      await Promise.all(
        attempts.map(({ id: invoiceId }) =>
          resolvePayout(context, invoiceId).catch((error: unknown) =>
            logError("Resolving a payout failed", { invoiceId, cause: String(error) }),
          ),
        ),
      );
    }
  },
};
