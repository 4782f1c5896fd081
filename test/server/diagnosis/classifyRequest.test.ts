import { expect, it } from "vitest";
import { createUndiagnosedRequest } from "../../factories/diagnosis";
import { createRequest } from "../../factories/maintenance";
import { expectRefusal } from "../support";
import {
  createTestCommunity,
  GAS_REPORT,
  listEmergencyNotifications,
  storeSubmission,
  submitRequest,
} from "./support";

const APPLIANCE = { category: "appliance", urgency: "low", suggestedTrade: "appliance" } as const;

async function createClassifier() {
  const { server, community } = await createTestCommunity();
  async function classifyRequest(requestId: string, overrides = {}) {
    await server.call(community.manager, "classifyRequest", {
      requestId,
      ...APPLIANCE,
      ...overrides,
    });
    return server.read("requests", requestId);
  }
  return { server, community, classifyRequest };
}

it("a manager classifies a request that has no diagnosis", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await createUndiagnosedRequest(server, community);

  expect(await classifyRequest(id)).toMatchObject({
    status: "diagnosed",
    urgency: "low",
    diagnosisStatus: "ready",
    diagnosis: { ...APPLIANCE, source: "manual" },
  });
});

it("the model's answer survives two corrections", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const request = await createRequest(server, community);
  await classifyRequest(request.id);

  const { originalDiagnosis } = await classifyRequest(request.id, { urgency: "normal" });

  expect(originalDiagnosis).toEqual(request.diagnosis);
});

it("a correction records who changed what", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await createRequest(server, community);

  expect((await classifyRequest(id)).diagnosisEdits).toMatchObject([
    {
      actorName: "Dana Whitfield",
      before: { category: "plumbing", urgency: "high" },
      after: APPLIANCE,
    },
  ]);
});

it.each([
  ["plumbing", "Worn washer at the drain trap"],
  ["appliance", ""],
])(
  "classifying a plumbing diagnosis as %s leaves the likely cause %j",
  async (category, expectedCause) => {
    const { server, community, classifyRequest } = await createClassifier();
    const { id } = await createRequest(server, community);

    expect((await classifyRequest(id, { category })).diagnosis.likelyCause).toBe(expectedCause);
  },
);

it("a repeated classification changes nothing", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await createRequest(server, community);
  const firstResult = await classifyRequest(id);

  expect(await classifyRequest(id)).toEqual(firstResult);
});

it("a manager lowers the urgency of a detected hazard", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await submitRequest(server, community, { description: GAS_REPORT });

  expect((await classifyRequest(id)).urgency).toBe("low");
});

it("a manager's emergency notifies the managers once, even if lowered and raised again", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await createRequest(server, community);
  await classifyRequest(id, { urgency: "emergency" });
  const notifications = await listEmergencyNotifications(server, community.manager);

  await classifyRequest(id);
  await classifyRequest(id, { urgency: "emergency" });

  expect(notifications).toHaveLength(1);
  expect(await listEmergencyNotifications(server, community.manager)).toEqual(notifications);
});

it("an approved request stays approved when it is reclassified", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await createRequest(server, community, { status: "approved" });

  expect(await classifyRequest(id)).toMatchObject({
    status: "approved",
    pendingAction: "dispatch",
  });
});

it("classifying a request whose trigger never ran completes its intake and keeps the manager's urgency", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await storeSubmission(server, community, { description: GAS_REPORT });

  expect(await classifyRequest(id)).toMatchObject({
    requestNumber: 1001,
    hazards: ["gas_leak"],
    urgency: "low",
  });
});

it.each(["dispatched", "rejected", "closed"] as const)(
  "a %s request cannot be classified",
  async (status) => {
    const { server, community, classifyRequest } = await createClassifier();
    const { id } = await createRequest(server, community, { status });

    await expectRefusal(classifyRequest(id), "invalid_status");
  },
);

it("an unknown category is refused", async () => {
  const { server, community, classifyRequest } = await createClassifier();
  const { id } = await createRequest(server, community);

  await expectRefusal(classifyRequest(id, { category: "magic" }), "invalid_input");
});
