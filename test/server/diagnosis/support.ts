import type { ModelDiagnosis } from "@commonkeep/domain/diagnosis/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getReference } from "@commonkeep/functions/core/documents";
import { consumeRateLimit } from "@commonkeep/functions/core/rateLimits";
import { DIAGNOSIS_RATE_LIMIT } from "@commonkeep/functions/diagnosis/consultModel";
import { diagnoseRequest } from "@commonkeep/functions/diagnosis/diagnoseRequest";
import { vi } from "vitest";
import { buildSubmittedRequest } from "../../factories/maintenance";
import { createCommunity, type Community } from "../../factories/people";
import { FAKE_DIAGNOSIS } from "../../fakes/fakeDiagnosisModel";
import type { Caller, TestServer } from "../../support/testServer";
import { createTestServer } from "../support";

export const GAS_REPORT = "There is a strong smell of gas near the stove.";

export async function createTestCommunity() {
  const server = createTestServer();
  return { server, community: await createCommunity(server) };
}

/** Stores a request as the client writes it, without running its trigger. */
export async function storeSubmission(
  server: TestServer,
  community: Community,
  overrides: Partial<MaintenanceRequest> = {},
) {
  const submission = buildSubmittedRequest(community, overrides);
  await getReference(server.firestore, "requests", submission.id).set(submission);
  return submission;
}

export function runTrigger(server: TestServer, { id, ...after }: MaintenanceRequest) {
  return diagnoseRequest.run({ params: { requestId: id }, before: undefined, after }, server);
}

/** Stores a request, runs its trigger and returns the result. */
export async function submitRequest(
  server: TestServer,
  community: Community,
  overrides: Partial<MaintenanceRequest> = {},
) {
  const submission = await storeSubmission(server, community, overrides);
  await runTrigger(server, submission);
  return server.read("requests", submission.id);
}

/** Makes the model give this answer, and returns its mock. */
export function stubModelAnswer(server: TestServer, overrides: Partial<ModelDiagnosis> = {}) {
  const diagnose = vi.fn().mockResolvedValue({ ...FAKE_DIAGNOSIS, ...overrides });
  server.services.diagnosisModel = { diagnose };
  return diagnose;
}

/** Makes the model wait until `sendAnswer` is called. */
export function holdModelAnswer(server: TestServer) {
  let sendAnswer = () => {};
  const answer = new Promise<ModelDiagnosis>((resolve) => {
    sendAnswer = () => resolve(FAKE_DIAGNOSIS);
  });
  const diagnose = vi.fn(() => answer);
  server.services.diagnosisModel = { diagnose };
  return { sendAnswer, waitUntilCalled: () => waitUntil(() => diagnose.mock.calls.length > 0) };
}

export function waitUntil<Result>(readResult: () => Result | Promise<Result>) {
  return vi.waitUntil(readResult, { timeout: 60_000, interval: 20 });
}

export async function listEmergencyNotifications(server: TestServer, user: Caller) {
  return (await server.listNotifications(user)).filter(({ kind }) => kind === "emergency");
}

export async function exhaustDiagnosisLimit(server: TestServer, uid: string) {
  for (let useCount = 0; useCount < DIAGNOSIS_RATE_LIMIT.maxPerHour; useCount++) {
    await consumeRateLimit(server, uid, DIAGNOSIS_RATE_LIMIT);
  }
}
