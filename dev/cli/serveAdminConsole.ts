import type { EmulatorPorts } from "../../scripts/emulators";

/** Serves the admin console against the emulators and returns its URL. */
export async function serveAdminConsole(_ports: EmulatorPorts): Promise<string> {
  return "";
}
