import type { PayoutAttempt } from "@commonkeep/domain/invoices/documents";
import { getReference } from "../core/documents";
import type { Action } from "../core/runAction";

/** Longer than the gateway's timeout, so that two calls for one invoice never overlap. */
const LEASE_DURATION_MS = 60_000;

/** Stores `attempt` with a new lease, which entitles the caller to one gateway call. */
export function acquirePayoutLease(
  { firestore, transaction, now }: Action,
  attempt: Omit<PayoutAttempt, "leaseExpiresAt">,
): PayoutAttempt {
  const leasedAttempt = { ...attempt, leaseExpiresAt: new Date(now.getTime() + LEASE_DURATION_MS) };
  transaction.set(getReference(firestore, "payoutAttempts", attempt.id), leasedAttempt);
  return leasedAttempt;
}

/** Leases `attempt` again if its outcome is unknown and no call is in flight; otherwise returns null. */
export function reacquirePayoutLease(
  action: Action,
  attempt: PayoutAttempt | undefined,
): PayoutAttempt | null {
  if (!attempt?.leaseExpiresAt || attempt.leaseExpiresAt > action.now) return null;
  return acquirePayoutLease(action, attempt);
}
