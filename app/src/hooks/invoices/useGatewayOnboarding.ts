import { useEffect, useEffectEvent, useState } from "react";
import { AppState, Linking } from "react-native";
import { showErrorToast } from "../../stores/overlayStore";

/**
 * Returns a function that creates or refreshes a gateway account and opens the gateway's page for
 * it, if there is one. When the user returns from that page, the account is refreshed again.
 */
export function useGatewayOnboarding(refreshAccount: () => Promise<{ onboardingUrl?: string }>) {
  const [isAwaitingReturn, setIsAwaitingReturn] = useState(false);

  const handleReturn = useEffectEvent(() => {
    setIsAwaitingReturn(false);
    refreshAccount().catch(showErrorToast);
  });
  useEffect(() => {
    if (!isAwaitingReturn) return undefined;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") handleReturn();
    });
    return () => subscription.remove();
  }, [isAwaitingReturn]);

  /** Resolves to whether a page was opened. */
  return async function startOnboarding(): Promise<boolean> {
    const { onboardingUrl } = await refreshAccount();
    if (!onboardingUrl) return false;
    setIsAwaitingReturn(true);
    await Linking.openURL(onboardingUrl);
    return true;
  };
}
