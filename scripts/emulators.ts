import getPort from "get-port";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream, existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { bundleFunctions } from "./bundleFunctions";
import { resolveFromRoot } from "./paths";
import { requireProgram } from "./prerequisites";

export const PROJECT_ID = "demo-commonkeep";
const LOOPBACK = "127.0.0.1";

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

interface EmulatorOptions {
  /** Names the log file, `.cache/<name>-emulators.log`. */
  name: string;
  /** Without it, the Functions emulator does not start. */
  functionsEntry?: string;
  /** Defaults to free ports. */
  ports?: EmulatorPorts;
  host?: string;
  /** Defaults to the content of firestore.rules. */
  rulesText?: string;
  /** Data is imported from this directory at the start and exported to it at the end. */
  dataDirectory?: string;
  onLogLine?: (line: string) => void;
}

export interface Emulators {
  ports: EmulatorPorts;
  setTriggersEnabled(isEnabled: boolean): Promise<void>;
  stop(): Promise<void>;
}

async function createEndpoint() {
  return { host: LOOPBACK, port: await getPort({ host: LOOPBACK }) };
}

async function findFreePorts(): Promise<EmulatorPorts> {
  const [auth, firestore, functions] = [
    await createEndpoint(),
    await createEndpoint(),
    await createEndpoint(),
  ];
  return { auth: auth.port, firestore: firestore.port, functions: functions.port };
}

/** Writes a Firebase project into `directory` and returns the port of its emulator hub. */
async function writeProject(
  directory: string,
  ports: EmulatorPorts,
  { host = LOOPBACK, functionsEntry, rulesText }: EmulatorOptions,
) {
  if (functionsEntry) await bundleFunctions(functionsEntry, path.join(directory, "functions"));
  await writeFile(
    path.join(directory, "firestore.rules"),
    rulesText ?? (await readFile(resolveFromRoot("firestore.rules"))),
  );
  const hub = await createEndpoint();
  const config = {
    firestore: { rules: "firestore.rules" },
    ...(functionsEntry && { functions: { source: "functions" } }),
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: (await createEndpoint()).port },
      functions: { host, port: ports.functions },
      hub,
      logging: await createEndpoint(),
      eventarc: await createEndpoint(),
      tasks: await createEndpoint(),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(directory, "firebase.json"), JSON.stringify(config));
  return hub.port;
}

/** Points the Admin SDK of this process, and of its children, at the emulators. */
function exportEmulatorAddresses(ports: EmulatorPorts): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK}:${ports.functions}`,
  });
}

/** Starts the Firebase emulators and resolves once they accept calls. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  requireProgram("java");
  const firebasePath = requireProgram("firebase");
  // Without this, Google's libraries probe a cloud metadata address.
  process.env.METADATA_SERVER_DETECTION = "none";

  await mkdir(resolveFromRoot(".cache"), { recursive: true });
  const directory = await mkdtemp(resolveFromRoot(".cache", `${options.name}-`));
  const ports = options.ports ?? (await findFreePorts());
  const hubPort = await writeProject(directory, ports, options);

  const args = [
    "emulators:start",
    "--project",
    PROJECT_ID,
    "--only",
    options.functionsEntry ? "auth,firestore,functions" : "auth,firestore",
  ];
  if (options.dataDirectory) {
    args.push("--export-on-exit", options.dataDirectory);
    if (existsSync(options.dataDirectory)) args.push("--import", options.dataDirectory);
  }
  // A process group of its own keeps the terminal's Ctrl-C from reaching the CLI a second time,
  // which would abort the data export.
  const child = spawn(firebasePath, args, {
    cwd: directory,
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      // Each concurrent trigger takes a process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: "12",
      ...process.env,
      // Without this, function discovery listens on every interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      TMPDIR: directory,
    },
  });
  const exitEvent = once(child, "exit");
  let isStopping = false;
  const requestStop = () => {
    if (!isStopping) child.kill("SIGINT");
    isStopping = true;
  };
  process.once("exit", requestStop);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const)
    process.on(signal, () => void stopEmulators().then(() => process.exit(130)));

  async function stopEmulators() {
    requestStop();
    await exitEvent;
    await rm(directory, { recursive: true, force: true });
  }

  const logPath = resolveFromRoot(".cache", `${options.name}-emulators.log`);
  const logStream = createWriteStream(logPath);
  await new Promise<void>((resolve, reject) => {
    const handleLine = (line: string) => {
      logStream.write(`${line}\n`);
      options.onLogLine?.(line);
      if (line.includes("All emulators ready")) resolve();
      if (line.includes("Failed to load function definition"))
        reject(new Error(`The functions failed to load; see ${logPath}`));
    };
    createInterface(child.stdout).on("line", handleLine);
    createInterface(child.stderr).on("line", handleLine);
    void exitEvent.then(() =>
      reject(new Error(`The emulators exited before they were ready; see ${logPath}`)),
    );
  });
  exportEmulatorAddresses(ports);

  async function setTriggersEnabled(isEnabled: boolean) {
    const action = isEnabled ? "enableBackgroundTriggers" : "disableBackgroundTriggers";
    const response = await fetch(`http://${LOOPBACK}:${hubPort}/functions/${action}`, {
      method: "PUT",
    });
    if (!response.ok) throw new Error(`${action} failed with HTTP status ${response.status}`);
  }

  return { ports, setTriggersEnabled, stop: stopEmulators };
}
