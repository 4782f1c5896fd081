import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator, initializeFirestore, terminate } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { getAuth } from "firebase-admin/auth";
import { randomUUID } from "node:crypto";
import type { Caller, TestServer } from "./testServer";

export const TEST_PASSWORD = "correct horse";

function parseAddress(variableName: string) {
  const [host, port] = process.env[variableName].split(":");
  return [host, Number(port)] as const;
}

/** Returns a client SDK connection to the emulators, as a phone has. */
export function connectClient({
  appName = randomUUID(),
  persistence,
}: { appName?: string; persistence?: Persistence } = {}) {
  const projectId = process.env.GCLOUD_PROJECT;
  const app = initializeApp({ projectId, apiKey: "test-key" }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, ...parseAddress("FIRESTORE_EMULATOR_HOST"));
  connectFunctionsEmulator(functions, ...parseAddress("FUNCTIONS_EMULATOR_HOST"));
  return {
    auth,
    firestore,
    functions,
    functionsUrl: `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${projectId}/${functions.region}`,
    async disconnect() {
      await terminate(firestore);
      await deleteApp(app);
    },
  };
}

/** Gives a factory-made `user` an Auth account with `TEST_PASSWORD`, unless it has one. */
export async function createAuthAccount(server: TestServer, user: Caller) {
  const auth = getAuth(server.app);
  if ((await auth.getUsers([{ uid: user.id }])).users.length > 0) return;
  await auth.createUser({ uid: user.id, email: user.email, password: TEST_PASSWORD });
  if (user.isPlatformAdmin) await auth.setCustomUserClaims(user.id, { platformAdmin: true });
}
