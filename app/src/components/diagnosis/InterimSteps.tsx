import { isAwaitingRepair } from "@commonkeep/domain/diagnosis/diagnosisState";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { SafetyNotice } from "./SafetyNotice";

/** What the resident can safely do until the repair starts. In an emergency, only the safety steps. */
export function InterimSteps({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("diagnosis");
  if (!isAwaitingRepair(request)) return null;
  if (request.urgency === "emergency") return <SafetyNotice hazards={request.hazards ?? []} />;
  // Advice such as resetting a breaker is unsafe beside a hazard, even one whose urgency was lowered.
  if (!request.diagnosis || request.hazards?.length) return null;

  const steps = t(`interim.steps.${request.diagnosis.category}`, { returnObjects: true });
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t("interim.title")}
      </Text>
      {steps.map((step) => (
        <Row key={step} gap="sm" align="flex-start">
          <Icon name="checkmark-circle-outline" color="primary" />
          <Text fill>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}
