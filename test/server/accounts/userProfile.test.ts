import { syncDisplayName } from "@commonkeep/functions/accounts/syncDisplayName";
import { expect, it } from "vitest";
import { createCommunity, createProvider } from "../../factories/people";
import type { TestServer } from "../../support/testServer";
import { createTestServer, expectRefusal } from "../support";

const caller = { id: "sam", email: "sam@example.com" };

/** Stores `storedName`, then delivers an event that may name another. */
async function renameUser(
  server: TestServer,
  uid: string,
  storedName: string,
  eventName = storedName,
) {
  await server.firestore.doc(`users/${uid}`).update({ displayName: storedName });
  const event = { params: { uid }, before: { displayName: "" }, after: { displayName: eventName } };
  await syncDisplayName.run(event, server);
}

it("a new user gets a profile with the e-mail address of their sign-in", async () => {
  const server = createTestServer();

  await server.call(caller, "createUserProfile", { role: "member", displayName: " Sam Okafor " });

  expect(await server.read("users", "sam")).toMatchObject({
    role: "member",
    displayName: "Sam Okafor",
    email: "sam@example.com",
  });
});

it("a repeated sign-up changes nothing", async () => {
  const server = createTestServer();
  await server.call(caller, "createUserProfile", { role: "member", displayName: "Sam" });
  const expectedUser = await server.read("users", "sam");

  await server.call(caller, "createUserProfile", { role: "member", displayName: "Other" });

  expect(await server.read("users", "sam")).toEqual(expectedUser);
});

it("a user cannot change their role", async () => {
  const server = createTestServer();
  await server.call(caller, "createUserProfile", { role: "member", displayName: "Sam" });

  await expectRefusal(
    server.call(caller, "createUserProfile", { role: "manager", displayName: "Sam" }),
    "role_already_set",
  );
});

it("a member's new name reaches their membership and its search tokens", async () => {
  const server = createTestServer();
  const { organization, member } = await createCommunity(server);

  await renameUser(server, member.id, "Maya Lopez");

  expect(await server.read("memberships", `${organization.id}_${member.id}`)).toMatchObject({
    displayName: "Maya Lopez",
    searchTokens: expect.arrayContaining(["lopez"]),
  });
});

it("a late event gives a provider's profile the current name, not the event's", async () => {
  const server = createTestServer();
  const provider = await createProvider(server, { lat: 30, lng: -97 });

  await renameUser(server, provider.id, "Luis Current", "Luis Outdated");

  expect((await server.read("providerProfiles", provider.id)).displayName).toBe("Luis Current");
});
