import type { PaymentGateway } from "@commonkeep/functions/services/paymentGateway";
import type { Firestore } from "firebase-admin/firestore";

/**
 * `onboarding`: the account is not ready. `reject`: payouts from it fail. `timeout`: they get no
 * answer and move no money. `pay_then_timeout`: they move the money and get no answer.
 */
type AccountMode = "ok" | "onboarding" | "reject" | "timeout" | "pay_then_timeout";

export const FAKE_ONBOARDING_URL = "https://gateway.example.com/onboarding";

/** Selects the behavior for the account of one organization or provider, also in other processes. */
export async function setGatewayMode(firestore: Firestore, ownerId: string, mode: AccountMode) {
  await firestore.doc(`fakeGatewayModes/${ownerId}`).set({ mode });
}

/** Returns the payouts that moved money for `invoiceId`. */
export async function listPayouts(firestore: Firestore, invoiceId: string) {
  const snapshot = await firestore.collection(`fakeGatewayInvoices/${invoiceId}/payouts`).get();
  return snapshot.docs.map((document) => ({ paymentId: document.id, ...document.data() }));
}

export function createFakePaymentGateway(firestore: Firestore): PaymentGateway {
  async function readMode(accountId: string): Promise<AccountMode> {
    const ownerId = accountId.replace(/^(payout|funding)_/, "");
    return (await firestore.doc(`fakeGatewayModes/${ownerId}`).get()).get("mode") ?? "ok";
  }

  async function getAccount(accountId: string) {
    if ((await readMode(accountId)) === "onboarding")
      return { accountId, isReady: false, onboardingUrl: FAKE_ONBOARDING_URL };
    return { accountId, isReady: true, displayName: "Operating account" };
  }

  return {
    isConfigured: true,
    createAccount: ({ kind, ownerId }) => getAccount(`${kind}_${ownerId}`),
    getAccount,

    // The check for an earlier payout is not atomic, so concurrent calls would show as two payouts.
    async payout(invoiceId, accountId, amount, source) {
      const mode = await readMode(source.fundingAccountId);
      if (mode === "timeout") throw new Error("The fake gateway timed out before paying");
      const [earlierPayout] = await listPayouts(firestore, invoiceId);
      if (earlierPayout) return { status: "paid", paymentId: earlierPayout.paymentId };
      if (mode === "reject") return { status: "failed", cause: "insufficient_funds" };
      const { id: paymentId } = await firestore
        .collection(`fakeGatewayInvoices/${invoiceId}/payouts`)
        .add({ accountId, amount, ...source });
      if (mode === "pay_then_timeout") throw new Error("The fake gateway timed out after paying");
      return { status: "paid", paymentId };
    },
  };
}
