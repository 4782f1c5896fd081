import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { createRequest } from "../../factories/maintenance";
import { createCommunity } from "../../factories/people";
import { createTestServer } from "../support";

/** Returns a new server with a community and one request of its member, by default `diagnosed`. */
export async function arrangeRequest(overrides: Partial<MaintenanceRequest> = {}) {
  const server = createTestServer();
  const community = await createCommunity(server);
  const request = await createRequest(server, community, overrides);
  return {
    ...community,
    server,
    community,
    request,
    requestId: request.id,
    readRequest: () => server.read("requests", request.id),
  };
}
