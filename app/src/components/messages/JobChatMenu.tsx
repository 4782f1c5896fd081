import type { Job } from "@commonkeep/domain/jobs/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectProviderRelation } from "../../api/messages";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useSession } from "../../hooks/useSession";
import { showDialog, showToast } from "../../stores/overlayStore";
import { ActionSheet } from "../ui/ActionSheet";

/** The options of a job's thread: its job, its invoice, and blocking the other side. */
export function JobChatMenu({ job, onClose }: { job: Job; onClose(): void }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const setProviderBlocked = useOperation("setProviderBlocked");
  const { orgId, providerId } = job;
  const isProvider = useSession().uid === providerId;
  const relations = useLiveQuery(selectProviderRelation(orgId, providerId));
  const [relation] = relations.data;
  const isBlocked = isProvider ? relation?.isBlockedByProvider : relation?.isBlockedByOrganization;
  const name = isProvider ? job.orgName : job.businessName;

  async function blockOtherSide() {
    const isConfirmed = await showDialog({
      title: t("block.title", { name }),
      message: t(isProvider ? "block.providerMessage" : "block.managerMessage"),
      icon: "ban",
      tone: "danger",
      confirmLabel: t("block.confirm"),
    });
    if (!isConfirmed) return;
    await setProviderBlocked({ orgId, providerId, isBlocked: true });
    showToast(t("block.blocked", { name }));
  }

  async function unblockOtherSide() {
    await setProviderBlocked({ orgId, providerId, isBlocked: false });
    showToast(t("block.unblocked", { name }));
  }

  return (
    <ActionSheet
      title={job.title}
      onClose={onClose}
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
        relations.status === "ready" && {
          label: t(isBlocked ? "block.undoAction" : "block.action", { name }),
          icon: "ban",
          isDestructive: !isBlocked,
          requiresNetwork: true,
          onPress: isBlocked ? unblockOtherSide : blockOtherSide,
        },
      ]}
    />
  );
}
