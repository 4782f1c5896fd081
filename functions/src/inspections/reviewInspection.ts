import { INSPECTION_STATUS_RANKS } from "@commonkeep/domain/inspections/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { queueInspectionNotification } from "./inspectionNotifications";
import { readManagedInspection } from "./readManagedInspection";

export function reviewInspection(
  { inspectionId }: ParsedInput<"reviewInspection">,
  context: OperationContext,
) {
  return runAction(context, async (action) => {
    const { transaction, now } = action;
    const { reference, inspection, manager, currentMemberIds } = await readManagedInspection(
      action,
      inspectionId,
      context.uid,
    );
    if (inspection.status === "reviewed") return;
    requireStatus(inspection, ["submitted"]);

    transaction.update(reference, {
      status: "reviewed",
      statusRank: INSPECTION_STATUS_RANKS.reviewed,
      reviewedAt: now,
      reviewerName: manager.displayName,
    });
    queueInspectionNotification(action, inspection, "reviewed", {
      recipientIds: currentMemberIds,
      actorId: context.uid,
      title: "Your home inspection was reviewed",
      body: `${manager.displayName} has gone through your answers. Thank you!`,
    });
  });
}
