import type { Job } from "@commonkeep/domain/jobs/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectProviderRelation } from "../../api/dispatch";
import { useBlockAction } from "../../hooks/dispatch/useBlockAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { MenuButton } from "../ui/MenuButton";

/** The header menu of a job's thread: its job, its invoice, and blocking the other side. */
export function JobChatMenu({ job }: { job: Job }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const relations = useLiveQuery(selectProviderRelation(job.orgId, job.providerId));
  const blockAction = useBlockAction(job, relations.data[0]);

  return (
    <MenuButton
      title={job.title}
      actions={[
        {
          label: t("actions.viewJob"),
          icon: "briefcase-outline",
          onPress: () => navigation.navigate("JobDetail", { jobId: job.id }),
        },
        (job.status === "invoiced" || job.status === "paid") && {
          label: t("actions.viewInvoice"),
          icon: "receipt-outline",
          onPress: () => navigation.navigate("InvoiceDetail", { invoiceId: job.id }),
        },
        relations.status === "ready" && blockAction,
      ]}
    />
  );
}
