import type { Message } from "@commonkeep/domain/messages/documents";
import { getMessageCollection } from "@commonkeep/functions/messages/references";
import { FieldValue } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import type { Caller, TestServer } from "../support/testServer";
import type { Community } from "./people";

export async function createMemberThread(server: TestServer, { organization, member }: Community) {
  return (await server.call(member, "getOrCreateThread", { orgId: organization.id })).threadId;
}

/** Stores a message as the sender's client writes it, and returns its id. */
export async function createMessage(
  server: TestServer,
  threadId: string,
  sender: Caller,
  overrides: Partial<Message> = {},
) {
  const id = overrides.id ?? randomUUID();
  await getMessageCollection(server.firestore, threadId)
    .doc(id)
    .set({
      id,
      senderId: sender.id,
      text: "Is anyone coming today?",
      photoKeys: [],
      createdAt: FieldValue.serverTimestamp(),
      ...overrides,
    });
  return id;
}
