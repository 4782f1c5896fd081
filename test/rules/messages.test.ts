import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { describe, it } from "vitest";
import { createRulesEnvironment, expectAllowed, expectDenied, type Actor } from "./support";

const THREAD_PATH = "threads/chat";
const MESSAGE_PATH = `${THREAD_PATH}/messages/first`;

const { clients } = await createRulesEnvironment({
  [THREAD_PATH]: {
    orgId: "org",
    providerId: null,
    participantIds: ["member", "manager", "removedManager"],
  },
  [MESSAGE_PATH]: { senderId: "member", text: "Hello", photoKeys: [], createdAt: new Date() },
  "users/member/unreadSummaries/org": { countsByThreadId: { chat: 1 } },
});

function listMessages(actor: Actor) {
  return getDocs(collection(clients[actor], THREAD_PATH, "messages"));
}

function sendMessage(actor: Actor, fields: object = {}) {
  return setDoc(doc(clients[actor], THREAD_PATH, "messages", randomUUID()), {
    senderId: actor,
    text: "Hello",
    photoKeys: [],
    createdAt: serverTimestamp(),
    ...fields,
  });
}

describe.each<Actor>(["member", "manager"])("the participating %s", (actor) => {
  it("can read the messages", () => expectAllowed(listMessages(actor)));
  it("can send a message", () => expectAllowed(sendMessage(actor)));
});

describe.each<Actor>(["neighbor", "secondManager", "removedManager", "provider", "platformAdmin"])(
  "the %s, who has no part in the thread,",
  (actor) => {
    it("cannot read the thread", () => expectDenied(getDoc(doc(clients[actor], THREAD_PATH))));
    it("cannot read the messages", () => expectDenied(listMessages(actor)));
    it("cannot send a message", () => expectDenied(sendMessage(actor)));
  },
);

describe("a participant", () => {
  it("cannot send as the other side", () =>
    expectDenied(sendMessage("member", { senderId: "manager" })));

  it("cannot write a job event", () =>
    expectDenied(sendMessage("member", { event: { type: "paid" } })));

  it("cannot edit their own message", () =>
    expectDenied(updateDoc(doc(clients.member, MESSAGE_PATH), { text: "Changed" })));

  it("cannot delete their own message", () =>
    expectDenied(deleteDoc(doc(clients.member, MESSAGE_PATH))));

  it("cannot add a participant", () =>
    expectDenied(
      updateDoc(doc(clients.manager, THREAD_PATH), { participantIds: ["manager", "neighbor"] }),
    ));

  it("cannot move the other side's read marker", () =>
    expectDenied(
      setDoc(doc(clients.member, THREAD_PATH, "readMarkers/manager"), {
        readAt: serverTimestamp(),
      }),
    ));

  it("cannot read the other side's unread summary", () =>
    expectDenied(getDoc(doc(clients.manager, "users/member/unreadSummaries/org"))));
});

it("a manager cannot search threads in which they have no part", () =>
  expectDenied(
    getDocs(
      query(
        collection(clients.secondManager, "threads"),
        where("orgId", "==", "org"),
        where("searchPrefixes.maya", "==", true),
      ),
    ),
  ));
