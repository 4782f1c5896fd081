import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { isRequestOverdue } from "@commonkeep/domain/requests/requestStage";
import { isRequestOpen } from "@commonkeep/domain/requests/requestState";
import { useTranslation } from "react-i18next";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Layout";
import { UrgencyChip } from "../ui/UrgencyChip";
import { getManagerStatus, getResidentStatus } from "./requestLabels";

export interface RequestViewProps {
  request: MaintenanceRequest;
  /** A manager sees their own next step, the urgency and the overdue mark. */
  audience: "manager" | "resident";
  now: Date;
}

export function RequestChips({ request, audience, now }: RequestViewProps) {
  const { t } = useTranslation("requests");
  if (audience === "resident") {
    return (
      <Row>
        <Chip {...getResidentStatus(request)} />
      </Row>
    );
  }
  return (
    <Row gap="xs" wrap>
      {request.urgency && isRequestOpen(request.status) ? (
        <UrgencyChip urgency={request.urgency} />
      ) : null}
      <Chip {...getManagerStatus(request)} />
      {isRequestOverdue(request, now) ? (
        <Chip label={t("overdue")} tone="warning" icon="time" />
      ) : null}
    </Row>
  );
}
