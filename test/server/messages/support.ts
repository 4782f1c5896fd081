import type { Trigger } from "@commonkeep/functions/core/types";
import { processMessage } from "@commonkeep/functions/messages/processMessage";
import { processReadMarker } from "@commonkeep/functions/messages/processReadMarker";
import {
  getMessageCollection,
  getReadMarkerReference,
} from "@commonkeep/functions/messages/references";
import { FieldValue } from "firebase-admin/firestore";
import { createJob } from "../../factories/maintenance";
import { createMemberThread, createMessage } from "../../factories/messages";
import { createCommunity, createProvider } from "../../factories/people";
import type { Caller, TestServer } from "../../support/testServer";
import { createTestServer } from "../support";

export async function createMemberChat() {
  const server = createTestServer();
  const community = await createCommunity(server);
  return { server, ...community, threadId: await createMemberThread(server, community) };
}

export async function createJobChat(jobFields: Parameters<typeof createJob>[3] = {}) {
  const server = createTestServer();
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { job } = await createJob(server, community, provider, jobFields);
  return { server, ...community, provider, job, threadId: job.threadId };
}

/** Runs `change`, and then `trigger` with the states of the document at `path` before and after it. */
export async function runWithTrigger(
  server: TestServer,
  trigger: Trigger,
  path: string,
  change: () => Promise<unknown>,
) {
  const readData = async () => (await server.firestore.doc(path).get()).data();
  const before = await readData();
  await change();
  const wildcardName = trigger.document.match(/{(\w+)}/)[1];
  const params = { [wildcardName]: path.split("/")[1] };
  const event = { params, before, after: await readData() };
  await trigger.run(event, server);
  return { repeatTrigger: () => trigger.run(event, server) };
}

export async function runMessageTrigger(server: TestServer, threadId: string, messageId: string) {
  const snapshot = await getMessageCollection(server.firestore, threadId).doc(messageId).get();
  await processMessage.run({ params: { threadId, messageId }, after: snapshot.data() }, server);
}

/** Stores a message, runs its trigger and returns its id. */
export async function sendMessage(...args: Parameters<typeof createMessage>) {
  const [server, threadId] = args;
  const messageId = await createMessage(...args);
  await runMessageTrigger(server, threadId, messageId);
  return messageId;
}

/** Writes the read marker of `reader` and runs its trigger. */
export async function readThread(
  server: TestServer,
  threadId: string,
  reader: Caller,
  readAt: unknown = FieldValue.serverTimestamp(),
) {
  const reference = getReadMarkerReference(server.firestore, threadId, reader.id);
  await reference.set({ readAt });
  const params = { threadId, userId: reader.id };
  await processReadMarker.run({ params, after: (await reference.get()).data() }, server);
}

export async function listEvents(server: TestServer, threadId: string) {
  const snapshot = await getMessageCollection(server.firestore, threadId)
    .orderBy("createdAt")
    .get();
  return snapshot.docs
    .map((document) => document.data())
    .filter(({ event }) => event)
    .map(({ event, actorId }) => ({ type: event.type, actorId }));
}

/** Returns the sum that the user's Messages tab shows. */
export async function readTabBadge(server: TestServer, user: Caller, summaryId: string) {
  const snapshot = await server.firestore
    .doc(`users/${user.id}/unreadSummaries/${summaryId}`)
    .get();
  const counts: number[] = Object.values(snapshot.get("countsByThreadId") ?? {});
  return counts.reduce((sum, count) => sum + count, 0);
}
