import { formatMoney } from "@commonkeep/domain/common/money";
import type { CapRequest, Job } from "@commonkeep/domain/jobs/documents";
import { findPendingCapRequest, hasJobReached, isJobOpen } from "@commonkeep/domain/jobs/jobState";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAnswerCapRequest } from "../../hooks/jobs/useAnswerCapRequest";
import { useOperation } from "../../hooks/useOperation";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { ReasonSheet } from "../ui/ReasonSheet";
import { SubmitButton } from "../ui/SubmitButton";
import { ConfirmWorkSheet } from "./ConfirmWorkSheet";
import { JobLayout, type JobViewProps } from "./JobLayout";
import { ViewInvoiceButton } from "./ViewInvoiceButton";

function CapActions({ job, capRequest }: { job: Job; capRequest: CapRequest }) {
  const { t } = useTranslation("jobs");
  const answerCapRequest = useAnswerCapRequest(job, capRequest);
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <ActionRow>
      <SubmitButton
        label={t("cap.decline")}
        variant="secondary"
        onPress={() => setIsDeclining(true)}
      />
      <SubmitButton
        fill
        label={t("cap.approve", { amount: formatMoney(capRequest.amount, job.currency) })}
        onPress={() => answerCapRequest(capRequest.amount)}
      />
      {isDeclining ? (
        <ReasonSheet
          isOptional
          isDestructive={false}
          title={t("cap.declineTitle", {
            amount: formatMoney(capRequest.previousAmount, job.currency),
          })}
          subtitle={t("cap.declineSubtitle", { name: job.providerName })}
          label={t("cap.note")}
          confirmLabel={t("cap.declineConfirm")}
          onSubmit={(note) => answerCapRequest(null, note)}
          onClose={() => setIsDeclining(false)}
        />
      ) : null}
    </ActionRow>
  );
}

/** The manager's decision on a completed visit. The likelier choice is the primary button. */
function ReviewActions({ job }: { job: Job }) {
  const { t } = useTranslation("jobs");
  const requestRevisit = useOperation("requestRevisit");
  const [openSheet, setOpenSheet] = useState<"confirm" | "revisit" | null>(null);
  const isDoubtful = job.noAccess || job.residentFeedback?.isFixed === false;
  const closeSheet = () => setOpenSheet(null);
  return (
    <ActionRow>
      {job.isRevisitOpen ? null : (
        <SubmitButton
          fill
          label={t("actions.revisit")}
          variant={isDoubtful ? "primary" : "secondary"}
          onPress={() => setOpenSheet("revisit")}
        />
      )}
      <SubmitButton
        fill
        label={t("actions.confirm")}
        variant={isDoubtful || job.isRevisitOpen ? "secondary" : "primary"}
        onPress={() => setOpenSheet("confirm")}
      />
      {openSheet === "confirm" ? <ConfirmWorkSheet job={job} onClose={closeSheet} /> : null}
      {openSheet === "revisit" ? (
        <ReasonSheet
          isDestructive={false}
          title={t("revisit.title")}
          subtitle={t("revisit.subtitle", { name: job.providerName })}
          confirmLabel={t("revisit.confirm")}
          suggestions={
            job.noAccess
              ? [t("revisit.noAccess")]
              : [t("revisit.notFixed"), t("revisit.unfinished")]
          }
          onSubmit={(reason) => requestRevisit({ jobId: job.id, reason })}
          onClose={closeSheet}
        />
      ) : null}
    </ActionRow>
  );
}

function RedispatchButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation("jobs");
  const navigation = useStackNavigation();
  return (
    <Button
      label={t("actions.redispatch")}
      onPress={() => navigation.replace("Match", { requestId })}
    />
  );
}

function renderFooter(job: Job) {
  const capRequest = findPendingCapRequest(job);
  if (job.cancelledAt) return <RedispatchButton requestId={job.requestId} />;
  if (hasJobReached(job, "invoiced")) return <ViewInvoiceButton jobId={job.id} />;
  if (capRequest) return <CapActions job={job} capRequest={capRequest} />;
  return isJobOpen(job) && job.status === "completed" ? <ReviewActions job={job} /> : null;
}

export function ManagerJobView({ job, query }: JobViewProps) {
  return <JobLayout job={job} query={query} side="manager" footer={renderFooter(job)} />;
}
