import type { OperationInput } from "@commonkeep/domain/operations";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import type { TestServer } from "../support/testServer";
import { createRequest } from "./maintenance";
import type { Community, Provider } from "./people";

interface OfferOptions extends Pick<OperationInput<"sendOffers">, "capAmount" | "note"> {
  request?: Partial<MaintenanceRequest>;
}

/** Stores an approved request and has the manager offer it to `providers`. `offerIds` are in their order. */
export async function createOffers(
  server: TestServer,
  community: Community,
  providers: Provider[],
  { request: overrides, ...terms }: OfferOptions = {},
) {
  const request = await createRequest(server, community, { status: "approved", ...overrides });
  const { offerIds } = await server.call(community.manager, "sendOffers", {
    requestId: request.id,
    providerIds: providers.map(({ id }) => id),
    ...terms,
  });
  return { requestId: request.id, offerIds };
}
