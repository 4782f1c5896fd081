import { screen } from "@testing-library/react-native";
import { createProvider, createUser } from "../../factories/people";
import { UNKNOWN_ADDRESS } from "../../fakes/fakeGeocoder";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  pickDateTime,
  pressControl,
} from "../../support/userActions";

/** Far from every test property, so that these providers never appear in another test's ranking. */
const BASE = { lat: 61.2181, lng: -149.9003 };
const ADDRESS = "910 Manor Road, Quinnville";

async function completeBusinessStep() {
  await enterText("Business name", "Quinn Roofing");
  await pressControl("Roofer", "checkbox");
  await pressControl("Continue");
}

describe("setup", () => {
  it("takes a new provider through all four steps to the tabs", async () => {
    const user = await createUser(server, "provider");
    await renderApp(user);

    await completeBusinessStep();
    await enterText("Base address", ADDRESS);
    await pressControl("50 km", "radio");
    await pressControl("Continue");
    await enterText("License number", "RC-20417");
    await pickDateTime("Insurance expiration date", "2099-06-30");
    await pressControl("Save and continue");
    await pressControl("Set up payouts");

    expect(await screen.findByRole("tab", { name: /^Offers/ })).toBeOnTheScreen();
    expect(await server.read("providerProfiles", user.id)).toMatchObject({
      businessName: "Quinn Roofing",
      trades: ["roofer"],
      address: ADDRESS,
      radiusKm: 50,
      licenceNo: "RC-20417",
      insuranceExpiry: "2099-06-30",
      payoutReady: true,
    });
  });

  it("asks for a trade before it continues", async () => {
    await renderApp(await createUser(server, "provider"));
    await enterText("Business name", "Quinn Roofing");

    await pressControl("Continue");

    await expectText("Choose at least one trade.");
  });

  it("does not continue with an address that cannot be found", async () => {
    await renderApp(await createUser(server, "provider"));
    await completeBusinessStep();

    await enterText("Base address", UNKNOWN_ADDRESS);

    await expectText("Address not found");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("resumes after a restart at the same step, with what was typed", async () => {
    const user = await createUser(server, "provider");
    await renderApp(user);
    await completeBusinessStep();
    await enterText("Base address", "910 Manor");

    await renderApp(user);

    expect(await screen.findByLabelText("Base address")).toHaveDisplayValue("910 Manor");
    await pressControl("Back");
    expect(await screen.findByLabelText("Business name")).toHaveDisplayValue("Quinn Roofing");
  });

  it("resumes at the payout step once the profile is saved", async () => {
    await renderApp(
      await createProvider(server, BASE, { payoutAccountId: null, payoutReady: false }),
    );

    await expectText("Step 4 of 4");
  });

  it("lets the provider reach Sign out", async () => {
    await renderApp(await createUser(server, "provider"));

    await pressControl("Account and settings");

    expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  });
});

describe("profile", () => {
  it("a provider whose insurance has expired renews it from Offers", async () => {
    await renderApp(await createProvider(server, BASE, { insuranceExpiry: "2024-03-31" }));
    await expectText("No offers: your insurance has expired");

    await pressControl("Update insurance");
    await pickDateTime("Insurance expiration date", "2099-06-30");
    await pressControl("Save");

    await expectText("Profile saved");
    await expectNoText("No offers: your insurance has expired");
  });

  it("says that an unfinished payout account keeps offers away", async () => {
    await renderApp(await createProvider(server, BASE, { payoutReady: false }), {
      path: "business-profile",
    });

    await expectText("No offers: your payout account isn't ready");
    await expectNoText("You're open for offers");
  });

  it("shows an added trade after saving", async () => {
    await renderApp(await createProvider(server, BASE), { path: "business-profile" });

    await pressControl(/^Business and trades/);
    await pressControl("Pool service", "checkbox");
    await pressControl("Save");

    await expectText("Plumber, Pool service");
  });

  it("asks before an edit is discarded", async () => {
    await renderApp(await createProvider(server, BASE), { path: "business-profile/business" });
    await enterText("Business name", "Ortega & Sons");

    await pressControl("Back");

    await expectText("Discard your changes?");
  });
});
