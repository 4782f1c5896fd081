import type { UserNotification } from "@commonkeep/domain/notifications/documents";
import { pushNotification } from "@commonkeep/functions/notifications/pushNotification";
import { createGorushPushSender } from "@commonkeep/functions/services/gorushPushSender";
import { expect, it, vi } from "vitest";
import { createNotification } from "../../factories/notifications";
import { createCommunity, createUser } from "../../factories/people";
import { createTestServer } from "../support";

const DEVICE = { token: "device-token", platform: "ios" };
const TWO_HOURS_MS = 7_200_000;

async function createDelivery(fields: Partial<UserNotification> = {}, notificationSettings = {}) {
  const server = createTestServer();
  const user = await createUser(server, "manager", { pushDevices: [DEVICE], notificationSettings });
  const notification = await createNotification(server, user, fields);
  const send = vi.spyOn(server.services.pushSender, "send");
  const event = {
    params: { userId: user.id, notificationId: notification.id },
    after: notification,
  };
  return {
    server,
    user,
    notification,
    send,
    runTrigger: () => pushNotification.run(event, server),
  };
}

it("pushes to the recipient's devices, with what a tap needs", async () => {
  const { user, notification, send, runTrigger } = await createDelivery({ orgId: "org" });

  await runTrigger();

  expect(send).toHaveBeenCalledExactlyOnceWith([user.id], notification.title, notification.body, {
    devices: [DEVICE],
    isEmergency: false,
    data: {
      notificationId: notification.id,
      userId: user.id,
      orgId: "org",
      targetType: "request",
      targetId: "request",
    },
  });
});

it("pushes once when the trigger runs twice at the same time", async () => {
  const { send, runTrigger } = await createDelivery();

  await Promise.all([runTrigger(), runTrigger()]);

  expect(send).toHaveBeenCalledOnce();
});

it("does not push a muted kind", async () => {
  const { send, runTrigger } = await createDelivery({ kind: "jobs" }, { jobs: false });

  await runTrigger();

  expect(send).not.toHaveBeenCalled();
});

it("does not push a notification that is for the app only", async () => {
  const { send, runTrigger } = await createDelivery({ shouldPush: false });

  await runTrigger();

  expect(send).not.toHaveBeenCalled();
});

it("pushes an emergency whatever the settings say", async () => {
  const { send, runTrigger } = await createDelivery({ kind: "emergency" }, { emergency: false });

  await runTrigger();

  expect(send).toHaveBeenCalledOnce();
});

it("neither fails nor tries again when an ordinary push fails", async () => {
  const { send, runTrigger } = await createDelivery();
  send.mockRejectedValue(new Error("Relay unreachable"));

  await runTrigger();
  await runTrigger();

  expect(send).toHaveBeenCalledOnce();
});

it("retries a failed emergency push until it is sent, and then stops", async () => {
  const { send, runTrigger } = await createDelivery({ kind: "emergency" });
  send.mockRejectedValueOnce(new Error("Relay unreachable"));

  await expect(runTrigger()).rejects.toThrow("emergency");
  await runTrigger();
  await runTrigger();

  expect(send).toHaveBeenCalledTimes(2);
});

it("gives up a failing emergency push after an hour", async () => {
  const createdAt = new Date(Date.now() - TWO_HOURS_MS);
  const { send, runTrigger } = await createDelivery({ kind: "emergency", createdAt });
  send.mockRejectedValue(new Error("Relay unreachable"));

  await expect(runTrigger()).resolves.toBeUndefined();
});

it("does not retry an emergency push when no relay is configured", async () => {
  const { server, runTrigger } = await createDelivery({ kind: "emergency" });
  server.services.pushSender = createGorushPushSender({});

  await expect(runTrigger()).resolves.toBeUndefined();
});

async function createDeliveryAfterRemoval() {
  const server = createTestServer();
  const community = await createCommunity(server);
  const { organization, manager, member } = community;
  await server.call(manager, "removeMembership", { orgId: organization.id, userId: member.id });
  const notification = await createNotification(server, member, { orgId: organization.id });
  const event = {
    params: { userId: member.id, notificationId: notification.id },
    after: notification,
  };
  const send = vi.spyOn(server.services.pushSender, "send");
  return { server, community, member, send, runTrigger: () => pushNotification.run(event, server) };
}

it("deletes a notification for a removed member without pushing it", async () => {
  const { server, member, send, runTrigger } = await createDeliveryAfterRemoval();

  await runTrigger();

  expect(send).not.toHaveBeenCalled();
  expect(await server.listNotifications(member)).toEqual([]);
});

it("pushes to a removed member who has joined again", async () => {
  const { server, community, member, send, runTrigger } = await createDeliveryAfterRemoval();
  const { organization, manager } = community;
  const { code } = await server.call(manager, "createInviteCode", {
    orgId: organization.id,
    role: "member",
  });
  await server.call(member, "joinOrganization", { code, unit: "7A" });

  await runTrigger();

  expect(send).toHaveBeenCalledOnce();
});

it("deletes a notification for a deleted account", async () => {
  const { server, user, runTrigger } = await createDelivery();
  await server.firestore.doc(`users/${user.id}`).delete();

  await runTrigger();

  expect(await server.listNotifications(user)).toEqual([]);
});
