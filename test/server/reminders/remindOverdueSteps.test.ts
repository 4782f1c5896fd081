import { remindOverdueSteps } from "@commonkeep/functions/reminders/remindOverdueSteps";
import { expect, it } from "vitest";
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
