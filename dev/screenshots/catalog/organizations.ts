import type { Page } from "playwright-core";
import type { SeedContext } from "../../seed/seedContext";
import {
  seedLongNamedCommunity,
  seedLongNamedOrganization,
} from "../../seed/seedLongNamedOrganization";
import { seedAccount } from "../../seed/seedOrganizations";
import type { Screenshot } from "../types";

async function fillApplication(page: Page, address: string, expectedText: RegExp) {
  await page.getByLabel("Organization name").fill("Maple Court HOA");
  await page.getByLabel("First property address").fill(address);
  await page.getByText(expectedText).waitFor();
}

function createOpenApplication(uid: string) {
  return async (seed: SeedContext) => {
    await seedAccount(seed, uid, "Dana Whitfield", "manager");
    return "application";
  };
}

async function findInviteCode(seed: SeedContext, propertyName: string) {
  const propertyId = await seed.findId("properties", { name: propertyName });
  return seed.findId("inviteCodes", { propertyId, status: "active" });
}

function clickButton(name: string | RegExp) {
  return (page: Page) => page.getByRole("button", { name }).click();
}

/** Returns an entry that opens `path` as the manager of a new community with very long names. */
function defineLongTextScreenshot(
  name: string,
  getPath: (propertyId: string) => string,
): Screenshot {
  const login = `${name}-manager`;
  return {
    name: `${name}-long-text`,
    login,
    path: async (seed) =>
      getPath((await seedLongNamedCommunity(seed, login, `${name}-member`)).propertyId),
  };
}

export const organizationScreenshots: Screenshot[] = [
  {
    name: "application-form",
    login: "applying",
    path: createOpenApplication("applying"),
    interact: (page) => fillApplication(page, "1200 Maple Court, Austin", /^Address found/),
  },
  {
    name: "application-address-not-found",
    login: "mistyping",
    path: createOpenApplication("mistyping"),
    interact: (page) => fillApplication(page, "Maple Court", /^Address not found/),
  },
  { name: "application-pending", login: "pendingApplicant", path: "application" },
  { name: "application-declined", login: "declinedApplicant", path: "application" },
  {
    name: "application-resubmit",
    login: "declinedApplicant",
    path: "application",
    async interact(page) {
      await clickButton("Edit and resubmit")(page);
      await page.getByText(/^Address found/).waitFor();
    },
  },
  {
    name: "application-approved-long-text",
    login: "approved",
    async path(seed) {
      await seedLongNamedOrganization(seed, "approved");
      return "application";
    },
  },
  {
    name: "join",
    login: "joining",
    async path(seed) {
      await seedAccount(seed, "joining", "Alex Kim", "member");
      return "join";
    },
  },
  {
    name: "join-found",
    login: "invited",
    async path(seed) {
      await seedAccount(seed, "invited", "Alex Kim", "member");
      return `join?code=${await findInviteCode(seed, "Oakline Lofts")}`;
    },
    interact: (page) => page.getByLabel("Your unit").fill("5A"),
  },
  {
    name: "removed",
    login: "removed",
    async path(seed) {
      const { orgId } = await seedLongNamedCommunity(seed, "remover", "removed");
      await seed.call("remover", "removeMembership", { orgId, userId: "removed" });
      return "join";
    },
  },
  { name: "more-landlord", login: "landlord", path: "more" },
  { name: "more-empty", login: "newManager", path: "more" },
  { name: "properties", login: "landlord", path: "properties" },
  {
    name: "property",
    login: "landlord",
    path: async (seed) =>
      `properties/${await seed.findId("properties", { name: "Oakline Lofts" })}`,
  },
  {
    name: "property-editor",
    login: "landlord",
    path: async (seed) =>
      `property-editor?propertyId=${await seed.findId("properties", { name: "Cedar Row" })}`,
  },
  { name: "property-new", login: "landlord", path: "property-editor" },
  {
    name: "people-no-match",
    login: "manager",
    path: "people",
    async interact(page) {
      await page.getByRole("textbox").fill("zebra");
      await page.getByText("Nobody matches").waitFor();
    },
  },
  { name: "people", login: "landlord", path: "people" },
  {
    name: "people-actions",
    login: "manager",
    path: "people",
    interact: clickButton(/^Tom Becker/),
  },
  { name: "invites", login: "landlord", path: "invites" },
  {
    name: "invites-managers-empty",
    login: "newManager",
    path: "invites",
    interact: (page) => page.getByRole("radio", { name: "Managers" }).click(),
  },
  { name: "my-home", login: "boardMember", path: "my-home" },
  { name: "my-home-empty", login: "manager", path: "my-home" },
  {
    name: "my-home-unit",
    login: "landlord",
    path: "my-home",
    interact: clickButton("Add my unit"),
  },
  { name: "settings", login: "manager", path: "organization-settings" },
  { name: "switch", login: "boardMember", path: "switch-organization" },
  defineLongTextScreenshot("more", () => "more"),
  defineLongTextScreenshot("properties", () => "properties"),
  defineLongTextScreenshot("property", (propertyId) => `properties/${propertyId}`),
  defineLongTextScreenshot("people", () => "people"),
  defineLongTextScreenshot("switch", () => "switch-organization"),
];
