import { scheduledJobs } from "@commonkeep/functions/registry";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { parseArgs } from "node:util";
import { startEmulators } from "../../scripts/emulators";
import { resolveFromRoot } from "../../scripts/paths";
import { runMain } from "../../scripts/processes";
import { TEST_LOGINS, TEST_PASSWORD } from "../logins";
import { createSeedContext, type SeedContext } from "../seed/seedContext";
import { seedDemo } from "../seed/seedDemo";
import { DEV_PORTS } from "../settings";
import { serveAdminConsole } from "./serveAdminConsole";

const DATA_DIRECTORY = resolveFromRoot(".cache", "dev-data");
const SEED_MARKER_PATH = "devSettings/seed";
const SCHEDULER_INTERVAL_MS = 30_000;
const EXPO_PORT = 8081;

const { values: options } = parseArgs({
  options: {
    "server-only": { type: "boolean" },
    lan: { type: "boolean" },
    reset: { type: "boolean" },
    "local-media": { type: "boolean" },
  },
});

/** The emulators do not fire `onSchedule`, so this runs every scheduled job on a timer. */
function startScheduler(seed: SeedContext): void {
  setTimeout(async () => {
    for (const [name, job] of Object.entries(scheduledJobs)) {
      await job
        .run(seed)
        .catch((error: unknown) => console.error(`Scheduled job ${name} failed:`, error));
    }
    startScheduler(seed);
  }, SCHEDULER_INTERVAL_MS);
}

function printLogins(): void {
  console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(22)}${description}`);
}

function startExpo() {
  const expo = spawn(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "start",
      "--port",
      String(EXPO_PORT),
      options.lan ? "--lan" : "--localhost",
    ],
    {
      cwd: resolveFromRoot("dev"),
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_PUBLIC_LOCAL_MEDIA: options["local-media"] ? "1" : "",
      },
    },
  );
  process.once("exit", () => expo.kill());
  return expo;
}

async function main(): Promise<number> {
  if (options.reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });
  console.log("Starting the Firebase emulators…");
  const emulators = await startEmulators({
    name: "dev",
    functionsEntry: resolveFromRoot("dev/functions/index.ts"),
    ports: DEV_PORTS,
    host: options.lan ? "0.0.0.0" : undefined,
    dataDirectory: DATA_DIRECTORY,
    // Lines that start with ">" are the functions' own output.
    onLogLine: (line) => {
      if (/^\S*>/.test(line) && !line.includes("verification passed")) console.log(line);
    },
  });

  const seed = createSeedContext();
  const seedMarker = seed.firestore.doc(SEED_MARKER_PATH);
  const marker = await seedMarker.get();
  if (!marker.exists) {
    console.log("Seeding the demo…");
    await seedMarker.set({ isComplete: false });
    await seedDemo(seed, emulators);
    await seedMarker.set({ isComplete: true });
  } else if (!marker.get("isComplete")) {
    console.warn(
      "The demo data is incomplete because seeding was interrupted. Run again with -- --reset.",
    );
  }
  startScheduler(seed);
  printLogins();
  console.log("\nServer ready");
  // The emulators' signal handlers end the process.
  if (options["server-only"]) return new Promise(() => undefined);

  console.log(`\nAdmin console:    ${await serveAdminConsole(DEV_PORTS)}`);
  console.log(`Browser preview:  http://localhost:${EXPO_PORT}`);
  console.log(
    options.lan
      ? "Phone:            scan the QR code below with Expo Go"
      : "Phone:            run `npm run dev -- --lan` and scan the QR code with Expo Go",
  );
  const [exitCode] = (await once(startExpo(), "exit")) as [number | null];
  await emulators.stop();
  return exitCode ?? 0;
}

runMain(main);
