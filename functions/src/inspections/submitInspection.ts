import { listAnsweredItems } from "@commonkeep/domain/inspections/checklist";
import { INSPECTION_STATUS_RANKS } from "@commonkeep/domain/inspections/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { FieldValue } from "firebase-admin/firestore";
import { getMembershipReference, requireMembership } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { createRefusal, requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { queueInspectionNotification } from "./inspectionNotifications";

function describeIssueCount(issueCount: number): string {
  if (issueCount === 0) return "no issues";
  return issueCount === 1 ? "1 issue" : `${issueCount} issues`;
}

export function submitInspection(
  { inspectionId, answers, photoKeys }: ParsedInput<"submitInspection">,
  context: OperationContext,
) {
  const { uid } = context;
  return runAction(context, async (action) => {
    const { firestore, transaction, now } = action;
    const reference = getReference(firestore, "inspections", inspectionId);
    const inspection = await readRequiredDocument(transaction, reference);
    if (!inspection.memberIds.includes(uid)) {
      throw createRefusal("forbidden", `Inspection ${inspectionId} was not issued to the caller`);
    }
    const [membership, organization, property] = await readDocuments(
      transaction,
      getMembershipReference(firestore, inspection.orgId, uid),
      getReference(firestore, "organizations", inspection.orgId),
      getReference(firestore, "properties", inspection.propertyId),
    );
    const submitter = requireMembership(membership);
    if (inspection.submitterId === uid) return;
    requireStatus(inspection, ["due"]);

    const items = listAnsweredItems(answers);
    const issueCount = items.filter(({ result }) => result === "issue").length;
    transaction.update(reference, {
      status: "submitted",
      statusRank: INSPECTION_STATUS_RANKS.submitted,
      answers,
      photoKeys: [...new Set([...items.flatMap((item) => item.photoKeys), ...(photoKeys ?? [])])],
      issueCount,
      nextReminderAt: null,
      submittedAt: now,
      submitterId: uid,
      submitterName: submitter.displayName,
    });
    transaction.update(getReference(firestore, "inspectionSchedules", inspection.propertyId), {
      submittedCount: FieldValue.increment(1),
    });
    queueInspectionNotification(action, inspection, "submitted", {
      recipientIds: organization?.managerIds ?? [],
      actorId: uid,
      title: `Inspection to review: ${property?.name} · ${inspection.unit}`,
      body:
        items.length > 0
          ? `${submitter.displayName} reported ${describeIssueCount(issueCount)}.`
          : `${submitter.displayName} sent their answers.`,
    });
  });
}
