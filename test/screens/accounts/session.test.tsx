import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from "firebase/auth";
import { getAuth } from "firebase-admin/auth";
import { randomUUID } from "node:crypto";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { Appearance } from "react-native";
import { createRequest } from "../../factories/maintenance";
import { createInviteCode } from "../../factories/organizations";
import { addMember, createCommunity } from "../../factories/people";
import { connectClient, createAuthAccount, TEST_PASSWORD } from "../../support/connectClient";
import { closeApp, renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";
import { createEmail, expectTab, signIn, submitCredentials, submitProfile } from "./support";

const cleanupSteps: (() => unknown)[] = [];

afterEach(async () => {
  await closeApp();
  for (const runStep of cleanupSteps.splice(0)) await runStep();
});

async function createMemberWithSignIn() {
  const { member } = await createCommunity(server);
  await createAuthAccount(server, member);
  return member;
}

/** Starts the app signed out, with `handleRequest` in place of the Auth server. */
async function renderWithAuthServer(handleRequest: RequestListener) {
  const httpServer = createServer(handleRequest);
  await new Promise<void>((resolve) => httpServer.listen(0, "127.0.0.1", resolve));
  const auth = initializeAuth(initializeApp({ apiKey: "test-key" }, randomUUID()));
  const { port } = httpServer.address() as AddressInfo;
  connectAuthEmulator(auth, `http://127.0.0.1:${port}`, { disableWarnings: true });
  const client = connectClient();
  cleanupSteps.push(
    () => httpServer.close().closeAllConnections(),
    () => deleteApp(auth.app),
    client.disconnect,
  );
  await renderApp(null, { services: { firebase: { ...client, auth } } });
}

async function signOut() {
  await pressControl("Account and settings");
  await pressControl("Sign out");
  await expectText("Sign out?");
  await pressControl("Sign out");
  await expectText("Forgot password?");
}

async function listStorageKeys(user: { id: string }) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`/${user.id}/`));
}

describe("sign-in", () => {
  it("accepts an e-mail address pasted with spaces and in upper case", async () => {
    const member = await createMemberWithSignIn();
    await renderApp(null);

    await signIn(` ${member.email.toUpperCase()} `);

    await expectTab("Home");
  });

  it("shows a refusal and keeps what was typed", async () => {
    const member = await createMemberWithSignIn();
    await renderApp(null);

    await signIn(member.email, "wrong password");

    await expectText("That email and password don't match.");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(member.email);
  });

  it("shows a spinner while the server is silent, then times out with a retry", async () => {
    await renderWithAuthServer(() => undefined);

    await signIn(createEmail());

    expect(await screen.findByRole("button", { name: "Sign in", busy: true })).toBeOnTheScreen();
    await expectText(/taking too long/);
    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  });

  it("shows Offline when the server is unreachable", async () => {
    await renderWithAuthServer((request) => request.socket.destroy());

    await signIn(createEmail());

    await expectText("Offline");
  });

  it("is disabled under the Offline banner without a network", async () => {
    await renderApp(null, { isOffline: true });

    await expectText("Offline");
    expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
  });

  it("is restored after a restart", async () => {
    const member = await createMemberWithSignIn();
    // Clients with one name share this persistence, as two launches share a phone's storage.
    const clientOptions = { appName: randomUUID(), persistence: inMemoryPersistence };
    const firstClient = connectClient(clientOptions);
    await renderApp(null, { services: { firebase: firstClient } });
    await signIn(member.email);
    await expectTab("Home");
    await closeApp();
    await firstClient.disconnect();

    const secondClient = connectClient(clientOptions);
    cleanupSteps.push(secondClient.disconnect);
    await renderApp(null, { services: { firebase: secondClient } });

    await expectTab("Home");
  });

  it("sends a password reset link to the address that was typed", async () => {
    const member = await createMemberWithSignIn();
    await renderApp(null);
    await enterText("Email", member.email);

    await pressControl("Forgot password?");
    await pressControl("Send reset link");

    await expectText("Check your email");
    const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: projectId } = process.env;
    const response = await fetch(`http://${host}/emulator/v1/projects/${projectId}/oobCodes`);
    expect((await response.json()).oobCodes).toContainEqual(
      expect.objectContaining({ email: member.email, requestType: "PASSWORD_RESET" }),
    );
  });
});

