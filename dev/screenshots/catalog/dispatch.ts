import { seedApprovedRequest } from "../../seed/seedApprovedRequest";
import type { SeedContext } from "../../seed/seedContext";
import type { Screenshot } from "../types";
import { createProvider, LONG_BUSINESS_NAME } from "./providers";

const LONG_TEXT =
  "The pipe behind the access panel in the second-floor corridor of the north building drips";

async function findRequestPath(seed: SeedContext, title: string): Promise<string> {
  return `requests/${await seed.findId("requests", { title })}`;
}

function findOfferPath(title: string) {
  return async (seed: SeedContext) =>
    `offers/${await seed.findId("offers", { title, providerId: "provider" })}`;
}

async function findMatchPath(seed: SeedContext): Promise<string> {
  return `${await findRequestPath(seed, "Garden spigot will not shut off")}/match`;
}

async function createUnmatchedRequestPath(seed: SeedContext): Promise<string> {
  const requestId = await seedApprovedRequest(seed, {
    reporter: "tenant",
    manager: "landlord",
    description: "The elevator door closes very slowly on the third floor.",
    classification: { category: "elevator", suggestedTrade: "elevator" },
  });
  return `requests/${requestId}/match`;
}

async function createLongOfferPath(seed: SeedContext): Promise<string> {
  const requestId = await seedApprovedRequest(seed, {
    reporter: "tenant",
    manager: "landlord",
    title: LONG_TEXT,
    description: `${LONG_TEXT}. `.repeat(6),
    classification: { category: "plumbing", suggestedTrade: "plumber", urgency: "emergency" },
  });
  const { offerIds } = await seed.call("landlord", "sendOffers", {
    requestId,
    providerIds: ["secondProvider"],
    capAmount: "999999.99",
    note: `${LONG_TEXT}. `.repeat(3),
  });
  return `offers/${offerIds[0]}`;
}

/** Creates a roofer with a long name as the landlord's own technician, and returns the Match that lists them. */
async function createLongMatchPath(seed: SeedContext): Promise<string> {
  const providerId = "roofer";
  await createProvider(seed, providerId, {
    businessName: LONG_BUSINESS_NAME,
    licenceNo: "TX-ROOFING-CONTRACTOR-2041700-A",
  });
  await seed.call(providerId, "createPayoutAccount", {});
  const { orgId } = await seed.getMembership("landlord");
  await seed.call("landlord", "setProviderPreferred", { orgId, providerId, isPreferred: true });
  const requestId = await seedApprovedRequest(seed, {
    reporter: "tenant",
    manager: "landlord",
    title: LONG_TEXT,
    description: "Three shingles blew off the roof in the storm.",
    classification: { category: "roofing", suggestedTrade: "roofer" },
  });
  return `requests/${requestId}/match`;
}

export const dispatchScreenshots: Screenshot[] = [
  { name: "match", login: "manager", path: findMatchPath },
  {
    name: "match-own-with-note",
    login: "manager",
    path: async (seed) => `${await findRequestPath(seed, "Laundry room drain is clogged")}/match`,
    async interact(page) {
      await page.getByRole("checkbox", { name: "Only our own" }).click();
      await page.getByRole("checkbox", { name: "Ortega Plumbing" }).click();
      await page.getByRole("button", { name: "Add a note" }).click();
      await page.getByLabel("Note to the technician").fill("The office has the laundry room key.");
      await page.getByLabel("Not to exceed").fill("1,200.5");
    },
  },
  { name: "match-nobody", login: "landlord", path: createUnmatchedRequestPath },
  { name: "match-long-text", login: "landlord", path: createLongMatchPath },
  {
    name: "match-offers-out",
    login: "manager",
    path: async (seed) => `${await findRequestPath(seed, "Vanity drain drips")}/match`,
  },
  {
    name: "request-offers",
    login: "manager",
    path: (seed) => findRequestPath(seed, "Vanity drain drips"),
  },
  {
    name: "request-none-accepted",
    login: "manager",
    path: (seed) => findRequestPath(seed, "Laundry room drain is clogged"),
  },
  { name: "offers", login: "provider", path: "offers" },
  {
    name: "offers-earlier",
    login: "provider",
    path: "offers",
    interact: (page) => page.getByRole("radio", { name: "Earlier" }).click(),
  },
  { name: "offers-empty", login: "newProvider", path: "offers" },
  { name: "offer", login: "provider", path: findOfferPath("Vanity drain drips") },
  {
    name: "offer-decline",
    login: "provider",
    path: findOfferPath("Vanity drain drips"),
    interact: (page) => page.getByRole("button", { name: "Decline" }).click(),
  },
  {
    name: "offer-expired",
    login: "provider",
    path: findOfferPath("Laundry room drain is clogged"),
  },
  { name: "offer-long-text", login: "secondProvider", path: createLongOfferPath },
  // Lists the offer that `offer-long-text` creates.
  { name: "offers-long-text", login: "secondProvider", path: "offers" },
  { name: "own-technicians", login: "manager", path: "technicians" },
  { name: "own-technicians-empty", login: "newManager", path: "technicians" },
  // Lists the technician that `match-long-text` creates.
  { name: "own-technicians-long-text", login: "landlord", path: "technicians" },
  { name: "clients", login: "provider", path: "clients" },
  { name: "clients-empty", login: "newProvider", path: "clients" },
];
