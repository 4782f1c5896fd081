import type { App } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

/** Returns the Admin SDK clients of `app`. Call it once per app, before any other use of Firestore. */
export function connectFirebase(app: App) {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { firestore, auth: getAuth(app) };
}
