import { AxeBuilder } from "@axe-core/playwright";
import type { Browser, Locator, Page } from "playwright-core";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished } from "vitest";
import { launchChromium } from "../../scripts/launchChromium";
import { resolveFromRoot } from "../../scripts/paths";
import { createUser } from "../factories/people";
import { createAuthAccount, TEST_PASSWORD } from "../support/connectClient";
import { connectTestServer, type Caller } from "../support/testServer";
import { serveEntry } from "./serveEntry";

const projectId = process.env.GCLOUD_PROJECT;

/** The project that the Functions emulator serves. It is emptied before each test, so one file may use it. */
export const server = connectTestServer(projectId);

let browser: Browser;
let site: Awaited<ReturnType<typeof serveEntry>>;

beforeAll(async () => {
  site = await serveEntry(resolveFromRoot("test/browser/entry"), {
    EMULATORS: {
      projectId,
      auth: process.env.FIREBASE_AUTH_EMULATOR_HOST,
      firestore: process.env.FIRESTORE_EMULATOR_HOST,
      functions: process.env.FUNCTIONS_EMULATOR_HOST,
    },
  });
  browser = await launchChromium();
});

beforeEach(async () => {
  for (const collectionId of ["organizations", "messageReports"])
    await server.firestore.recursiveDelete(server.firestore.collection(collectionId));
});

afterAll(() => Promise.all([browser.close(), site.close(), server.disconnect()]));

export async function openConsole(): Promise<Page> {
  const context = await browser.newContext({ reducedMotion: "reduce" });
  onTestFinished(() => context.close());
  context.setDefaultTimeout(60_000);
  const page = await context.newPage();
  await page.goto(site.url);
  return page;
}

export async function signIn(page: Page, user: Caller, password = TEST_PASSWORD): Promise<void> {
  await createAuthAccount(server, user);
  await page.getByLabel("Email").fill(user.email);
  await page.getByLabel("Password").fill(password);
  await clickButton(page, "Sign in");
}

export async function openConsoleAsAdmin(): Promise<Page> {
  const page = await openConsole();
  await signIn(page, { ...(await createUser(server, "member")), isPlatformAdmin: true });
  await page.getByRole("navigation").waitFor();
  return page;
}

export function clickButton(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole("button", { name, exact: true }).click();
}

export function openView(page: Page, title: string): Promise<void> {
  return page.getByRole("link", { name: title }).click();
}

/** Waits until `scope` shows `text`. */
export function expectText(scope: Page | Locator, text: string): Promise<void> {
  return scope.getByText(text).first().waitFor();
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
}
