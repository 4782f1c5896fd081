import type { EmulatorPorts } from "../../scripts/emulators";
import { resolveFromRoot } from "../../scripts/paths";

/** If it is in use, Vite takes the next free port. */
const PREFERRED_PORT = 5173;

/** Serves the admin console on loopback, against the emulators, and returns its URL. */
export async function serveAdminConsole(ports: EmulatorPorts): Promise<string> {
  const { createServer } = await import("vite");
  const server = await createServer({
    configFile: false,
    root: resolveFromRoot("dev/admin"),
    cacheDir: resolveFromRoot(".cache/vite"),
    define: { EMULATOR_PORTS: ports },
    logLevel: "warn",
    clearScreen: false,
    server: { host: "127.0.0.1", port: PREFERRED_PORT },
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error("The Vite server reported no local URL");
  return url;
}
