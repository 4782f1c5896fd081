import { createHttpPaymentGateway } from "@commonkeep/functions/services/httpPaymentGateway";
import { expect, it } from "vitest";
import { startHttpServer } from "../support";

const SOURCE = { fundingAccountId: "funding_1", currency: "USD" };
const OWNER = { kind: "payout", ownerId: "luis", name: "Ortega Plumbing", email: null } as const;

function createGateway(url: string, timeoutMs?: number) {
  const environment = { PAYMENT_GATEWAY_URL: url, PAYMENT_GATEWAY_SECRET: "test-secret" };
  return createHttpPaymentGateway(environment, timeoutMs);
}

async function startGateway(responseBody: object, statusCode = 200) {
  const { url, requests } = await startHttpServer((_request, response) => {
    response.writeHead(statusCode, { "content-type": "application/json" });
    response.end(JSON.stringify(responseBody));
  });
  const gateway = createGateway(`${url}/v1/`);
  return {
    gateway,
    requests,
    sendPayout: () => gateway.payout("inv_1", "acct_1", "111.10", SOURCE),
  };
}

it("posts a payout with the bearer secret and the amount as a string", async () => {
  const { sendPayout, requests } = await startGateway({ status: "paid", paymentId: "pay_1" });

  expect(await sendPayout()).toEqual({ status: "paid", paymentId: "pay_1" });

  expect(requests).toMatchObject([
    { method: "POST", url: "/v1/payouts", headers: { authorization: "Bearer test-secret" } },
  ]);
  expect(JSON.parse(requests[0].body)).toEqual({
    invoiceId: "inv_1",
    accountId: "acct_1",
    amount: "111.10",
    ...SOURCE,
  });
});

it.each([
  ["insufficient_funds", "insufficient_funds"],
  ["a_cause_of_its_own", "declined"],
  [undefined, "declined"],
])("reports a failure with cause %s as %s", async (cause, expectedCause) => {
  const { sendPayout } = await startGateway({ status: "failed", cause });

  expect(await sendPayout()).toEqual({ status: "failed", cause: expectedCause });
});

it.each([
  ["HTTP 500", { status: "failed", cause: "declined" }, 500],
  ["an empty body", undefined, 200],
  ["a success without a paymentId", { status: "paid" }, 200],
])("rejects on %s, since the outcome is unknown", async (_name, body, statusCode) => {
  const { sendPayout } = await startGateway(body, statusCode);

  await expect(sendPayout()).rejects.toThrow();
});

it("reports a transfer that has not settled as pending", async () => {
  const { sendPayout } = await startGateway({ status: "pending" }, 202);

  expect(await sendPayout()).toEqual({ status: "pending" });
});

it("rejects when the gateway does not answer within the timeout", async () => {
  const { url } = await startHttpServer(() => undefined);

  const payout = createGateway(url, 50).payout("inv_1", "acct_1", "111.10", SOURCE);

  await expect(payout).rejects.toMatchObject({ name: "TimeoutError" });
});

it("creates an account and returns its onboarding page", async () => {
  const account = { accountId: "acct_1", isReady: false, onboardingUrl: "https://example.com/a" };
  const { gateway, requests } = await startGateway(account);

  expect(await gateway.createAccount(OWNER)).toEqual(account);

  expect(requests).toMatchObject([
    { method: "POST", url: "/v1/accounts", body: JSON.stringify(OWNER) },
  ]);
});

it("reads an account by its encoded id", async () => {
  const { gateway, requests } = await startGateway({ accountId: "acct/1", isReady: true });

  expect(await gateway.getAccount("acct/1")).toMatchObject({ isReady: true });

  expect(requests).toMatchObject([{ method: "GET", url: "/v1/accounts/acct%2F1" }]);
});

it("rejects an onboarding page that is not https", async () => {
  const account = { accountId: "acct_1", isReady: false, onboardingUrl: "tel:5550100" };
  const { gateway } = await startGateway(account);

  await expect(gateway.createAccount(OWNER)).rejects.toThrow();
});

it.each(["", "not a URL", "http://gateway.example.com"])("is not configured by URL %j", (url) => {
  expect(createGateway(url).isConfigured).toBe(false);
});
