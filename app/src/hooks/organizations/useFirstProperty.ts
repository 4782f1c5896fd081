import { selectFirstProperties } from "../../api/organizations";
import { useLiveQuery } from "../useLiveQuery";
import { useCommunity } from "../useSession";

/** Returns the organization's first property by name, and whether there is more than one to choose from. */
export function useFirstProperty() {
  const properties = useLiveQuery(selectFirstProperties(useCommunity().orgId));
  return { ...properties, data: properties.data[0], hasSeveral: properties.data.length > 1 };
}
