import { useTranslation } from "react-i18next";
import { selectJob } from "../../api/jobs";
import { ManagerJobView } from "../../components/jobs/ManagerJobView";
import { ProviderJobView } from "../../components/jobs/ProviderJobView";
import { StackHeader } from "../../components/ui/Headers";
import { QueryFallback } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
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
      <Screen header={<StackHeader title={t("detail.title")} />}>
        <QueryFallback query={job ? { ...query, status: "loading" } : query} skeleton="detail" />
      </Screen>
    );
  }
  if (job.providerId !== uid) return <ManagerJobView key={job.id} job={job} query={query} />;
  return <ProviderJobView key={job.id} job={job} query={query} draft={draft} />;
}
