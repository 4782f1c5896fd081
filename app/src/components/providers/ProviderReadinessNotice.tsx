import { listOfferBlockers } from "@commonkeep/domain/providers/readiness";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../hooks/useSession";
import { OfferBlockerNotice } from "./OfferBlockerNotice";

/** Says what keeps offers away from the signed-in provider, and renders nothing if nothing does. */
export function ProviderReadinessNotice() {
  const { providerProfile } = useSession();
  const now = useNow();
  if (!providerProfile) return null;
  return listOfferBlockers(providerProfile, now).map((blocker) => (
    <OfferBlockerNotice key={blocker} blocker={blocker} profile={providerProfile} />
  ));
}
