import type { Credentials } from "@commonkeep/domain/accounts/credentials";
import type { User } from "@commonkeep/domain/accounts/documents";
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";
import { doc, updateDoc } from "firebase/firestore";
import type { FirebaseClient } from "./client";
import { AppError, applyTimeout, getErrorReason } from "./errors";

/** The SDK itself waits 30 to 60 s. */
const TIMEOUT_MS = 15_000;

export function signIn({ auth }: FirebaseClient, { email, password }: Credentials) {
  return applyTimeout(signInWithEmailAndPassword(auth, email, password), TIMEOUT_MS);
}

export function signUp({ auth }: FirebaseClient, { email, password }: Credentials) {
  return applyTimeout(createUserWithEmailAndPassword(auth, email, password), TIMEOUT_MS);
}

/** Resolves for an unknown `email` too, so that the form does not reveal who has an account. */
export async function requestPasswordReset({ auth }: FirebaseClient, email: string): Promise<void> {
  try {
    await applyTimeout(sendPasswordResetEmail(auth, email), TIMEOUT_MS);
  } catch (error) {
    if (getErrorReason(error) !== "auth/user-not-found") throw error;
  }
}

/** Rejects unless `password` is the signed-in user's. */
export async function verifyPassword({ auth }: FirebaseClient, password: string): Promise<void> {
  const user = auth.currentUser;
  if (!user?.email) throw new AppError("unauthenticated", "No user with an e-mail is signed in");
  const credential = EmailAuthProvider.credential(user.email, password);
  await applyTimeout(reauthenticateWithCredential(user, credential), TIMEOUT_MS);
}

export function endSession({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export function updateContactDetails(
  { firestore }: FirebaseClient,
  uid: string,
  details: Pick<User, "displayName" | "phone">,
): Promise<void> {
  return applyTimeout(updateDoc(doc(firestore, "users", uid), details), TIMEOUT_MS);
}
