import { getMemberThreadId } from "@commonkeep/domain/messages/documents";
import type { Page } from "playwright-core";
import type { LoginName } from "../../logins";
import type { SeedContext } from "../../seed/seedContext";
import { seedLongNamedCommunity } from "../../seed/seedLongNamedOrganization";
import { seedMessage } from "../../seed/seedMessages";
import type { Screenshot } from "../types";

const LONG_TEXT = `Hello, this is about the storage room behind the parking garage. ${"The door sticks whenever it has rained and the light above it stays on all night. ".repeat(3)}Details: https://example.com/a-very-long-address-that-has-no-spaces-in-it-at-all/and-keeps-going`;

async function getJobChatPath(seed: SeedContext) {
  const lastText = "Running the tap for ten minutes to be sure.";
  return `messages/${await seed.findId("threads", { "lastMessage.text": lastText })}`;
}

async function getMemberChatPath(seed: SeedContext, memberId: LoginName = "member") {
  return `messages/${getMemberThreadId((await seed.getMembership(memberId)).orgId, memberId)}`;
}

async function seedLongNamedChat(seed: SeedContext, managerId: string, memberId: string) {
  const { orgId } = await seedLongNamedCommunity(seed, managerId, memberId);
  const { threadId } = await seed.call(memberId, "getOrCreateThread", { orgId });
  await seedMessage(seed, threadId, [memberId, new Date(), LONG_TEXT]);
  return { orgId, threadId };
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

function enterMessage(page: Page, text: string) {
  return page.getByRole("textbox", { name: "Message", exact: true }).fill(text);
}

export const messageScreenshots: Screenshot[] = [
  { name: "inbox-manager", login: "manager", path: "messages" },
  { name: "inbox-provider", login: "provider", path: "messages" },
  { name: "inbox-empty", login: "newManager", path: "messages" },
  {
    name: "inbox-search",
    login: "manager",
    path: "messages",
    interact: (page) => page.getByRole("textbox").fill("maya"),
  },
  {
    name: "inbox-no-match",
    login: "manager",
    path: "messages",
    async interact(page) {
      await page.getByRole("textbox").fill("zebra");
      await page.getByText("No conversations found").waitFor();
    },
  },
  {
    name: "new-message",
    login: "manager",
    path: "messages",
    interact: (page) => pressButton(page, "New message"),
  },
  { name: "member-tab", login: "member", path: "messages" },
  { name: "member-tab-empty", login: "newMember", path: "messages" },
  {
    name: "member-tab-hazard",
    login: "tenant",
    path: "messages",
    interact: (page) => enterMessage(page, "I smell gas in the kitchen"),
  },
  { name: "job-chat-provider", login: "provider", path: getJobChatPath },
  { name: "job-chat-manager", login: "manager", path: getJobChatPath },
  {
    name: "job-chat-menu",
    login: "manager",
    path: getJobChatPath,
    interact: (page) => pressButton(page, "More actions"),
  },
  {
    name: "job-chat-not-sent",
    login: "manager",
    path: getJobChatPath,
    async interact(page) {
      await page.route("**/Write/channel**", (route) => route.abort());
      await enterMessage(page, "Is the cabinet floor dry?");
      await pressButton(page, "Send");
      await page.getByText("Not sent, tap to retry").waitFor();
    },
  },
  {
    name: "message-options",
    login: "manager",
    path: getMemberChatPath,
    interact: (page) => pressButton(page, /new stain/),
  },
  {
    name: "message-report",
    login: "manager",
    path: getMemberChatPath,
    async interact(page) {
      await pressButton(page, /new stain/);
      await pressButton(page, "Report message");
    },
  },
  {
    name: "chat-long-text",
    login: "manager",
    async path(seed) {
      const { orgId } = await seed.getMembership("boardMember");
      const { threadId } = await seed.call("boardMember", "getOrCreateThread", { orgId });
      await seedMessage(seed, threadId, ["boardMember", new Date(), "", ["gate", "outlet"]]);
      await seedMessage(seed, threadId, ["boardMember", new Date(), LONG_TEXT]);
      return `messages/${threadId}`;
    },
  },
  {
    name: "inbox-long-text",
    login: "longInboxManager",
    async path(seed) {
      await seedLongNamedChat(seed, "longInboxManager", "longInboxMember");
      return "messages";
    },
  },
  {
    name: "chat-closed-long-text",
    login: "closedChatManager",
    async path(seed) {
      const userId = "closedChatMember";
      const { orgId, threadId } = await seedLongNamedChat(seed, "closedChatManager", userId);
      await seed.call("closedChatManager", "removeMembership", { orgId, userId });
      return `messages/${threadId}`;
    },
    interact: (page) => page.getByText(/^This resident has left/).waitFor(),
  },
];
