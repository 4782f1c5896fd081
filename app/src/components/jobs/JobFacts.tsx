import type { Job, JobSide } from "@commonkeep/domain/jobs/documents";
import { canScheduleJob, findPendingCapRequest, isJobOpen } from "@commonkeep/domain/jobs/jobState";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDayAndTime, formatUnit, joinDetails } from "../../i18n/formatters";
import { formatCap } from "../dispatch/formatters";
import { openDirections } from "../dispatch/openDirections";
import { IconButton } from "../ui/IconButton";
import { ListGroup, ListRow } from "../ui/ListRow";
import { SubmitButton } from "../ui/SubmitButton";
import { RequestCapSheet } from "./CapSheets";
import { ScheduleVisitSheet } from "./ScheduleVisitSheet";

function VisitRow({ job, visitAt }: { job: Job; visitAt: Date }) {
  const { t } = useTranslation("jobs");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar"
        tone="primary"
        title={formatDayAndTime(visitAt, job.timeZone)}
        subtitle={t("detail.visitDetail")}
        trailing={
          <SubmitButton
            variant="link"
            label={t("detail.reschedule")}
            accessibleName={t("detail.rescheduleName")}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen ? <ScheduleVisitSheet job={job} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

function CapRow({ job, canRaise }: { job: Job; canRaise: boolean }) {
  const { t } = useTranslation("jobs");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { capAmount } = job;
  if (capAmount === null) return <ListRow icon="cash" tone="info" title={t("detail.noCap")} />;
  return (
    <>
      <ListRow
        icon="cash"
        tone="info"
        title={formatCap(capAmount, job.currency)}
        subtitle={t("detail.capDetail")}
        trailing={
          canRaise ? (
            <SubmitButton
              variant="link"
              label={t("cap.ask")}
              accessibleName={t("cap.askTitle")}
              onPress={() => setIsSheetOpen(true)}
            />
          ) : null
        }
      />
      {isSheetOpen ? (
        <RequestCapSheet job={job} capAmount={capAmount} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}

/** Where the job is, when, how to get in, and how much may be spent. */
export function JobFacts({ job, side }: { job: Job; side: JobSide }) {
  const { t } = useTranslation("jobs");
  const isOpen = isJobOpen(job);
  const isOpenForProvider = isOpen && side === "provider";
  return (
    <ListGroup>
      <ListRow
        icon="location"
        tone="primary"
        title={job.address}
        subtitle={joinDetails(
          formatUnit(job.unit),
          job.locationInUnit !== formatUnit(job.unit) && job.locationInUnit,
        )}
        trailing={
          isOpenForProvider ? (
            <IconButton
              label={t("detail.directions")}
              icon="navigate-outline"
              onPress={() => openDirections(job.address)}
            />
          ) : null
        }
      />
      {isOpenForProvider && job.visitAt && canScheduleJob(job) ? (
        <VisitRow job={job} visitAt={job.visitAt} />
      ) : null}
      {isOpen && (job.unit || job.entryNotes) ? (
        <ListRow
          icon={job.entryPermitted ? "key" : "lock-closed"}
          tone="warning"
          title={t(job.entryPermitted ? "detail.entryPermitted" : "detail.entryNotPermitted")}
          subtitle={job.entryNotes}
        />
      ) : null}
      <CapRow job={job} canRaise={isOpenForProvider && !findPendingCapRequest(job)} />
    </ListGroup>
  );
}
