import { buildFormValues, listRecentLines } from "@commonkeep/domain/invoices/invoiceForm";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { hasJobReached, isJobTerminated } from "@commonkeep/domain/jobs/jobState";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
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
import { invoiceDraftSchema } from "../../hooks/invoices/useInvoiceForm";
import { useDraft } from "../../hooks/useDraft";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";
import { useOpenTab, useStackNavigation } from "../../navigation/useStackNavigation";
import { useIsOffline } from "../../stores/sessionStore";

function FallbackScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation("invoices");
  return <Screen header={<StackHeader title={t("detail.fallbackTitle")} />}>{children}</Screen>;
}

function NotInvoiceableState({ job }: { job: Job }) {
  const { t } = useTranslation("invoices");
  const openTab = useOpenTab();
  const reason = isJobTerminated(job) ? "closed" : "unfinished";
  return (
    <EmptyState
      tone="neutral"
      icon="receipt-outline"
      title={t(`editor.${reason}.title`)}
      message={t(`editor.${reason}.message`)}
      action={{ label: t("list.seeJobs"), onPress: () => openTab("Jobs") }}
    />
  );
}

export function InvoiceEditorScreen() {
  const { jobId } = useRouteParams<"InvoiceEditor">();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const separators = useNumberSeparators();
  const jobResult = useLiveDocument(selectJob(jobId));
  const invoiceResult = useLiveDocument(selectInvoice(jobId));
  const recentInvoices = useLiveQuery(selectRecentInvoices(useSession().uid));
  const draft = useDraft(`invoice/${jobId}`, invoiceDraftSchema);
  const { clearDraft } = draft;
  const [job, invoice] = [jobResult.data, invoiceResult.data];

  // The listener ends the editor, not the call's response, so that a lost response ends it too.
  const isSubmitted = invoice !== undefined && invoice.status !== "disputed";
  const isSubmissionConfirmed = isSubmitted && invoiceResult.mirroredAt === null;
  const isTerminated = job !== undefined && isJobTerminated(job);
  useEffect(() => {
    if (isSubmissionConfirmed || isTerminated) void clearDraft();
    if (isSubmissionConfirmed && isFocused) navigation.popTo("InvoiceDetail", { invoiceId: jobId });
  }, [isSubmissionConfirmed, isTerminated, isFocused, clearDraft, navigation, jobId]);

  function renderFallback() {
    if (!job) return <QueryFallback query={jobResult} skeleton="detail" />;
    if (isTerminated || !hasJobReached(job, "completed")) return <NotInvoiceableState job={job} />;
    if (isSubmitted || (hasJobReached(job, "invoiced") && !invoice)) {
      const status = invoiceResult.status === "ready" ? "loading" : invoiceResult.status;
      return <QueryFallback query={{ ...invoiceResult, status }} skeleton="detail" />;
    }
    // Offline, the editor opens without the recent lines.
    const isLoading = !draft.isLoaded || (recentInvoices.status === "loading" && !isOffline);
    return isLoading ? <Skeleton shape="detail" /> : null;
  }

  const fallback = renderFallback();
  if (fallback || !job) return <FallbackScreen>{fallback}</FallbackScreen>;

  const revision = (invoice?.revision ?? 0) + 1;
  const savedDraft = draft.initialDraft?.revision === revision ? draft.initialDraft : undefined;
  const blankContent = { lines: [], taxRate: recentInvoices.data[0]?.taxRate ?? "0", notes: null };
  return (
    <InvoiceEditor
      key={revision}
      job={job}
      disputedInvoice={invoice}
      recentLines={listRecentLines(recentInvoices.data)}
      initialDraft={
        savedDraft ?? {
          revision,
          values: buildFormValues(invoice ?? blankContent, separators),
          receiptPhotoKeys: invoice?.receiptPhotoKeys ?? [],
        }
      }
      isDraftRestored={savedDraft !== undefined}
      saveDraft={draft.saveDraft}
    />
  );
}
