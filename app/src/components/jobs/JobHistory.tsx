import { formatMoney } from "@commonkeep/domain/common/money";
import type { CapRequest, Job, Revisit } from "@commonkeep/domain/jobs/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatDayAndTime } from "../../i18n/formatters";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { SectionHeader } from "../ui/SectionHeader";
import { Text } from "../ui/Text";
import { CompletionReport } from "./CompletionReport";
import { FeedbackNotice } from "./FeedbackNotice";

function HistoryCard({
  title,
  time,
  children,
}: {
  title: string;
  time?: string;
  children: ReactNode;
}) {
  return (
    <Card gap="sm">
      <Column gap="none">
        <Text variant="bodyStrong">{title}</Text>
        {time ? (
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}

function CapAnswerCard({ job, capRequest }: { job: Job; capRequest: CapRequest }) {
  const { t } = useTranslation("jobs");
  const { answer } = capRequest;
  if (!answer) return null;
  const amount = formatMoney(answer.approvedAmount ?? capRequest.previousAmount, job.currency);
  return (
    <HistoryCard
      title={t(answer.approvedAmount ? "cap.approvedBy" : "cap.declinedBy", {
        name: answer.managerName,
        amount,
      })}
      time={formatDayAndTime(answer.answeredAt, job.timeZone)}
    >
      <Text variant="detail">
        {t("cap.asked", {
          name: job.providerName,
          amount: formatMoney(capRequest.amount, job.currency),
          reason: capRequest.reason,
        })}
      </Text>
      {answer.note ? (
        <Text variant="detail">{t("quote", { name: answer.managerName, text: answer.note })}</Text>
      ) : null}
    </HistoryCard>
  );
}

function EarlierVisitCard({ job, revisit }: { job: Job; revisit: Revisit }) {
  const { t } = useTranslation("jobs");
  const { visitAt, residentFeedback } = revisit.previousVisit;
  return (
    <HistoryCard
      title={t("revisit.previousVisit")}
      time={visitAt ? formatDayAndTime(visitAt, job.timeZone) : undefined}
    >
      <CompletionReport report={{ ...revisit.previousVisit, providerName: job.providerName }} />
      {residentFeedback ? <FeedbackNotice feedback={residentFeedback} /> : null}
      <Text variant="detail" color="textSecondary">
        {t("revisit.asked", { name: revisit.managerName, reason: revisit.reason })}
      </Text>
    </HistoryCard>
  );
}

/** The earlier visits and the answered cap requests of `job`. Renders nothing without any. */
export function JobHistory({ job }: { job: Job }) {
  const { t } = useTranslation("jobs");
  const revisits = job.revisits ?? [];
  const answeredRequests = (job.capRequests ?? []).filter(({ answer }) => answer !== null);
  if (revisits.length + answeredRequests.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("detail.history")} />
      {answeredRequests.map((capRequest, index) => (
        <CapAnswerCard key={index} job={job} capRequest={capRequest} />
      ))}
      {revisits.map((revisit, index) => (
        <EarlierVisitCard key={index} job={job} revisit={revisit} />
      ))}
    </>
  );
}
