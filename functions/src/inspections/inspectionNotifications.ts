import type { Inspection } from "@commonkeep/domain/inspections/documents";
import { isInspectionOverdue } from "@commonkeep/domain/inspections/schedule";
import { DateTime } from "luxon";
import type { Action } from "../core/runAction";
import { queueNotification, type NotificationDraft } from "../notifications/queueNotification";

function formatDueDate({ dueAt }: Inspection): string {
  return DateTime.fromISO(dueAt, { locale: "en-US" }).toFormat("cccc, LLL d");
}

/** Notifies about `inspection`. `eventName` must differ for each notification of one inspection. */
export function queueInspectionNotification(
  action: Action,
  inspection: Inspection,
  eventName: string,
  fields: Pick<NotificationDraft, "recipientIds" | "actorId" | "title" | "body">,
): void {
  queueNotification(action, {
    ...fields,
    id: `inspection_${inspection.id}_${eventName}`,
    orgId: inspection.orgId,
    kind: "inspections",
    target: { type: "inspection", id: inspection.id },
  });
}

export function notifyInspectionIssued(
  action: Action,
  inspection: Inspection,
  recipientIds: readonly string[],
): void {
  queueInspectionNotification(action, inspection, "issued", {
    recipientIds,
    actorId: null,
    title: "Time for your home inspection",
    body: `A room-by-room check that takes about 10 minutes. Please send it by ${formatDueDate(inspection)}.`,
  });
}

export function notifyInspectionDue(
  action: Action,
  inspection: Inspection,
  actorId: string | null,
): void {
  const isOverdue = isInspectionOverdue(inspection, action.now);
  queueInspectionNotification(action, inspection, `reminder_${action.now.getTime()}`, {
    recipientIds: inspection.memberIds,
    actorId,
    title: isOverdue ? "Your home inspection is overdue" : "Reminder: your home inspection",
    body: `It ${isOverdue ? "was" : "is"} due ${formatDueDate(inspection)} and takes about 10 minutes.`,
  });
}
