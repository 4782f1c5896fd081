import { expect, it, onTestFinished } from "vitest";
import { launchChromium } from "../../scripts/launchChromium";
import { resolveFromRoot } from "../../scripts/paths";
import { serveEntry } from "./serveEntry";

it("a console built without its Firebase settings names the missing ones", async () => {
  const site = await serveEntry(resolveFromRoot("admin"));
  onTestFinished(() => site.close());
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();

  await page.goto(site.url);

  expect(await page.getByRole("alert").innerText()).toContain(
    "VITE_FIREBASE_PROJECT_ID, VITE_FIREBASE_API_KEY, VITE_FIREBASE_APP_ID",
  );
});
