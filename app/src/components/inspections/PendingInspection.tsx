import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { isInspectionOverdue } from "@commonkeep/domain/inspections/schedule";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { formatDayAndTime } from "../../i18n/formatters";
import { EmptyState } from "../ui/EmptyState";
import { ListGroup, ListRow } from "../ui/ListRow";
import { formatDueDate, formatShortDate } from "./inspectionLabels";

/** What a manager sees of an inspection that is still due. */
export function PendingInspection({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation("inspections");
  const now = useNow();
  const { issuedAt, nextReminderAt, remindedAt, timeZone } = inspection;
  const tone = isInspectionOverdue(inspection, now) ? "danger" : "info";
  return (
    <>
      <EmptyState
        compact
        icon="hourglass-outline"
        tone={tone}
        title={t("report.waitingTitle")}
        message={t("report.waitingMessage")}
      />
      <ListGroup>
        <ListRow
          icon="calendar"
          tone={tone}
          title={formatDueDate(inspection, now)}
          subtitle={t("report.askedOn", { date: formatShortDate(issuedAt, timeZone, now) })}
        />
        {nextReminderAt ? (
          <ListRow
            icon="alarm"
            title={t("report.automaticReminder")}
            subtitle={formatDayAndTime(nextReminderAt, timeZone)}
          />
        ) : null}
        {remindedAt ? (
          <ListRow
            icon="notifications"
            title={t("report.lastReminder")}
            subtitle={formatDayAndTime(remindedAt, timeZone)}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
