import { getLocalDate } from "@commonkeep/domain/common/time";
import { isChecklist } from "@commonkeep/domain/inspections/checklist";
import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { isInspectionOverdue } from "@commonkeep/domain/inspections/schedule";
import { formatDate, joinDetails } from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";
import type { ChipProps } from "../ui/Chip";

const t = i18n.getFixedT(null, "inspections");

/** Formats a `yyyy-mm-dd` date as "Jan 9", with the year if it is not the current one in `timeZone`. */
function formatLocalDate(date: string, timeZone: string, now: Date): string {
  const isThisYear = date.slice(0, 4) === getLocalDate(now, timeZone).slice(0, 4);
  return formatDate(date, isThisYear ? "monthDay" : "full");
}

/** "Due Jan 24" or "Was due Jan 8". */
export function formatDueDate(inspection: Inspection, now: Date): string {
  return t(isInspectionOverdue(inspection, now) ? "status.wasDueOn" : "status.dueOn", {
    date: formatLocalDate(inspection.dueAt, inspection.timeZone, now),
  });
}

/** "Jan 9", with the year if it is not that of `now`. */
export function formatShortDate(instant: Date, timeZone: string, now: Date): string {
  return formatLocalDate(getLocalDate(instant, timeZone), timeZone, now);
}

/** "Submitted Jan 9 · 4 photos", or the due date. */
export function formatProgress(inspection: Inspection, now: Date): string {
  const { submittedAt, timeZone, photoKeys } = inspection;
  if (!submittedAt) return formatDueDate(inspection, now);
  return joinDetails(
    t("status.submittedOn", { date: formatShortDate(submittedAt, timeZone, now) }),
    photoKeys.length > 0 && t("status.photos", { count: photoKeys.length }),
  );
}

export function getStatusChip(inspection: Inspection, now: Date): ChipProps {
  const { status, issueCount } = inspection;
  if (isInspectionOverdue(inspection, now)) return { label: t("status.overdue"), tone: "danger" };
  if (status === "due") return { label: t("status.due"), tone: "info" };
  if (status === "reviewed") return { label: t("status.reviewed"), icon: "checkmark" };
  if (!isChecklist(inspection.answers)) return { label: t("report.awaitingReview"), tone: "info" };
  return issueCount > 0
    ? { label: t("status.issues", { count: issueCount }), tone: "warning" }
    : { label: t("status.allGood"), tone: "primary" };
}
