/**
 * Without the `node` export condition, Jest resolves Firebase to its React Native build, as Metro does.
 *
 * @jest-environment-options {"customExportConditions": ["browser", "require", "react-native"]}
 */
import { endSession, signUp } from "@commonkeep/app/src/api/accounts";
import type { FirebaseClient } from "@commonkeep/app/src/api/client";
import { createFirebaseClient } from "@commonkeep/app/src/services/createFirebaseClient";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { deleteApp, getApps } from "firebase/app";
import { connectAuthEmulator } from "firebase/auth";
import { randomUUID } from "node:crypto";

const AUTH_EMULATOR_URL = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;

function deleteApps() {
  return Promise.all(getApps().map(deleteApp));
}

/** Initializes Firebase as a launch of the app does. Only AsyncStorage remains of an earlier launch. */
async function launchClient() {
  await deleteApps();
  const client = createFirebaseClient({
    projectId: process.env.GCLOUD_PROJECT,
    apiKey: "test-key",
  });
  connectAuthEmulator(client.auth, AUTH_EMULATOR_URL, {
    disableWarnings: true,
  });
  await client.auth.authStateReady();
  return client;
}

async function signUpUser(client: FirebaseClient) {
  const credentials = { email: `${randomUUID()}@example.com`, password: "correct horse" };
  return (await signUp(client, credentials)).user.uid;
}

// A connection that an earlier test file left in the pool can be closed by now, and Auth does not retry.
beforeAll(() => waitFor(() => fetch(AUTH_EMULATOR_URL)));

afterEach(async () => {
  jest.restoreAllMocks();
  await deleteApps();
  await AsyncStorage.clear();
});

it("a sign-in is restored from AsyncStorage at the next launch", async () => {
  const uid = await signUpUser(await launchClient());

  const { auth } = await launchClient();

  expect(auth.currentUser?.uid).toBe(uid);
  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringMatching(/^firebase:authUser:/)]);
});

it("a sign-in is restored without a network", async () => {
  const uid = await signUpUser(await launchClient());
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));

  const { auth } = await launchClient();

  expect(auth.currentUser?.uid).toBe(uid);
});

it("nobody is signed in at the launch after a sign-out", async () => {
  const client = await launchClient();
  await signUpUser(client);
  await endSession(client);

  const { auth } = await launchClient();

  expect(auth.currentUser).toBeNull();
});
