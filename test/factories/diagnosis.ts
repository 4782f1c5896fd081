import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import type { TestServer } from "../support/testServer";
import { createRequest } from "./maintenance";
import type { Community } from "./people";

/** Stores a `submitted` request whose diagnosis has timed out. */
export function createUndiagnosedRequest(
  server: TestServer,
  community: Community,
  overrides: Partial<MaintenanceRequest> = {},
) {
  return createRequest(server, community, {
    status: "submitted",
    urgency: "normal",
    title: undefined,
    diagnosis: undefined,
    diagnosisStatus: "unavailable",
    diagnosisFailure: "timeout",
    ...overrides,
  });
}
