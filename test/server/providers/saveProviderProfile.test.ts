import { geohashForLocation } from "geofire-common";
import { expect, it } from "vitest";
import { createProvider, createUser } from "../../factories/people";
import { OUTAGE_ADDRESS, UNKNOWN_ADDRESS } from "../../fakes/fakeGeocoder";
import { createTestServer, expectRefusal } from "../support";

const AUSTIN = { lat: 30.2672, lng: -97.7431 };
const INPUT = {
  businessName: "Northside Pipes",
  trades: ["plumber"],
  address: "4410 Burnet Road, Austin",
  radiusKm: 12,
  licenceNo: "M-45102",
  insuranceExpiry: "2099-06-30",
};

async function saveNewProfile(overrides = {}) {
  const server = createTestServer();
  const user = await createUser(server, "provider", { displayName: "Nick Petrov" });
  await server.call(user, "saveProviderProfile", { ...INPUT, ...overrides });
  return server.read("providerProfiles", user.id);
}

it("a new provider's profile is located, unrated and not ready for payouts", async () => {
  const profile = await saveNewProfile();

  expect(profile).toMatchObject({
    ...INPUT,
    displayName: "Nick Petrov",
    geohash: geohashForLocation([profile.lat, profile.lng]),
    ratingAvg: 0,
    jobsDone: 0,
    payoutAccountId: null,
    payoutReady: false,
  });
});

it("a provider cannot give themselves a rating or payout readiness", async () => {
  expect(await saveNewProfile({ ratingAvg: 5, jobsDone: 99, payoutReady: true })).toMatchObject({
    ratingAvg: 0,
    jobsDone: 0,
    payoutReady: false,
  });
});

it("a repeated trade is stored once", async () => {
  expect((await saveNewProfile({ trades: ["pool", "pool"] })).trades).toEqual(["pool"]);
});

it("an edit keeps the rating and the payout account", async () => {
  const server = createTestServer();
  const provider = await createProvider(server, AUSTIN);

  await server.call(provider, "saveProviderProfile", INPUT);

  expect(await server.read("providerProfiles", provider.id)).toMatchObject({
    businessName: "Northside Pipes",
    ratingAvg: 4.5,
    jobsDone: 10,
    payoutAccountId: provider.profile.payoutAccountId,
    payoutReady: true,
  });
});

it("a provider renews insurance during a geocoder outage", async () => {
  const server = createTestServer();
  const provider = await createProvider(server, AUSTIN, { address: OUTAGE_ADDRESS });

  await server.call(provider, "saveProviderProfile", { ...INPUT, address: OUTAGE_ADDRESS });

  expect(await server.read("providerProfiles", provider.id)).toMatchObject({
    ...AUSTIN,
    insuranceExpiry: INPUT.insuranceExpiry,
  });
});

it("an address that cannot be found is refused", async () => {
  await expectRefusal(saveNewProfile({ address: UNKNOWN_ADDRESS }), "address_not_found");
});

it.each([
  { radiusKm: 0 },
  { radiusKm: 101 },
  { radiusKm: 2.5 },
  { trades: [] },
  { trades: ["wizard"] },
  { businessName: "  " },
  { licenceNo: "" },
  { insuranceExpiry: "2099-02-30" },
])("%j is refused", async (overrides) => {
  await expectRefusal(saveNewProfile(overrides), "invalid_input");
});
