import type { Job } from "@commonkeep/domain/jobs/documents";
import type { OperationName } from "@commonkeep/domain/operations";
import { createJob } from "../../factories/maintenance";
import { createCommunity, createProvider } from "../../factories/people";
import type { Caller } from "../../support/testServer";
import { createTestServer } from "../support";

export const reason = "The water heater needs replacing.";

export function getFutureInstant(hourCount: number): string {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

/** Stores a job with `overrides`. `callOnJob` calls an operation with the job's id added to its input. */
export async function setUpJob(overrides: Partial<Job> = {}) {
  const server = createTestServer();
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { job, request } = await createJob(server, community, provider, overrides);
  return {
    ...community,
    server,
    provider,
    job,
    callOnJob: (caller: Caller, name: OperationName, input = {}) =>
      server.call(caller, name, { jobId: job.id, ...input }),
    readJob: () => server.read("jobs", job.id),
    readRequest: () => server.read("requests", request.id),
  };
}
