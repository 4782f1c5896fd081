import type { JobStatus } from "@commonkeep/domain/jobs/documents";
import type { jobOperations } from "@commonkeep/domain/jobs/operations";
import { createJob } from "../factories/maintenance";
import type { ScenarioFixture, Scenarios } from "./types";

const DAY_MS = 86_400_000;
const reason = "The water heater needs replacing.";

/** Returns a `prepare` function that stores a job at `status` and adds its id to `input`. */
function prepareJob<Input extends object>(status: JobStatus, input?: Input) {
  return async ({ server, community, provider }: ScenarioFixture) => {
    const { job } = await createJob(server, community, provider, { status, capAmount: "100.00" });
    return { jobId: job.id, ...(input as Input) };
  };
}

const prepareCapRequest = prepareJob("in_progress", { amount: "900.00", reason });

export const jobScenarios: Scenarios<keyof typeof jobOperations> = {
  scheduleJob: {
    allowedActors: ["provider"],
    prepare: prepareJob("assigned", { visitAt: new Date(Date.now() + DAY_MS).toISOString() }),
  },
  startJob: { allowedActors: ["provider"], prepare: prepareJob("scheduled") },
  completeJob: {
    allowedActors: ["provider"],
    prepare: prepareJob("in_progress", { completionPhotoKeys: [] }),
  },
  submitResidentFeedback: {
    allowedActors: ["member"],
    prepare: prepareJob("completed", { isFixed: true }),
  },
  requestRevisit: { allowedActors: ["manager"], prepare: prepareJob("completed", { reason }) },
  confirmJob: { allowedActors: ["manager"], prepare: prepareJob("completed", { rating: 5 }) },
  cancelJob: {
    allowedActors: ["manager", "provider"],
    prepare: prepareJob("scheduled", { reason }),
  },
  closeJobWithoutPayment: {
    allowedActors: ["manager", "provider"],
    prepare: prepareJob("confirmed", { reason }),
  },
  requestCapIncrease: { allowedActors: ["provider"], prepare: prepareCapRequest },
  answerCapRequest: {
    allowedActors: ["manager"],
    async prepare(fixture) {
      const input = await prepareCapRequest(fixture);
      await fixture.server.call(fixture.provider, "requestCapIncrease", input);
      return { jobId: input.jobId, capRequestIndex: 0, approvedAmount: input.amount };
    },
  },
  getJobContacts: { allowedActors: ["provider", "manager"], prepare: prepareJob("scheduled") },
};
