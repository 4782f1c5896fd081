import type { Property } from "@commonkeep/domain/organizations/documents";
import { describe, expect, it, vi } from "vitest";
import { buildAnnouncementInput, postAnnouncement } from "../../factories/community";
import { addMember, createCommunity, createProperty } from "../../factories/people";
import { readDocumentVersions } from "../../support/readDocumentVersions";
import type { TestServer } from "../../support/testServer";
import { expectRefusal } from "../support";
import { deliverBroadcasts, listNotificationTitles, setUpCommunity } from "./support";

async function addManyMembers(server: TestServer, property: Property, memberCount: number) {
  const batch = server.firestore.batch();
  for (let index = 0; index < memberCount; index++) {
    batch.set(server.firestore.doc(`memberships/${property.orgId}_user${index}`), {
      orgId: property.orgId,
      userId: `user${index}`,
      role: "member",
      propertyId: property.id,
    });
  }
  await batch.commit();
}

async function readNotificationVersions(server: TestServer) {
  const versions = await readDocumentVersions(server.firestore);
  return Object.entries(versions).filter(([path]) => path.includes("/notifications/"));
}

describe("posting", () => {
  it("a manager's announcement reaches each member and not its author", async () => {
    const { server, community, manager, member } = await setUpCommunity();

    const { announcementId } = await postAnnouncement(server, community, { pushed: true });
    await deliverBroadcasts(server);

    expect(await server.listNotifications(member)).toMatchObject([
      {
        title: "Water off Thursday",
        shouldPush: true,
        target: { type: "announcement", id: announcementId },
      },
    ]);
    expect(await server.listNotifications(manager)).toEqual([]);
  });

  it("an announcement without a push is shown only in the app", async () => {
    const { server, community, member } = await setUpCommunity();

    await postAnnouncement(server, community, { pushed: false });
    await deliverBroadcasts(server);

    expect(await server.listNotifications(member)).toMatchObject([{ shouldPush: false }]);
  });

  it("an announcement reaches nobody in another organization", async () => {
    const { server, community } = await setUpCommunity();
    const otherCommunity = await createCommunity(server);

    await postAnnouncement(server, community);
    await deliverBroadcasts(server);

    expect(await server.listNotifications(otherCommunity.member)).toEqual([]);
    expect(await server.listNotifications(otherCommunity.manager)).toEqual([]);
  });

  it("an announcement to one property reaches only its residents", async () => {
    const { server, community, organization, member } = await setUpCommunity();
    const annex = await createProperty(server, organization.id, { name: "Annex" });
    const annexMember = await addMember(server, annex);

    const { announcementId } = await postAnnouncement(server, community, { propertyId: annex.id });
    await deliverBroadcasts(server);

    expect(await server.listNotifications(annexMember)).toHaveLength(1);
    expect(await server.listNotifications(member)).toEqual([]);
    expect(await server.read("announcements", announcementId)).toMatchObject({
      audience: annex.id,
      propertyName: "Annex",
      recipientCount: 1,
    });
  });

  it("a manager cannot address another organization's property", async () => {
    const { server, community } = await setUpCommunity();
    const { property } = await createCommunity(server);

    await expectRefusal(
      postAnnouncement(server, community, { propertyId: property.id }),
      "forbidden",
    );
  });

  it("a blank title is refused", async () => {
    const { server, community } = await setUpCommunity();

    await expectRefusal(postAnnouncement(server, community, { title: "  " }), "invalid_input");
  });

  it("a repeated call notifies once", async () => {
    const { server, community, manager, member } = await setUpCommunity();

    const input = await postAnnouncement(server, community, { pushed: true });
    await server.call(manager, "saveAnnouncement", input);
    await deliverBroadcasts(server);

    expect(await server.listNotifications(member)).toHaveLength(1);
  });
});

