import { createHttpPaymentGateway } from "@commonkeep/functions/services/httpPaymentGateway";
import { expect, it, vi } from "vitest";
import { createCommunity, createProvider } from "../../factories/people";
import { FAKE_ONBOARDING_URL, setGatewayMode } from "../../fakes/fakePaymentGateway";
import { createTestServer, expectRefusal } from "../support";

async function setUpNewProvider() {
  const server = createTestServer();
  const provider = await createProvider(
    server,
    { lat: 30, lng: -97 },
    { payoutAccountId: null, payoutReady: false },
  );
  return { server, provider };
}

it("a provider with an unfinished account gets the gateway's page and is not ready", async () => {
  const { server, provider } = await setUpNewProvider();
  await setGatewayMode(server.firestore, provider.id, "onboarding");

  const result = await server.call(provider, "createPayoutAccount", {});

  expect(result).toEqual({ payoutReady: false, onboardingUrl: FAKE_ONBOARDING_URL });
  expect(await server.read("providerProfiles", provider.id)).toMatchObject({ payoutReady: false });
});

it("a provider's second call refreshes the readiness of the same account", async () => {
  const { server, provider } = await setUpNewProvider();
  const createAccount = vi.spyOn(server.services.paymentGateway, "createAccount");
  await setGatewayMode(server.firestore, provider.id, "onboarding");
  await server.call(provider, "createPayoutAccount", {});
  await setGatewayMode(server.firestore, provider.id, "ok");

  await server.call(provider, "createPayoutAccount", {});

  expect(await server.read("providerProfiles", provider.id)).toMatchObject({ payoutReady: true });
  expect(createAccount).toHaveBeenCalledOnce();
});

it("a provider is refused with service_unavailable when the gateway fails", async () => {
  const { server, provider } = await setUpNewProvider();
  vi.spyOn(server.services.paymentGateway, "createAccount").mockRejectedValue(new Error("Reset"));

  await expectRefusal(server.call(provider, "createPayoutAccount", {}), "service_unavailable");
});

it("a provider is refused with service_not_configured without a gateway URL", async () => {
  const { server, provider } = await setUpNewProvider();
  server.services.paymentGateway = createHttpPaymentGateway({});

  await expectRefusal(server.call(provider, "createPayoutAccount", {}), "service_not_configured");
});

it("a manager's funding account stores an id, a name and its readiness, and nothing else", async () => {
  const server = createTestServer();
  const { manager, organization } = await createCommunity(server);
  const orgId = organization.id;

  await server.call(manager, "createFundingAccount", { orgId });

  expect(await server.read("fundingAccounts", orgId)).toEqual({
    id: orgId,
    orgId,
    accountId: `funding_${orgId}`,
    displayName: "Operating account",
    fundingReady: true,
  });
});
