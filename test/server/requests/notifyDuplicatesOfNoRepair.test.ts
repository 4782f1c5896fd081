import { expect, it } from "vitest";
import { createJob, createRequest } from "../../factories/maintenance";
import { addMember, createCommunity, createProvider, type Community } from "../../factories/people";
import type { TestServer } from "../../support/testServer";
import { createTestServer } from "../support";
import { arrangeRequest } from "./arrangeRequest";

const NO_REPAIR_TITLE = "Closed without a repair";

/** Closes a neighbor's new request as a duplicate of `originalId`. */
async function mergeNeighborRequest(server: TestServer, community: Community, originalId: string) {
  const neighbor = await addMember(server, community.property, { unit: "7A" });
  const { id: duplicateId } = await createRequest(server, community, { reporterId: neighbor.id });
  await server.call(community.manager, "closeRequest", {
    requestId: duplicateId,
    reason: "Already reported.",
    duplicateOfId: originalId,
  });
  return {
    duplicateId,
    readLastNotification: async () => (await server.listNotifications(neighbor)).at(-1),
  };
}

it("a duplicate's reporter is told when the original's reporter cancels", async () => {
  const { server, community, member, requestId } = await arrangeRequest();
  const { duplicateId, readLastNotification } = await mergeNeighborRequest(
    server,
    community,
    requestId,
  );

  await server.call(member, "closeRequest", { requestId, reason: "It stopped." });

  expect(await readLastNotification()).toMatchObject({
    title: NO_REPAIR_TITLE,
    target: { id: duplicateId },
  });
});

it("a duplicate's reporter learns neither the original's title nor its closing reason", async () => {
  const { server, community, manager, requestId } = await arrangeRequest({ title: "Secret title" });
  const { readLastNotification } = await mergeNeighborRequest(server, community, requestId);

  await server.call(manager, "closeRequest", { requestId, reason: "Secret reason" });

  expect(await readLastNotification()).toMatchObject({
    title: NO_REPAIR_TITLE,
    body: expect.not.stringContaining("Secret"),
  });
});

it("a duplicate's reporter is told when a visit without access is confirmed", async () => {
  const server = createTestServer();
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { job, request } = await createJob(server, community, provider, {
    status: "completed",
    noAccess: true,
  });
  const { readLastNotification } = await mergeNeighborRequest(server, community, request.id);

  await server.call(community.manager, "confirmJob", { jobId: job.id });

  expect((await readLastNotification()).title).toBe(NO_REPAIR_TITLE);
});
