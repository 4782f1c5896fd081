import type { MaintenanceRequest, TimelineEvent } from "@commonkeep/domain/requests/documents";
import {
  countReachedMilestones,
  getRequestStage,
  isActiveStage,
  MILESTONES,
} from "@commonkeep/domain/requests/requestStage";
import { getRequestState } from "@commonkeep/domain/requests/requestState";
import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import type { RequestViewProps } from "./RequestChips";
import { describeNextStep, formatTimeInSentence } from "./requestLabels";
import { TimelineRow, type TimelineStep } from "./TimelineRow";

const COLLAPSED_STEP_COUNT = 6;

/** Steps between the manager and the technicians, which tell a resident nothing about their repair. */
const MANAGER_EVENTS: readonly TimelineEvent[] = [
  "diagnosed",
  "classified",
  "offers_sent",
  "offers_withdrawn",
  "offers_ended",
  "invoiced",
  "invoice_disputed",
  "paid",
];

const SETBACK_EVENTS: readonly TimelineEvent[] = [
  "rejected",
  "offers_ended",
  "no_access",
  "job_cancelled",
  "invoice_disputed",
];

type Translate = TFunction<"requests">;

function listPastSteps({ request, audience, now }: RequestViewProps, t: Translate): TimelineStep[] {
  return getRequestState(request)
    .timeline.filter(({ event }) => audience === "manager" || !MANAGER_EVENTS.includes(event))
    .map(({ event, at, actorName, note }) => ({
      state: SETBACK_EVENTS.includes(event) ? "setback" : "done",
      title: t(`timeline.events.${event}`),
      detail: joinDetails(actorName, formatDayAndTime(at, request.timeZone, now)),
      // `RequestOutcome` shows the reason why a request ended.
      note: event === "rejected" || event === "closed" ? null : note,
    }));
}

function describeCurrentStep({ request, audience }: RequestViewProps, t: Translate) {
  const { pendingAction } = getRequestState(request);
  if (audience === "manager" && pendingAction) return t(`waitingForManager.${pendingAction}`);
  const isInvoiceDue = request.job?.status === "confirmed" && request.status !== "closed";
  if (audience === "manager" && isInvoiceDue) return t("managerStages.awaitingInvoice");
  const stage = getRequestStage(request);
  return isActiveStage(stage) ? describeNextStep(request, stage) : null;
}

function listCurrentSteps(props: RequestViewProps, t: Translate): TimelineStep[] {
  const title = describeCurrentStep(props, t);
  if (!title) return [];
  const { waitingSince, pendingAction } = getRequestState(props.request);
  const showsStart = props.audience === "manager" && pendingAction && waitingSince;
  const detail = showsStart
    ? t("timeline.since", { time: formatTimeInSentence(waitingSince, props.request.timeZone) })
    : null;
  return [{ state: "current", title, detail }];
}

function listUpcomingSteps(request: MaintenanceRequest, t: Translate): TimelineStep[] {
  const stage = getRequestStage(request);
  if (!isActiveStage(stage)) return [];
  // Nobody reports the start of work that is done outside the app.
  const milestones =
    stage === "external" ? MILESTONES.slice(-1) : MILESTONES.slice(countReachedMilestones(stage));
  return milestones.map((name) => ({ state: "upcoming", title: t(`timeline.milestones.${name}`) }));
}

/** Who did what and when, then what the request waits for, then what is still to come. */
export function RequestTimeline(props: RequestViewProps) {
  const { t } = useTranslation("requests");
  const [isExpanded, setIsExpanded] = useState(false);
  const pastSteps = listPastSteps(props, t);
  const hiddenCount = isExpanded ? 0 : Math.max(0, pastSteps.length - COLLAPSED_STEP_COUNT);
  const steps = [
    ...pastSteps.slice(hiddenCount),
    ...listCurrentSteps(props, t),
    ...(props.audience === "resident" ? listUpcomingSteps(props.request, t) : []),
  ];

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t("timeline.title")}
      </Text>
      {hiddenCount > 0 ? (
        <Button
          compact
          variant="secondary"
          label={t("timeline.showEarlier", { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
      <Column gap="none">
        {steps.map((step, index) => (
          <TimelineRow key={index} {...step} isLast={index === steps.length - 1} />
        ))}
      </Column>
    </Card>
  );
}
