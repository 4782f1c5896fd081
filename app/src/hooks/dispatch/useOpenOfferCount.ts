import { selectOpenOffers } from "../../api/dispatch";
import { useCount } from "../useCount";
import { useLiveQuery } from "../useLiveQuery";
import { useSession } from "../useSession";

/** Returns the number of offers that the signed-in provider has not answered. */
export function useOpenOfferCount(): number {
  const spec = selectOpenOffers(useSession().uid);
  const { data, hasMore } = useLiveQuery(spec);
  return useCount(hasMore ? spec : null, data) ?? data.length;
}
