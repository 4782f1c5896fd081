import { deliverBroadcast } from "@commonkeep/functions/community/deliverBroadcast";
import { createCommunity } from "../../factories/people";
import type { Caller, TestServer } from "../../support/testServer";
import { createTestServer } from "../support";

export async function setUpCommunity() {
  const server = createTestServer();
  const community = await createCommunity(server);
  return { server, community, ...community };
}

/** Runs the delivery trigger for every broadcast, as Firestore does after each is created. */
export async function deliverBroadcasts(server: TestServer) {
  for (const { id } of await server.firestore.collection("broadcasts").listDocuments()) {
    await deliverBroadcast.run(
      { params: { broadcastId: id }, before: undefined, after: {} },
      server,
    );
  }
}

export async function listNotificationTitles(server: TestServer, user: Caller) {
  return (await server.listNotifications(user)).map(({ title }) => title);
}
