import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { isRequestOpen } from "@commonkeep/domain/requests/requestState";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { useCommunity } from "../../hooks/useSession";
import { DiagnosisCard } from "../diagnosis/DiagnosisCard";
import { InterimSteps } from "../diagnosis/InterimSteps";
import { RelatedRequests } from "../diagnosis/RelatedRequests";
import { RequestOffersCard } from "../dispatch/RequestOffersCard";
import { RequestJobCard } from "../jobs/RequestJobCard";
import { PhotoStrip } from "../photos/PhotoStrip";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";
import { ExternalHandlingCard } from "./ExternalHandlingCard";
import { RequestChips } from "./RequestChips";
import { RequestNotes } from "./RequestNotes";
import { RequestOutcome } from "./RequestOutcome";
import { RequestFacts } from "./RequestFacts";
import { RequestTimeline } from "./RequestTimeline";

/** The cards of the request detail. A manager reads the diagnosis first, a resident the progress. */
export function RequestContent({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("requests");
  const { uid, isManager } = useCommunity();
  const now = useNow();
  const view = { request, now, audience: isManager ? "manager" : "resident" } as const;
  const isOwnHome = !isManager || request.residentId === uid;
  const interimSteps = isOwnHome ? <InterimSteps request={request} /> : null;
  const isEmergency = request.urgency === "emergency";
  const hasOutcomeNotice = !isRequestOpen(request.status) && !request.job;

  return (
    <>
      {isEmergency ? interimSteps : null}
      <RequestOutcome {...view} />
      <PhotoStrip photoKeys={request.photoKeys} />
      {hasOutcomeNotice ? null : <RequestChips {...view} />}
      <Text selectable>{request.description}</Text>
      <ExternalHandlingCard request={request} />
      <RequestJobCard request={request} />
      {isEmergency ? null : interimSteps}
      {isManager ? (
        <>
          <RequestOffersCard request={request} />
          <DiagnosisCard request={request} />
          <RelatedRequests request={request} />
          <SectionHeader title={t("detail.facts")} />
          <RequestFacts request={request} />
          <RequestTimeline {...view} />
          <RequestNotes request={request} />
        </>
      ) : (
        <>
          <RequestTimeline {...view} />
          <DiagnosisCard request={request} />
          <RequestFacts request={request} />
        </>
      )}
    </>
  );
}