describe("a large community", () => {
  it("posting to 5,000 members writes the same two documents as posting to one", async () => {
    const { server, community, property } = await setUpCommunity();
    await addManyMembers(server, property, 5000);
    const pathsBefore = await readDocumentVersions(server.firestore);

    await postAnnouncement(server, community, { pushed: true });

    const newPaths = Object.keys(await readDocumentVersions(server.firestore)).filter(
      (path) => !(path in pathsBefore),
    );
    expect(newPaths.map((path) => path.split("/")[0]).sort()).toEqual([
      "announcements",
      "broadcasts",
    ]);
  });

  it("each of 5,000 members is notified once, although the trigger repeats", async () => {
    const { server, community, property } = await setUpCommunity();
    await addManyMembers(server, property, 4999);
    const { announcementId } = await postAnnouncement(server, community);

    await deliverBroadcasts(server);
    const firstVersions = await readNotificationVersions(server);
    await deliverBroadcasts(server);

    expect(firstVersions).toHaveLength(5000);
    expect(await readNotificationVersions(server)).toEqual(firstVersions);
    expect((await server.read("announcements", announcementId)).recipientCount).toBe(5000);
  }, 180_000);

  it("a delivery that fails after one page resumes without rewriting that page", async () => {
    const { server, community, property } = await setUpCommunity();
    await addManyMembers(server, property, 299);
    await postAnnouncement(server, community);
    const runTransaction = server.firestore.runTransaction.bind(server.firestore);
    vi.spyOn(server.firestore, "runTransaction")
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error("Simulated crash"));
    await expect(deliverBroadcasts(server)).rejects.toThrow("Simulated crash");
    const firstPageVersions = await readNotificationVersions(server);

    await deliverBroadcasts(server);

    const finalVersions = await readNotificationVersions(server);
    expect(firstPageVersions.length).toBeGreaterThan(0);
    expect(finalVersions).toHaveLength(300);
    expect(finalVersions).toEqual(expect.arrayContaining(firstPageVersions));
  });

  it("two simultaneous runs of the trigger count each member once", async () => {
    const { server, community, property } = await setUpCommunity();
    await addManyMembers(server, property, 249);
    const { announcementId } = await postAnnouncement(server, community);

    await Promise.all([deliverBroadcasts(server), deliverBroadcasts(server)]);

    expect((await server.read("announcements", announcementId)).recipientCount).toBe(250);
  });
});

describe("editing", () => {
  it("an edit of a pushed announcement notifies nobody", async () => {
    const { server, community, manager, member } = await setUpCommunity();
    const input = await postAnnouncement(server, community, { pushed: true });

    await server.call(manager, "saveAnnouncement", { ...input, title: "Water off Friday" });
    await deliverBroadcasts(server);

    expect(await listNotificationTitles(server, member)).toEqual(["Water off Thursday"]);
    expect(await server.read("announcements", input.announcementId)).toMatchObject({
      title: "Water off Friday",
      editedAt: expect.any(Date),
    });
  });

  it("an edit with a resendId notifies again, once however often it is repeated", async () => {
    const { server, community, manager, member } = await setUpCommunity();
    const input = await postAnnouncement(server, community, { pushed: true });
    await deliverBroadcasts(server);
    const edit = { ...input, title: "Water off Friday", resendId: "resend1" };

    await server.call(manager, "saveAnnouncement", edit);
    await server.call(manager, "saveAnnouncement", edit);
    await deliverBroadcasts(server);

    expect(await listNotificationTitles(server, member)).toEqual([
      "Water off Thursday",
      "Updated: Water off Friday",
    ]);
  });

  it("unpinning does not mark an announcement as edited", async () => {
    const { server, community, manager } = await setUpCommunity();
    const input = await postAnnouncement(server, community, { pinned: true });

    await server.call(manager, "saveAnnouncement", { ...input, pinned: false });

    expect(await server.read("announcements", input.announcementId)).toMatchObject({
      pinned: false,
      editedAt: null,
    });
  });

  it("a manager cannot overwrite or delete another organization's announcement", async () => {
    const { server, community } = await setUpCommunity();
    const { announcementId } = await postAnnouncement(server, community);
    const other = await createCommunity(server);
    const input = buildAnnouncementInput(other, { announcementId });

    await expectRefusal(server.call(other.manager, "saveAnnouncement", input), "forbidden");
    await expectRefusal(server.call(other.manager, "deleteAnnouncement", input), "forbidden");
  });
});

describe("deleting", () => {
  it("a manager deletes an announcement, and may repeat the call", async () => {
    const { server, community, manager } = await setUpCommunity();
    const input = await postAnnouncement(server, community);

    await server.call(manager, "deleteAnnouncement", input);
    await server.call(manager, "deleteAnnouncement", input);

    expect(await server.read("announcements", input.announcementId)).toBeUndefined();
  });

  it("an announcement deleted before its delivery reaches nobody", async () => {
    const { server, community, manager, member } = await setUpCommunity();
    const input = await postAnnouncement(server, community);

    await server.call(manager, "deleteAnnouncement", input);
    await deliverBroadcasts(server);

    expect(await server.listNotifications(member)).toEqual([]);
  });
});
