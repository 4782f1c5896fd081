import { createConsoleClient } from "@commonkeep/admin/src/api/client";
import { renderConsole } from "@commonkeep/admin/src/renderConsole";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

/** Defined by the build in `consolePage.ts`. The addresses are `host:port`. */
declare const EMULATORS: { projectId: string; auth: string; firestore: string; functions: string };

function splitAddress(address: string) {
  const [host, port] = address.split(":");
  return [host, Number(port)] as const;
}

const { projectId, auth, firestore, functions } = EMULATORS;
const client = createConsoleClient({ projectId, apiKey: "test-key" });
connectAuthEmulator(client.auth, `http://${auth}`, { disableWarnings: true });
connectFirestoreEmulator(client.firestore, ...splitAddress(firestore));
connectFunctionsEmulator(client.functions, ...splitAddress(functions));

renderConsole({
  ...client,
  functionsUrl: `http://${functions}/${projectId}/${client.functions.region}`,
});
