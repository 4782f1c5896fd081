import type { Job, JobSide } from "@commonkeep/domain/jobs/documents";
import { canCancelJob, canCloseWithoutPayment } from "@commonkeep/domain/jobs/jobState";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectProviderRelation } from "../../api/dispatch";
import { useBlockAction } from "../../hooks/dispatch/useBlockAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { CloseWithoutPaymentSheet } from "../invoices/CloseWithoutPaymentSheet";
import { MenuButton } from "../ui/MenuButton";
import { ReasonSheet } from "../ui/ReasonSheet";

const CANCEL_REASONS = {
  manager: ["noShow", "wrongTrade"],
  provider: ["unavailable", "wrongTrade"],
} as const;

/** The header button for the less common actions on a job. */
export function JobMenuButton({ job, side }: { job: Job; side: JobSide }) {
  const { t } = useTranslation("jobs");
  const navigation = useStackNavigation();
  const cancelJob = useOperation("cancelJob");
  const [relation] = useLiveQuery(selectProviderRelation(job.orgId, job.providerId)).data;
  const blockAction = useBlockAction(job, relation);
  const [openSheet, setOpenSheet] = useState<"cancel" | "void" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <MenuButton
        title={job.title}
        actions={[
          side === "manager" && {
            label: t("detail.openRequest"),
            icon: "document-text-outline",
            onPress: () =>
              navigation.navigate("RequestDetail", { requestId: job.requestId }, { pop: true }),
          },
          canCancelJob(job, side) && {
            label: t("actions.cancel"),
            icon: "close-circle-outline",
            isDestructive: true,
            requiresNetwork: true,
            onPress: () => setOpenSheet("cancel"),
          },
          canCloseWithoutPayment(job) && {
            label: t("actions.void"),
            icon: "archive-outline",
            requiresNetwork: true,
            onPress: () => setOpenSheet("void"),
          },
          blockAction,
        ]}
      />
      {openSheet === "cancel" ? (
        <ReasonSheet
          title={t("cancel.title")}
          subtitle={t(`cancel.${side}Subtitle`, { name: job.providerName })}
          confirmLabel={t("cancel.confirm")}
          suggestions={CANCEL_REASONS[side].map((key) => t(`cancel.${key}`))}
          onSubmit={(reason) => cancelJob({ jobId: job.id, reason })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === "void" ? (
        <CloseWithoutPaymentSheet jobId={job.id} side={side} onClose={closeSheet} />
      ) : null}
    </>
  );
}
