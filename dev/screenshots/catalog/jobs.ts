import type { Page } from "playwright-core";
import type { SeedContext } from "../../seed/seedContext";
import { seedJobAtStatus } from "../../seed/seedJobAtStatus";
import type { Screenshot } from "../types";

const LONG_TEXT =
  "The pipe behind the access panel in the second-floor corridor of the north building drips";

const SCHEDULED_JOB = { title: "Kitchen sink leak", status: "scheduled" };
const CAP_REQUEST_JOB = { title: "Water heater drips" };
const UNFIXED_JOB = { title: "Kitchen drain trap leak" };

function findJobPath(fields: Record<string, string>) {
  return async (seed: SeedContext) => `jobs/${await seed.findId("jobs", fields)}`;
}

function findRequestPath(fields: Record<string, string>) {
  return async (seed: SeedContext) =>
    `requests/${await seed.findId("requests", { activeJobId: await seed.findId("jobs", fields) })}`;
}

function pressButton(name: string) {
  return (page: Page) => page.getByRole("button", { name }).click();
}

async function createLongJobPath(seed: SeedContext): Promise<string> {
  const jobId = await seedJobAtStatus(seed, {
    status: "in_progress",
    provider: "secondProvider",
    manager: "landlord",
    reporter: "tenant",
    title: LONG_TEXT,
    description: `${LONG_TEXT}. `.repeat(6),
    entryPermitted: true,
    entryNotes: `${LONG_TEXT}. `.repeat(2),
    capAmount: "250000.00",
  });
  await seed.call("secondProvider", "requestCapIncrease", {
    jobId,
    amount: "999999.99",
    reason: LONG_TEXT,
  });
  await seed.call("landlord", "answerCapRequest", {
    jobId,
    capRequestIndex: 0,
    approvedAmount: "888888.88",
    note: LONG_TEXT,
  });
  return `jobs/${jobId}`;
}

export const jobScreenshots: Screenshot[] = [
  { name: "agenda", login: "provider", path: "jobs" },
  {
    name: "agenda-to-invoice",
    login: "provider",
    path: "jobs",
    interact: (page) => page.getByRole("radio", { name: "To invoice" }).click(),
  },
  {
    name: "agenda-done",
    login: "provider",
    path: "jobs",
    interact: (page) => page.getByRole("radio", { name: "Done" }).click(),
  },
  { name: "agenda-empty", login: "newProvider", path: "jobs" },
  {
    name: "schedule-visit",
    login: "provider",
    path: findJobPath({ title: "Toilet keeps running", status: "assigned" }),
    interact: pressButton("Schedule visit"),
  },
  { name: "scheduled", login: "provider", path: findJobPath(SCHEDULED_JOB) },
  {
    name: "ask-for-higher-limit",
    login: "provider",
    path: findJobPath(SCHEDULED_JOB),
    interact: pressButton("Ask for a higher limit"),
  },
  { name: "in-progress", login: "provider", path: findJobPath(CAP_REQUEST_JOB) },
  { name: "another-visit", login: "provider", path: findJobPath({ title: "Washer hookup leaks" }) },
  { name: "long-text", login: "secondProvider", path: createLongJobPath },
  // Lists the job that `long-text` creates.
  { name: "agenda-long-text", login: "secondProvider", path: "jobs" },
  { name: "confirmed", login: "provider", path: findJobPath({ title: "Kitchen faucet is loose" }) },
  { name: "manager-paid", login: "manager", path: findJobPath({ title: "Toilet rebuild" }) },
  { name: "manager-limit-request", login: "manager", path: findJobPath(CAP_REQUEST_JOB) },
  { name: "manager-not-fixed", login: "manager", path: findJobPath(UNFIXED_JOB) },
  {
    name: "manager-confirm",
    login: "manager",
    path: findJobPath({ title: "Bedroom outlet has no power" }),
    async interact(page) {
      await page.getByRole("button", { name: "Confirm work" }).click();
      await page.getByRole("radio", { name: "4 stars" }).click();
    },
  },
  {
    name: "manager-no-access",
    login: "landlord",
    path: findJobPath({ title: "Closet door is off its track" }),
  },
  {
    name: "manager-canceled",
    login: "manager",
    path: findJobPath({ title: "Garden spigot will not shut off" }),
  },
  { name: "resident-visit", login: "member", path: findRequestPath(SCHEDULED_JOB) },
  {
    name: "resident-is-it-fixed",
    login: "member",
    path: findRequestPath({ title: "Bedroom outlet has no power" }),
  },
];
