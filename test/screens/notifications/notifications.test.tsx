import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { createRequest } from "../../factories/maintenance";
import { createMessage } from "../../factories/messages";
import { createNotification } from "../../factories/notifications";
import { createInviteCode } from "../../factories/organizations";
import { createCommunity, createProvider } from "../../factories/people";
import { createFakePushRegistrar } from "../../fakes/fakePushRegistrar";
import { listPushes } from "../../fakes/fakePushSender";
import { renderApp, server } from "../../support/renderApp";
import type { Caller } from "../../support/testServer";
import { expectNoText, expectText, openTab, pressControl } from "../../support/userActions";
import {
  createJobChat,
  createMemberChat,
  expectMessagesBadge,
  sendText,
} from "../messages/support";

const DAY_MS = 86_400_000;

function createDevice(user: Caller) {
  return { token: `token-of-${user.id}`, platform: "ios" } as const;
}

function expectUserFields(user: Caller, fields: object) {
  return waitFor(async () => expect(await server.read("users", user.id)).toMatchObject(fields));
}

describe("the notification center", () => {
  it("lists by day, and a tap opens the request and marks the notification read", async () => {
    const community = await createCommunity(server);
    const request = await createRequest(server, community);
    await createNotification(server, community.member, {
      target: { type: "request", id: request.id },
      createdAt: new Date(Date.now() - DAY_MS),
    });
    await renderApp(community.member, { path: "messages" });

    await pressControl("Notifications, 1 new");
    await expectText("Yesterday");
    await pressControl(/^Unread, Request approved/);

    await expectText(request.description);
    await pressControl("Back");
    await expectText("You're all caught up");
  });

  it("opens a manager's own technicians from the news that one has joined", async () => {
    const { organization, property, manager } = await createCommunity(server);
    const provider = await createProvider(server, property);
    const { code } = await server.call(manager, "getTechnicianInviteCode", {
      orgId: organization.id,
    });
    await server.call(provider, "redeemTechnicianInvite", { code });
    await renderApp(manager, { path: "notifications" });

    await pressControl(/^Unread, Ortega Plumbing joined your technicians/);

    expect(await screen.findByLabelText(/^Invite code /)).toBeOnTheScreen();
    await expectText("Ortega Plumbing");
  });

  it("counts past the bell's page, and marks all as read", async () => {
    const { manager } = await createCommunity(server);
    for (let index = 0; index < 6; index++)
      await createNotification(server, manager, { shouldPush: false });
    await renderApp(manager, { path: "messages" });

    await pressControl("Notifications, 6 new");
    await pressControl("Mark all as read");

    await expectText("You're all caught up");
    await waitFor(async () => {
      const notifications = await server.listNotifications(manager);
      expect(notifications.filter(({ readAt }) => readAt === null)).toEqual([]);
    });
  });

  it("shows an older notification that a page of one chat's messages has displaced", async () => {
    const { manager } = await createCommunity(server);
    const fields = { shouldPush: false, readAt: new Date() };
    await createNotification(server, manager, {
      ...fields,
      createdAt: new Date(Date.now() - DAY_MS),
    });
    const target = { type: "thread", id: "thread" } as const;
    for (let index = 0; index < 20; index++)
      await createNotification(server, manager, {
        ...fields,
        kind: "messages",
        title: "Maya Chen",
        target,
      });
    await renderApp(manager, { path: "notifications" });

    await pressControl("Show more");

    await expectText("Request approved");
  });

  it("a user mutes a kind, and has no switch for emergencies", async () => {
    const { manager } = await createCommunity(server);
    await renderApp(manager, { path: "notifications" });

    await pressControl("Notification settings");
    await pressControl("Messages", "switch");

    await expectUserFields(manager, { notificationSettings: { messages: false } });
    await expectText("Emergencies");
    expect(screen.queryByRole("switch", { name: "Emergencies" })).toBeNull();
  });
});

