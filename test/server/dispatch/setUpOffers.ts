import { createOffers } from "../../factories/dispatch";
import { createCommunity, createProvider } from "../../factories/people";
import { createTestServer } from "../support";

export const HOUR_MS = 3_600_000;

/** Creates a community with `providerCount` eligible plumbers, and offers one request to all of them. */
export async function setUpOffers(
  providerCount: number,
  options?: Parameters<typeof createOffers>[3],
) {
  const server = createTestServer();
  const community = await createCommunity(server);
  const providers = await Promise.all(
    Array.from({ length: providerCount }, () => createProvider(server, community.property)),
  );
  const { requestId, offerIds } = await createOffers(server, community, providers, options);
  return {
    server,
    community,
    manager: community.manager,
    providers,
    requestId,
    offerIds,
    acceptOffer: (index: number) =>
      server.call(providers[index], "acceptOffer", { offerId: offerIds[index] }),
    declineOffer: (index: number, reason?: string) =>
      server.call(providers[index], "declineOffer", { offerId: offerIds[index], reason }),
    readOffer: (index: number) => server.read("offers", offerIds[index]),
    readRequest: () => server.read("requests", requestId),
  };
}
