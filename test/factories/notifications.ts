import type { UserNotification } from "@commonkeep/domain/notifications/documents";
import { getReference } from "@commonkeep/functions/core/documents";
import { randomUUID } from "node:crypto";
import type { Caller, TestServer } from "../support/testServer";

/** Stores an unread notification for `user`. */
export async function createNotification(
  server: TestServer,
  user: Caller,
  overrides: Partial<UserNotification> = {},
) {
  const notification: UserNotification = {
    id: randomUUID(),
    orgId: null,
    kind: "requests",
    title: "Request approved",
    body: "We're finding a technician.",
    target: { type: "request", id: "request" },
    shouldPush: true,
    createdAt: new Date(),
    readAt: null,
    ...overrides,
  };
  const userReference = getReference(server.firestore, "users", user.id);
  await getReference(userReference, "notifications", notification.id).set(notification);
  return notification;
}
