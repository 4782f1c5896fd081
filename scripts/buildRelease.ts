import { existsSync } from "node:fs";
import { copyFile, rm } from "node:fs/promises";
import { bundleFunctions } from "./bundleFunctions";
import { checkRelease, describeAndroidSize } from "./checkRelease";
import { resolveFromRoot } from "./paths";
import { runCommandOrThrow, runMain } from "./processes";

/** The Hermes compiler ships no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

async function buildApp(): Promise<void> {
  // --clear keeps Metro's cache from inlining the settings of an earlier build.
  const args = [
    "expo",
    "export",
    "--platform",
    "android",
    "--platform",
    "ios",
    "--clear",
    "--source-maps",
  ];
  await runCommandOrThrow("npx", CAN_COMPILE_BYTECODE ? args : [...args, "--no-bytecode"], {
    cwd: resolveFromRoot("app"),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

async function buildFunctions(): Promise<void> {
  const outputDirectory = resolveFromRoot("functions/dist");
  await rm(outputDirectory, { recursive: true, force: true });
  await bundleFunctions(resolveFromRoot("functions/src/index.ts"), outputDirectory);
  // The Firebase CLI reads the settings from the directory that it deploys.
  const settingsPath = resolveFromRoot("functions/.env");
  if (existsSync(settingsPath))
    await copyFile(settingsPath, resolveFromRoot("functions/dist/.env"));
}

async function main(): Promise<number> {
  await buildFunctions();
  await runCommandOrThrow("npx", ["vite", "build", "admin"]);
  await buildApp();
  console.log(await describeAndroidSize());

  const problems = await checkRelease();
  problems.forEach((problem) => console.error(problem));
  if (problems.length === 0)
    console.log("The bundles hold no stand-in, test login or emulator address.");
  return problems.length > 0 ? 1 : 0;
}

runMain(main);
