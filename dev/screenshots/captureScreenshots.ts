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
import { createSeedContext, type SeedContext } from "../seed/seedContext";
import { seedDemo } from "../seed/seedDemo";
import { capturePage, VARIANTS, type CaptureEnvironment, type VariantName } from "./capturePage";
import { SCREENSHOTS_BY_AREA } from "./catalog";
import { findRoutePattern, listRoutePatterns } from "./routePatterns";
import type { Screenshot } from "./types";
import { writeContactSheets } from "./writeContactSheets";

const ROUTE_PATTERNS = listRoutePatterns();
const CONCURRENT_AREA_COUNT = 3;
const PREVIEW_DIRECTORY = resolveFromRoot("dev", "dist");

/** Each positional argument selects the screenshots whose `<area>/<name>` starts with it. */
const { values: options, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: "string", default: Object.keys(VARIANTS).join() },
    "skip-states": { type: "boolean" },
  },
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

async function captureArea(
  environment: CaptureEnvironment,
  area: string,
  screenshots: Screenshot[],
) {
  const areaDirectory = resolveFromRoot("screenshots", area);
  await rm(areaDirectory, { recursive: true, force: true });
  await mkdir(areaDirectory, { recursive: true });

  const captures: { savedNames: string[]; url: string }[] = [];
  for (const screenshot of screenshots) {
    try {
      captures.push(await capturePage(environment, screenshot, areaDirectory));
    } catch (error) {
      console.error(`${area}/${screenshot.name} failed: ${String(error)}`);
    }
  }
  const savedNames = captures.flatMap((capture) => capture.savedNames);
  for (const variantName of environment.variantNames) {
    const getImagePaths = (isState: boolean) =>
      savedNames
        .filter((name) => name.includes("~") === isState)
        .map((name) => path.join(areaDirectory, `${name}.${variantName}.png`));
    await writeContactSheets(
      getImagePaths(false),
      path.join(areaDirectory, `_sheet-${variantName}`),
    );
    if (variantName !== "full")
      await writeContactSheets(
        getImagePaths(true),
        path.join(areaDirectory, `_states-${variantName}`),
      );
  }
  console.log(
    `${captures.length} of ${screenshots.length} captured; contact sheets: screenshots/${area}/_*.png`,
  );
  return {
    failureCount: screenshots.length - captures.length,
    urls: captures.map(({ url }) => url),
  };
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

/** The query states are captured once for each route and role. */
function createQueryStateClaims(seed: SeedContext): CaptureEnvironment["claimQueryStates"] {
  const claimedKeys = new Set<string>();
  return async (url, login) => {
    const role: unknown = (await seed.firestore.doc(`users/${login}`).get()).get("role");
    const key = `${findRoutePattern(ROUTE_PATTERNS, url)}/${String(role)}`;
    if (options["skip-states"] || claimedKeys.has(key)) return false;
    claimedKeys.add(key);
    return true;
  };
}

function selectScreenshots() {
  return Object.entries(SCREENSHOTS_BY_AREA)
    .map(([area, screenshots]) => ({
      area,
      screenshots: screenshots.filter(
        ({ name }) =>
          prefixes.length === 0 || prefixes.some((prefix) => `${area}/${name}`.startsWith(prefix)),
      ),
    }))
    .filter(({ screenshots }) => screenshots.length > 0);
}

async function main(): Promise<number> {
  const browser = await launchChromium();
  const [baseUrl, { emulators, seed }] = await Promise.all([
    servePreview(),
    startSeededEmulators(),
  ]);
  const variantNames = options.variants.split(",") as VariantName[];
  const environment = {
    browser,
    seed,
    baseUrl,
    ports: emulators.ports,
    variantNames,
    claimQueryStates: createQueryStateClaims(seed),
  };

  const areaQueue = selectScreenshots();
  const results: Awaited<ReturnType<typeof captureArea>>[] = [];
  async function drainAreaQueue() {
    for (let next = areaQueue.shift(); next; next = areaQueue.shift())
      results.push(await captureArea(environment, next.area, next.screenshots));
  }
  await Promise.all(Array.from({ length: CONCURRENT_AREA_COUNT }, drainAreaQueue));
  await browser.close();
  await emulators.stop();

  const capturedPatterns = results.flatMap(({ urls }) =>
    urls.map((url) => findRoutePattern(ROUTE_PATTERNS, url)),
  );
  const missingPatterns =
    prefixes.length > 0
      ? []
      : ROUTE_PATTERNS.filter((pattern) => !capturedPatterns.includes(pattern));
  if (missingPatterns.length > 0)
    console.error(`No screenshot shows these routes: ${missingPatterns.join(", ")}`);
  return missingPatterns.length > 0 || results.some(({ failureCount }) => failureCount > 0) ? 1 : 0;
}

runMain(main);
