import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { buildFormValues, listRecentLines } from "@commonkeep/domain/invoices/invoiceForm";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { hasJobReached, isJobTerminated } from "@commonkeep/domain/jobs/jobState";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectInvoice, selectRecentInvoices } from "../../api/invoices";
import { selectJob } from "../../api/jobs";
import { InvoiceEditor } from "../../components/invoices/InvoiceEditor";
import { EmptyState } from "../../components/ui/EmptyState";
import { StackHeader } from "../../components/ui/Headers";
import { QueryFallback } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { useNumberSeparators } from "../../hooks/invoices/useAmountParser";
import { useInvoiceDraft } from "../../hooks/invoices/useInvoiceDraft";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useRouteParams } from "../../navigation/useRouteParams";
import { useOpenTab, useStackNavigation } from "../../navigation/useStackNavigation";
import { useIsOffline } from "../../stores/sessionStore";

function FallbackScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation("invoices");
  return <Screen header={<StackHeader title={t("detail.fallbackTitle")} />}>{children}</Screen>;
}

function NotInvoiceableScreen({ reason }: { reason: "closed" | "unfinished" }) {
  const { t } = useTranslation("invoices");
  const openTab = useOpenTab();
  return (
    <FallbackScreen>
      <EmptyState
        tone="neutral"
        icon="receipt-outline"
        title={t(`editor.${reason}.title`)}
        message={t(`editor.${reason}.message`)}
        action={{ label: t("list.seeJobs"), onPress: () => openTab("Jobs") }}
      />
    </FallbackScreen>
  );
}

/** Opens the editor with the saved draft, else with the disputed invoice, else blank at the last tax rate. */
function EditorLoader({ job, disputedInvoice }: { job: Job; disputedInvoice?: Invoice }) {
  const separators = useNumberSeparators();
  const isOffline = useIsOffline();
  const draft = useInvoiceDraft(job.id);
  const recentInvoices = useLiveQuery(selectRecentInvoices(job.providerId));

  // Offline, the editor opens without recent invoices, and it must stay open when the network returns.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && draft.isLoaded && (recentInvoices.status !== "loading" || isOffline))
    setIsReady(true);
  if (!isReady) {
    return (
      <FallbackScreen>
        <Skeleton shape="form" />
      </FallbackScreen>
    );
  }

  const revision = (disputedInvoice?.revision ?? 0) + 1;
  const savedDraft = draft.initialDraft?.revision === revision ? draft.initialDraft : undefined;
  const blankContent = { lines: [], taxRate: recentInvoices.data[0]?.taxRate ?? "0", notes: null };
  const initialDraft = savedDraft ?? {
    revision,
    values: buildFormValues(disputedInvoice ?? blankContent, separators),
    receiptPhotoKeys: disputedInvoice?.receiptPhotoKeys ?? [],
  };
  return (
    <InvoiceEditor
      job={job}
      disputedInvoice={disputedInvoice}
      recentLines={listRecentLines(recentInvoices.data)}
      initialDraft={initialDraft}
      isDraftRestored={savedDraft !== undefined}
      saveDraft={draft.saveDraft}
    />
  );
}

export function InvoiceEditorScreen() {
  const { jobId } = useRouteParams<"InvoiceEditor">();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const jobResult = useLiveDocument(selectJob(jobId));
  const invoiceResult = useLiveDocument(selectInvoice(jobId));
  const { clearDraft } = useInvoiceDraft(jobId);
  const [job, invoice] = [jobResult.data, invoiceResult.data];

  // The listener ends the editor, not the call's response, so that a lost response ends it too.
  const isSubmitted = invoice !== undefined && invoice.status !== "disputed";
  const isSubmissionConfirmed = isSubmitted && invoiceResult.mirroredAt === null;
  const isTerminated = job !== undefined && isJobTerminated(job);
  useEffect(() => {
    if (isSubmissionConfirmed || isTerminated) void clearDraft();
    if (isSubmissionConfirmed && isFocused) navigation.popTo("InvoiceDetail", { invoiceId: jobId });
  }, [isSubmissionConfirmed, isTerminated, isFocused, clearDraft, navigation, jobId]);

  if (!job) {
    return (
      <FallbackScreen>
        <QueryFallback query={jobResult} skeleton="form" />
      </FallbackScreen>
    );
  }
  if (isTerminated) return <NotInvoiceableScreen reason="closed" />;
  if (!hasJobReached(job, "completed")) return <NotInvoiceableScreen reason="unfinished" />;
  if (isSubmitted || (hasJobReached(job, "invoiced") && !invoice)) {
    const status = invoiceResult.status === "ready" ? "loading" : invoiceResult.status;
    return (
      <FallbackScreen>
        <QueryFallback query={{ ...invoiceResult, status }} skeleton="form" />
      </FallbackScreen>
    );
  }
  return <EditorLoader key={invoice?.revision} job={job} disputedInvoice={invoice} />;
}
