import { useNow } from "../useNow";
import { useCommunity } from "../useSession";

/** A new cutoff restarts the listener, so it advances in steps of the shortest slot. */
const CUTOFF_STEP_MS = 15 * 60_000;

/** Returns the filter values of the queries for the signed-in user's bookings. */
export function useOwnBookingsScope() {
  const { orgId, uid } = useCommunity();
  const stepIndex = Math.floor(useNow().getTime() / CUTOFF_STEP_MS);
  return { orgId, uid, cutoff: new Date(stepIndex * CUTOFF_STEP_MS) };
}
