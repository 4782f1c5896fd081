import { describe, expect, it } from "vitest";
import { addManager } from "../../factories/people";
import { expectRefusalWithoutWrites } from "../dispatch/writeAssertions";
import { getFutureInstant, reason, setUpJob } from "./setUpJob";

describe("scheduleJob", () => {
  it("tells the resident the visit time in the property's time zone", async () => {
    const { server, provider, member, callOnJob } = await setUpJob();
    server.setTime("2027-02-01T12:00:00Z");

    await callOnJob(provider, "scheduleJob", { visitAt: "2027-02-02T20:00:00Z" });

    expect(await server.listNotifications(member)).toMatchObject([
      { body: "Luis Ortega comes on Tue, Feb 2 at 2:00 PM." },
    ]);
  });

  it("moves the visit of a scheduled job and adds that to the thread", async () => {
    const { server, provider, job, callOnJob, readRequest } = await setUpJob({
      status: "scheduled",
    });
    const visitAt = getFutureInstant(30);

    await callOnJob(provider, "scheduleJob", { visitAt });

    expect((await readRequest()).job).toMatchObject({
      status: "scheduled",
      visitAt: new Date(visitAt),
    });
    const messages = await server.firestore.collection(`threads/${job.threadId}/messages`).get();
    expect(messages.docs.map((message) => message.get("event.type"))).toEqual(["rescheduled"]);
  });

  it("refuses a time in the past", async () => {
    const { server, provider, callOnJob } = await setUpJob();

    await expectRefusalWithoutWrites(server, "invalid_input", () =>
      callOnJob(provider, "scheduleJob", { visitAt: getFutureInstant(-2) }),
    );
  });
});

describe("completeJob", () => {
  it("shows the photos and notes on the request, which now waits for confirmation", async () => {
    const { provider, callOnJob, readRequest } = await setUpJob({ status: "in_progress" });

    await callOnJob(provider, "completeJob", {
      completionPhotoKeys: ["after"],
      notes: "New washer",
    });

    expect(await readRequest()).toMatchObject({
      pendingAction: "confirm",
      job: { status: "completed", completionPhotoKeys: ["after"], completionNotes: "New washer" },
    });
  });

  it("asks the resident whether it is fixed", async () => {
    const { server, provider, member, callOnJob } = await setUpJob({ status: "in_progress" });

    await callOnJob(provider, "completeJob");

    expect(await server.listNotifications(member)).toMatchObject([{ title: "Is it fixed?" }]);
  });

  it("takes no answer from the resident after a visit without access", async () => {
    const { server, provider, member, callOnJob } = await setUpJob({ status: "in_progress" });

    await callOnJob(provider, "completeJob", { noAccess: true });

    await expectRefusalWithoutWrites(server, "invalid_status", () =>
      callOnJob(member, "submitResidentFeedback", { isFixed: true }),
    );
  });
});

describe("confirmJob", () => {
  it("adds the job and the rating to the provider's profile", async () => {
    const { server, manager, provider, callOnJob } = await setUpJob({ status: "completed" });

    await callOnJob(manager, "confirmJob", { rating: 1 });

    expect(await server.read("providerProfiles", provider.id)).toMatchObject({
      jobsDone: 11,
      ratingCount: 11,
      ratingAvg: expect.closeTo(46 / 11),
    });
  });

  it("keeps the average without a rating", async () => {
    const { server, manager, provider, callOnJob } = await setUpJob({ status: "completed" });

    await callOnJob(manager, "confirmJob");

    expect(await server.read("providerProfiles", provider.id)).toMatchObject({
      jobsDone: 11,
      ratingCount: 10,
      ratingAvg: 4.5,
    });
  });

  it("counts the job once when two managers confirm at once", { timeout: 120_000 }, async () => {
    const { server, organization, manager, provider, callOnJob } = await setUpJob({
      status: "completed",
    });
    const managers = [manager, await addManager(server, organization.id)];

    await Promise.all(managers.map((caller) => callOnJob(caller, "confirmJob", { rating: 5 })));

    expect((await server.read("providerProfiles", provider.id)).jobsDone).toBe(11);
  });

  it("deletes the entry notes", async () => {
    const { manager, callOnJob, readJob } = await setUpJob({
      status: "completed",
      entryNotes: "Code 1234",
    });

    await callOnJob(manager, "confirmJob");

    expect(await readJob()).not.toHaveProperty("entryNotes");
  });

  it("tells the resident that a visit without access fixed nothing", async () => {
    const { server, manager, member, callOnJob } = await setUpJob({
      status: "completed",
      noAccess: true,
    });

    await callOnJob(manager, "confirmJob");

    expect(await server.listNotifications(member)).toMatchObject([
      { title: "Your repair ended without a visit" },
    ]);
  });
});

describe("cancelJob", () => {
  it("lets the manager dispatch the request again", async () => {
    const { server, manager, provider, job, callOnJob, readRequest } = await setUpJob({
      status: "in_progress",
    });

    await callOnJob(manager, "cancelJob", { reason });

    expect(await readRequest()).toMatchObject({
      status: "approved",
      pendingAction: "dispatch",
      activeJobId: null,
      job: null,
    });
    const { offerIds } = await server.call(manager, "sendOffers", {
      requestId: job.requestId,
      providerIds: [provider.id],
    });
    expect(offerIds).toHaveLength(1);
  });

  it("deletes the entry notes", async () => {
    const { provider, callOnJob, readJob } = await setUpJob({ entryNotes: "Code 1234" });

    await callOnJob(provider, "cancelJob", { reason });

    expect(await readJob()).not.toHaveProperty("entryNotes");
  });

  it("gives the reason to the other side and not to the resident", async () => {
    const { server, manager, member, provider, callOnJob, readRequest } = await setUpJob();

    await callOnJob(provider, "cancelJob", { reason });

    expect(await server.listNotifications(manager)).toMatchObject([
      { body: expect.stringContaining(reason) },
    ]);
    expect(
      JSON.stringify([await readRequest(), await server.listNotifications(member)]),
    ).not.toContain(reason);
  });
});

describe("closeJobWithoutPayment", () => {
  const invoiceInput = { lines: [{ desc: "Labor", qty: "1", unitPrice: "50.00" }], taxRate: "0" };

  it("voids the job and its invoice, and closes the request", async () => {
    const { server, provider, job, callOnJob, readJob, readRequest } = await setUpJob({
      status: "confirmed",
    });
    await callOnJob(provider, "submitInvoice", invoiceInput);

    await callOnJob(provider, "closeJobWithoutPayment", { reason });

    expect([
      await readJob(),
      await server.read("invoices", job.id),
      await readRequest(),
    ]).toMatchObject([
      { voidedAt: expect.any(Date) },
      { voidedAt: expect.any(Date) },
      { status: "closed", pendingAction: null },
    ]);
  });

  it("is refused while the invoice is being paid", async () => {
    const { server, manager, provider, job, callOnJob } = await setUpJob({ status: "confirmed" });
    await callOnJob(provider, "submitInvoice", invoiceInput);
    await server.firestore.doc(`invoices/${job.id}`).update({ status: "paying" });

    await expectRefusalWithoutWrites(server, "invalid_status", () =>
      callOnJob(manager, "closeJobWithoutPayment", { reason }),
    );
  });
});
