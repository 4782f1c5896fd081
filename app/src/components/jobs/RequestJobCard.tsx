import { hasJobReached } from "@commonkeep/domain/jobs/jobState";
import { hasResidentAccount } from "@commonkeep/domain/jobs/residentFeedback";
import type { JobSummary, MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getResidentId } from "@commonkeep/domain/requests/requestFields";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../hooks/useSession";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { formatRating } from "../dispatch/formatters";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { CompletionReport } from "./CompletionReport";
import { FeedbackNotice } from "./FeedbackNotice";
import { FixedQuestion } from "./FixedQuestion";

function VisitNotice({ job, timeZone }: { job: JobSummary; timeZone: string | undefined }) {
  const { t } = useTranslation("jobs");
  const time = job.visitAt && formatDayAndTime(job.visitAt, timeZone);
  if (job.revisitRequested) {
    return (
      <Notice
        tone="info"
        icon="refresh"
        title={time ? t("summary.revisitAt", { time }) : t("summary.revisit")}
      />
    );
  }
  if (job.noAccess) return null;
  if (hasJobReached(job, "completed")) {
    return (
      <Text variant="label" color="textSecondary">
        {joinDetails(t("summary.visited"), time)}
      </Text>
    );
  }
  if (job.status === "in_progress")
    return <Notice tone="info" icon="construct" title={t("summary.inProgress")} />;
  return (
    <Notice
      tone={time ? "primary" : "neutral"}
      icon="time"
      title={time ?? t("summary.unscheduled")}
    />
  );
}

/** Who is coming for `request` and when, and how the visit went. It never shows an amount. Renders nothing without a job. */
export function RequestJobCard({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation(["jobs", "common"]);
  const navigation = useNavigation();
  const { uid, isManager, organization } = useCommunity();
  const { job } = request;
  if (!job) return null;

  const isFeedbackExpected =
    job.status === "completed" &&
    !job.revisitRequested &&
    !job.noAccess &&
    hasResidentAccount(request, organization.managerIds);
  const isResident = getResidentId(request) === uid;
  return (
    <Card>
      <Row>
        <Avatar name={job.providerName} />
        <Column gap="none" fill>
          <Text variant="subheading">{job.providerName}</Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails(
              job.businessName,
              t(`common:trades.${job.trade}`),
              job.ratingAvg !== null && formatRating(job.ratingAvg),
            )}
          </Text>
        </Column>
      </Row>
      <VisitNotice job={job} timeZone={request.timeZone} />
      <CompletionReport report={job} />
      {isFeedbackExpected && isResident ? <FixedQuestion job={job} /> : null}
      {isFeedbackExpected && !isResident ? (
        <FeedbackNotice feedback={job.residentFeedback} />
      ) : null}
      {isManager && request.pendingAction === "approve_cap" ? (
        <Notice tone="warning" title={t("summary.capRequested")} />
      ) : null}
      {isManager ? (
        <Button
          compact
          variant="secondary"
          label={t("summary.viewJob")}
          onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
        />
      ) : null}
    </Card>
  );
}