describe("sign-up", () => {
  it("says that an e-mail address already has an account", async () => {
    const member = await createMemberWithSignIn();
    await renderApp(null, { path: "sign-up" });

    await submitCredentials(member.email);

    await expectText(/already has an account/);
  });

  it("resumes at the profile when it was interrupted after the password", async () => {
    await renderApp({ id: randomUUID(), email: createEmail() });

    await submitProfile("Dana Whitfield", "Manager");

    await expectText("Set up your organization");
  });

  it("carries the code of a join link through to the join screen", async () => {
    const code = await createInviteCode(server, await createCommunity(server));
    await renderApp(null, { path: `join?code=${code}` });
    await submitCredentials(createEmail());
    await submitProfile("Sam Okafor", "Resident");

    await enterText("Your unit", "7C");
    await pressControl("Join community");

    await expectTab("Home");
  });
});

describe("account", () => {
  it("a second account on the same phone sees nothing of the first", async () => {
    const community = await createCommunity(server);
    const neighbor = await addMember(server, community.property, {
      unit: "7A",
      displayName: "Tom Becker",
    });
    await createAuthAccount(server, neighbor);
    await createRequest(server, community, { title: "Bedroom window is stuck" });
    await createRequest(server, { ...community, member: neighbor }, { title: "Oven is cold" });
    await renderApp(community.member);
    await openTab("Requests");
    await expectText("Bedroom window is stuck");
    expect(await listStorageKeys(community.member)).not.toEqual([]);
    await openTab("Home");
    await signOut();

    await signIn(neighbor.email);

    await openTab("Requests");
    await expectText("Oven is cold");
    await expectNoText(/Bedroom window is stuck|Maya/);
    await waitFor(async () => expect(await listStorageKeys(community.member)).toEqual([]));
  });

  it("a member's new name and phone number are saved", async () => {
    const { member } = await createCommunity(server);
    await renderApp(member, { path: "account" });

    await pressControl("Edit name and phone");
    await enterText("Your name", "Maya <b>Lopez</b>");
    await enterText("Phone", "(512) 555-0142");
    await pressControl("Save details");

    await expectText("Details saved");
    expect(await server.read("users", member.id)).toMatchObject({
      displayName: "Maya <b>Lopez</b>",
      phone: "(512) 555-0142",
    });
  });

  it("the chosen theme also applies to system dialogs, until Automatic is chosen", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await renderApp((await createCommunity(server)).member, { path: "account" });

    await pressControl("Dark", "radio");
    expect(setColorScheme).toHaveBeenLastCalledWith("dark");

    await pressControl("Automatic", "radio");
    expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
  });

  it("a member deletes their account and returns to sign-in", async () => {
    const { member } = await createCommunity(server);
    await renderApp(member, { path: "account" });

    await pressControl("Delete account");
    await enterText("Password", TEST_PASSWORD);
    await pressControl("Delete my account");

    await expectText("Forgot password?");
    expect((await getAuth(server.app).getUsers([{ uid: member.id }])).users).toEqual([]);
  });

  it("a wrong password deletes nothing", async () => {
    const { member } = await createCommunity(server);
    await renderApp(member, { path: "account/delete" });

    await enterText("Password", "wrong password");
    await pressControl("Delete my account");

    await expectText("That password isn't right.");
    expect(await server.read("users", member.id)).toBeDefined();
  });

  it("the last manager is told why they cannot delete their account", async () => {
    await renderApp((await createCommunity(server)).manager, { path: "account/delete" });

    await enterText("Password", TEST_PASSWORD);
    await pressControl("Delete my account");

    await expectText(/Every organization needs a manager/);
  });
});
