import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore";
import { randomUUID } from "node:crypto";
import { describe, it } from "vitest";
import { VALID_MESSAGE, VALID_REQUEST } from "./accessRows";
import { createRulesEnvironment, expectAllowed, expectDenied, type Actor } from "./support";

const { clients } = await createRulesEnvironment({
  "users/member": { role: "member", displayName: "Maya", email: "maya@example.com", phone: null },
  "users/member/notifications/n": { title: "Approved", readAt: null },
  "threads/open": { orgId: "org", providerId: "provider", participantIds: ["provider", "manager"] },
  "threads/closed": {
    orgId: "org",
    providerId: "provider",
    participantIds: ["provider", "manager"],
    isClosed: true,
  },
  "events/open": { orgId: "org" },
  "events/cancelled": { orgId: "org", cancelledAt: new Date() },
  "jobs/uninvoiced": { orgId: "org", providerId: "provider" },
  "amenities/pool": { orgId: "org", propertyId: "property" },
  "organizations/applied": { applicantId: "outsider", status: "pending" },
  "properties/appliedProperty": { orgId: "applied" },
});

describe("creating a request", () => {
  function createRequest(actor: Actor, fields: object, id = randomUUID()) {
    return setDoc(doc(clients[actor], "requests", id), {
      ...VALID_REQUEST,
      reporterId: actor,
      ...fields,
    });
  }

  it.each([
    ["a common area", { unit: "" }],
    ["entry details", { entryPermitted: true, entryNotes: "One cat", phoneSharingPermitted: true }],
    [
      "the longest description and the most photos",
      { description: "a".repeat(2000), photoKeys: Array(8).fill("key") },
    ],
  ])("a member can report %s", (_name, fields) => expectAllowed(createRequest("member", fields)));

  it.each([
    ["a neighbor's unit", { unit: "7A" }],
    ["another property", { propertyId: "secondProperty" }],
    ["another reporter", { reporterId: "neighbor" }],
    ["another resident", { residentId: "neighbor" }],
    ["the status approved", { status: "approved" }],
    ["a diagnosis", { diagnosis: { urgency: "emergency" } }],
    ["an urgency", { urgency: "emergency" }],
    ["hazards", { hazards: ["gas_leak"] }],
    ["a client's time", { createdAt: new Date(0) }],
    ["a description of 9 characters", { description: "123456789" }],
    ["a description padded with spaces", { description: "   leak      " }],
    ["a description of 2,001 characters", { description: "a".repeat(2001) }],
    ["9 photos", { photoKeys: Array(9).fill("key") }],
    ["a photo key that is a path", { photoKeys: ["a/b"] }],
    ["a photo key that is not text", { photoKeys: [{}] }],
    ["entry notes of 501 characters", { entryNotes: "a".repeat(501) }],
  ])("a member cannot write %s", (_name, fields) => expectDenied(createRequest("member", fields)));

  it("a member cannot create the same request twice", async () => {
    const id = randomUUID();
    await createRequest("member", {}, id);
    await expectDenied(createRequest("member", {}, id));
  });

  it.each([
    ["a resident", { residentId: "member" }],
    [
      "a contact without the app",
      { unit: "9Z", contactName: "Mrs. Alvarez", contactPhone: "512 555 0142" },
    ],
  ])("a manager can file for %s", (_name, fields) =>
    expectAllowed(createRequest("manager", fields)),
  );

  it.each([
    ["another organization's property", { propertyId: "foreignProperty" }],
    ["someone outside the organization", { residentId: "outsider" }],
    ["a resident of another property", { residentId: "otherPropertyMember" }],
  ])("a manager cannot file for %s", (_name, fields) =>
    expectDenied(createRequest("manager", fields)),
  );

  it("an applicant cannot file for a pending organization", () =>
    expectDenied(createRequest("outsider", { orgId: "applied", propertyId: "appliedProperty" })));
});

