import type { dispatchOperations } from "@commonkeep/domain/dispatch/operations";
import { createOffers } from "../factories/dispatch";
import { createRequest } from "../factories/maintenance";
import type { ScenarioFixture, Scenarios } from "./types";

async function prepareApprovedRequest({ server, community }: ScenarioFixture) {
  return { requestId: (await createRequest(server, community, { status: "approved" })).id };
}

async function prepareOffer({ server, community, provider }: ScenarioFixture) {
  return { offerId: (await createOffers(server, community, [provider])).offerIds[0] };
}

export const dispatchScenarios: Scenarios<keyof typeof dispatchOperations> = {
  rankProviders: { allowedActors: ["manager"], prepare: prepareApprovedRequest },
  sendOffers: {
    allowedActors: ["manager"],
    prepare: async (fixture) => ({
      ...(await prepareApprovedRequest(fixture)),
      providerIds: [fixture.provider.id, fixture.actors.otherProvider.id],
    }),
  },
  withdrawOffers: {
    allowedActors: ["manager"],
    prepare: async ({ server, community, provider }) => ({
      requestId: (await createOffers(server, community, [provider])).requestId,
    }),
  },
  acceptOffer: { allowedActors: ["provider"], prepare: prepareOffer },
  declineOffer: { allowedActors: ["provider"], prepare: prepareOffer },
  setProviderPreferred: {
    allowedActors: ["manager"],
    async prepare({ server, community, provider }) {
      const input = { orgId: community.organization.id, providerId: provider.id };
      await server.call(community.manager, "setProviderPreferred", {
        ...input,
        isPreferred: false,
      });
      return { ...input, isPreferred: true };
    },
  },
  getTechnicianInviteCode: {
    allowedActors: ["manager"],
    prepare: async ({ community }) => ({ orgId: community.organization.id }),
  },
  redeemTechnicianInvite: {
    allowedActors: ["provider", "otherProvider"],
    prepare: ({ server, community }) =>
      server.call(community.manager, "getTechnicianInviteCode", {
        orgId: community.organization.id,
      }),
  },
};
