import { runAction } from "@commonkeep/functions/core/runAction";
import { appendJobEvent } from "@commonkeep/functions/messages/jobThreads";
import { getMessageCollection } from "@commonkeep/functions/messages/references";
import { routingTriggers } from "@commonkeep/functions/messages/routingTriggers";
import { describe, expect, it } from "vitest";
import type { Caller } from "../../support/testServer";
import { expectRefusal } from "../support";
import {
  createJobChat,
  createMemberChat,
  runMessageTrigger,
  runWithTrigger,
  sendMessage,
} from "./support";

type JobChat = Awaited<ReturnType<typeof createJobChat>>;

const ADMIN = { id: "admin", isPlatformAdmin: true };
const REASON = "Rude or abusive";

function getRelationId({ organization, provider }: JobChat) {
  return `${organization.id}_${provider.id}`;
}

function setBlocked(chat: JobChat, caller: Caller, isBlocked: boolean) {
  const { server, organization, provider } = chat;
  const input = { orgId: organization.id, providerId: provider.id, isBlocked };
  const path = `providerRelations/${getRelationId(chat)}`;
  return runWithTrigger(server, routingTriggers.closeThreadsOnBlock, path, () =>
    server.call(caller, "setProviderBlocked", input),
  );
}

async function isThreadClosed({ server, threadId }: JobChat) {
  return (await server.read("threads", threadId)).isClosed;
}

async function createReport() {
  const chat = await createMemberChat();
  const { server, threadId, member, manager } = chat;
  const messageId = await sendMessage(server, threadId, member, { text: "You are useless" });
  const input = { threadId, messageId, reason: REASON };
  const { reportId } = await server.call(manager, "reportMessage", input);
  const readMessage = async () =>
    (await getMessageCollection(server.firestore, threadId).doc(messageId).get()).data();
  return { ...chat, input, reportId, readMessage };
}

describe("a block", () => {
  it.each(["manager", "provider"])("by the %s ends chat on a finished job", async (side) => {
    const chat = await createJobChat({ status: "paid" });

    await setBlocked(chat, chat[side], true);

    expect(await isThreadClosed(chat)).toBe(true);
  });

  it("leaves chat open while the invoice is unpaid", async () => {
    const chat = await createJobChat({ status: "invoiced" });

    await setBlocked(chat, chat.manager, true);

    expect(await isThreadClosed(chat)).toBe(false);
  });

  it("ends chat when an open job finishes later", async () => {
    const chat = await createJobChat({ status: "invoiced" });
    const { server, job, threadId } = chat;
    await setBlocked(chat, chat.manager, true);
    await server.firestore.doc(`jobs/${job.id}`).update({ status: "paid" });
    await runAction(server, async (action) => appendJobEvent(action, job, null, { type: "paid" }));
    const [event] = (await getMessageCollection(server.firestore, threadId).get()).docs;

    await runMessageTrigger(server, threadId, event.id);

    expect(await isThreadClosed(chat)).toBe(true);
  });

  it("reopens chat when it is lifted", async () => {
    const chat = await createJobChat({ status: "paid" });
    await setBlocked(chat, chat.manager, true);

    await setBlocked(chat, chat.manager, false);

    expect(await isThreadClosed(chat)).toBe(false);
  });

  it("by the organization cannot be lifted by the provider", async () => {
    const chat = await createJobChat({ status: "paid" });
    await setBlocked(chat, chat.manager, true);

    await setBlocked(chat, chat.provider, false);

    const relation = await chat.server.read("providerRelations", getRelationId(chat));
    expect(relation.isBlockedByOrganization).toBe(true);
  });
});

describe("a report", () => {
  it("holds a copy of the message and both names", async () => {
    const { server, reportId } = await createReport();

    expect(await server.read("messageReports", reportId)).toMatchObject({
      status: "open",
      text: "You are useless",
      senderName: "Maya Chen",
      reporterName: "Dana Whitfield",
      reason: REASON,
    });
  });

  it("is stored once when it is repeated", async () => {
    const { server, manager, input, reportId } = await createReport();

    expect(await server.call(manager, "reportMessage", input)).toEqual({ reportId });
    expect((await server.firestore.collection("messageReports").get()).size).toBe(1);
  });

  it("of one's own message is refused", async () => {
    const { server, member, input } = await createReport();

    await expectRefusal(server.call(member, "reportMessage", input), "invalid_input");
  });

  it("by a removed manager is refused", async () => {
    const { server, organization, manager, input } = await createReport();
    await server.firestore.doc(`memberships/${organization.id}_${manager.id}`).delete();

    await expectRefusal(server.call(manager, "reportMessage", input), "forbidden");
  });

  it("that the admin upholds erases the text from the chat, the preview and the notifications", async () => {
    const { server, manager, threadId, reportId, readMessage } = await createReport();

    await server.call(ADMIN, "resolveMessageReport", { reportId, removeMessage: true });

    expect(await readMessage()).toMatchObject({ text: "", isRemoved: true });
    expect((await server.read("threads", threadId)).lastMessage.text).toBe("");
    expect(await server.listNotifications(manager)).toEqual([]);
  });

  it("can be upheld after its message was deleted with the sender's account", async () => {
    const { server, reportId, input } = await createReport();
    await getMessageCollection(server.firestore, input.threadId).doc(input.messageId).delete();

    await server.call(ADMIN, "resolveMessageReport", { reportId, removeMessage: true });

    expect((await server.read("messageReports", reportId)).status).toBe("removed");
  });

  it("that the admin dismisses twice leaves the message", async () => {
    const { server, reportId, readMessage } = await createReport();

    await server.call(ADMIN, "resolveMessageReport", { reportId, removeMessage: false });
    await server.call(ADMIN, "resolveMessageReport", { reportId, removeMessage: false });

    expect((await server.read("messageReports", reportId)).status).toBe("dismissed");
    expect((await readMessage()).text).toBe("You are useless");
  });

  it("cannot be decided the other way afterwards", async () => {
    const { server, reportId } = await createReport();
    await server.call(ADMIN, "resolveMessageReport", { reportId, removeMessage: true });

    await expectRefusal(
      server.call(ADMIN, "resolveMessageReport", { reportId, removeMessage: false }),
      "invalid_status",
    );
  });
});
