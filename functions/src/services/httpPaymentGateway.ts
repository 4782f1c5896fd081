import { PAYOUT_FAILURE_CAUSES } from "@commonkeep/domain/invoices/documents";
import { z } from "zod";
import { createRefusal } from "../core/refusals";
import type { PaymentGateway } from "./paymentGateway";

const DEFAULT_TIMEOUT_MS = 20_000;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

const identifierSchema = z.string().min(1).max(200);

const accountSchema = z.object({
  accountId: identifierSchema,
  isReady: z.boolean(),
  onboardingUrl: z
    .url({ protocol: /^https$/ })
    .nullish()
    .transform((url) => url ?? undefined),
  displayName: z
    .string()
    .max(200)
    .nullish()
    .transform((name) => name ?? undefined),
});

const payoutSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("paid"), paymentId: identifierSchema }),
  z.object({ status: z.literal("failed"), cause: z.enum(PAYOUT_FAILURE_CAUSES).catch("declined") }),
  z.object({ status: z.literal("pending") }),
]);

/** The bearer secret must not cross a network in clear text. */
function isSecureUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === "https:" || (protocol === "http:" && LOOPBACK_HOSTNAMES.includes(hostname));
}

/** Speaks the HTTPS JSON protocol of `docs/payments.md`. */
export function createHttpPaymentGateway(
  environment: NodeJS.ProcessEnv,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PaymentGateway {
  const baseUrl = (environment.PAYMENT_GATEWAY_URL ?? "").replace(/\/+$/, "");
  const secret = environment.PAYMENT_GATEWAY_SECRET;
  const isConfigured = isSecureUrl(baseUrl) && Boolean(secret);

  async function sendRequest<Result>(path: string, schema: z.ZodType<Result>, body?: object) {
    if (!isConfigured) {
      throw createRefusal(
        "service_not_configured",
        "PAYMENT_GATEWAY_URL must be an https URL, and PAYMENT_GATEWAY_SECRET must be set",
      );
    }
    const response = await fetch(baseUrl + path, {
      method: body ? "POST" : "GET",
      headers: { authorization: `Bearer ${secret}`, "content-type": "application/json" },
      body: body && JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`The payment gateway answered with HTTP ${response.status}`);
    return schema.parse(await response.json());
  }

  return {
    isConfigured,
    createAccount: (owner) => sendRequest("/accounts", accountSchema, owner),
    getAccount: (accountId) =>
      sendRequest(`/accounts/${encodeURIComponent(accountId)}`, accountSchema),
    payout: (invoiceId, accountId, amount, source) =>
      sendRequest("/payouts", payoutSchema, { invoiceId, accountId, amount, ...source }),
  };
}
