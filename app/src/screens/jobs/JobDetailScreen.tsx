import { useTranslation } from "react-i18next";
import { selectJob } from "../../api/jobs";
import { ManagerJobView } from "../../components/jobs/ManagerJobView";
import { ProviderJobView } from "../../components/jobs/ProviderJobView";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { useCompletionDraft } from "../../hooks/jobs/useCompletionForm";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

export function JobDetailScreen() {
  const { t } = useTranslation("jobs");
  const { jobId } = useRouteParams<"JobDetail">();
  const { uid } = useSession();
  const query = useLiveDocument(selectJob(jobId));
  const draft = useCompletionDraft(jobId);
  const job = query.data;

  if (!job || !draft.isLoaded) {
    return (
      <QueryFallbackScreen
        title={t("detail.title")}
        query={job ? { ...query, status: "loading" } : query}
        skeleton="detail"
      />
    );
  }
  if (job.providerId !== uid) return <ManagerJobView key={job.id} job={job} query={query} />;
  return <ProviderJobView key={job.id} job={job} query={query} draft={draft} />;
}
