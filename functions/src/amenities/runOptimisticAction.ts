import {
  type DocumentData,
  type DocumentSnapshot,
  type Transaction,
} from "firebase-admin/firestore";
import { setTimeout } from "node:timers/promises";
import { isWriteConflict } from "../core/isWriteConflict";
import { createRefusal } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { ServerContext } from "../core/types";

/** An attempt fails only if a competitor has committed, so this many competitors always get through. */
const MAX_ATTEMPT_COUNT = 100;
const BASE_DELAY_MS = 10;
const MAX_DELAY_MS = 500;

/** Writes `fields` to the document of `snapshot`. The commit fails if that document has changed since `snapshot`. */
export function writeIfUnchanged(
  transaction: Transaction,
  { ref, updateTime }: DocumentSnapshot,
  fields: DocumentData,
): void {
  if (updateTime) transaction.update(ref, fields, { lastUpdateTime: updateTime });
  else transaction.create(ref, fields);
}

/**
 * `runAction` for contended documents, which `execute` reads outside the transaction and writes with
 * `writeIfUnchanged`. Transactions that lock one document for reading and then write it deadlock
 * until one is aborted; a failed precondition is reported at once and retried here.
 */
export async function runOptimisticAction<Result>(
  context: ServerContext,
  execute: (action: Action) => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    try {
      return await runAction(context, execute);
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      await setTimeout(Math.random() * Math.min(BASE_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS));
    }
  }
  throw createRefusal("service_unavailable", `No commit within ${MAX_ATTEMPT_COUNT} attempts`);
}
