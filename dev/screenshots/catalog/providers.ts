import type { OperationInput } from "@commonkeep/domain/operations";
import type { Page } from "playwright-core";
import { TEST_PASSWORD } from "../../logins";
import type { SeedContext } from "../../seed/seedContext";
import type { Screenshot } from "../types";

const PROFILE: OperationInput<"saveProviderProfile"> = {
  businessName: "Quinn Roofing",
  trades: ["roofer"],
  address: "910 Manor Road, Austin",
  radiusKm: 25,
  licenceNo: "RC-20417",
  insuranceExpiry: "2099-06-30",
};

export const LONG_BUSINESS_NAME =
  "Quinn, Featherstonehaugh & Daughters Roofing, Gutter and Chimney Specialists";

/** Signs up the provider `uid`, and saves a profile if `overrides` is given. */
export async function createProvider(
  seed: SeedContext,
  uid: string,
  overrides?: Partial<typeof PROFILE>,
) {
  await seed.auth.createUser({ uid, email: `${uid}@example.com`, password: TEST_PASSWORD });
  await seed.call(uid, "createUserProfile", { role: "provider", displayName: "Riley Quinn" });
  if (overrides) await seed.call(uid, "saveProviderProfile", { ...PROFILE, ...overrides });
}

function defineSetupScreenshot(
  name: string,
  interact: Screenshot["interact"],
  overrides?: object,
): Screenshot {
  return {
    name,
    login: name,
    path: (seed) => createProvider(seed, name, overrides).then(() => "provider-setup"),
    interact,
  };
}

/** The provider's insurance has expired and the payout account is not ready. */
function defineBlockedScreenshot(name: string, path: string, overrides = {}): Screenshot {
  return {
    name,
    login: name,
    async path(seed) {
      await createProvider(seed, name, { insuranceExpiry: "2024-03-31", ...overrides });
      await seed.firestore.doc(`providerProfiles/${name}`).update({ payoutAccountId: "pending" });
      return path;
    },
  };
}

function clickContinue(page: Page) {
  return page.getByRole("button", { name: "Continue" }).click();
}

async function fillBusiness(page: Page) {
  await page.getByLabel("Business name").fill(PROFILE.businessName);
  await page.getByRole("checkbox", { name: "Carpenter" }).click();
  await page.getByRole("checkbox", { name: "Roofer" }).click();
}

async function fillServiceArea(page: Page) {
  await fillBusiness(page);
  await clickContinue(page);
  await page.getByLabel("Base address").fill(PROFILE.address);
  await page.getByRole("img", { name: /^Map of/ }).waitFor();
}

export const providerScreenshots: Screenshot[] = [
  defineSetupScreenshot("setup-business", fillBusiness),
  defineSetupScreenshot("setup-service-area", fillServiceArea),
  defineSetupScreenshot("setup-credentials", async (page) => {
    await fillServiceArea(page);
    await clickContinue(page);
    await page.getByLabel("License number").fill(PROFILE.licenceNo);
    await page.getByRole("button", { name: "Save and continue" }).click();
  }),
  defineSetupScreenshot("setup-payout", undefined, {}),
  { name: "profile", login: "provider", path: "business-profile" },
  { name: "profile-insurance-ending", login: "handyman", path: "business-profile" },
  { name: "edit-business", login: "handyman", path: "business-profile/business" },
  { name: "edit-credentials", login: "provider", path: "business-profile/credentials" },
  { name: "edit-service-area", login: "provider", path: "business-profile/serviceArea" },
  defineBlockedScreenshot("offers-blocked", "offers"),
  defineBlockedScreenshot("profile-blocked-long-text", "business-profile", {
    businessName: LONG_BUSINESS_NAME,
    trades: ["roofer", "carpenter", "painter", "handyman", "pest_control", "landscaper", "hvac"],
  }),
];
