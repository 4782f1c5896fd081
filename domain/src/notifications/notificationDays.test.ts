import { expect, it } from "vitest";
import type { UserNotification } from "./documents";
import { groupNotificationsByDay } from "./notificationDays";

function createNotification(id: string, fields: Partial<UserNotification> = {}): UserNotification {
  return {
    id,
    orgId: "org",
    kind: "messages",
    title: "Maya Chen",
    body: id,
    target: { type: "thread", id: "thread" },
    shouldPush: true,
    createdAt: new Date(2027, 0, 12, 0, 0),
    readAt: null,
    ...fields,
  };
}

it("starts a day at the reader's midnight", () => {
  const days = groupNotificationsByDay([
    createNotification("after"),
    createNotification("before", { createdAt: new Date(2027, 0, 11, 23, 59) }),
  ]);

  expect(days.map(({ id }) => id)).toEqual(["2027-01-12", "2027-01-11"]);
});

it("merges one day's messages of a thread into a row with their unread ids", () => {
  const [day] = groupNotificationsByDay([
    createNotification("third"),
    createNotification("second"),
    createNotification("first", { readAt: new Date() }),
  ]);

  expect(day?.rows).toMatchObject([
    { newest: { id: "third" }, count: 3, unreadIds: ["third", "second"] },
  ]);
});

it("keeps an emergency in a thread as a row of its own", () => {
  const [day] = groupNotificationsByDay([
    createNotification("reply"),
    createNotification("gas", { kind: "emergency" }),
  ]);

  expect(day?.rows).toHaveLength(2);
});
