import type { OperationInput } from "@commonkeep/domain/operations";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { browserSessionPersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions, httpsCallable } from "firebase/functions";

/** Initializes Firebase. A sign-in lasts until its browser tab closes. */
export function createConsoleClient(options: FirebaseOptions) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export type ConsoleClient = ReturnType<typeof createConsoleClient> & {
  /** The base URL of the HTTPS functions. */
  functionsUrl: string;
};

export async function callOperation<Name extends "reviewApplication" | "resolveMessageReport">(
  { functions }: ConsoleClient,
  name: Name,
  input: OperationInput<Name>,
): Promise<void> {
  await httpsCallable(functions, `runOperation/${name}`)(input);
}

export async function fetchPhoto(
  { auth, functionsUrl }: ConsoleClient,
  key: string,
): Promise<Blob> {
  const idToken = await auth.currentUser?.getIdToken();
  const response = await fetch(
    `${functionsUrl}/getPhoto?${new URLSearchParams({ key, size: "full" })}`,
    { headers: { Authorization: `Bearer ${idToken}` } },
  );
  if (!response.ok) throw new Error(`getPhoto failed with HTTP status ${response.status}`);
  return response.blob();
}
