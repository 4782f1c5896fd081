import { erasePersonalData } from "@commonkeep/functions/accounts/erasePersonalData";
import { expect, it, vi } from "vitest";
import { createEvent, createRsvp, postAnnouncement } from "../../factories/community";
import { createOffers } from "../../factories/dispatch";
import { createInvoice } from "../../factories/invoices";
import { createJob, createRequest } from "../../factories/maintenance";
import { createMemberThread, createMessage } from "../../factories/messages";
import { createApplication, declineApplication } from "../../factories/organizations";
import { addManager, createCommunity, createProvider } from "../../factories/people";
import { createPhoto } from "../../factories/photos";
import type { Caller, TestServer } from "../../support/testServer";
import { createTestServer, expectRefusal } from "../support";

async function createFixture() {
  const server = createTestServer();
  server.services.auth = { ...server.services.auth, deleteUser: vi.fn(async () => {}) };
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  return { server, community, provider, ...community };
}

async function deleteAccount(server: TestServer, user: Caller) {
  await server.call(user, "deleteAccount", {});
  await erasePersonalData.run({ params: { uid: user.id }, before: undefined, after: {} }, server);
}

it("a member's sign-in, profile, notifications and membership are deleted", async () => {
  const { server, organization, member } = await createFixture();
  await server.firestore.doc(`users/${member.id}/notifications/1`).set({ createdAt: new Date() });

  await deleteAccount(server, member);

  expect(server.services.auth.deleteUser).toHaveBeenCalledWith(member.id);
  expect(await server.read("users", member.id)).toBeUndefined();
  expect(await server.listNotifications(member)).toEqual([]);
  expect(await server.read("memberships", `${organization.id}_${member.id}`)).toBeUndefined();
  expect(await server.read("accountDeletions", member.id)).toBeUndefined();
});

it("a repeated deletion succeeds", async () => {
  const { server, member } = await createFixture();
  await deleteAccount(server, member);
  server.services.auth.deleteUser.mockRejectedValue({ code: "auth/user-not-found" });

  await expect(deleteAccount(server, member)).resolves.toBeUndefined();
});

it("a member's request stays, without their name, entry notes or photos", async () => {
  const { server, community, member } = await createFixture();
  const photoKey = await createPhoto(server, member);
  const { id } = await createRequest(server, community, {
    entryNotes: "Gate code 4417",
    photoKeys: [photoKey],
    searchTokens: ["maya"],
  });

  await deleteAccount(server, member);

  const request = await server.read("requests", id);
  expect(request).toMatchObject({ title: "Kitchen sink leak", photoKeys: [] });
  expect(JSON.stringify(request)).not.toMatch(/maya|gate code/i);
  expect(await server.read("photos", photoKey)).toBeUndefined();
});

it("a technician loses the entry notes of a deleted member's open job", async () => {
  const { server, community, provider, member } = await createFixture();
  const { job } = await createJob(server, community, provider, { entryNotes: "Gate code 4417" });

  await deleteAccount(server, member);

  expect(await server.read("jobs", job.id)).not.toHaveProperty("entryNotes");
});

it("a member's messages are deleted and the manager's stay", async () => {
  const { server, community, manager, member } = await createFixture();
  const threadId = await createMemberThread(server, community);
  await createMessage(server, threadId, manager, { text: "How can I help?" });
  await createMessage(server, threadId, member, { text: "Call me on 555-0142" });

  await deleteAccount(server, member);

  const messages = await server.firestore.collection(`threads/${threadId}/messages`).get();
  expect(messages.docs.map((message) => message.get("text"))).toEqual(["How can I help?"]);
  expect((await server.read("threads", threadId)).lastMessage.text).toBe("How can I help?");
});

it("a member's RSVPs are deleted", async () => {
  const { server, community, member } = await createFixture();
  const { eventId } = await createEvent(server, community);
  await createRsvp(server, eventId, member, "yes");

  await deleteAccount(server, member);

  expect((await server.firestore.collectionGroup("rsvps").get()).size).toBe(0);
});

it("the last manager cannot delete their account", async () => {
  const { server, manager } = await createFixture();

  await expectRefusal(server.call(manager, "deleteAccount", {}), "last_manager");

  expect(server.services.auth.deleteUser).not.toHaveBeenCalled();
});

it("a manager's name leaves the organization's records", async () => {
  const { server, community, provider, organization, manager } = await createFixture();
  await addManager(server, organization.id);
  const { job } = await createJob(server, community, provider);
  await server.call(manager, "addRequestNote", {
    requestId: job.requestId,
    noteId: "1",
    text: "Call first",
  });
  await postAnnouncement(server, community);
  await createEvent(server, community);

  await deleteAccount(server, manager);

  for (const collectionId of ["organizations", "jobs", "notes", "announcements", "revisions"]) {
    const { docs } = await server.firestore.collectionGroup(collectionId).get();
    expect(docs).toHaveLength(1);
    expect(JSON.stringify(docs[0].data())).not.toContain(manager.displayName);
  }
});

it.each(["assigned", "invoiced"])("a provider with an %s job is refused", async (status) => {
  const { server, community, provider } = await createFixture();
  await createJob(server, community, provider, { status });

  await expectRefusal(server.call(provider, "deleteAccount", {}), "open_jobs");
});

it("a provider who accepts an offer while deleting the account ends with one or the other", async () => {
  const { server, community, provider } = await createFixture();
  const { offerIds } = await createOffers(server, community, [provider]);

  const outcomes = await Promise.allSettled([
    server.call(provider, "deleteAccount", {}),
    server.call(provider, "acceptOffer", { offerId: offerIds[0] }),
  ]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

it("a provider's profile is deleted and the paid invoice stays as issued", async () => {
  const { server, community, provider } = await createFixture();
  const invoice = await createInvoice(server, community, provider, { status: "paid" });

  await deleteAccount(server, provider);

  expect(await server.read("providerProfiles", provider.id)).toBeUndefined();
  expect(await server.read("invoices", invoice.id)).toEqual(invoice);
});

it("a provider's completion photo stays with the job, and an unused upload does not", async () => {
  const { server, community, provider } = await createFixture();
  const completionKey = await createPhoto(server, provider);
  const unusedKey = await createPhoto(server, provider);
  await createJob(server, community, provider, {
    status: "paid",
    completionPhotoKeys: [completionKey],
  });

  await deleteAccount(server, provider);

  expect(await server.read("photos", completionKey)).toBeDefined();
  expect(await server.read("photos", unusedKey)).toBeUndefined();
});

it("a provider's open offer is declined, so that the manager can send new ones", async () => {
  const { server, community, provider } = await createFixture();
  const { requestId } = await createOffers(server, community, [provider]);

  await deleteAccount(server, provider);

  expect((await server.read("requests", requestId)).pendingAction).toBe("redispatch");
});

it("an applicant's pending application is deleted with its property", async () => {
  const { server } = await createFixture();
  const { applicant, orgId, propertyId } = await createApplication(server);

  await deleteAccount(server, applicant);

  expect(await server.read("organizations", orgId)).toBeUndefined();
  expect(await server.read("properties", propertyId)).toBeUndefined();
});

it("an applicant's declined application is deleted", async () => {
  const { server } = await createFixture();
  const { applicant, orgId } = await createApplication(server);
  await declineApplication(server, orgId);

  await deleteAccount(server, applicant);

  expect(await server.read("organizations", orgId)).toBeUndefined();
});
