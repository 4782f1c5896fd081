import { createConsoleClient } from "@commonkeep/admin/src/api/client";
import { renderConsole } from "@commonkeep/admin/src/renderConsole";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { DEV_PROJECT_ID, type DEV_PORTS } from "../settings";

/** Defined by `serveAdminConsole`. */
declare const EMULATOR_PORTS: typeof DEV_PORTS;

const HOST = "127.0.0.1";

const client = createConsoleClient({ projectId: DEV_PROJECT_ID, apiKey: "dev-key" });
connectAuthEmulator(client.auth, `http://${HOST}:${EMULATOR_PORTS.auth}`, {
  disableWarnings: true,
});
connectFirestoreEmulator(client.firestore, HOST, EMULATOR_PORTS.firestore);
connectFunctionsEmulator(client.functions, HOST, EMULATOR_PORTS.functions);

renderConsole({
  ...client,
  functionsUrl: `http://${HOST}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${client.functions.region}`,
});
