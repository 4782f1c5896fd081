import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { PhotoStrip } from "../photos/PhotoStrip";
import { Text } from "../ui/Text";
import { ExternalHandlingCard } from "./ExternalHandlingCard";
import { RequestChips } from "./RequestChips";
import { RequestNotes } from "./RequestNotes";
import { RequestOutcome } from "./RequestOutcome";
import { RequestPeople } from "./RequestPeople";
import { RequestTimeline } from "./RequestTimeline";

/** The cards of the request detail. A manager reads the diagnosis first, a resident the progress. */
export function RequestContent({ request }: { request: MaintenanceRequest }) {
  const { isManager } = useCommunity();
  const now = useNow();
  const view = { request, now, audience: isManager ? "manager" : "resident" } as const;

  return (
    <>
      <RequestOutcome {...view} />
      <PhotoStrip photoKeys={request.photoKeys} />
      <RequestChips {...view} />
      <Text selectable>{request.description}</Text>
      <ExternalHandlingCard request={request} />
      {isManager ? (
        <>
          <RequestPeople request={request} />
          <RequestTimeline {...view} />
          <RequestNotes requestId={request.id} />
        </>
      ) : (
        <>
          <RequestTimeline {...view} />
          <RequestPeople request={request} />
        </>
      )}
    </>
  );
}
