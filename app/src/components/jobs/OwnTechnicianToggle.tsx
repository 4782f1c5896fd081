import type { Job } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { selectProviderRelation } from "../../api/dispatch";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useIsOffline } from "../../stores/sessionStore";
import { ToggleRow } from "../ui/Toggle";

/** Marks the provider of `job` as one of the organization's own technicians. */
export function OwnTechnicianToggle({ job: { orgId, providerId } }: { job: Job }) {
  const { t } = useTranslation("dispatch");
  const isOffline = useIsOffline();
  const relations = useLiveQuery(selectProviderRelation(orgId, providerId));
  const setProviderPreferred = useOperation("setProviderPreferred");
  const { runAction, isPending } = useAsyncAction((isPreferred: boolean) =>
    setProviderPreferred({ orgId, providerId, isPreferred }),
  );
  return (
    <ToggleRow
      icon="ribbon"
      tone="primary"
      title={t("ownTechnicians.toggle")}
      subtitle={t("ownTechnicians.toggleDetail")}
      value={relations.data[0]?.isPreferred ?? false}
      disabled={isOffline || isPending || relations.status !== "ready"}
      onChange={runAction}
    />
  );
}
