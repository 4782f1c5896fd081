import { createChatCompletionsModel } from "@commonkeep/functions/services/chatCompletionsModel";
import { expect, it } from "vitest";
import { createUndiagnosedRequest } from "../../factories/diagnosis";
import { createRequest } from "../../factories/maintenance";
import { MODEL_MARKERS } from "../../fakes/fakeDiagnosisModel";
import { expectRefusal } from "../support";
import {
  createTestCommunity,
  exhaustDiagnosisLimit,
  GAS_REPORT,
  storeSubmission,
  stubModelAnswer,
} from "./support";

const FAILING_DESCRIPTION = `The sink drips. ${MODEL_MARKERS.error}`;

async function createRetrier() {
  const { server, community } = await createTestCommunity();
  const retryDiagnosis = (requestId: string) =>
    server.call(community.manager, "retryDiagnosis", { requestId });
  return { server, community, retryDiagnosis };
}

it("a manager's retry diagnoses the request", async () => {
  const { server, community, retryDiagnosis } = await createRetrier();
  const { id } = await createUndiagnosedRequest(server, community);

  expect(await retryDiagnosis(id)).toEqual({ diagnosisStatus: "ready" });
  expect(await server.read("requests", id)).toMatchObject({
    status: "diagnosed",
    diagnosis: { source: "ai" },
  });
});

it("a retry that fails leaves the request submitted", async () => {
  const { server, community, retryDiagnosis } = await createRetrier();
  const { id } = await createUndiagnosedRequest(server, community, {
    description: FAILING_DESCRIPTION,
  });

  expect(await retryDiagnosis(id)).toEqual({ diagnosisStatus: "unavailable" });
  expect((await server.read("requests", id)).status).toBe("submitted");
});

it("a retry of a diagnosed request calls no model", async () => {
  const { server, community, retryDiagnosis } = await createRetrier();
  const { id } = await createRequest(server, community);
  const diagnose = stubModelAnswer(server);

  expect(await retryDiagnosis(id)).toEqual({ diagnosisStatus: "ready" });
  expect(diagnose).not.toHaveBeenCalled();
});

it("a retry of a request whose trigger never ran also finds its hazards and numbers it", async () => {
  const { server, community, retryDiagnosis } = await createRetrier();
  const { id } = await storeSubmission(server, community, { description: GAS_REPORT });

  await retryDiagnosis(id);

  expect(await server.read("requests", id)).toMatchObject({
    urgency: "emergency",
    requestNumber: 1001,
  });
});

it("a retry of a rejected request is refused", async () => {
  const { server, community, retryDiagnosis } = await createRetrier();
  const { id } = await createUndiagnosedRequest(server, community, { status: "rejected" });

  await expectRefusal(retryDiagnosis(id), "invalid_status");
});

it("a retry is refused while no model is configured", async () => {
  const { server, community, retryDiagnosis } = await createRetrier();
  const { id } = await createUndiagnosedRequest(server, community);
  server.services.diagnosisModel = createChatCompletionsModel({});

  await expectRefusal(retryDiagnosis(id), "service_not_configured");
});

it("a retry is refused past the manager's hourly limit", async () => {
  const { server, community, retryDiagnosis } = await createRetrier();
  server.setTime(Date.now());
  const { id } = await createUndiagnosedRequest(server, community, {
    description: FAILING_DESCRIPTION,
  });
  await exhaustDiagnosisLimit(server, community.manager.id);

  await expectRefusal(retryDiagnosis(id), "rate_limited");
});
