import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Organization } from "@commonkeep/domain/organizations/documents";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";

/** Deletes the records of an `organization` that is pending or declined. */
export function deleteApplication(
  { firestore, transaction }: Action,
  { id, firstPropertyId }: Organization,
): void {
  transaction.delete(getReference(firestore, "organizations", id));
  if (firstPropertyId) transaction.delete(getReference(firestore, "properties", firstPropertyId));
}

/** Takes the applicant off the status screen. An application that is still pending is withdrawn. */
export function closeApplication(
  { orgId }: ParsedInput<"closeApplication">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  return runAction(context, async (action) => {
    const userReference = getReference(firestore, "users", uid);
    const [user, organization] = await readDocuments(
      action.transaction,
      userReference,
      getReference(firestore, "organizations", orgId),
    );
    if (organization && organization.applicantId !== uid) {
      throw createRefusal("forbidden", `The caller is not the applicant of organization ${orgId}`);
    }
    if (organization?.status === "pending") deleteApplication(action, organization);
    if (user?.applicationOrgId === orgId) {
      action.transaction.update(userReference, { applicationOrgId: null });
    }
  });
}
