import type { OperationOutput, ParsedInput } from "@commonkeep/domain/operations";
import { MANAGER_CODE_LIFETIME_DAYS } from "@commonkeep/domain/organizations/inviteCodes";
import type { Firestore } from "firebase-admin/firestore";
import { DateTime } from "luxon";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getCollection, getReference, readDocuments, readQuery } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { generateInviteCode } from "./generateInviteCode";
import { getResultReference, storeResult } from "./operationResults";

type Output = OperationOutput<"createInviteCode">;

/** Returns the id of the organization's only property, or null if it has several. */
async function findOnlyPropertyId(firestore: Firestore, orgId: string): Promise<string | null> {
  const [first, second] = await readQuery(
    getCollection(firestore, "properties").where("orgId", "==", orgId).limit(2),
  );
  return first && !second ? first.id : null;
}

export async function createInviteCode(
  input: ParsedInput<"createInviteCode">,
  context: OperationContext,
): Promise<Output> {
  const { orgId, role, operationId } = input;
  const { firestore, uid } = context;
  const resultReference = getResultReference(context, "createInviteCode", operationId);
  const propertyId =
    input.propertyId ?? (role === "member" ? await findOnlyPropertyId(firestore, orgId) : null);

  return runAction(context, async (action) => {
    const [membership, result, property] = await readDocuments(
      action.transaction,
      getMembershipReference(firestore, orgId, uid),
      resultReference,
      ...(propertyId ? [getReference(firestore, "properties", propertyId)] : []),
    );
    requireManager(membership);
    if (result) return result.output as Output;
    if (propertyId && property?.orgId !== orgId) {
      throw createRefusal("forbidden", `Property ${propertyId} is not in organization ${orgId}`);
    }
    if (role === "member" && !propertyId) {
      throw createRefusal("invalid_input", "propertyId is required for the role member");
    }

    const code = generateInviteCode();
    const expiry = DateTime.fromJSDate(action.now).plus({ days: MANAGER_CODE_LIFETIME_DAYS });
    action.transaction.create(getReference(firestore, "inviteCodes", code), {
      id: code,
      orgId,
      role,
      propertyId,
      status: "active",
      createdById: uid,
      usedById: null,
      expiresAt: role === "manager" ? expiry.toJSDate() : null,
      createdAt: action.now,
    });
    return storeResult(action, resultReference, { code });
  });
}
