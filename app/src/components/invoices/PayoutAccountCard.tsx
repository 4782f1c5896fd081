import { useOperation } from "../../hooks/useOperation";
import { useSession } from "../../hooks/useSession";
import { GatewayAccountCard } from "./GatewayAccountCard";

/** The signed-in provider's payout account. */
export function PayoutAccountCard() {
  const { providerProfile } = useSession();
  const createPayoutAccount = useOperation("createPayoutAccount");
  const unreadyState = providerProfile?.payoutAccountId ? "pending" : "missing";
  return (
    <GatewayAccountCard
      kind="payout"
      state={providerProfile?.payoutReady ? "ready" : unreadyState}
      refreshAccount={() => createPayoutAccount({})}
    />
  );
}
