import { subscribeToDocuments } from "@commonkeep/app/src/api/firestoreReads";
import { selectMessages, sendMessage } from "@commonkeep/app/src/api/messages";
import { randomUUID } from "node:crypto";
import { expect, it, onTestFinished, vi } from "vitest";
import { connectTestServer } from "../support/testServer";
import { createRulesEnvironment, type Actor } from "./support";

const BATCH_SIZE = 500;
const TIMEOUT_MS = 120_000;

const { clients, storeDocuments } = await createRulesEnvironment();

async function createThread() {
  const threadId = randomUUID();
  const participantIds = ["provider", "manager"];
  await storeDocuments({
    [`threads/${threadId}`]: { orgId: "org", providerId: "provider", participantIds },
  });
  return threadId;
}

function buildMessage(senderId: Actor, text: string) {
  return { id: randomUUID(), senderId, text, photoKeys: [] };
}

/** Listens as the chat screen does. Returns a function that waits for `messageCount` confirmed texts. */
function listenToThread(actor: Actor, threadId: string, pageCount = 1) {
  let texts: string[] = [];
  const unsubscribe = subscribeToDocuments(
    { firestore: clients[actor] },
    selectMessages(threadId),
    pageCount,
    ({ documents, metadata }) => {
      if (!metadata.fromCache && !metadata.hasPendingWrites)
        texts = documents.map(({ text }) => text);
    },
    (error) => expect.fail(error.message),
  );
  onTestFinished(unsubscribe);
  return (messageCount: number) =>
    vi.waitUntil(() => texts.length >= messageCount && texts, TIMEOUT_MS);
}

async function storeHistory(threadId: string, messageCount: number) {
  const { firestore, disconnect } = connectTestServer(clients.manager.app.options.projectId);
  onTestFinished(disconnect);
  const messages = firestore.collection(`threads/${threadId}/messages`);
  for (let start = 0; start < messageCount; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (let index = start; index < start + BATCH_SIZE; index++)
      batch.set(messages.doc(), {
        senderId: "provider",
        text: `${index}`,
        createdAt: new Date(index),
      });
    await batch.commit();
  }
}

it("a repeated send succeeds and stores one message", async () => {
  const threadId = await createThread();
  const client = { firestore: clients.provider };
  const message = buildMessage("provider", "On my way");

  await sendMessage(client, threadId, message);
  await sendMessage(client, threadId, message);

  expect(await listenToThread("manager", threadId)(1)).toEqual(["On my way"]);
});

it("a send under the id of the other side's message fails", async () => {
  const threadId = await createThread();
  const message = buildMessage("provider", "On my way");
  await sendMessage({ firestore: clients.provider }, threadId, message);

  await expect(
    sendMessage({ firestore: clients.manager }, threadId, { ...message, senderId: "manager" }),
  ).rejects.toMatchObject({ code: "permission-denied" });
});

it(
  "100 messages from both sides at once arrive once each, in one order",
  { timeout: TIMEOUT_MS },
  async () => {
    const threadId = await createThread();
    const actors: Actor[] = ["provider", "manager"];
    const listeners = actors.map((actor) => listenToThread(actor, threadId, 10));
    const texts = Array.from({ length: 100 }, (_, index) => `${index}`);

    await Promise.all(
      texts.map((text, index) => {
        const actor = actors[index % 2];
        return sendMessage({ firestore: clients[actor] }, threadId, buildMessage(actor, text));
      }),
    );

    const [providerTexts, managerTexts] = await Promise.all(listeners.map((wait) => wait(100)));
    expect(providerTexts.toSorted()).toEqual(texts.toSorted());
    expect(managerTexts).toEqual(providerTexts);
  },
);

it("a thread of 10,000 messages opens with its newest page", { timeout: TIMEOUT_MS }, async () => {
  const threadId = await createThread();
  await storeHistory(threadId, 10_000);

  const texts = await listenToThread("manager", threadId)(1);

  expect([texts.length, texts[0], texts.at(-1)]).toEqual([20, "9999", "9980"]);
});
