import { describe, expect, it } from "vitest";
import { buildChatRows, getOtherSideReadAt } from "./chatRows";
import type { Message } from "./documents";

/** A local time on January 12, or on `day`. */
function createTime(hour: number, minute: number, day = 12): Date {
  return new Date(2027, 0, day, hour, minute);
}

function createMessage(id: string, senderId: string, createdAt: Date): Message {
  return { id, senderId, text: id, photoKeys: [], createdAt };
}

function buildRows(input: Partial<Parameters<typeof buildChatRows>[0]>) {
  return buildChatRows({
    messages: [],
    outbox: [],
    uid: "me",
    otherSideReadAt: undefined,
    ...input,
  });
}

describe("buildChatRows", () => {
  it("groups one sender's messages within three minutes", () => {
    const messages = [7, 3, 0].map((minute) =>
      createMessage(`${minute}`, "me", createTime(9, minute)),
    );

    expect(buildRows({ messages })).toMatchObject([
      { startsGroup: true, endsGroup: true },
      { startsGroup: false, endsGroup: true },
      { startsGroup: true, endsGroup: false },
    ]);
  });

  it("starts a group when the sender changes", () => {
    const messages = ["me", "other"].map((id) => createMessage(id, id, createTime(9, 0)));

    expect(buildRows({ messages })[0]?.startsGroup).toBe(true);
  });

  it("starts a day and a group at midnight", () => {
    const messages = [
      createMessage("after", "me", createTime(0, 0, 13)),
      createMessage("before", "me", createTime(23, 59)),
    ];

    expect(buildRows({ messages })[0]).toMatchObject({ startsDay: true, startsGroup: true });
  });

  it("keeps the server's order for messages in the same millisecond", () => {
    const messages = ["b", "c", "a"].map((id) => createMessage(id, "me", createTime(9, 0)));

    expect(buildRows({ messages }).map(({ message }) => message.id)).toEqual(["b", "c", "a"]);
  });

  it("shows a message once while both the outbox and the listener hold it", () => {
    const message = createMessage("pending", "me", createTime(9, 0));

    expect(
      buildRows({ messages: [message], outbox: [{ message, status: "sending" }] }),
    ).toMatchObject([{ deliveryStatus: "sending" }]);
  });

  it("gives each failed message its own status line", () => {
    const outbox = ["a", "b"].map((id) => ({
      message: createMessage(id, "me", createTime(9, 0)),
      status: "failed" as const,
    }));

    expect(buildRows({ outbox }).map(({ endsGroup }) => endsGroup)).toEqual([true, true]);
  });

  it("marks as read only the own messages before the other side's marker", () => {
    const messages = [
      createMessage("tie", "me", createTime(9, 5)),
      createMessage("incoming", "other", createTime(9, 1)),
      createMessage("older", "me", createTime(9, 0)),
    ];

    const rows = buildRows({ messages, otherSideReadAt: createTime(9, 5) });

    expect(rows.map(({ deliveryStatus }) => deliveryStatus)).toEqual(["sent", null, "read"]);
  });
});

describe("getOtherSideReadAt", () => {
  const thread = { memberId: null, providerId: "provider" };
  const markers = [
    { id: "colleague", readAt: createTime(11, 0) },
    { id: "manager", readAt: createTime(10, 0) },
    { id: "provider", readAt: createTime(9, 0) },
  ];

  it("ignores a colleague's marker for a manager", () =>
    expect(getOtherSideReadAt(thread, markers, "manager")).toEqual(createTime(9, 0)));

  it("takes the latest manager's marker for the provider", () =>
    expect(getOtherSideReadAt(thread, markers, "provider")).toEqual(createTime(11, 0)));
});
