import { JOB_STATUSES, type Job, type JobSide } from "@commonkeep/domain/jobs/documents";
import { getJobPhase } from "@commonkeep/domain/jobs/jobPhase";
import {
  findPendingCapRequest,
  isJobOpen,
  isJobTerminated,
} from "@commonkeep/domain/jobs/jobState";
import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { StepProgress } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { UrgencyChip } from "../ui/UrgencyChip";

/** The title of a job, where it stands, and what `side` can expect next. */
export function JobStatusCard({ job, side }: { job: Job; side: JobSide }) {
  const { t } = useTranslation("jobs");
  const phase = getJobPhase(job);
  const headline = t(`phases.${phase}.headline`);
  const isCapAnswerDue = side === "manager" && findPendingCapRequest(job) !== undefined;
  const nextStep = isCapAnswerDue
    ? t("cap.nextStep")
    : t(`phases.${phase}.${side}`, { name: job.providerName });

  if (isJobTerminated(job)) {
    const { termination } = job;
    return (
      <>
        <Text role="heading" variant="heading">
          {job.title}
        </Text>
        <Notice
          tone={job.cancelledAt ? "warning" : "neutral"}
          icon="close-circle"
          title={headline}
          message={nextStep}
        >
          {termination ? (
            <Text variant="detail">
              {t("quote", { name: termination.actorName, text: termination.reason })}
            </Text>
          ) : null}
        </Notice>
      </>
    );
  }
  return (
    <Card variant="brand">
      {job.urgency === "emergency" && isJobOpen(job) ? (
        <Row>
          <UrgencyChip urgency={job.urgency} />
        </Row>
      ) : null}
      <Column gap="none">
        <Text variant="bodyStrong" color="brandAccent">
          {headline}
        </Text>
        <Text role="heading" variant="heading" color="onBrandSurface">
          {job.title}
        </Text>
      </Column>
      <StepProgress
        onBrand
        completedCount={JOB_STATUSES.indexOf(job.status) + 1}
        stepCount={JOB_STATUSES.length}
      />
      <Text variant="detail" color="onBrandSurfaceSecondary">
        {nextStep}
      </Text>
    </Card>
  );
}
