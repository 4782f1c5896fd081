import { remindOverdueSteps } from "@commonkeep/functions/reminders/remindOverdueSteps";
import { expect, it } from "vitest";
import { createOffers } from "../../factories/dispatch";
import { createJob, createRequest } from "../../factories/maintenance";
import { createCommunity, createProvider } from "../../factories/people";
import { createTestServer } from "../support";

const HOUR_MS = 3_600_000;

async function createApprovedRequest(urgency = "normal") {
  const server = createTestServer();
  const community = await createCommunity(server);
  const request = await createRequest(server, community, { urgency });
  await server.call(community.manager, "approveRequest", { requestId: request.id });
  return { server, community, request };
}

async function runAfterHours(server, hourCount: number) {
  server.setTime(Date.now() + hourCount * HOUR_MS);
  await remindOverdueSteps(server);
}

it("a manager is not reminded before 48 hours have passed", async () => {
  const { server, community } = await createApprovedRequest();

  await runAfterHours(server, 47);

  expect(await server.listNotifications(community.manager)).toEqual([]);
});

it("a request is marked overdue after 48 hours", async () => {
  const { server, request } = await createApprovedRequest();

  await runAfterHours(server, 49);

  expect(await server.read("requests", request.id)).toMatchObject({
    isOverdue: true,
    status: "approved",
  });
});

it("a manager is reminded once, however often the job runs", async () => {
  const { server, community } = await createApprovedRequest();

  await runAfterHours(server, 49);
  await runAfterHours(server, 200);

  expect(await server.listNotifications(community.manager)).toMatchObject([
    { title: "An approved request still needs a technician" },
  ]);
});

it("a manager is reminded of an emergency after 1 hour", async () => {
  const { server, community } = await createApprovedRequest("emergency");

  await runAfterHours(server, 1.1);

  expect(await server.listNotifications(community.manager)).toMatchObject([{ kind: "emergency" }]);
});

it("the technician, not the manager, is reminded of a job without an invoice", async () => {
  const server = createTestServer();
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { job } = await createJob(server, community, provider, { status: "completed" });
  await server.call(community.manager, "confirmJob", { jobId: job.id });

  await runAfterHours(server, 52);

  expect((await server.listNotifications(provider)).at(-1)).toMatchObject({
    title: "This job is ready to invoice",
    target: { type: "job", id: job.id },
  });
  expect(await server.listNotifications(community.manager)).toEqual([]);
});

it("a backlog longer than one page is marked in one run", async () => {
  const server = createTestServer();
  const community = await createCommunity(server);
  await Promise.all(
    Array.from({ length: 205 }, () => createRequest(server, community, { overdueAt: new Date(0) })),
  );

  await remindOverdueSteps(server);

  expect(await server.listNotifications(community.manager)).toHaveLength(205);
});

async function createExternalRepair() {
  const { server, community, request } = await createApprovedRequest();
  function scheduleVisit(hourCount: number) {
    const visitAt = new Date(Date.now() + hourCount * HOUR_MS).toISOString();
    return server.call(community.manager, "handleRequestExternally", {
      requestId: request.id,
      handlerName: "Joe, our super",
      visitAt,
    });
  }
  return { server, manager: community.manager, request, scheduleVisit };
}

it("a manager is asked about a repair outside the app 48 hours after its visit", async () => {
  const { server, manager, scheduleVisit } = await createExternalRepair();
  await scheduleVisit(100);

  await runAfterHours(server, 147);
  expect(await server.listNotifications(manager)).toEqual([]);

  await runAfterHours(server, 149);
  expect(await server.listNotifications(manager)).toMatchObject([
    { title: "Is this repair done? Mark it as fixed" },
  ]);
});

it("a new visit time ends the overdue state of a repair outside the app", async () => {
  const { server, request, scheduleVisit } = await createExternalRepair();
  await scheduleVisit(1);
  await runAfterHours(server, 50);

  await scheduleVisit(100);

  expect((await server.read("requests", request.id)).isOverdue).toBe(false);
});

it("a technician is reminded of an emergency offer that is unanswered after 1 hour", async () => {
  const server = createTestServer();
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { offerIds } = await createOffers(server, community, [provider], {
    request: { urgency: "emergency" },
  });

  await runAfterHours(server, 1.1);

  expect((await server.listNotifications(provider)).at(-1)).toMatchObject({
    title: "An offer is still waiting for your answer",
    target: { type: "offer", id: offerIds[0] },
  });
});
