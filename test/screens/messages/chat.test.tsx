import * as messagesApi from "@commonkeep/app/src/api/messages";
import { runAction } from "@commonkeep/functions/core/runAction";
import { appendJobEvent } from "@commonkeep/functions/messages/jobThreads";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { disableNetwork } from "firebase/firestore";
import { Linking } from "react-native";
import { createMessage } from "../../factories/messages";
import { createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";
import {
  createJobChat,
  createMemberChat,
  expectMessagesBadge,
  listMessages,
  listTexts,
  sendText,
} from "./support";

const NOT_SENT = "Not sent, tap to retry";

/** Waits until AsyncStorage has an entry whose key contains `name`, and returns that key and its value. */
function findStoredEntry(name: string) {
  return waitFor(async () => {
    const key = (await AsyncStorage.getAllKeys()).find((candidate) => candidate.includes(name));
    expect(key).toBeDefined();
    return [key, await AsyncStorage.getItem(key)] as const;
  });
}

/** Sends "Is the floor dry?" as the connection drops, and returns the outbox's storage entry. */
async function sendWithoutConnection({ manager, path }: Awaited<ReturnType<typeof createJobChat>>) {
  const { services } = await renderApp(manager, { path });
  await enterText("Message", "Is the floor dry?");
  const sendButton = await screen.findByRole("button", { name: "Send", disabled: false });
  void disableNetwork(services.firebase.firestore);
  fireEvent.press(sendButton);
  await expectText(/Sending…$/);
  return findStoredEntry("/outbox/");
}

describe("sending", () => {
  it("a message shows as sent, and as read once the other side has read it", async () => {
    const { manager, provider, threadId, path } = await createJobChat();
    await renderApp(manager, { path });

    await sendText("Go ahead");
    await expectText(/· Sent$/);
    const marker = server.firestore.doc(`threads/${threadId}/readMarkers/${provider.id}`);
    await marker.set({ readAt: new Date(Date.now() + 1000) });

    await expectText(/· Read$/);
  });

  it("three quick taps on Send store one message", async () => {
    const { manager, threadId, path } = await createJobChat();
    await renderApp(manager, { path });
    await enterText("Message", "Go ahead");
    const sendButton = await screen.findByRole("button", { name: "Send", disabled: false });

    for (let tapCount = 0; tapCount < 3; tapCount++) fireEvent.press(sendButton);

    await expectText(/· Sent$/);
    expect(await listTexts(threadId)).toEqual(["Go ahead"]);
  });

  it("a technician's quick reply, tapped twice, is sent once", async () => {
    const { provider, threadId, path } = await createJobChat({ status: "scheduled" });
    await renderApp(provider, { path });
    const replyButton = await screen.findByRole("button", { name: "On my way" });

    fireEvent.press(replyButton);
    fireEvent.press(replyButton);

    await expectText(/· Sent$/);
    expect(await listTexts(threadId)).toEqual(["On my way"]);
  });

  it("a technician sends a photo, which opens in the viewer", async () => {
    const { provider, threadId, path } = await createJobChat();
    await renderApp(provider, { path });

    await pressControl("Add a photo");
    await pressControl("Take photo");
    await pressControl("Send");
    await expectText(/· Sent$/);
    await pressControl("Photo 1 of 1, sent by You");

    expect(await screen.findByRole("button", { name: /^Close/ })).toBeOnTheScreen();
    expect(await listMessages(threadId)).toMatchObject([
      { text: "", photoKeys: [expect.any(String)] },
    ]);
  });

  it("a failed write shows as not sent, and a tap sends it", async () => {
    const { manager, threadId, path } = await createJobChat();
    jest.spyOn(messagesApi, "sendMessage").mockRejectedValueOnce(new Error("The write failed"));
    await renderApp(manager, { path });

    await sendText("Go ahead");
    await pressControl(NOT_SENT);

    await expectText(/· Sent$/);
    expect(await listTexts(threadId)).toEqual(["Go ahead"]);
  });

  it("an unsent message survives a restart, and a retry stores it once", async () => {
    const chat = await createJobChat();
    await sendWithoutConnection(chat);

    await renderApp(chat.manager, { path: "messages" });
    await pressControl(/^Luis Ortega, .*, Not sent, /);
    await pressControl(NOT_SENT);

    await expectText(/· Sent$/);
    expect(await listTexts(chat.threadId)).toEqual(["Is the floor dry?"]);
  });

  it("a message that arrived just before the app closed shows as sent", async () => {
    const chat = await createJobChat();
    const [, storedOutbox] = await sendWithoutConnection(chat);
    const [{ id, text }] = JSON.parse(storedOutbox).json;
    await createMessage(server, chat.threadId, chat.manager, { id, text });

    await renderApp(chat.manager, { path: chat.path });

    await waitFor(async () =>
      expect(`${await AsyncStorage.getAllKeys()}`).not.toContain("/outbox/"),
    );
    await expectText(/· Sent$/);
    expect(screen.getAllByText(text)).toHaveLength(1);
  });

  it("a draft is still there after a restart", async () => {
    const { manager, path } = await createJobChat();
    await renderApp(manager, { path });
    await enterText("Message", "The gate code is");
    await findStoredEntry("/draft/message/");

    await renderApp(manager, { path: "messages" });
    await pressControl(/^Luis Ortega, .*, Draft, /);

    expect(await screen.findByDisplayValue("The gate code is")).toBeOnTheScreen();
  });

  it("offline, the history is readable and Send is disabled", async () => {
    const { manager, provider, threadId, path } = await createJobChat();
    await createMessage(server, threadId, provider, { text: "The washer has split" });
    await renderApp(manager, { path });
    await findStoredEntry("/messages?");

    await renderApp(manager, { path, isOffline: true });
    await enterText("Message", "Replace it");

    await expectText("The washer has split");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("a resident who types about a gas smell sees safety steps", async () => {
    await renderApp((await createCommunity(server)).member, { path: "messages" });

    await enterText("Message", "I smell gas in the kitchen");

    expect(await screen.findByRole("button", { name: /911/ })).toBeOnTheScreen();
  });
});

describe("reading", () => {
  it("the badge is 0 after reading a thread, replying and leaving", async () => {
    const { member, manager, threadId } = await createMemberChat();
    await createMessage(server, threadId, member);
    await renderApp(manager, { path: "messages" });
    await expectMessagesBadge(1);

    await pressControl(/^Maya Chen, /);
    await expectText("Is anyone coming today?");
    await sendText("Yes, at two");
    await expectText(/· Sent$/);
    await pressControl("Back");

    await expectText("You: Yes, at two");
    await expectMessagesBadge(0);
  });

  it("a job's thread shows the job and its events", async () => {
    const { provider, job, path } = await createJobChat({ status: "invoiced" });
    await runAction(server, async (action) =>
      appendJobEvent(action, job, provider.id, { type: "invoiced", amountText: "$111.10" }),
    );

    await renderApp(provider, { path });

    await expectText(/^Invoice submitted · \$111\.10 · /);
    expect(
      await screen.findByRole("button", { name: "View job: Kitchen sink leak" }),
    ).toBeOnTheScreen();
  });

  it("a technician opens the job's thread from the job", async () => {
    const { provider, job } = await createJobChat();
    await renderApp(provider, { path: `jobs/${job.id}` });

    await pressControl("Open chat");

    await expectText("Say hello to Dana Whitfield.");
  });

  it("earlier messages load on request", async () => {
    const { provider, threadId, path } = await createJobChat();
    // One at a time, since each concurrent trigger starts a process on the emulator.
    for (let index = 0; index < 21; index++) {
      const id = await createMessage(server, threadId, provider, { text: `Message ${index}` });
      await waitFor(async () =>
        expect((await server.read("threads", threadId)).lastMessage?.id).toBe(id),
      );
    }
    await renderApp(provider, { path });
    await expectText("Message 20");
    expect(screen.queryByText("Message 0")).toBeNull();

    await pressControl("Load earlier messages");

    await expectNoText("Load earlier messages");
    expect(screen.UNSAFE_getByProps({ inverted: true }).props.data.at(-1).message.text).toBe(
      "Message 0",
    );
  });

  it("links and phone numbers open, and markup stays text", async () => {
    const { manager, provider, threadId, path } = await createJobChat();
    const text = "<b>Part</b> at example.com/trap & call (512) 555-0142 🙂";
    await createMessage(server, threadId, provider, { text });
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp(manager, { path });

    await expectText(text);
    fireEvent.press(screen.getByText("example.com/trap"));
    fireEvent.press(screen.getByText("(512) 555-0142"));

    expect(openUrl.mock.calls).toEqual([["http://example.com/trap"], ["tel:5125550142"]]);
  });

  it("a manager copies a message", async () => {
    const { manager, provider, threadId, path } = await createJobChat();
    await createMessage(server, threadId, provider, { text: "Model 4471-B" });
    const setClipboard = jest.spyOn(Clipboard, "setStringAsync").mockResolvedValue(true);
    await renderApp(manager, { path });

    await pressControl(/: Model 4471-B$/);
    await pressControl("Copy text");

    await expectText("Copied");
    expect(setClipboard).toHaveBeenCalledWith("Model 4471-B");
  });
});
