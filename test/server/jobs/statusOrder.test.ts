import { JOB_STATUSES } from "@commonkeep/domain/jobs/documents";
import { describe, it } from "vitest";
import { expectNoWrites, expectRefusalWithoutWrites } from "../dispatch/writeAssertions";
import { getFutureInstant, reason, setUpJob } from "./setUpJob";

const BEFORE_CONFIRMATION = ["assigned", "scheduled", "in_progress", "completed"];

/** `statuses` are those from which a step is taken, then the one in which it counts as a repeat. */
const STEPS = [
  {
    name: "scheduleJob",
    actor: "provider",
    statuses: ["assigned", "scheduled"],
    input: { visitAt: getFutureInstant(48) },
  },
  { name: "startJob", actor: "provider", statuses: ["scheduled", "in_progress"] },
  { name: "completeJob", actor: "provider", statuses: ["in_progress", "completed"] },
  {
    name: "submitResidentFeedback",
    actor: "member",
    statuses: ["completed"],
    input: { isFixed: true },
  },
  { name: "requestRevisit", actor: "manager", statuses: ["completed"], input: { reason } },
  {
    name: "confirmJob",
    actor: "manager",
    statuses: ["completed", "confirmed"],
    input: { rating: 5 },
  },
  {
    name: "requestCapIncrease",
    actor: "provider",
    statuses: BEFORE_CONFIRMATION,
    input: { amount: "900", reason },
  },
  { name: "cancelJob", actor: "manager", statuses: BEFORE_CONFIRMATION, input: { reason } },
  { name: "cancelJob", actor: "provider", statuses: ["assigned", "scheduled"], input: { reason } },
  {
    name: "closeJobWithoutPayment",
    actor: "manager",
    statuses: ["confirmed", "invoiced"],
    input: { reason },
  },
] as const;

async function expectStepsRefused(
  fixture: Awaited<ReturnType<typeof setUpJob>>,
  steps: (typeof STEPS)[number][],
) {
  for (const { name, actor, input } of steps) {
    await expectRefusalWithoutWrites(fixture.server, "invalid_status", () =>
      fixture.callOnJob(fixture[actor], name, input),
    );
  }
}

it.each(JOB_STATUSES)(
  "a job that is %s refuses every out-of-order step and stays unchanged",
  async (status) => {
    const fixture = await setUpJob({ status, capAmount: "100.00" });

    await expectStepsRefused(
      fixture,
      STEPS.filter(({ statuses }) => !statuses.includes(status)),
    );
  },
);

it.each(["scheduled", "completed"] as const)(
  "a job that was cancelled while %s refuses every other step",
  async (status) => {
    const fixture = await setUpJob({ status, capAmount: "100.00" });
    await fixture.callOnJob(fixture.manager, "cancelJob", { reason });

    await expectStepsRefused(
      fixture,
      STEPS.filter(({ name }) => name !== "cancelJob"),
    );
  },
);

it("a job that was closed without payment refuses every other step", async () => {
  const fixture = await setUpJob({ status: "confirmed", capAmount: "100.00" });
  await fixture.callOnJob(fixture.manager, "closeJobWithoutPayment", { reason });

  await expectStepsRefused(
    fixture,
    STEPS.filter(({ name }) => name !== "closeJobWithoutPayment"),
  );
});

describe("a repeated step changes nothing", () => {
  it.each(STEPS)("$name by the $actor", async ({ name, actor, statuses, input }) => {
    const fixture = await setUpJob({ status: statuses[0], capAmount: "100.00" });
    const takeStep = () => fixture.callOnJob(fixture[actor], name, input);
    await takeStep();

    await expectNoWrites(fixture.server, takeStep);
  });
});
