import type { Money } from "@commonkeep/domain/common/money";
import type { PayoutFailureCause } from "@commonkeep/domain/invoices/documents";

export interface AccountOwner {
  /** A provider is paid into a `payout` account, and an organization pays from a `funding` account. */
  kind: "payout" | "funding";
  ownerId: string;
  name: string;
  email: string | null;
}

export interface GatewayAccount {
  accountId: string;
  isReady: boolean;
  /** The gateway's page on which the owner enters or changes bank details. */
  onboardingUrl?: string;
  /** A name by which the owner recognizes the account. It holds no bank details. */
  displayName?: string;
}

export type PayoutResult =
  | { status: "paid"; paymentId: string }
  | { status: "failed"; cause: PayoutFailureCause }
  | { status: "pending" };

export interface PaymentGateway {
  /** False if every call would be refused with `service_not_configured`. */
  isConfigured: boolean;
  /** Returns the same account for the same `kind` and `ownerId`. */
  createAccount(owner: AccountOwner): Promise<GatewayAccount>;
  getAccount(accountId: string): Promise<GatewayAccount>;
  /**
   * Pays an invoice at most once: after a success, a call with the same `invoiceId` returns that
   * success again. `failed` means that no money moved. After `pending` or a rejection the
   * outcome is unknown, and the call must be repeated.
   */
  payout(
    invoiceId: string,
    accountId: string,
    amount: Money,
    source: { fundingAccountId: string; currency: string },
  ): Promise<PayoutResult>;
}
