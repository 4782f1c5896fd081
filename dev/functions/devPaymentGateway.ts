import type { GatewayAccount, PaymentGateway } from "@commonkeep/functions/services/paymentGateway";
import type { Firestore } from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { readFakeServiceModes } from "./readFakeServiceModes";

function describeAccount(accountId: string): GatewayAccount {
  const displayName = accountId.startsWith("funding") ? "Operating account" : undefined;
  return { accountId, isReady: true, displayName };
}

function getPaymentId(invoiceId: string): string {
  return `PAY-${createHash("sha256").update(invoiceId).digest("hex").slice(0, 10).toUpperCase()}`;
}

/** Accounts are ready at once. Each successful payout is one document in `devPayouts`. */
export function createDevPaymentGateway(firestore: Firestore): PaymentGateway {
  return {
    isConfigured: true,
    createAccount: async ({ kind, ownerId }) => describeAccount(`${kind}_${ownerId}`),
    getAccount: async (accountId) => describeAccount(accountId),

    async payout(invoiceId, accountId, amount, source) {
      const { paymentGateway: mode } = await readFakeServiceModes(firestore);
      if (mode === "timeout") throw new Error("The payment stand-in is in timeout mode");
      const reference = firestore.collection("devPayouts").doc(invoiceId);
      const paymentId = getPaymentId(invoiceId);
      if (!(await reference.get()).exists) {
        if (mode === "reject") return { status: "failed", cause: "insufficient_funds" };
        await reference.set({ invoiceId, accountId, amount, paymentId, ...source });
      }
      return { status: "paid", paymentId };
    },
  };
}
