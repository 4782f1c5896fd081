import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { createRequest } from "../../factories/maintenance";
import { createMessage } from "../../factories/messages";
import { createNotification } from "../../factories/notifications";
import { createCommunity } from "../../factories/people";
import { createPhoto } from "../../factories/photos";
import { createFakePushRegistrar } from "../../fakes/fakePushRegistrar";
import { renderApp, server } from "../../support/renderApp";
import type { Caller } from "../../support/testServer";
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";
import { createJobChat, createMemberChat } from "../messages/support";

function buildThreadTap(user: Caller, orgId: string, threadId: string) {
  const ids = { notificationId: "pushed", userId: user.id, orgId, targetId: threadId };
  return { ...ids, targetType: "thread" } as const;
}

/** Opens `path` for a manager, and returns a function that taps a push about a resident's thread. */
async function renderWithThreadPush(path: string) {
  const { organization, manager, threadId } = await createMemberChat();
  const { services } = await renderApp(manager, { path });
  return () => services.pushRegistrar.tapPush(buildThreadTap(manager, organization.id, threadId));
}

/** Like `renderWithThreadPush`, with the thread in the manager's second organization. */
async function renderWithOtherOrganizationPush(path: string) {
  // The app opens the organization whose id sorts first.
  const { manager } = await createCommunity(server, { id: `a-${randomUUID()}` });
  const other = await createCommunity(server, { id: `z-${randomUUID()}`, name: "Oakline Rentals" });
  const orgId = other.organization.id;
  const { code } = await server.call(other.manager, "createInviteCode", { orgId, role: "manager" });
  await server.call(manager, "joinOrganization", { code });
  const address = { orgId, memberId: other.member.id };
  const { threadId } = await server.call(manager, "getOrCreateThread", address);
  const { services } = await renderApp(manager, { path });
  return () => services.pushRegistrar.tapPush(buildThreadTap(manager, orgId, threadId));
}

async function editNameInSheet() {
  await pressControl("Edit name and phone");
  await enterText("Your name", "Dana Lopez");
  await screen.findByDisplayValue("Dana Lopez");
}

describe("a tapped push", () => {
  it("opens its screen from a cold start", async () => {
    const { organization, provider, threadId } = await createJobChat();
    const launchTap = buildThreadTap(provider, organization.id, threadId);

    await renderApp(provider, {
      services: { pushRegistrar: createFakePushRegistrar({ launchTap }) },
    });

    await expectText("Say hello to Dana Whitfield.");
  });

  it("covers an open sheet, which returns with its typed text", async () => {
    const tapPush = await renderWithThreadPush("account");
    await editNameInSheet();

    tapPush();
    await expectText("Say hello to Maya Chen.");
    expect(screen.queryByDisplayValue("Dana Lopez")).toBeNull();
    await pressControl("Back");

    expect(await screen.findByDisplayValue("Dana Lopez")).toBeOnTheScreen();
  });

  it("keeps a member's typed report when it opens the same thread above their tab", async () => {
    const { organization, member, manager, threadId } = await createMemberChat();
    await createMessage(server, threadId, manager, { text: "Pay me in cash" });
    const { services } = await renderApp(member, { path: "messages" });
    await pressControl(/: Pay me in cash$/);
    await pressControl("Report message");
    await enterText("Reason", "Asked for cash");

    services.pushRegistrar.tapPush(buildThreadTap(member, organization.id, threadId));
    await pressControl("Back");

    expect(await screen.findByDisplayValue("Asked for cash")).toBeOnTheScreen();
  });

  it("covers the photo viewer", async () => {
    const community = await createMemberChat();
    const { organization, manager, member, threadId } = community;
    const photoKeys = [await createPhoto(server, member)];
    const request = await createRequest(server, community, { photoKeys });
    const { services } = await renderApp(manager, { path: `requests/${request.id}` });
    await pressControl("Photo 1 of 1");
    await screen.findByRole("button", { name: /^Close/ });

    services.pushRegistrar.tapPush(buildThreadTap(manager, organization.id, threadId));

    await expectText("Say hello to Maya Chen.");
    expect(
      screen.queryByRole("button", { name: /^Close/, includeHiddenElements: true }),
    ).toBeNull();
  });

  it("cancels an open dialog", async () => {
    const tapPush = await renderWithThreadPush("account");
    await pressControl("Sign out");
    await expectText("Sign out?");

    tapPush();

    await expectText("Say hello to Maya Chen.");
    await expectNoText("Sign out?");
  });
});

describe("a tapped push of another organization", () => {
  it("switches to that organization first", async () => {
    const tapPush = await renderWithOtherOrganizationPush("messages");
    await expectText("Maple Court HOA");

    tapPush();

    await expectText(/^Dana Whitfield joined/);
    await pressControl("Back");
    await openTab("Messages");
    await expectText("Oakline Rentals");
  });

  it("leaves a sheet's typed text when the user keeps editing", async () => {
    const tapPush = await renderWithOtherOrganizationPush("account");
    await editNameInSheet();

    tapPush();
    await pressControl("Keep editing");

    expect(await screen.findByDisplayValue("Dana Lopez")).toBeOnTheScreen();
  });

  it("opens its screen once the user discards a form's edits", async () => {
    const tapPush = await renderWithOtherOrganizationPush("organization-settings");
    await enterText("Organization name", "Maple Court Owners");
    await screen.findByDisplayValue("Maple Court Owners");

    tapPush();
    await pressControl("Discard");

    await expectText(/^Dana Whitfield joined/);
  });
});

it("an emergency's banner can be tapped above an open sheet", async () => {
  const { manager, threadId } = await createMemberChat();
  await createNotification(server, manager, { shouldPush: false });
  await renderApp(manager, { path: "messages" });
  await screen.findByRole("button", { name: "Notifications, 1 new" });
  await pressControl("New message");

  await createNotification(server, manager, {
    kind: "emergency",
    title: "Possible emergency",
    target: { type: "thread", id: threadId },
  });
  await pressControl("New notification: Possible emergency");

  await expectText("Say hello to Maya Chen.");
});
