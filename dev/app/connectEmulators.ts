import { createFirebaseClient } from "@commonkeep/app/src/services/createFirebaseClient";
import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { DEV_PROJECT_ID, type DEV_PORTS } from "../settings";

export function connectEmulators(host: string, ports: typeof DEV_PORTS, persistence?: Persistence) {
  const firebase = createFirebaseClient(
    { projectId: DEV_PROJECT_ID, apiKey: "demo-key" },
    persistence,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return {
    firebase,
    functionsUrl: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${firebase.functions.region}`,
    documentsUrl: `http://${host}:${ports.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`,
  };
}
