import type { Job } from "@commonkeep/domain/jobs/documents";
import { getJobPhase } from "@commonkeep/domain/jobs/jobPhase";
import { hasJobReached, isJobTerminated } from "@commonkeep/domain/jobs/jobState";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useCompletionForm,
  type CompletionDraft,
  type CompletionForm,
} from "../../hooks/jobs/useCompletionForm";
import { useOperation } from "../../hooks/useOperation";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { ReasonSheet } from "../ui/ReasonSheet";
import { SubmitButton } from "../ui/SubmitButton";
import { CompletionFields } from "./CompletionFields";
import { JobLayout, type JobViewProps } from "./JobLayout";
import { ScheduleVisitSheet } from "./ScheduleVisitSheet";
import { ViewInvoiceButton } from "./ViewInvoiceButton";

function ScheduleButton({ job }: { job: Job }) {
  const { t } = useTranslation("jobs");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SubmitButton
        label={t("actions.schedule")}
        icon="calendar-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? <ScheduleVisitSheet job={job} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

/** The actions of a provider at the door or at work. */
function VisitActions({ job, form }: { job: Job; form: CompletionForm }) {
  const { t } = useTranslation("jobs");
  const startJob = useOperation("startJob");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isStarted = job.status !== "scheduled";

  async function reportNoAccess(reason: string) {
    // A job's status cannot skip `in_progress`.
    if (!isStarted) await startJob({ jobId: job.id });
    await form.submitNoAccess(reason);
  }

  return (
    <ActionRow>
      <SubmitButton
        label={t("actions.noAccess")}
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      <SubmitButton
        fill
        label={t(isStarted ? "actions.complete" : "actions.start")}
        onPress={isStarted ? form.submitCompletion : () => startJob({ jobId: job.id })}
      />
      {isSheetOpen ? (
        <ReasonSheet
          isOptional
          isDestructive={false}
          title={t("noAccess.title")}
          subtitle={t("noAccess.subtitle")}
          label={t("noAccess.note")}
          confirmLabel={t("noAccess.confirm")}
          suggestions={[t("noAccess.nobodyHome"), t("noAccess.locked")]}
          onSubmit={reportNoAccess}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </ActionRow>
  );
}

function InvoiceEditorButton({ job }: { job: Job }) {
  const { t } = useTranslation("jobs");
  const navigation = useNavigation();
  const isConfirmed = job.status === "confirmed";
  return (
    <Button
      label={t(isConfirmed ? "actions.createInvoice" : "actions.draftInvoice")}
      icon="receipt-outline"
      variant={isConfirmed ? "primary" : "tinted"}
      onPress={() => navigation.navigate("InvoiceEditor", { jobId: job.id })}
    />
  );
}

function renderFooter(job: Job, form: CompletionForm) {
  if (hasJobReached(job, "invoiced")) return <ViewInvoiceButton jobId={job.id} />;
  if (isJobTerminated(job)) return null;
  if (job.status === "confirmed" || (job.status === "completed" && !job.isRevisitOpen))
    return <InvoiceEditorButton job={job} />;
  return job.visitAt ? <VisitActions job={job} form={form} /> : <ScheduleButton job={job} />;
}

export function ProviderJobView({ job, query, draft }: JobViewProps & { draft: CompletionDraft }) {
  const form = useCompletionForm(job.id, draft);
  const phase = getJobPhase(job);
  const isAtWork = phase === "in_progress" || phase === "revisit_scheduled";
  return (
    <JobLayout
      job={job}
      query={query}
      side="provider"
      footer={renderFooter(job, form)}
      completionFields={isAtWork ? <CompletionFields form={form} /> : null}
    />
  );
}
