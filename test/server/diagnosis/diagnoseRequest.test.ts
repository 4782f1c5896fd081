import { processMissedRequests } from "@commonkeep/functions/diagnosis/processMissedRequests";
import { createChatCompletionsModel } from "@commonkeep/functions/services/chatCompletionsModel";
import { describe, expect, it } from "vitest";
import { createRequest } from "../../factories/maintenance";
import { addManager, createCommunity } from "../../factories/people";
import { createPhoto } from "../../factories/photos";
import { MODEL_MARKERS } from "../../fakes/fakeDiagnosisModel";
import {
  createTestCommunity,
  exhaustDiagnosisLimit,
  GAS_REPORT,
  holdModelAnswer,
  listEmergencyNotifications,
  runTrigger,
  storeSubmission,
  stubModelAnswer,
  submitRequest,
  waitUntil,
} from "./support";

describe("intake", () => {
  it("labels a member's request and puts it up for review", async () => {
    const { server, community } = await createTestCommunity();

    expect(await submitRequest(server, community)).toMatchObject({
      reporterName: "Maya Chen",
      propertyName: "Maple Court",
      timeZone: "America/Chicago",
      unitKey: "4b",
      hazards: [],
      pendingAction: "review",
      timeline: [{ event: "reported", actorName: "Maya Chen" }, { event: "diagnosed" }],
    });
  });

  it("tells the manager about a new request", async () => {
    const { server, community } = await createTestCommunity();

    const request = await submitRequest(server, community);

    expect(await server.listNotifications(community.manager)).toMatchObject([
      { title: "New request to review", target: { type: "request", id: request.id } },
    ]);
  });

  it("tells the resident, and not the filing manager, about a request filed for them", async () => {
    const { server, community } = await createTestCommunity();
    const { manager, member } = community;

    await submitRequest(server, community, { reporterId: manager.id, residentId: member.id });

    expect(await server.listNotifications(member)).toMatchObject([
      { title: "Dana Whitfield opened a request for you" },
    ]);
    expect(await server.listNotifications(manager)).toEqual([]);
  });

  it("leaves a processed request unchanged", async () => {
    const { server, community } = await createTestCommunity();
    const request = await createRequest(server, community);

    await runTrigger(server, request);

    expect(await server.read("requests", request.id)).toEqual(request);
  });
});

describe("diagnosis", () => {
  it("stores the model's answer and its urgency", async () => {
    const { server, community } = await createTestCommunity();

    expect(await submitRequest(server, community)).toMatchObject({
      status: "diagnosed",
      title: "Kitchen sink leak",
      urgency: "high",
      diagnosisStatus: "ready",
      diagnosis: {
        category: "plumbing",
        suggestedTrade: "plumber",
        confidence: 0.86,
        source: "ai",
      },
    });
  });

  it("gives the model the description, the location and the photos, and nothing else", async () => {
    const { server, community } = await createTestCommunity();
    const diagnose = stubModelAnswer(server);
    const photoKey = await createPhoto(server, community.member);

    await submitRequest(server, community, { photoKeys: [photoKey], entryNotes: "Code 4471" });

    expect(diagnose.mock.calls[0][0]).toEqual({
      description: "Water drips under the sink whenever it drains.",
      locationInUnit: "Kitchen",
      photos: [(await server.read("photos", photoKey)).image],
    });
  });

  it("leaves the request submitted and up for review when the model fails", async () => {
    const { server, community } = await createTestCommunity();

    const request = await submitRequest(server, community, {
      description: `The sink drips. ${MODEL_MARKERS.error}`,
    });

    expect(request).toMatchObject({
      status: "submitted",
      pendingAction: "review",
      urgency: "normal",
      diagnosisStatus: "unavailable",
      diagnosisFailure: "model_error",
    });
  });

  it("records that no model is configured", async () => {
    const { server, community } = await createTestCommunity();
    server.services.diagnosisModel = createChatCompletionsModel({});

    expect(await submitRequest(server, community)).toMatchObject({
      diagnosisStatus: "unavailable",
      diagnosisFailure: "not_configured",
    });
  });

  it("skips the model, and still raises the emergency, past the reporter's hourly limit", async () => {
    const { server, community } = await createTestCommunity();
    server.setTime(Date.now());
    const diagnose = stubModelAnswer(server);
    await exhaustDiagnosisLimit(server, community.member.id);

    const request = await submitRequest(server, community, { description: GAS_REPORT });

    expect(diagnose).not.toHaveBeenCalled();
    expect(request).toMatchObject({ diagnosisFailure: "rate_limited", urgency: "emergency" });
  });

  it("changes nothing and calls no model when the trigger is repeated", async () => {
    const { server, community } = await createTestCommunity();
    const submission = await storeSubmission(server, community);
    await runTrigger(server, submission);
    const request = await server.read("requests", submission.id);
    const diagnose = stubModelAnswer(server, { category: "pests" });

    await runTrigger(server, submission);

    expect(diagnose).not.toHaveBeenCalled();
    expect(await server.read("requests", submission.id)).toEqual(request);
  });

  it("discards an answer that arrives after the manager's classification", async () => {
    const { server, community } = await createTestCommunity();
    const model = holdModelAnswer(server);
    const submission = await storeSubmission(server, community);
    const trigger = runTrigger(server, submission);
    await model.waitUntilCalled();
    await server.call(community.manager, "classifyRequest", {
      requestId: submission.id,
      category: "appliance",
      urgency: "low",
      suggestedTrade: "appliance",
    });

    model.sendAnswer();
    await trigger;

    expect(await server.read("requests", submission.id)).toMatchObject({
      urgency: "low",
      diagnosis: { category: "appliance", source: "manual" },
    });
  });
});