describe("updating a user", () => {
  function updateUser(fields: object) {
    return updateDoc(doc(clients.member, "users/member"), fields);
  }

  it("the owner can change name, phone and notification settings", () =>
    expectAllowed(
      updateUser({
        displayName: "Maya C.",
        phone: "512 555 0142",
        notificationSettings: { messages: false },
      }),
    ));

  it.each([
    ["a role", { role: "manager" }],
    ["an e-mail address", { email: "dana@example.com" }],
    ["a push token", { pushToken: "token" }],
    ["a blank name", { displayName: "  " }],
    ["a name of 81 characters", { displayName: "a".repeat(81) }],
    ["muted emergencies", { notificationSettings: { emergency: false } }],
    ["a setting that is not a boolean", { notificationSettings: { messages: "off" } }],
  ])("the owner cannot write %s", (_name, fields) => expectDenied(updateUser(fields)));

  it("a user cannot create their own profile", () =>
    expectDenied(
      setDoc(doc(clients.outsider, "users/outsider"), { role: "manager", displayName: "Eve" }),
    ));

  it("a user cannot create their own membership", () =>
    expectDenied(
      setDoc(doc(clients.outsider, "memberships/org_outsider"), {
        orgId: "org",
        userId: "outsider",
        role: "manager",
      }),
    ));

  it("the owner cannot change a notification's text", () =>
    expectDenied(
      updateDoc(doc(clients.member, "users/member/notifications/n"), { title: "Paid" }),
    ));
});

describe("sending a message", () => {
  function sendMessage(fields: object, threadId = "open") {
    return setDoc(doc(clients.provider, "threads", threadId, "messages", randomUUID()), {
      ...VALID_MESSAGE,
      ...fields,
    });
  }

  it("a participant can send a photo without text", () =>
    expectAllowed(sendMessage({ text: "", photoKeys: ["key"] })));

  it.each([
    ["blank text without a photo", { text: " " }],
    ["4,001 characters", { text: "a".repeat(4001) }],
    ["another sender", { senderId: "manager" }],
    ["a job event", { event: { type: "paid" } }],
    ["a client's time", { createdAt: new Date(0) }],
  ])("a participant cannot send %s", (_name, fields) => expectDenied(sendMessage(fields)));

  it("a participant cannot write to a closed thread", () =>
    expectDenied(sendMessage({}, "closed")));

  it("a participant cannot set a read marker to a client's time", () =>
    expectDenied(
      setDoc(doc(clients.provider, "threads/open/readMarkers/provider"), {
        readAt: new Date("2099-01-01"),
      }),
    ));

  it("a manager outside the thread cannot set a read marker", () =>
    expectDenied(
      setDoc(doc(clients.secondManager, "threads/open/readMarkers/secondManager"), {
        readAt: serverTimestamp(),
      }),
    ));
});

describe("answering an event", () => {
  function answerEvent(actor: Actor, fields: object, eventId = "open") {
    return setDoc(doc(clients[actor], "events", eventId, "rsvps", actor), {
      userId: actor,
      answer: "yes",
      ...fields,
    });
  }

  it("a member cannot answer maybe", () =>
    expectDenied(answerEvent("member", { answer: "maybe" })));
  it("a member cannot add a field", () => expectDenied(answerEvent("member", { guestCount: 9 })));
  it("a member cannot answer a cancelled event", () =>
    expectDenied(answerEvent("member", {}, "cancelled")));
  it("another organization's manager cannot answer", () =>
    expectDenied(answerEvent("otherManager", {})));
});

describe("reading a document that does not exist yet", () => {
  it("a member can listen to a day without bookings", () =>
    expectAllowed(getDoc(doc(clients.member, "amenities/pool/dailyOccupancy/2027-02-01"))));
  it("a provider can listen for their job's invoice", () =>
    expectAllowed(getDoc(doc(clients.provider, "invoices/uninvoiced"))));
  it("another provider cannot", () =>
    expectDenied(getDoc(doc(clients.otherProvider, "invoices/uninvoiced"))));
});
