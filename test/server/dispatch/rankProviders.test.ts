import { queryNearbyProviders } from "@commonkeep/functions/dispatch/queryNearbyProviders";
import { expect, it } from "vitest";
import { createRequest } from "../../factories/maintenance";
import { createCommunity, createProvider } from "../../factories/people";
import { createTestServer, expectRefusal } from "../support";

const KM_PER_LATITUDE_DEGREE = 111.195;

async function setUpRequest() {
  const server = createTestServer();
  const community = await createCommunity(server);
  const { manager, property } = community;
  const request = await createRequest(server, community, { status: "approved" });
  return {
    server,
    community,
    addProvider: (distanceKm: number, overrides = {}) =>
      createProvider(
        server,
        { lat: property.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: property.lng },
        overrides,
      ),
    rankProviders: (maxCount?: number) =>
      server.call(manager, "rankProviders", { requestId: request.id, maxCount }),
  };
}

it("a manager gets the eligible providers best first, with score and distance", async () => {
  const { addProvider, rankProviders } = await setUpRequest();
  const handyman = await addProvider(0, { trades: ["handyman"] });
  const plumber = await addProvider(5, { radiusKm: 20 });

  expect((await rankProviders()).providers).toMatchObject([
    { providerId: plumber.id, score: expect.closeTo(0.8425, 4), distanceKm: expect.closeTo(5) },
    { providerId: handyman.id, score: expect.closeTo(0.705, 4), isRelatedTrade: true },
  ]);
});

it.each([1, 20, 21, 50, 51, 100])(
  "finds a provider at the edge of a %i km radius",
  async (radiusKm) => {
    const { addProvider, rankProviders } = await setUpRequest();
    await addProvider(radiusKm - 0.01, { radiusKm });

    expect((await rankProviders()).providers).toHaveLength(1);
  },
);

it("finds a provider across the antimeridian", async () => {
  const server = createTestServer();
  await createProvider(server, { lat: -16.8, lng: -179.99 });

  expect(
    await queryNearbyProviders(server.firestore, { lat: -16.8, lng: 179.99 }, "plumber"),
  ).toHaveLength(1);
});

it("reads no provider of another trade or far out of reach", async () => {
  const { server, community, addProvider } = await setUpRequest();
  const nearbyPlumber = await addProvider(1);
  await addProvider(1, { trades: ["electrician"] });
  await addProvider(30, { radiusKm: 10 });
  await addProvider(150, { radiusKm: 100 });

  const profiles = await queryNearbyProviders(server.firestore, community.property, "plumber");

  expect(profiles.map(({ id }) => id)).toEqual([nearbyPlumber.id]);
});

it("counts each cause when nobody is eligible", async () => {
  const { server, community, addProvider, rankProviders } = await setUpRequest();
  await addProvider(8);
  await addProvider(60);
  await addProvider(0, { insuranceExpiry: "2020-01-01" });
  await addProvider(0, { payoutReady: false });
  const blockedProvider = await addProvider(0);
  await server.call(blockedProvider, "setProviderBlocked", {
    orgId: community.organization.id,
    providerId: blockedProvider.id,
    isBlocked: true,
  });

  expect(await rankProviders()).toMatchObject({
    providers: [],
    ineligibleCounts: { radius: 2, insurance: 1, payout: 1, blocked: 1 },
  });
});

it("lists every eligible provider without a maxCount", async () => {
  const { addProvider, rankProviders } = await setUpRequest();
  await Promise.all(Array.from({ length: 25 }, () => addProvider(0)));

  expect((await rankProviders()).providers).toHaveLength(25);
});

it("lists the best maxCount providers and a preferred one below them", async () => {
  const { server, community, addProvider, rankProviders } = await setUpRequest();
  await Promise.all(Array.from({ length: 4 }, () => addProvider(0)));
  const ownProvider = await addProvider(4);
  await server.call(community.manager, "setProviderPreferred", {
    orgId: community.organization.id,
    providerId: ownProvider.id,
    isPreferred: true,
  });

  const { providers, eligibleCount } = await rankProviders(2);

  expect([providers.length, eligibleCount]).toEqual([3, 5]);
  expect(providers.at(-1)).toMatchObject({ providerId: ownProvider.id, isPreferred: true });
});

it("a manager cannot rank providers before approval", async () => {
  const { server, community } = await setUpRequest();
  const request = await createRequest(server, community, { status: "diagnosed" });

  await expectRefusal(
    server.call(community.manager, "rankProviders", { requestId: request.id }),
    "invalid_status",
  );
});
