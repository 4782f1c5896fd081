import type { RefusalReason } from "@commonkeep/domain/operations";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: "unauthenticated",
  forbidden: "permission-denied",
  not_found: "not-found",
  invalid_input: "invalid-argument",
  rate_limited: "resource-exhausted",
  service_unavailable: "unavailable",
};

/** Creates the error that an operation throws to refuse. `message` is for developers; the app shows words for `reason`. */
export function createRefusal(
  reason: RefusalReason,
  message: string,
  details: object = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? "failed-precondition", message, {
    ...details,
    reason,
  });
}

export function isRefusal(error: unknown, reason: RefusalReason): boolean {
  return (
    error instanceof HttpsError &&
    (error.details as { reason?: string } | undefined)?.reason === reason
  );
}

/** Returns `document`, or refuses with `not_found`. `description` names it, such as `request ${id}`. */
export function requireDocument<Data>(document: Data | undefined, description: string): Data {
  if (document === undefined) throw createRefusal("not_found", `No ${description} exists`);
  return document;
}

/** Refuses with `invalid_status` unless `record.status` is one of `expectedStatuses`. */
export function requireStatus<Status extends string>(
  record: { id: string; status: Status },
  expectedStatuses: readonly NoInfer<Status>[],
): void {
  if (!expectedStatuses.includes(record.status)) {
    throw createRefusal(
      "invalid_status",
      `Record ${record.id} has status ${record.status}; expected ${expectedStatuses.join(" or ")}`,
    );
  }
}
