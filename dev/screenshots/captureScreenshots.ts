import { once } from "node:events";
import { mkdir, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { parseArgs } from "node:util";
import sirv from "sirv";
import { startEmulators } from "../../scripts/emulators";
import { launchChromium } from "../../scripts/launchChromium";
import { resolveFromRoot } from "../../scripts/paths";
import { runCommandOrThrow, runMain } from "../../scripts/processes";
import { createSeedContext } from "../seed/seedContext";
import { seedDemo } from "../seed/seedDemo";
import { capturePage, VARIANTS, type CaptureEnvironment, type VariantName } from "./capturePage";
import { SCREENSHOTS_BY_AREA } from "./catalog";
import type { Screenshot } from "./types";
import { writeContactSheets } from "./writeContactSheets";

const PREVIEW_DIRECTORY = resolveFromRoot("dev", "dist");

/** Each positional argument selects the screenshots whose `<area>/<name>` starts with it. */
const { values: options, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: "string", default: Object.keys(VARIANTS).join() } },
});

async function servePreview(): Promise<string> {
  await runCommandOrThrow(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_DIRECTORY],
    {
      cwd: resolveFromRoot("dev"),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Returns the number of screenshots that failed. */
async function captureArea(
  environment: CaptureEnvironment,
  area: string,
  screenshots: Screenshot[],
): Promise<number> {
  const areaDirectory = resolveFromRoot("screenshots", area);
  await rm(areaDirectory, { recursive: true, force: true });
  await mkdir(areaDirectory, { recursive: true });

  const capturedNames: string[] = [];
  for (const screenshot of screenshots) {
    try {
      await capturePage(environment, screenshot, areaDirectory);
      capturedNames.push(screenshot.name);
    } catch (error) {
      console.error(`${area}/${screenshot.name} failed: ${String(error)}`);
    }
  }
  for (const variantName of environment.variantNames) {
    const imagePaths = capturedNames.map((name) =>
      path.join(areaDirectory, `${name}.${variantName}.png`),
    );
    await writeContactSheets(imagePaths, path.join(areaDirectory, `_sheet-${variantName}`));
  }
  console.log(
    `${capturedNames.length} of ${screenshots.length} captured; contact sheets: screenshots/${area}/_sheet-*.png`,
  );
  return screenshots.length - capturedNames.length;
}

async function startSeededEmulators() {
  const emulators = await startEmulators({
    name: "screenshots",
    functionsEntry: resolveFromRoot("dev/functions/index.ts"),
  });
  const seed = createSeedContext();
  await seedDemo(seed, emulators);
  return { emulators, seed };
}

async function main(): Promise<number> {
  const browser = await launchChromium();
  const [baseUrl, { emulators, seed }] = await Promise.all([
    servePreview(),
    startSeededEmulators(),
  ]);
  const environment = {
    browser,
    seed,
    baseUrl,
    ports: emulators.ports,
    variantNames: options.variants.split(",") as VariantName[],
  };

  let failureCount = 0;
  for (const [area, screenshots] of Object.entries(SCREENSHOTS_BY_AREA)) {
    const selection = screenshots.filter(
      ({ name }) =>
        prefixes.length === 0 || prefixes.some((prefix) => `${area}/${name}`.startsWith(prefix)),
    );
    if (selection.length > 0) failureCount += await captureArea(environment, area, selection);
  }
  await browser.close();
  await emulators.stop();
  return failureCount > 0 ? 1 : 0;
}

runMain(main);
