import path from "node:path";
import type { Browser, CDPSession, Page } from "playwright-core";
import type { EmulatorPorts } from "../../scripts/emulators";
import { TEST_LOGINS, type LoginName } from "../logins";
import type { SeedContext } from "../seed/seedContext";
import { visitQueryStates } from "./queryStates";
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
  /** Returns true if the screen at `url` has yet to be captured in its offline, loading and error states. */
  claimQueryStates(url: string, login: string): Promise<boolean>;
}

const devtoolsByPage = new WeakMap<Page, CDPSession>();

async function emulatePhone(
  page: Page,
  { insets, ...viewport }: typeof LARGE_PHONE,
): Promise<void> {
  const devtools = devtoolsByPage.get(page) ?? (await page.context().newCDPSession(page));
  devtoolsByPage.set(page, devtools);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize(viewport);
  // The page learns of a new size or color scheme with its next frame.
  await page.evaluate("new Promise(requestAnimationFrame)");
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.locator("[role=heading]:visible").first().waitFor();
  // One loaded query can start the next, so check twice.
  for (let checkIndex = 0; checkIndex < 2; checkIndex++) {
    await page.waitForFunction(
      "![...document.querySelectorAll('[aria-label=Loading], [aria-busy=true]:not([role=button])')].some((element) => element.checkVisibility()) && [...document.images].every((image) => image.complete || !image.checkVisibility())",
    );
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(
    "Math.max(0, ...[...document.querySelectorAll('div')].filter((element) => getComputedStyle(element).overflowY === 'auto').map((element) => element.scrollHeight - element.clientHeight))",
  );
}

/** Hides the in-app banner, which the actions of an area captured at the same time can raise. */
const HIDE_BANNER_STYLE = "div:has(> [aria-label^='New notification']) { display: none }";

async function saveVariants(
  page: Page,
  { showsBanner }: Screenshot,
  variantNames: VariantName[],
  pathPrefix: string,
): Promise<void> {
  for (const variantName of variantNames) {
    const { phone, colorScheme } = VARIANTS[variantName];
    await page.emulateMedia({ colorScheme });
    await emulatePhone(page, phone);
    if (variantName === "full") {
      await emulatePhone(page, {
        ...phone,
        height: Math.min(phone.height + (await measureHiddenHeight(page)), MAX_FULL_HEIGHT),
      });
    }
    await page.screenshot({
      path: `${pathPrefix}.${variantName}.png`,
      style: showsBanner ? undefined : HIDE_BANNER_STYLE,
    });
  }
}

function getEmail(login: string): string {
  return login in TEST_LOGINS ? TEST_LOGINS[login as LoginName].email : `${login}@example.com`;
}

/** Opens `screenshot` and saves each variant as `<outputDirectory>/<name>.<variant>.png`. Returns the names saved and the URL shown. */
export async function capturePage(
  environment: CaptureEnvironment,
  screenshot: Screenshot,
  outputDirectory: string,
) {
  const { browser, seed, baseUrl, ports, variantNames } = environment;
  const { name, login } = screenshot;
  const context = await browser.newContext({
    deviceScaleFactor: 1.5,
    reducedMotion: "reduce",
    timezoneId: "America/Chicago",
    locale: "en-US",
  });
  const page = await context.newPage();
  const pageErrors: string[] = [];
  page.on("pageerror", (error) => pageErrors.push(error.message));

  const savedNames: string[] = [];
  async function saveAs(savedName: string, variants: VariantName[]) {
    await saveVariants(page, screenshot, variants, path.join(outputDirectory, savedName));
    savedNames.push(savedName);
  }

  try {
    await page.addInitScript(
      `window.screenshotSettings = ${JSON.stringify({ ports, email: login && getEmail(login) })}`,
    );
    await emulatePhone(page, LARGE_PHONE);
    await page.goto(
      `${baseUrl}/${typeof screenshot.path === "string" ? screenshot.path : await screenshot.path(seed)}`,
    );
    await waitUntilLoaded(page);
    if (screenshot.interact) {
      await screenshot.interact(page, seed);
      await waitUntilLoaded(page);
    }
    const url = page.url();
    await saveAs(name, variantNames);
    if (pageErrors.length > 0 || (await page.getByText("Back to the start").count()) > 0)
      throw new Error("The page threw");

    if (login && !screenshot.interact && (await environment.claimQueryStates(url, login))) {
      const stateVariants = variantNames.filter((variantName) => variantName !== "full");
      await visitQueryStates(page, (stateName) => saveAs(`${name}~${stateName}`, stateVariants));
    }
    return { savedNames, url };
  } catch (error) {
    await page.screenshot({ path: path.join(outputDirectory, `${name}.failed.png`) });
    throw new Error([String(error), ...pageErrors].join("\n"), { cause: error });
  } finally {
    await context.close();
  }
}
