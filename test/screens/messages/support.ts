import { getMessageCollection } from "@commonkeep/functions/messages/references";
import { screen, waitFor } from "@testing-library/react-native";
import { createJob } from "../../factories/maintenance";
import { createMemberThread } from "../../factories/messages";
import { createCommunity, createProvider } from "../../factories/people";
import { server } from "../../support/renderApp";
import { enterText, pressControl } from "../../support/userActions";

export async function createMemberChat() {
  const community = await createCommunity(server);
  const threadId = await createMemberThread(server, community);
  return { ...community, threadId, path: `messages/${threadId}` };
}

export async function createJobChat(jobFields: Parameters<typeof createJob>[3] = {}) {
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { job } = await createJob(server, community, provider, jobFields);
  return { ...community, provider, job, threadId: job.threadId, path: `messages/${job.threadId}` };
}

export async function sendText(text: string) {
  await enterText("Message", text);
  await pressControl("Send");
}

/** Returns the stored messages of a thread, oldest first. */
export async function listMessages(threadId: string) {
  const snapshot = await getMessageCollection(server.firestore, threadId)
    .orderBy("createdAt")
    .get();
  return snapshot.docs.map((document) => document.data());
}

export function expectMessagesBadge(count: number) {
  const name = count > 0 ? `Messages, ${count} new` : "Messages";
  return waitFor(() => expect(screen.getByRole("tab", { name })).toBeOnTheScreen());
}

export async function listTexts(threadId: string) {
  return (await listMessages(threadId)).map(({ text }) => text);
}
