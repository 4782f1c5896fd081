import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { getReactNativePersistence, initializeAuth, type Persistence } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import type { FirebaseClient } from "../api/client";

/** Initializes Firebase. By default the sign-in is kept in AsyncStorage, so that it survives a restart. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}