describe("an arriving notification", () => {
  it("shows a banner that opens its screen", async () => {
    const { manager, member, threadId } = await createMemberChat();
    await createNotification(server, manager, { shouldPush: false });
    await renderApp(manager, { path: "messages" });
    await screen.findByRole("button", { name: "Notifications, 1 new" });

    await createMessage(server, threadId, member, { text: "I smell gas in the kitchen" });
    await pressControl("New notification: Possible emergency · Maya Chen");

    expect(
      await screen.findByRole("button", { name: /^Maya Chen, .*: I smell gas in the kitchen$/ }),
    ).toBeOnTheScreen();
  });

  it("is pushed to the other side of a chat", async () => {
    const { manager, provider, threadId } = await createJobChat();

    await createMessage(server, threadId, provider, { text: "On my way" });

    await waitFor(async () =>
      expect(await listPushes(server.firestore, manager.id)).toMatchObject([{ body: "On my way" }]),
    );
  });
});

describe("push permission", () => {
  it("is asked for with a reason after the first message, and then saves the token", async () => {
    const { member } = await createCommunity(server);
    const device = createDevice(member);
    const pushRegistrar = createFakePushRegistrar({ promptAnswer: "allow", device });
    await renderApp(member, { path: "messages", services: { pushRegistrar } });

    await sendText("Hello");
    await expectText(/^We'll tell you when a technician is coming/);
    expect(pushRegistrar.permission.request).not.toHaveBeenCalled();
    await pressControl("Continue");

    await expectUserFields(member, { pushDevices: [device] });
  });

  it("is offered to a technician before their first offer", async () => {
    const provider = await createProvider(server, (await createCommunity(server)).property);
    const device = createDevice(provider);
    const pushRegistrar = createFakePushRegistrar({ promptAnswer: "allow", device });
    await renderApp(provider, { services: { pushRegistrar } });

    await expectText(/^We'll tell you about new offers/);
    await pressControl("Turn on notifications");

    await expectUserFields(provider, { pushDevices: [device] });
  });

  it("is asked for after a manager's first approval", async () => {
    const community = await createCommunity(server);
    const request = await createRequest(server, community);
    const pushRegistrar = createFakePushRegistrar({ promptAnswer: "allow" });
    const path = `requests/${request.id}`;
    await renderApp(community.manager, { path, services: { pushRegistrar } });

    await pressControl("Approve");

    await expectText(/^We'll tell you about emergencies/);
  });

  it("is asked for after a manager shares an invite", async () => {
    jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    const community = await createCommunity(server);
    await createInviteCode(server, community);
    const pushRegistrar = createFakePushRegistrar({ promptAnswer: "allow" });
    await renderApp(community.manager, { path: "invites", services: { pushRegistrar } });

    await pressControl("Share invite");

    await expectText(/^We'll tell you about emergencies/);
  });

  it("when refused, offers the settings, saves no token, and leaves the badges working", async () => {
    const { member, manager, threadId } = await createMemberChat();
    const device = createDevice(member);
    const pushRegistrar = createFakePushRegistrar({ promptAnswer: "deny", device });
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderApp(member, { path: "messages", services: { pushRegistrar } });

    await sendText("Hello");
    await pressControl("Continue");
    await expectText("Notifications are off");
    await pressControl("Open Settings");
    await openTab("Home");
    await expectText("Welcome to Maple Court");
    await createMessage(server, threadId, manager);

    await expectMessagesBadge(1);
    await screen.findByRole("button", { name: "Notifications, 1 new" });
    expect(openSettings).toHaveBeenCalled();
    expect((await server.read("users", member.id)).pushDevices).toBeUndefined();
  });

  it("is not asked for again after “Not now”, and the center offers it", async () => {
    const { member } = await createCommunity(server);
    const pushRegistrar = createFakePushRegistrar({ promptAnswer: "allow" });
    await renderApp(member, { path: "messages", services: { pushRegistrar } });
    await sendText("Hello");
    await pressControl("Not now");

    await sendText("Hello again");
    await expectText(/· Sent$/);
    await pressControl("Notifications");
    await pressControl("Turn on notifications");

    await expectNoText("Notifications are off");
    expect(pushRegistrar.permission.request).toHaveBeenCalledTimes(1);
  });

  it("signing out detaches the device's token", async () => {
    const { member } = await createCommunity(server);
    const device = createDevice(member);
    const pushRegistrar = createFakePushRegistrar({ device });
    await renderApp(member, { path: "account", services: { pushRegistrar } });
    await expectUserFields(member, { pushDevices: [device] });

    await pressControl("Sign out");
    await expectText("Sign out?");
    await pressControl("Sign out");

    await expectUserFields(member, { pushDevices: [] });
  });
});
