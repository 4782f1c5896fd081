import type { OperationName } from "@commonkeep/domain/operations";
import { DateTime } from "luxon";
import { randomUUID } from "node:crypto";
import { getReference, type Reference } from "../core/documents";
import type { Action } from "../core/runAction";
import type { OperationContext } from "../core/types";

const RESULT_LIFETIME = { days: 7 };

/** Addresses the result of the caller's earlier call with `operationId`. With a null id, none exists there. */
export function getResultReference(
  { firestore, uid }: OperationContext,
  operationName: OperationName,
  operationId: string | null,
) {
  const resultId = `${operationName}_${operationId ?? randomUUID()}`;
  return getReference(getReference(firestore, "users", uid), "operationResults", resultId);
}

/** Stores `output` for a repeated call to return, and returns it. */
export function storeResult<Output extends Record<string, string>>(
  { transaction, now }: Action,
  reference: Reference<"operationResults">,
  output: Output,
): Output {
  const expiresAt = DateTime.fromJSDate(now).plus(RESULT_LIFETIME).toJSDate();
  transaction.create(reference, { id: reference.id, output, expiresAt });
  return output;
}
