import { routingTriggers } from "@commonkeep/functions/messages/routingTriggers";
import { describe, expect, it } from "vitest";
import { createMemberThread } from "../../factories/messages";
import { addManager, addMember, createCommunity } from "../../factories/people";
import type { Caller, TestServer } from "../../support/testServer";
import { createTestServer, expectRefusal } from "../support";
import {
  createJobChat,
  createMemberChat,
  listEvents,
  readTabBadge,
  readThread,
  runWithTrigger,
  sendMessage,
} from "./support";

function changeContact(server: TestServer, propertyId: string, contact: Caller | null) {
  const path = `properties/${propertyId}`;
  return runWithTrigger(server, routingTriggers.routeThreadsOnPropertyUpdate, path, () =>
    server.firestore.doc(path).update({ maintenanceContactId: contact?.id ?? null }),
  );
}

function removeMembership(server: TestServer, manager: Caller, orgId: string, user: Caller) {
  const path = `memberships/${orgId}_${user.id}`;
  return runWithTrigger(server, routingTriggers.routeThreadsOnMembershipDelete, path, () =>
    server.call(manager, "removeMembership", { orgId, userId: user.id }),
  );
}

async function readParticipantIds(server: TestServer, threadId: string) {
  return (await server.read("threads", threadId)).participantIds;
}

describe("a member's thread", () => {
  it("goes to the property's maintenance contact", async () => {
    const server = createTestServer();
    const community = await createCommunity(server);
    const contact = await addManager(server, community.organization.id);
    await changeContact(server, community.property.id, contact);

    const threadId = await createMemberThread(server, community);

    expect(await readParticipantIds(server, threadId)).toEqual([community.member.id, contact.id]);
  });

  it("falls back to the first manager when the property has no contact", async () => {
    const server = createTestServer();
    const community = await createCommunity(server);
    await addManager(server, community.organization.id);

    const threadId = await createMemberThread(server, community);

    expect(await readParticipantIds(server, threadId)).toEqual([
      community.member.id,
      community.manager.id,
    ]);
  });

  it("is the same one when both sides open it at once", async () => {
    const server = createTestServer();
    const { organization, member, manager } = await createCommunity(server);

    const results = await Promise.all([
      server.call(member, "getOrCreateThread", { orgId: organization.id }),
      server.call(manager, "getOrCreateThread", { orgId: organization.id, memberId: member.id }),
    ]);

    expect(results[0]).toEqual(results[1]);
    expect(await readParticipantIds(server, results[0].threadId)).toEqual([member.id, manager.id]);
  });

  it("moves to a changed contact, and says so once when the trigger repeats", async () => {
    const { server, organization, property, member, threadId } = await createMemberChat();
    const contact = await addManager(server, organization.id);

    const { repeatTrigger } = await changeContact(server, property.id, contact);
    await repeatTrigger();

    expect(await readParticipantIds(server, threadId)).toEqual([member.id, contact.id]);
    expect(await listEvents(server, threadId)).toEqual([{ type: "moved", actorId: contact.id }]);
  });

  it("hands only the unread messages to a changed contact's badge", async () => {
    const { server, organization, property, member, manager, threadId } = await createMemberChat();
    const contact = await addManager(server, organization.id);
    await sendMessage(server, threadId, member);
    await readThread(server, threadId, manager);
    await sendMessage(server, threadId, member);

    await changeContact(server, property.id, contact);

    expect(await readTabBadge(server, contact, organization.id)).toBe(1);
    expect(await readTabBadge(server, manager, organization.id)).toBe(0);
  });

  it("leaves a contact who wrote first when the contact changes", async () => {
    const server = createTestServer();
    const { organization, property, member, manager } = await createCommunity(server);
    const contact = await addManager(server, organization.id);
    const address = { orgId: organization.id, memberId: member.id };
    const { threadId } = await server.call(manager, "getOrCreateThread", address);

    await changeContact(server, property.id, contact);

    expect(await readParticipantIds(server, threadId)).toEqual([member.id, contact.id]);
  });

  it("returns to the first manager when its contact is removed", async () => {
    const { server, organization, property, member, manager, threadId } = await createMemberChat();
    const contact = await addManager(server, organization.id);
    await changeContact(server, property.id, contact);

    await removeMembership(server, manager, organization.id, contact);

    expect(await readParticipantIds(server, threadId)).toEqual([member.id, manager.id]);
  });

  it("closes when the member is removed, and keeps their name for the history", async () => {
    const { server, organization, member, manager, threadId } = await createMemberChat();

    await removeMembership(server, manager, organization.id, member);

    expect(await server.read("threads", threadId)).toMatchObject({
      isClosed: true,
      participantIds: [manager.id],
      participantNames: { [member.id]: "Maya Chen" },
    });
  });

  it("reopens when the member has rejoined and opens it", async () => {
    const { server, organization, member, manager, threadId } = await createMemberChat();
    const membership = server.firestore.doc(`memberships/${organization.id}_${member.id}`);
    const membershipFields = (await membership.get()).data();
    await removeMembership(server, manager, organization.id, member);
    await membership.set(membershipFields);

    await server.call(member, "getOrCreateThread", { orgId: organization.id });

    expect(await server.read("threads", threadId)).toMatchObject({
      isClosed: false,
      participantIds: [member.id, manager.id],
    });
  });

  it("follows the member to another unit", async () => {
    const { server, organization, member, threadId } = await createMemberChat();
    const path = `memberships/${organization.id}_${member.id}`;

    await runWithTrigger(server, routingTriggers.routeThreadOnMembershipUpdate, path, () =>
      server.firestore.doc(path).update({ unit: "9C" }),
    );

    expect((await server.read("threads", threadId)).unit).toBe("9C");
  });

  it("shows and finds a participant by their new name", async () => {
    const { server, member, threadId } = await createMemberChat();
    const path = `users/${member.id}`;

    await runWithTrigger(server, routingTriggers.renameParticipant, path, () =>
      server.firestore.doc(path).update({ displayName: "Maya Núñez" }),
    );

    const { participantNames, searchPrefixes } = await server.read("threads", threadId);
    expect(participantNames[member.id]).toBe("Maya Núñez");
    expect([searchPrefixes.nunez, searchPrefixes.chen]).toEqual([true, undefined]);
  });

  it("cannot be opened by a neighbor", async () => {
    const { server, organization, property, member } = await createMemberChat();
    const neighbor = await addMember(server, property, { unit: "7A" });
    const address = { orgId: organization.id, memberId: member.id };

    await expectRefusal(server.call(neighbor, "getOrCreateThread", address), "forbidden");
  });

  it("cannot be created for someone who is not a resident", async () => {
    const { server, organization, manager } = await createMemberChat();
    const address = { orgId: organization.id, memberId: "stranger" };

    await expectRefusal(server.call(manager, "getOrCreateThread", address), "not_found");
  });
});

