import path from "node:path";
import type { Browser, Page } from "playwright-core";
import type { EmulatorPorts } from "../../scripts/emulators";
import { TEST_LOGINS, type LoginName } from "../logins";
import type { SeedContext } from "../seed/seedContext";
import type { Screenshot } from "./types";

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const MAX_FULL_HEIGHT = 2000;
const SETTLE_DELAY_MS = 350;

export const VARIANTS = {
  light: { phone: LARGE_PHONE, colorScheme: "light" },
  dark: { phone: LARGE_PHONE, colorScheme: "dark" },
  "small-light": { phone: SMALL_PHONE, colorScheme: "light" },
  "small-dark": { phone: SMALL_PHONE, colorScheme: "dark" },
  /** Tall enough to show what the screen would scroll to. */
  full: { phone: LARGE_PHONE, colorScheme: "light" },
} as const;

export type VariantName = keyof typeof VARIANTS;

export interface CaptureEnvironment {
  browser: Browser;
  seed: SeedContext;
  baseUrl: string;
  ports: EmulatorPorts;
  variantNames: VariantName[];
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.locator("[role=heading]:visible").first().waitFor();
  // One loaded query can start the next, so check twice.
  for (let checkIndex = 0; checkIndex < 2; checkIndex++) {
    await page.waitForFunction(
      "![...document.querySelectorAll('[aria-label=Loading], [aria-busy=true]:not([role=button])')].some((element) => element.checkVisibility()) && [...document.images].every((image) => image.complete)",
    );
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(
    "Math.max(0, ...[...document.querySelectorAll('div')].filter((element) => getComputedStyle(element).overflowY === 'auto').map((element) => element.scrollHeight - element.clientHeight))",
  );
}

/** Opens `screenshot` and saves each variant as `<outputDirectory>/<name>.<variant>.png`. */
export async function capturePage(
  { browser, seed, baseUrl, ports, variantNames }: CaptureEnvironment,
  screenshot: Screenshot,
  outputDirectory: string,
): Promise<void> {
  const context = await browser.newContext({
    viewport: LARGE_PHONE,
    deviceScaleFactor: 1.5,
    reducedMotion: "reduce",
    timezoneId: "America/Chicago",
    locale: "en-US",
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const pageErrors: string[] = [];
  page.on("pageerror", (error) => pageErrors.push(error.message));
  const getOutputPath = (variantName: string) =>
    path.join(outputDirectory, `${screenshot.name}.${variantName}.png`);

  try {
    const { login } = screenshot;
    const email =
      login === null
        ? null
        : login in TEST_LOGINS
          ? TEST_LOGINS[login as LoginName].email
          : `${login}@example.com`;
    await page.addInitScript(`window.screenshotSettings = ${JSON.stringify({ ports, email })}`);
    await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets: LARGE_PHONE.insets });
    await page.goto(
      `${baseUrl}/${typeof screenshot.path === "string" ? screenshot.path : await screenshot.path(seed)}`,
    );
    await waitUntilLoaded(page);
    if (screenshot.interact) {
      await screenshot.interact(page, seed);
      await waitUntilLoaded(page);
    }

    for (const variantName of variantNames) {
      const { phone, colorScheme } = VARIANTS[variantName];
      await page.emulateMedia({ colorScheme });
      await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });
      await page.setViewportSize(phone);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (variantName === "full") {
        await page.setViewportSize({
          ...phone,
          height: Math.min(phone.height + (await measureHiddenHeight(page)), MAX_FULL_HEIGHT),
        });
        await page.waitForTimeout(SETTLE_DELAY_MS);
      }
      await page.screenshot({ path: getOutputPath(variantName) });
    }
    if (pageErrors.length > 0) throw new Error("The page threw");
  } catch (error) {
    await page.screenshot({ path: getOutputPath("failed") });
    throw new Error([String(error), ...pageErrors].join("\n"), { cause: error });
  } finally {
    await context.close();
  }
}
