import { useCallback } from "react";
import { callOperation } from "../../api/client";
import { fetchDocuments } from "../../api/firestoreReads";
import { selectActiveInviteCodes } from "../../api/organizations";
import { useServices } from "../../services/useServices";
import { useCommunity } from "../useSession";

/** Returns a function that yields a property's active resident code, creating one if there is none. */
export function useResidentInviteCode(): (propertyId: string) => Promise<string> {
  const { firebase } = useServices();
  const { orgId } = useCommunity();
  return useCallback(
    async (propertyId) => {
      const spec = selectActiveInviteCodes(orgId, "member", propertyId);
      const [activeCode] = await fetchDocuments(firebase, spec);
      if (activeCode) return activeCode.id;
      const input = { orgId, role: "member", propertyId } as const;
      return (await callOperation(firebase, "createInviteCode", input)).code;
    },
    [firebase, orgId],
  );
}
