import type { Firestore, Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "./types";

const MAX_TRANSACTION_ATTEMPTS = 10;

/** One attempt of a transaction. Shared write helpers take it as their first parameter. */
export interface Action {
  firestore: Firestore;
  transaction: Transaction;
  /** The time of this attempt, from `services.clock`. */
  now: Date;
}

/** Runs `execute` in a transaction, retrying on contention. It may run several times, so it must not call a service. */
export function runAction<Result>(
  { firestore, services }: ServerContext,
  execute: (action: Action) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(
    (transaction) => execute({ firestore, transaction, now: services.clock.now() }),
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}
