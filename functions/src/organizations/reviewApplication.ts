import type { User } from "@commonkeep/domain/accounts/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import { buildMembership } from "@commonkeep/domain/organizations/memberships";
import { FieldValue } from "firebase-admin/firestore";
import { getMembershipReference, requirePlatformAdmin } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { requireDocument, requireStatus } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { queueNotification } from "../notifications/queueNotification";

function approveApplication(action: Action, organization: Organization, applicant: User): void {
  const { firestore, transaction, now } = action;
  transaction.update(getReference(firestore, "organizations", organization.id), {
    status: "approved",
    managerIds: [applicant.id],
    applicantEmail: FieldValue.delete(),
    reviewedAt: now,
  });
  transaction.create(
    getMembershipReference(firestore, organization.id, applicant.id),
    buildMembership({
      orgId: organization.id,
      userId: applicant.id,
      role: "manager",
      displayName: applicant.displayName,
      propertyId: null,
      unit: null,
      createdAt: now,
    }),
  );
}

/** Keeps the organization as the record of the decision. A resubmission creates a new property. */
function declineApplication(
  { firestore, transaction, now }: Action,
  { id, firstPropertyId }: Organization,
  declineReason: string | null,
): void {
  transaction.update(getReference(firestore, "organizations", id), {
    status: "declined",
    declineReason,
    firstPropertyId: FieldValue.delete(),
    reviewedAt: now,
  });
  if (firstPropertyId) transaction.delete(getReference(firestore, "properties", firstPropertyId));
}

export async function reviewApplication(
  { orgId, decision, declineReason }: ParsedInput<"reviewApplication">,
  context: OperationContext,
): Promise<void> {
  requirePlatformAdmin(context);
  const { firestore } = context;
  await runAction(context, async (action) => {
    const organization = await readRequiredDocument(
      action.transaction,
      getReference(firestore, "organizations", orgId),
    );
    if (organization.status === decision) return;
    requireStatus(organization, ["pending"]);
    const [storedApplicant] = organization.applicantId
      ? await readDocuments(
          action.transaction,
          getReference(firestore, "users", organization.applicantId),
        )
      : [];
    const applicant = requireDocument(storedApplicant, `applicant of organization ${orgId}`);

    const isApproved = decision === "approved";
    if (isApproved) approveApplication(action, organization, applicant);
    else declineApplication(action, organization, declineReason);
    queueNotification(action, {
      id: `application_${orgId}`,
      recipientIds: [applicant.id],
      actorId: null,
      orgId: isApproved ? orgId : null,
      kind: "account",
      title: `${organization.name} ${isApproved ? "is approved" : "wasn't approved"}`,
      body: isApproved
        ? "You can now invite residents and take requests."
        : "You can edit your details and apply again.",
      target: { type: "organization", id: orgId },
    });
  });
}
