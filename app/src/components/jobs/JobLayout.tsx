import type { Job, JobSide } from "@commonkeep/domain/jobs/documents";
import { hasJobReached } from "@commonkeep/domain/jobs/jobState";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LiveResult } from "../../hooks/useLiveQuery";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { ScopeCard } from "../dispatch/ScopeCard";
import { JobChatButton } from "../messages/JobChatButton";
import { PhotoStrip } from "../photos/PhotoStrip";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { StackHeader } from "../ui/Headers";
import { Row } from "../ui/Layout";
import { QueryView } from "../ui/QueryView";
import { Screen } from "../ui/Screen";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";
import { UrgencyChip } from "../ui/UrgencyChip";
import { CompletionReport } from "./CompletionReport";
import { JobContacts } from "./JobContacts";
import { JobFacts } from "./JobFacts";
import { JobHistory } from "./JobHistory";
import { JobMenuButton } from "./JobMenuButton";
import { JobNotices } from "./JobNotices";
import { JobStatusCard } from "./JobStatusCard";
import { OwnTechnicianToggle } from "./OwnTechnicianToggle";

export interface JobViewProps {
  job: Job;
  /** The query that `job` came from. */
  query: LiveResult<Job | undefined>;
}

interface JobLayoutProps extends JobViewProps {
  side: JobSide;
  footer: ReactNode;
  completionFields?: ReactNode;
}

function ReportCard({ job, side }: { job: Job; side: JobSide }) {
  const { t } = useTranslation("jobs");
  const hasReport = job.noAccess || job.completionNotes || job.completionPhotoKeys.length > 0;
  if (!hasReport && !job.rating) return null;
  return (
    <Card>
      <Row gap="sm" wrap justify="space-between">
        <Text role="heading" variant="subheading">
          {t(`completion.reportTitle.${side}`)}
        </Text>
        {job.rating ? (
          <Chip icon="star" tone="primary" label={t("detail.rated", { rating: job.rating })} />
        ) : null}
      </Row>
      {hasReport ? (
        <CompletionReport report={job} />
      ) : (
        <Text color="textSecondary">{t("completion.noReport")}</Text>
      )}
    </Card>
  );
}

/** The job screen that both sides share. */
export function JobLayout({ job, query, side, footer, completionFields }: JobLayoutProps) {
  const { t } = useTranslation(["jobs", "common"]);
  const title =
    job.requestNumber === null
      ? t("detail.title")
      : t("detail.numberedTitle", { number: job.requestNumber });
  const subtitle = joinDetails(formatUnit(job.unit), job.propertyName);
  // Before a revisit, the provider needs the address first.
  const isInProgress = job.status === "in_progress";
  const actions = (
    <>
      <JobChatButton job={job} />
      <JobMenuButton job={job} side={side} />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} actions={actions} />}
      footer={footer}
    >
      <QueryView query={query}>
        {() => (
          <>
            <JobStatusCard job={job} side={side} />
            <JobNotices job={job} side={side} />
            <ReportCard job={job} side={side} />
            {isInProgress ? completionFields : null}
            <JobFacts job={job} side={side} />
            {isInProgress ? null : completionFields}
            <JobContacts job={job} side={side}>
              {side === "manager" && hasJobReached(job, "completed") ? (
                <OwnTechnicianToggle job={job} />
              ) : null}
            </JobContacts>
            <SectionHeader title={t("detail.issue")} />
            <Row gap="sm" wrap>
              <UrgencyChip urgency={job.urgency} />
              <Chip label={t(`common:categories.${job.category}`)} />
            </Row>
            <PhotoStrip photoKeys={job.photoKeys} />
            <ScopeCard work={job} />
            <JobHistory job={job} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
