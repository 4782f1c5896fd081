import type { Page } from "playwright-core";
import { seedLongNamedCommunity } from "../../seed/seedLongNamedOrganization";
import { seedAccount } from "../../seed/seedOrganizations";
import type { Screenshot } from "../types";

async function submitWrongPassword(page: Page) {
  await page.getByLabel("Email").fill("maya@example.com");
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("alert").waitFor();
}

export const accountScreenshots: Screenshot[] = [
  { name: "sign-in", login: null, path: "sign-in" },
  { name: "sign-in-refused", login: null, path: "sign-in", interact: submitWrongPassword },
  { name: "sign-up", login: null, path: "sign-up" },
  { name: "sign-up-invited", login: null, path: "join?code=7KQ4MXW92D" },
  { name: "reset-password", login: null, path: "reset-password" },
  {
    name: "reset-password-sent",
    login: null,
    path: "reset-password?email=maya@example.com",
    async interact(page) {
      await page.getByRole("button", { name: "Send reset link" }).click();
      await page.getByText("Check your email").waitFor();
    },
  },
  {
    name: "profile-setup",
    login: "unfinished",
    async path(seed) {
      await seedAccount(seed, "unfinished", "", null);
      return "profile-setup";
    },
    interact: (page) => page.getByRole("radio", { name: "Resident" }).click(),
  },
  { name: "account", login: "member", path: "account" },
  { name: "account-technician", login: "provider", path: "account" },
  {
    name: "contact-details",
    login: "member",
    path: "account",
    interact: (page) => page.getByRole("button", { name: "Edit name and phone" }).click(),
  },
  {
    name: "contact-details-offline",
    login: "member",
    path: "account",
    async interact(page) {
      await page.getByRole("button", { name: "Edit name and phone" }).click();
      await page.context().setOffline(true);
    },
  },
  {
    name: "discard-edits",
    login: "member",
    path: "account",
    async interact(page) {
      await page.getByRole("button", { name: "Edit name and phone" }).click();
      await page.getByLabel("Your name").fill("Maya Lopez");
      await page.getByRole("button", { name: "Close" }).click();
    },
  },
  {
    name: "account-long-text",
    login: "bartholomew-vandenberghe-oyelaran",
    async path(seed) {
      await seedLongNamedCommunity(seed, "longAccountManager", "bartholomew-vandenberghe-oyelaran");
      return "account";
    },
  },
  { name: "delete-account", login: "member", path: "account/delete" },
];
