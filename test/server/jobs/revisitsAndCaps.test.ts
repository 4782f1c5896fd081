import { MAX_REVISIT_COUNT } from "@commonkeep/domain/jobs/jobState";
import { describe, expect, it } from "vitest";
import { expectNoWrites, expectRefusalWithoutWrites } from "../dispatch/writeAssertions";
import { getFutureInstant, reason, setUpJob } from "./setUpJob";

describe("another visit", () => {
  it("the manager is told the resident's answer and can read it on the job", async () => {
    const { server, manager, member, callOnJob, readJob } = await setUpJob({ status: "completed" });

    await callOnJob(member, "submitResidentFeedback", { isFixed: false, note: "Still drips" });

    expect((await readJob()).residentFeedback).toMatchObject({
      isFixed: false,
      note: "Still drips",
    });
    expect(await server.listNotifications(manager)).toMatchObject([
      { title: "Not fixed: Kitchen sink leak" },
    ]);
  });

  it("is recorded with the earlier visit, without moving the status back", async () => {
    const { manager, callOnJob, readJob, readRequest } = await setUpJob({
      status: "completed",
      completionNotes: "New washer",
    });

    await callOnJob(manager, "requestRevisit", { reason });

    expect(await readJob()).toMatchObject({
      status: "completed",
      visitAt: null,
      revisits: [{ reason, previousVisit: { completionNotes: "New washer" } }],
    });
    expect(await readRequest()).toMatchObject({
      pendingAction: null,
      job: { revisitRequested: true },
    });
  });

  it("is scheduled and completed, and then waits for a new answer and for confirmation", async () => {
    const { manager, member, provider, callOnJob, readRequest } = await setUpJob({
      status: "completed",
    });
    await callOnJob(member, "submitResidentFeedback", { isFixed: false });
    await callOnJob(manager, "requestRevisit", { reason });

    await callOnJob(provider, "scheduleJob", { visitAt: getFutureInstant(5) });
    await callOnJob(provider, "completeJob", { notes: "New valve" });

    expect(await readRequest()).toMatchObject({
      pendingAction: "confirm",
      job: {
        status: "completed",
        revisitRequested: false,
        residentFeedback: null,
        completionNotes: "New valve",
      },
    });
  });

  it("is refused past the limit", async () => {
    const revisits = Array.from({ length: MAX_REVISIT_COUNT }, () => ({ reason }));
    const { server, manager, callOnJob } = await setUpJob({ status: "completed", revisits });

    await expectRefusalWithoutWrites(server, "revisit_limit_reached", () =>
      callOnJob(manager, "requestRevisit", { reason }),
    );
  });
});

describe("a higher cap", () => {
  async function setUpCapRequest() {
    const fixture = await setUpJob({ status: "in_progress", capAmount: "100.00" });
    const { manager, provider, callOnJob } = fixture;
    await callOnJob(provider, "requestCapIncrease", { amount: "943.17", reason });
    return {
      ...fixture,
      answerRequest: (approvedAmount: string | null) =>
        callOnJob(manager, "answerCapRequest", { capRequestIndex: 0, approvedAmount }),
    };
  }

  it("waits for the manager, and shows the resident no amount", async () => {
    const { server, member, readRequest } = await setUpCapRequest();

    const request = await readRequest();
    expect(request.pendingAction).toBe("approve_cap");
    expect(JSON.stringify(request)).not.toContain("943.17");
    expect(await server.listNotifications(member)).toEqual([]);
  });

  it("the approved amount is recorded and becomes the cap", async () => {
    const { answerRequest, readJob, readRequest } = await setUpCapRequest();

    await answerRequest("800");

    expect(await readJob()).toMatchObject({
      capAmount: "800.00",
      capRequests: [
        { amount: "943.17", answer: { approvedAmount: "800.00", managerName: "Dana Whitfield" } },
      ],
    });
    expect((await readRequest()).pendingAction).toBeNull();
  });

  it("a decline keeps the cap and tells the provider", async () => {
    const { server, provider, answerRequest, readJob } = await setUpCapRequest();

    await answerRequest(null);

    expect((await readJob()).capAmount).toBe("100.00");
    expect(await server.listNotifications(provider)).toMatchObject([
      { body: "The limit stays at $100.00." },
    ]);
  });

  it("a repeated answer changes nothing", async () => {
    const { server, answerRequest } = await setUpCapRequest();
    await answerRequest("800");

    await expectNoWrites(server, () => answerRequest("800"));
  });

  it("an answer cannot be changed", async () => {
    const { server, answerRequest } = await setUpCapRequest();
    await answerRequest("800");

    await expectRefusalWithoutWrites(server, "invalid_status", () => answerRequest(null));
  });

  it("an answer cannot lower the cap", async () => {
    const { server, answerRequest } = await setUpCapRequest();

    await expectRefusalWithoutWrites(server, "cap_not_higher", () => answerRequest("99.99"));
  });

  it("a request must exceed the cap", async () => {
    const { server, provider, callOnJob } = await setUpJob({ capAmount: "100.00" });

    await expectRefusalWithoutWrites(server, "cap_not_higher", () =>
      callOnJob(provider, "requestCapIncrease", { amount: "100", reason }),
    );
  });

  it("a second request waits for the answer to the first", async () => {
    const { server, provider, callOnJob } = await setUpCapRequest();

    await expectRefusalWithoutWrites(server, "cap_request_pending", () =>
      callOnJob(provider, "requestCapIncrease", { amount: "1200", reason }),
    );
  });

  it("completed work cannot be confirmed before the answer", async () => {
    const { server, manager, provider, callOnJob } = await setUpCapRequest();
    await callOnJob(provider, "completeJob");

    await expectRefusalWithoutWrites(server, "cap_request_pending", () =>
      callOnJob(manager, "confirmJob"),
    );
  });

  it("after the answer, completed work waits for confirmation", async () => {
    const { provider, callOnJob, answerRequest, readRequest } = await setUpCapRequest();
    await callOnJob(provider, "completeJob");

    await answerRequest("943.17");

    expect((await readRequest()).pendingAction).toBe("confirm");
  });
});