describe("a job's thread", () => {
  it("shows once that another manager joined", async () => {
    const { server, organization, job, provider, manager, threadId } = await createJobChat();
    const colleague = await addManager(server, organization.id);

    await server.call(colleague, "getOrCreateThread", { jobId: job.id });
    await server.call(colleague, "getOrCreateThread", { jobId: job.id });

    expect(await readParticipantIds(server, threadId)).toEqual([
      provider.id,
      manager.id,
      colleague.id,
    ]);
    expect(await listEvents(server, threadId)).toEqual([{ type: "joined", actorId: colleague.id }]);
  });

  it("moves to the first manager when the dispatcher is removed", async () => {
    const { server, organization, provider, manager, threadId } = await createJobChat();
    const colleague = await addManager(server, organization.id);

    await removeMembership(server, colleague, organization.id, manager);

    expect(await readParticipantIds(server, threadId)).toEqual([provider.id, colleague.id]);
  });

  it("closes and loses the name when the provider's account is deleted", async () => {
    const { server, provider, threadId } = await createJobChat({ status: "paid" });
    const path = `users/${provider.id}`;

    await runWithTrigger(server, routingTriggers.anonymizeParticipant, path, () =>
      server.firestore.doc(path).delete(),
    );

    expect(await server.read("threads", threadId)).toMatchObject({
      isClosed: true,
      participantNames: { [provider.id]: "Deleted account" },
    });
  });

  it("cannot be opened by the resident", async () => {
    const { server, member, job } = await createJobChat();

    await expectRefusal(server.call(member, "getOrCreateThread", { jobId: job.id }), "forbidden");
  });
});

it("refuses a thread address with neither an organization nor a job", async () => {
  const { server, member } = await createMemberChat();

  await expectRefusal(server.call(member, "getOrCreateThread", {}), "invalid_input");
});
