import { wasRemindedToday } from "@commonkeep/domain/inspections/schedule";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { notifyInspectionDue } from "./inspectionNotifications";
import { readManagedInspection } from "./readManagedInspection";

/** Reminds the occupants of a due inspection. A second call on the same local day does nothing. */
export function sendInspectionReminder(
  { inspectionId }: ParsedInput<"sendInspectionReminder">,
  context: OperationContext,
) {
  return runAction(context, async (action) => {
    const { reference, inspection } = await readManagedInspection(
      action,
      inspectionId,
      context.uid,
    );
    if (wasRemindedToday(inspection, action.now)) return;
    requireStatus(inspection, ["due"]);
    action.transaction.update(reference, { remindedAt: action.now });
    notifyInspectionDue(action, inspection, context.uid);
  });
}
