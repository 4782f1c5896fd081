import { runAction } from "@commonkeep/functions/core/runAction";
import { appendJobEvent } from "@commonkeep/functions/messages/jobThreads";
import { recountThread } from "@commonkeep/functions/messages/recountThread";
import { getMessageCollection } from "@commonkeep/functions/messages/references";
import { Timestamp } from "firebase-admin/firestore";
import { describe, expect, it, vi } from "vitest";
import { createMessage } from "../../factories/messages";
import {
  createJobChat,
  createMemberChat,
  readTabBadge,
  readThread,
  runMessageTrigger,
  sendMessage,
} from "./support";

describe("unread counts", () => {
  it("count a message for the other side only, once when the trigger repeats", async () => {
    const { server, organization, member, manager, threadId } = await createMemberChat();

    await runMessageTrigger(server, threadId, await sendMessage(server, threadId, member));

    const { unreadCounts } = await server.read("threads", threadId);
    expect(unreadCounts).toEqual({ [member.id]: 0, [manager.id]: 1 });
    expect(await readTabBadge(server, manager, organization.id)).toBe(1);
  });

  it("are 0 after reading and replying", async () => {
    const { server, manager, provider, threadId } = await createJobChat();
    await sendMessage(server, threadId, manager);
    expect(await readTabBadge(server, provider, "provider")).toBe(1);

    await readThread(server, threadId, provider);
    await sendMessage(server, threadId, provider);

    expect(await readTabBadge(server, provider, "provider")).toBe(0);
  });

  it("tell apart messages within one millisecond of the read marker", async () => {
    const { server, member, manager, threadId } = await createMemberChat();
    const createTime = (microseconds: number) => new Timestamp(1_700_000_000, microseconds * 1000);
    await createMessage(server, threadId, member, { createdAt: createTime(100) });
    await createMessage(server, threadId, member, { createdAt: createTime(300) });

    await readThread(server, threadId, manager, createTime(200));

    expect((await server.read("threads", threadId)).unreadCounts[manager.id]).toBe(1);
  });

  it("leave out job events, which the thread lists apart from its last message", async () => {
    const { server, job, manager, provider, threadId } = await createJobChat();
    await createMessage(server, threadId, provider, {
      text: "On my way",
      createdAt: new Date(1000),
    });
    await runAction(server, async (action) =>
      appendJobEvent(action, job, provider.id, { type: "started" }),
    );

    await recountThread(server.firestore, threadId);

    expect(await server.read("threads", threadId)).toMatchObject({
      unreadCounts: { [manager.id]: 1 },
      lastMessage: { text: "On my way" },
      lastJobEvent: { type: "started" },
    });
  });

  it("keep the newest preview when an older message's trigger runs last", async () => {
    const { server, member, threadId } = await createMemberChat();
    const olderId = await createMessage(server, threadId, member, { text: "First" });
    await sendMessage(server, threadId, member, { text: "Second" });

    await runMessageTrigger(server, threadId, olderId);

    expect((await server.read("threads", threadId)).lastMessage.text).toBe("Second");
  });

  it("are not overwritten by an older recount that commits last", async () => {
    const { server, member, manager, threadId } = await createMemberChat();
    await createMessage(server, threadId, member);
    const createBatch = server.firestore.batch.bind(server.firestore);
    vi.spyOn(server.firestore, "batch").mockImplementationOnce(() => {
      const batch = createBatch();
      const commit = batch.commit.bind(batch);
      batch.commit = () => readThread(server, threadId, manager).then(commit);
      return batch;
    });

    await recountThread(server.firestore, threadId);

    expect((await server.read("threads", threadId)).unreadCounts[manager.id]).toBe(0);
  });

  it("are exact after 100 messages from both sides at once", { timeout: 180_000 }, async () => {
    const { server, organization, manager, provider, threadId } = await createJobChat();

    await Promise.all(
      Array.from({ length: 100 }, (_, index) =>
        sendMessage(server, threadId, index % 5 < 3 ? provider : manager, { text: `${index}` }),
      ),
    );

    const newestFirst = getMessageCollection(server.firestore, threadId).orderBy(
      "createdAt",
      "desc",
    );
    const [newest] = (await newestFirst.limit(1).get()).docs;
    expect(await server.read("threads", threadId)).toMatchObject({
      unreadCounts: { [manager.id]: 60, [provider.id]: 40 },
      updatedAt: newest.data().createdAt,
    });
    expect(await readTabBadge(server, manager, organization.id)).toBe(60);
    expect(await server.listNotifications(provider)).toHaveLength(40);
  });
});

describe("the notification of a message", () => {
  it("goes to the other side once, and not to the sender", async () => {
    const { server, manager, provider, threadId } = await createJobChat();

    const messageId = await sendMessage(server, threadId, provider, { text: "On my way" });
    await runMessageTrigger(server, threadId, messageId);

    expect(await server.listNotifications(manager)).toMatchObject([
      {
        kind: "messages",
        title: "Luis Ortega · Kitchen sink leak",
        body: "On my way",
        target: { type: "thread", id: threadId },
      },
    ]);
    expect(await server.listNotifications(provider)).toEqual([]);
  });

  it("describes a message that has only photos", async () => {
    const { server, member, manager, threadId } = await createMemberChat();

    await sendMessage(server, threadId, member, { text: "", photoKeys: ["a", "b"] });

    expect(await server.listNotifications(manager)).toMatchObject([{ body: "Sent 2 photos" }]);
  });

  it("is an emergency when a resident describes a hazard", async () => {
    const { server, member, manager, threadId } = await createMemberChat();

    await sendMessage(server, threadId, member, { text: "I smell gas in the kitchen" });

    expect(await server.listNotifications(manager)).toMatchObject([{ kind: "emergency" }]);
  });

  it("is skipped for someone who has already read the message", async () => {
    const { server, member, manager, threadId } = await createMemberChat();
    const messageId = await createMessage(server, threadId, member, { createdAt: new Date(1000) });
    await readThread(server, threadId, manager);

    await runMessageTrigger(server, threadId, messageId);

    expect(await server.listNotifications(manager)).toEqual([]);
  });

  it("is skipped for a removed manager whom the thread still lists", async () => {
    const { server, organization, member, manager, threadId } = await createMemberChat();
    await server.firestore.doc(`memberships/${organization.id}_${manager.id}`).delete();

    await sendMessage(server, threadId, member);

    expect(await server.listNotifications(manager)).toEqual([]);
  });

  it("is marked read with its message, and not with an earlier one", async () => {
    const { server, member, manager, threadId } = await createMemberChat();
    await sendMessage(server, threadId, member, { createdAt: new Date(1000) });
    await sendMessage(server, threadId, member, { createdAt: new Date(3000) });

    await readThread(server, threadId, manager, new Date(2000));

    const notifications = await server.listNotifications(manager);
    expect(notifications.map(({ readAt }) => readAt !== null)).toEqual([true, false]);
  });
});