describe("emergencies", () => {
  it("notifies every manager of a gas report before the model answers", async () => {
    const { server, community } = await createTestCommunity();
    const secondManager = await addManager(server, community.organization.id);
    const model = holdModelAnswer(server);
    const trigger = submitRequest(server, community, { description: GAS_REPORT });

    await model.waitUntilCalled();

    for (const manager of [community.manager, secondManager]) {
      expect(await server.listNotifications(manager)).toMatchObject([
        { kind: "emergency", title: "Emergency", body: expect.stringContaining("gas leak") },
      ]);
    }
    model.sendAnswer();
    await trigger;
  });

  it("keeps a hazard's urgency when the model rates it low", async () => {
    const { server, community } = await createTestCommunity();
    stubModelAnswer(server, { urgency: "low" });

    expect(await submitRequest(server, community, { description: GAS_REPORT })).toMatchObject({
      hazards: ["gas_leak"],
      urgency: "emergency",
    });
  });

  it("notifies the manager of an emergency that only the model found", async () => {
    const { server, community } = await createTestCommunity();
    stubModelAnswer(server, { urgency: "emergency" });

    await submitRequest(server, community);

    expect(await listEmergencyNotifications(server, community.manager)).toHaveLength(1);
  });

  it("does not notify again when the model confirms the detector", async () => {
    const { server, community } = await createTestCommunity();
    stubModelAnswer(server, { urgency: "emergency" });

    await submitRequest(server, community, { description: GAS_REPORT });

    // A second write of the record would carry the model's title.
    expect(await server.listNotifications(community.manager)).toMatchObject([
      { body: expect.stringContaining(GAS_REPORT) },
    ]);
  });
});

describe("request numbers", () => {
  it("gives each request of a burst its own consecutive number", async () => {
    const { server, community } = await createTestCommunity();
    const indexes = Array.from({ length: 50 }, (_, index) => index);

    const requests = await Promise.all(indexes.map(() => submitRequest(server, community)));

    expect(requests.map(({ requestNumber }) => requestNumber).sort()).toEqual(
      indexes.map((index) => 1001 + index),
    );
  });

  it("counts each organization on its own", async () => {
    const { server, community } = await createTestCommunity();
    await submitRequest(server, community);

    const request = await submitRequest(server, await createCommunity(server));

    expect(request.requestNumber).toBe(1001);
  });

  it("numbers a request while the model has not answered", async () => {
    const { server, community } = await createTestCommunity();
    const model = holdModelAnswer(server);
    const submission = await storeSubmission(server, community);
    const trigger = runTrigger(server, submission);

    await waitUntil(async () => (await server.read("requests", submission.id)).requestNumber);

    expect((await server.read("requests", submission.id)).diagnosisStatus).toBeUndefined();
    model.sendAnswer();
    await trigger;
  });

  it("makes a request searchable by its number and by the model's title", async () => {
    const { server, community } = await createTestCommunity();

    const { searchTokens } = await submitRequest(server, community);

    expect(searchTokens).toEqual(expect.arrayContaining(["1001", "leak"]));
  });
});

describe("processMissedRequests", () => {
  it("processes every request whose trigger never ran", async () => {
    const { server, community } = await createTestCommunity();
    const createdAt = new Date(Date.now() - 60_000);
    const submissions = await Promise.all(
      Array.from({ length: 25 }, () => storeSubmission(server, community, { createdAt })),
    );

    await processMissedRequests.run(server);

    for (const { id } of submissions) {
      expect(await server.read("requests", id)).toMatchObject({ status: "diagnosed" });
    }
  });

  it("leaves a new request to its trigger", async () => {
    const { server, community } = await createTestCommunity();
    const submission = await storeSubmission(server, community);
    server.setTime(submission.createdAt.getTime() + 5_000);

    await processMissedRequests.run(server);

    expect(await server.read("requests", submission.id)).toEqual(submission);
  });
});
