import { formatMoney } from "@commonkeep/domain/common/money";
import type { CapRequest, Job, JobSide } from "@commonkeep/domain/jobs/documents";
import { findPendingCapRequest, isAwaitingConfirmation } from "@commonkeep/domain/jobs/jobState";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { SubmitButton } from "../ui/SubmitButton";
import { CounterCapSheet } from "./CapSheets";
import { FeedbackNotice } from "./FeedbackNotice";

interface JobNoticesProps {
  job: Job;
  side: JobSide;
}

function CapRequestNotice({ job, side, capRequest }: JobNoticesProps & { capRequest: CapRequest }) {
  const { t } = useTranslation("jobs");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amount = formatMoney(capRequest.amount, job.currency);
  const previousAmount = formatMoney(capRequest.previousAmount, job.currency);
  if (side === "provider") {
    return (
      <Notice
        tone="info"
        icon="hourglass"
        title={t("cap.pendingProvider", { amount })}
        message={t("cap.pendingProviderDetail", { amount: previousAmount })}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t("cap.pendingManager", { name: job.providerName, amount, previousAmount })}
      message={capRequest.reason}
    >
      <Row>
        <SubmitButton
          variant="link"
          label={t("cap.approveOther")}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen ? (
        <CounterCapSheet job={job} capRequest={capRequest} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </Notice>
  );
}

/** Whatever is unusual about a job right now: a cap request, another visit, or the resident's answer. */
export function JobNotices({ job, side }: JobNoticesProps) {
  const { t } = useTranslation("jobs");
  const capRequest = findPendingCapRequest(job);
  const openRevisit = job.isRevisitOpen ? job.revisits?.at(-1) : undefined;
  const isFeedbackExpected =
    isAwaitingConfirmation(job) && !job.noAccess && job.hasResidentAccount !== false;
  return (
    <>
      {capRequest ? <CapRequestNotice job={job} side={side} capRequest={capRequest} /> : null}
      {openRevisit ? (
        <Notice
          tone="warning"
          icon="refresh"
          title={t("revisit.notice", { name: openRevisit.managerName })}
          message={openRevisit.reason}
        />
      ) : null}
      {isFeedbackExpected ? <FeedbackNotice feedback={job.residentFeedback ?? null} /> : null}
    </>
  );
}
