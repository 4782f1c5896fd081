import type { Page, Route } from "playwright-core";

const SKELETON_SELECTOR = "[aria-label=Loading]:visible";
const LISTEN_URL_PATTERN = /Firestore\/Listen/;

/** The mirror entries that the app needs to reach any screen. */
const SESSION_KEY_PATTERN =
  /mirror\/(index|(users|organizations|providerProfiles)\?id=|memberships\?\[\[\["userId")/;

/** Matches the listener targets of the session, in a request to Firestore. */
const SESSION_TARGET_PATTERN =
  /documents\/(users|organizations|providerProfiles)\/[^/"]+"\]|"memberships".*"userId"/;

/** Restarts the app with nothing saved but the session. */
async function restartWithoutMirror(page: Page): Promise<void> {
  await page.addInitScript(
    `Object.keys(localStorage).filter((key) => key.includes("mirror/") && !${SESSION_KEY_PATTERN}.test(key)).forEach((key) => localStorage.removeItem(key))`,
  );
  await page.reload();
  await page.locator("[role=heading]:visible").first().waitFor();
}

/** Runs in the page and turns Firestore's `permission-denied` (code 7) into `failed-precondition` (code 9). */
const REWRITE_DENIALS_SCRIPT = `{
  const originalFetch = fetch;
  window.fetch = async (...args) => {
    const response = await originalFetch(...args);
    if (!${LISTEN_URL_PATTERN}.test(response.url)) return response;
    const rewriter = new TransformStream({ transform: (text, output) => output.enqueue(text.replace(/("code": ?)7/g, "$19")) });
    return new Response(response.body.pipeThrough(new TextDecoderStream()).pipeThrough(rewriter).pipeThrough(new TextEncoderStream()), response);
  };
}`;

/** Points each listener outside the session at a collection that the rules deny. */
function denyTargets(route: Route): Promise<void> {
  const fields = new URLSearchParams(route.request().postData() ?? "");
  if (fields.size === 0) return route.continue();
  for (const [name, value] of [...fields]) {
    if (!value.includes("addTarget") || SESSION_TARGET_PATTERN.test(value)) continue;
    const message = JSON.parse(value) as { database: string; addTarget: { targetId: number } };
    const query = {
      parent: `${message.database}/documents`,
      structuredQuery: { from: [{ collectionId: "denied" }] },
    };
    fields.set(
      name,
      JSON.stringify({ ...message, addTarget: { targetId: message.addTarget.targetId, query } }),
    );
  }
  return route.continue({ postData: fields.toString() });
}

/** Takes a loaded screen through its offline, loading and error states, and calls `captureState` in each one that it has. */
export async function visitQueryStates(
  page: Page,
  captureState: (stateName: string) => Promise<void>,
): Promise<void> {
  await page.context().setOffline(true);
  await page.locator(":text-is('Offline'):visible").first().waitFor();
  await captureState("offline");
  await page.context().setOffline(false);

  // A request that is never answered keeps every query loading.
  await page.route(LISTEN_URL_PATTERN, () => undefined);
  await restartWithoutMirror(page);
  const hasQuery = (await page.locator(SKELETON_SELECTOR).count()) > 0;
  if (!hasQuery) return;
  await captureState("loading");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.route(LISTEN_URL_PATTERN, denyTargets);
  await page.addInitScript(REWRITE_DENIALS_SCRIPT);
  await restartWithoutMirror(page);
  await page.locator(SKELETON_SELECTOR).first().waitFor({ state: "hidden" });
  await captureState("error");
}
