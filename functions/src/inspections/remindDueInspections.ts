import { calculateNextReminderAt } from "@commonkeep/domain/inspections/schedule";
import { getCollection, getReference, readDocuments } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import { runAction } from "../core/runAction";
import type { ScheduledJob, ServerContext } from "../core/types";
import { notifyInspectionDue } from "./inspectionNotifications";

function sendAutomaticReminder(context: ServerContext, inspectionId: string) {
  return runAction(context, async (action) => {
    const { firestore, transaction, now } = action;
    const reference = getReference(firestore, "inspections", inspectionId);
    const [inspection] = await readDocuments(transaction, reference);
    if (!inspection?.nextReminderAt || inspection.nextReminderAt > now) return;
    transaction.update(reference, { nextReminderAt: calculateNextReminderAt(inspection, now) });
    notifyInspectionDue(action, inspection, null);
  });
}

export const remindDueInspections: ScheduledJob = {
  intervalMinutes: 60,
  async run(context) {
    const query = getCollection(context.firestore, "inspections")
      .where("nextReminderAt", "<=", context.services.clock.now())
      .orderBy("nextReminderAt");
    await processBacklog(query, ({ id }) => sendAutomaticReminder(context, id));
  },
};
