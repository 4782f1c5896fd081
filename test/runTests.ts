import { startEmulators } from "../scripts/emulators";
import { resolveFromRoot } from "../scripts/paths";
import { runCommand, runMain } from "../scripts/processes";

/** `npm test` runs every suite; `npm test -- <suite> [runner arguments]` runs one. */
const SUITES = {
  domain: { runner: ["vitest", "run", "--project", "domain"], needs: "nothing" },
  release: { runner: ["vitest", "run", "--project", "release"], needs: "nothing" },
  rules: { runner: ["vitest", "run", "--project", "rules"], needs: "firestore" },
  server: { runner: ["vitest", "run", "--project", "server"], needs: "firestore" },
  browser: { runner: ["vitest", "run", "--project", "browser"], needs: "functions" },
  screens: { runner: ["jest", "--config", "test/jest.config.js"], needs: "functions" },
} as const;

function isSuiteName(name: string): name is keyof typeof SUITES {
  return Object.hasOwn(SUITES, name);
}

async function main(): Promise<number> {
  const [suiteName, ...runnerArgs] = process.argv.slice(2);
  if (suiteName !== undefined && !isSuiteName(suiteName)) {
    console.error(
      `Unknown suite "${suiteName}"; expected one of ${Object.keys(SUITES).join(", ")}.`,
    );
    return 2;
  }
  const suites = suiteName ? [SUITES[suiteName]] : Object.values(SUITES);

  let exitCode = 0;
  // Each suite gets new emulators, so that none is slowed by the data of an earlier one.
  for (const { runner, needs } of suites) {
    const functionsEntry =
      needs === "functions" ? resolveFromRoot("test/fakes/functionsEntry.ts") : undefined;
    const emulators =
      needs === "nothing" ? null : await startEmulators({ name: "test", functionsEntry });
    exitCode ||= await runCommand("npx", [...runner, ...runnerArgs]);
    await emulators?.stop();
  }
  return exitCode;
}

runMain(main);
