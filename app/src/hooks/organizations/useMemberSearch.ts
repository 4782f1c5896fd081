import { useState } from "react";
import { selectMembers } from "../../api/organizations";
import { useDebouncedValue } from "../useDebouncedValue";
import { useLiveQuery } from "../useLiveQuery";
import { useCommunity } from "../useSession";

const SEARCH_DELAY_MS = 250;

/** The text of a search field and the memberships that match it on the server. */
export function useMemberSearch(propertyId: string | undefined) {
  const { orgId } = useCommunity();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const members = useLiveQuery(selectMembers(orgId, { propertyId, search }));
  return { searchText, setSearchText, isSearching: search !== "", members };
}
