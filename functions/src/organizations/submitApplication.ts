import { DEFAULT_CURRENCY } from "@commonkeep/domain/common/money";
import type { OperationOutput, ParsedInput } from "@commonkeep/domain/operations";
import { randomUUID } from "node:crypto";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { getResultReference, storeResult } from "./operationResults";
import { requireJoinableUser } from "./requireJoinableUser";
import { resolveAddress } from "./resolveAddress";

type Output = OperationOutput<"submitApplication">;

/** Creates a pending organization and its first property. After a decline it creates fresh records. */
export async function submitApplication(
  { name, type, address, operationId }: ParsedInput<"submitApplication">,
  context: OperationContext,
): Promise<Output> {
  const { firestore, uid } = context;
  const userReference = getReference(firestore, "users", uid);
  const resultReference = getResultReference(context, "submitApplication", operationId);
  const [caller, earlierResult] = await readDocuments(firestore, userReference, resultReference);
  requireJoinableUser(caller);
  if (earlierResult) return earlierResult.output as Output;
  const location = await resolveAddress(context, address);

  return runAction(context, async (action) => {
    const { transaction, now } = action;
    const [storedUser, result] = await readDocuments(transaction, userReference, resultReference);
    const user = requireJoinableUser(storedUser);
    if (result) return result.output as Output;

    const [previous] = user.applicationOrgId
      ? await readDocuments(
          transaction,
          getReference(firestore, "organizations", user.applicationOrgId),
        )
      : [];
    if (previous?.status === "pending") {
      const isRepeat =
        previous.name === name && previous.type === type && previous.address === location.address;
      if (isRepeat && previous.firstPropertyId) {
        return { orgId: previous.id, propertyId: previous.firstPropertyId };
      }
      throw createRefusal("invalid_status", `Application ${previous.id} is still pending`);
    }

    const orgId = randomUUID();
    const propertyId = randomUUID();
    transaction.create(getReference(firestore, "organizations", orgId), {
      id: orgId,
      name,
      type,
      status: "pending",
      declineReason: null,
      applicantId: uid,
      applicantName: user.displayName,
      applicantEmail: user.email,
      address: location.address,
      firstPropertyId: propertyId,
      managerIds: [],
      currency: DEFAULT_CURRENCY,
      hasInvoices: false,
      officePhone: null,
      afterHoursPhone: null,
      previousOrgId: previous?.status === "declined" ? previous.id : null,
      createdAt: now,
    });
    transaction.create(getReference(firestore, "properties", propertyId), {
      id: propertyId,
      orgId,
      // An association is named after its community; a landlord company is not.
      name: type === "association" ? name : location.address.replace(/,.*/, ""),
      ...location,
      maintenanceContactId: null,
      selfInspectionEnabled: false,
      inspectionIntervalDays: null,
    });
    transaction.update(userReference, { applicationOrgId: orgId });
    return storeResult(action, resultReference, { orgId, propertyId });
  });
}
