import type { Job, JobSide } from "@commonkeep/domain/jobs/documents";
import {
  canScheduleJob,
  findPendingCapRequest,
  isAwaitingConfirmation,
  isJobOpen,
} from "@commonkeep/domain/jobs/jobState";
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

interface JobFactsProps {
  job: Job;
  side: JobSide;
}

function VisitRow({ job, side, visitAt }: JobFactsProps & { visitAt: Date }) {
  const { t } = useTranslation("jobs");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canMove = side === "provider" && canScheduleJob(job);
  return (
    <>
      <ListRow
        icon="calendar"
        tone="primary"
        title={formatDayAndTime(visitAt, job.timeZone)}
        subtitle={t(canMove ? "detail.visitDetail" : "detail.visit")}
        trailing={
          canMove ? (
            <SubmitButton
              variant="link"
              label={t("detail.reschedule")}
              accessibleName={t("detail.rescheduleName")}
              onPress={() => setIsSheetOpen(true)}
            />
          ) : null
        }
      />
      {isSheetOpen ? <ScheduleVisitSheet job={job} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

function CapRow({ job, side }: JobFactsProps) {
  const { t } = useTranslation("jobs");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { capAmount } = job;
  const canRaise = side === "provider" && isJobOpen(job) && !findPendingCapRequest(job);
  if (capAmount === null) return <ListRow icon="wallet" tone="info" title={t("detail.noCap")} />;
  return (
    <>
      <ListRow
        icon="wallet"
        tone="info"
        title={formatCap(capAmount, job.currency)}
        subtitle={t(`detail.capDetail.${side}`)}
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

/** When the job is, where, how to get in, and how much may be spent. */
export function JobFacts({ job, side }: JobFactsProps) {
  const { t } = useTranslation("jobs");
  const isOpen = isJobOpen(job);
  const isEntryRelevant = isOpen && (!isAwaitingConfirmation(job) || job.noAccess);
  return (
    <ListGroup>
      {job.visitAt && !job.cancelledAt ? (
        <VisitRow job={job} side={side} visitAt={job.visitAt} />
      ) : null}
      <ListRow
        icon="location"
        tone="primary"
        title={job.address}
        subtitle={joinDetails(
          formatUnit(job.unit),
          job.locationInUnit !== formatUnit(job.unit) && job.locationInUnit,
        )}
        trailing={
          isOpen && side === "provider" ? (
            <IconButton
              label={t("detail.directions")}
              icon="navigate-outline"
              onPress={() => openDirections(job.address)}
            />
          ) : null
        }
      />
      {isEntryRelevant && (job.unit || job.entryNotes) ? (
        <ListRow
          icon={job.entryPermitted ? "key" : "lock-closed"}
          tone="warning"
          title={t(job.entryPermitted ? "detail.entryPermitted" : "detail.entryNotPermitted")}
          subtitle={job.entryNotes}
        />
      ) : null}
      <CapRow job={job} side={side} />
    </ListGroup>
  );
}
