import type { z } from "zod";
import { getErrorReason } from "../api/errors";
import { errorStrings } from "./en";
import { i18n } from "./i18n";

function isErrorKey(key: string | undefined): key is keyof typeof errorStrings {
  return key !== undefined && Object.hasOwn(errorStrings, key);
}

function translateError(key: keyof typeof errorStrings, limit?: number | bigint): string {
  return i18n.t(key, { ns: "errors", limit });
}

/** Returns the user's words for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const reason = getErrorReason(error);
  return translateError(isErrorKey(reason) ? reason : "unknown");
}

/** Domain schemas name a problem with a key of the `errors` strings; any other message is already in the user's words. */
export function getFieldErrorMessage(message: string | undefined): string | undefined {
  return isErrorKey(message) ? translateError(message) : message;
}

/** Words for zod's built-in issues. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === "")
    return translateError("required");
  if (issue.code === "too_small") {
    if (issue.origin === "string") return translateError("text_too_short", issue.minimum);
    return translateError(
      issue.origin === "array" ? "too_few_items" : "number_too_small",
      issue.minimum,
    );
  }
  if (issue.code === "too_big") {
    if (issue.origin === "string") return translateError("text_too_long", issue.maximum);
    return translateError(
      issue.origin === "array" ? "too_many_items" : "number_too_large",
      issue.maximum,
    );
  }
  return translateError("invalid_value");
}
