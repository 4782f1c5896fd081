import { getJobPhase, type JobPhase, type JobPhaseFields } from "@commonkeep/domain/jobs/jobPhase";
import { useTranslation } from "react-i18next";
import { Chip, type ChipProps } from "../ui/Chip";

const APPEARANCES: Record<JobPhase, Omit<ChipProps, "label">> = {
  assigned: { tone: "warning" },
  scheduled: { tone: "info" },
  in_progress: { tone: "info" },
  completed: { tone: "neutral" },
  no_access: { tone: "warning", icon: "lock-closed" },
  revisit_requested: { tone: "warning", icon: "refresh" },
  revisit_scheduled: { tone: "info", icon: "refresh" },
  confirmed: { tone: "primary" },
  invoiced: { tone: "info" },
  paid: { tone: "primary", icon: "checkmark" },
  cancelled: { tone: "danger" },
  voided: { tone: "neutral" },
};

export function JobStatusChip({ job }: { job: JobPhaseFields }) {
  const { t } = useTranslation("jobs");
  const phase = getJobPhase(job);
  return <Chip label={t(`phases.${phase}.chip`)} {...APPEARANCES[phase]} />;
}
