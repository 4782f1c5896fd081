import { FirebaseError } from "firebase/app";

const WRONG_CREDENTIALS = "That email and password don't match.";

const MESSAGES_BY_CODE: Record<string, string> = {
  "auth/invalid-credential": WRONG_CREDENTIALS,
  "auth/user-not-found": WRONG_CREDENTIALS,
  "auth/wrong-password": WRONG_CREDENTIALS,
  "auth/invalid-email": "Enter an email address, with an @ and a domain.",
  "auth/user-disabled": "This account has been disabled.",
  "auth/too-many-requests": "That was too many tries. Please wait a while and try again.",
  "auth/network-request-failed": "Offline. Check your connection and try again.",
  "functions/unauthenticated": "Please sign in again.",
  "functions/permission-denied": "This account is no longer a platform admin.",
  "functions/not-found": "This is no longer available.",
  "functions/failed-precondition": "Someone else has already decided this.",
};

/** Returns the admin's words for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const message = error instanceof FirebaseError ? MESSAGES_BY_CODE[error.code] : undefined;
  return message ?? "That didn't go through. Check your connection and try again.";
}
