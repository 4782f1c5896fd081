import {
  CLASSIFIABLE_STATUSES,
  isAwaitingRepair,
} from "@commonkeep/domain/diagnosis/diagnosisState";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { Notice } from "../ui/Notice";
import { ClassificationSheet } from "./ClassificationSheet";
import { MissingDiagnosisCard } from "./MissingDiagnosisCard";
import { ReadyDiagnosisCard } from "./ReadyDiagnosisCard";

/** The diagnosis of `request` in every state. A manager also sees its hazards and can classify it. */
export function DiagnosisCard({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("diagnosis");
  const { isManager } = useCommunity();
  const [isEditing, setIsEditing] = useState(false);
  const canEdit = isManager && CLASSIFIABLE_STATUSES.includes(request.status);
  const onEdit = canEdit ? () => setIsEditing(true) : undefined;
  const isActiveEmergency = request.urgency === "emergency" && isAwaitingRepair(request);
  const hazardNames = (request.hazards ?? []).map((hazard) => t(`hazards.${hazard}.name`));

  return (
    <>
      {isManager && isActiveEmergency && hazardNames.length > 0 ? (
        <Notice tone="danger" title={joinDetails(...hazardNames)} message={t("hazardSource")} />
      ) : null}
      {request.diagnosis ? (
        <ReadyDiagnosisCard request={request} diagnosis={request.diagnosis} onEdit={onEdit} />
      ) : (
        <MissingDiagnosisCard request={request} onClassify={onEdit} />
      )}
      {isEditing && canEdit ? (
        <ClassificationSheet request={request} onClose={() => setIsEditing(false)} />
      ) : null}
    </>
  );
}
