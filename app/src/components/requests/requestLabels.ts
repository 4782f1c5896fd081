import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import {
  getRequestStage,
  type ActiveStage,
  type RequestStage,
} from "@commonkeep/domain/requests/requestStage";
import { formatDayAndTime, formatUnit, joinDetails } from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme/colors";
import type { ChipProps } from "../ui/Chip";

const t = i18n.getFixedT(null, "requests");

const STAGE_TONES: Record<RequestStage, Tone> = {
  review: "warning",
  approved: "info",
  offered: "info",
  assigned: "info",
  external: "info",
  scheduled: "info",
  no_access: "warning",
  revisit: "warning",
  in_progress: "info",
  completed: "primary",
  fixed: "primary",
  rejected: "danger",
  duplicate: "neutral",
  closed: "neutral",
};

export function getResidentStatus(request: MaintenanceRequest): ChipProps {
  const stage = getRequestStage(request);
  return { label: t(`stages.${stage}`), tone: STAGE_TONES[stage] };
}

/** Names the manager's next step if there is one, and otherwise where the request stands, invoicing included. */
export function getManagerStatus(request: MaintenanceRequest): ChipProps {
  const { pendingAction, job, status } = request;
  const stage = getRequestStage(request);
  if (pendingAction || stage === "review") {
    const tone = pendingAction === "redispatch" ? "danger" : "info";
    return { label: t(`pendingActions.${pendingAction ?? "review"}`), tone };
  }
  if (job?.status === "paid") return { label: t("managerStages.paid"), tone: "primary" };
  if ((job?.status === "confirmed" || job?.status === "invoiced") && status !== "closed") {
    const key = job.status === "invoiced" ? "invoiced" : "awaitingInvoice";
    return { label: t(`managerStages.${key}`), tone: "neutral" };
  }
  if (stage === "offered" || stage === "external" || stage === "rejected" || stage === "duplicate")
    return { label: t(`managerStages.${stage}`), tone: "neutral" };
  return getResidentStatus(request);
}

/** "today at 2:00 PM": a relative day loses its capital inside a sentence, a weekday keeps it. */
export function formatTimeInSentence(instant: Date, timeZone: string | undefined): string {
  const text = formatDayAndTime(instant, timeZone);
  const relativeDays = [i18n.t("time.today"), i18n.t("time.tomorrow"), i18n.t("time.yesterday")];
  const relativeDay = relativeDays.find((day) => text.startsWith(day));
  return relativeDay ? text.replace(relativeDay, relativeDay.toLowerCase()) : text;
}

/** Says what the repair is waiting for. */
export function describeNextStep(request: MaintenanceRequest, stage: ActiveStage): string {
  const visitAt = request.job?.visitAt;
  const step = stage === "revisit" && visitAt ? "scheduled" : stage;
  return t(`nextSteps.${step}`, {
    name: request.externalHandling?.handlerName ?? "",
    time: visitAt ? formatTimeInSentence(visitAt, request.timeZone) : "",
  });
}

/** "Tomorrow at 10:00 AM" while a visit is arranged and the work has not started. */
export function formatUpcomingVisit(request: MaintenanceRequest, now: Date): string | undefined {
  const stage = getRequestStage(request);
  if (stage !== "scheduled" && stage !== "revisit" && stage !== "external") return undefined;
  const visitAt = stage === "external" ? request.externalHandling?.visitAt : request.job?.visitAt;
  return visitAt ? formatDayAndTime(visitAt, request.timeZone, now) : undefined;
}

export function formatRequestNumber({ requestNumber }: MaintenanceRequest): string | undefined {
  return requestNumber === undefined ? undefined : t("number", { number: requestNumber });
}

/** "Unit 4B · Kitchen". */
export function formatRequestLocation({ unit, locationInUnit }: MaintenanceRequest): string {
  return joinDetails(formatUnit(unit), locationInUnit);
}
