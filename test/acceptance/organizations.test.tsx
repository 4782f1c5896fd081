import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import {
  APPLICATION,
  approveApplication,
  createApplication,
  DECLINE_REASON,
  declineApplication,
} from "../factories/organizations";
import { createUser } from "../factories/people";
import { UNKNOWN_ADDRESS } from "../fakes/fakeGeocoder";
import { createEmail, signIn, submitCredentials, submitProfile } from "../screens/accounts/support";
import { renderApp, server } from "../support/renderApp";
import { enterText, expectText, openTab, pickDateTime, pressControl } from "../support/userActions";

async function readApplication(applicantId: string) {
  const { applicationOrgId } = await server.read("users", applicantId);
  return server.read("organizations", applicationOrgId);
}

it("1. New organisation setup: only an address that can be geocoded creates a pending application", async () => {
  const applicant = await createUser(server, "manager");
  await renderApp(applicant);
  await enterText("Organization name", APPLICATION.name);

  await enterText("First property address", UNKNOWN_ADDRESS);
  await expectText("Address not found");
  expect(screen.getByRole("button", { name: "Submit application" })).toBeDisabled();

  await enterText("First property address", APPLICATION.address);
  await pressControl("Submit application");

  await expectText("Pending");
  expect(await readApplication(applicant.id)).toMatchObject({ ...APPLICATION, status: "pending" });
});

it("2. Declined resubmission: editing and resubmitting makes the application pending, with no error", async () => {
  const { applicant, orgId } = await createApplication(server);
  await renderApp(applicant);
  await expectText("Pending");
  await declineApplication(server, orgId);
  await expectText(DECLINE_REASON);

  await pressControl("Edit and resubmit");
  await enterText("First property address", "14 Juniper Lane, Austin");
  await pressControl("Resubmit application");

  await expectText("Pending");
  expect(screen.queryByRole("alert")).toBeNull();
  expect(await readApplication(applicant.id)).toMatchObject({
    name: APPLICATION.name,
    address: "14 Juniper Lane, Austin",
    status: "pending",
    previousOrgId: orgId,
  });
});

describe("from an empty database", () => {
  async function signUp(name: string, role: "Resident" | "Manager" | "Technician") {
    const email = createEmail();
    const { services } = await renderApp(null);
    await pressControl("Create an account");
    await submitCredentials(email);
    await submitProfile(name, role);
    return { id: services.firebase.auth.currentUser.uid, email };
  }

  async function restartAs({ email }: { email: string }) {
    await renderApp(null);
    await signIn(email);
  }

  async function applyAndGetApproved(managerId: string, city: string) {
    await enterText("Organization name", "Juniper Ridge HOA");
    await enterText("First property address", `2600 Juniper Ridge, ${city}`);
    await pressControl("Submit application");
    await expectText("Pending");
    await approveApplication(server, (await readApplication(managerId)).id);
    await expectText("Your organization is approved");
    await pressControl("Get started");
  }

  async function createResidentCode(): Promise<string> {
    await openTab("More");
    await pressControl("Invite people");
    await pressControl("Create invite code");
    return (await screen.findByText(/^\w{5}-\w{5}$/)).props.children;
  }

  async function joinAndReportLeak(code: string) {
    await enterText("Invite code", code);
    await enterText("Your unit", "4B");
    await pressControl("Join community");
    await pressControl("Report an issue");
    await pressControl("Kitchen", "radio");
    await enterText("What is wrong?", "Water drips under the kitchen sink whenever it drains.");
    await pressControl("Send request");
    await expectText("Waiting for review");
  }

  async function setUpPlumber(city: string) {
    await enterText("Business name", "Ortega Plumbing");
    await pressControl("Plumber", "checkbox");
    await pressControl("Continue");
    await enterText("Base address", `88 Pecan Street, ${city}`);
    await pressControl("Continue");
    await enterText("License number", "M-40218");
    await pickDateTime("Insurance expiration date", "2099-06-30");
    await pressControl("Save and continue");
    await pressControl("Set up payouts");
    await expectText("No open offers");
  }

  async function approveAndSendOffer() {
    await pressControl(/Unit 4B/);
    await pressControl("Approve");
    await pressControl(/^Match/);
    await screen.findByRole("checkbox", { name: /Ortega Plumbing/ });
    await pressControl("Send 1 offer");
    await expectText("Offer sent");
  }

  it("strangers apply, invite, join and onboard, and a first request is dispatched", async () => {
    // No factory is used, and a city of its own puts the records of other tests out of reach.
    const city = `City ${randomUUID()}`;
    const manager = await signUp("Dana Whitfield", "Manager");
    await applyAndGetApproved(manager.id, city);
    const code = await createResidentCode();
    await signUp("Maya Chen", "Resident");
    await joinAndReportLeak(code);
    const provider = await signUp("Luis Ortega", "Technician");
    await setUpPlumber(city);

    await restartAs(manager);
    await approveAndSendOffer();

    await restartAs(provider);
    await pressControl(/Juniper Ridge/);
    expect(await screen.findByRole("button", { name: "Accept job" })).toBeEnabled();
  }, 400_000);
});
