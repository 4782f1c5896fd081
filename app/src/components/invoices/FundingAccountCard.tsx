import type { FundingAccount } from "@commonkeep/domain/invoices/documents";
import { useOperation } from "../../hooks/useOperation";
import { GatewayAccountCard } from "./GatewayAccountCard";

interface FundingAccountCardProps {
  orgId: string;
  account: FundingAccount | undefined;
}

export function FundingAccountCard({ orgId, account }: FundingAccountCardProps) {
  const createFundingAccount = useOperation("createFundingAccount");
  const unreadyState = account ? "pending" : "missing";
  return (
    <GatewayAccountCard
      kind="funding"
      state={account?.fundingReady ? "ready" : unreadyState}
      accountName={account?.displayName}
      refreshAccount={() => createFundingAccount({ orgId })}
    />
  );
}
