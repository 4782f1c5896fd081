import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Property } from "@commonkeep/domain/organizations/documents";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { resolveAddress } from "./resolveAddress";

type Input = ParsedInput<"saveProperty">;

/** Authorizes the call and returns the stored property, if one exists. */
async function readEditableProperty(
  reader: Transaction | Firestore,
  { orgId, propertyId, maintenanceContactId }: Input,
  { firestore, uid }: OperationContext,
): Promise<Property | undefined> {
  const [membership, property, organization] = await readDocuments(
    reader,
    getMembershipReference(firestore, orgId, uid),
    getReference(firestore, "properties", propertyId),
    getReference(firestore, "organizations", orgId),
  );
  requireManager(membership);
  if (property && property.orgId !== orgId) {
    throw createRefusal("forbidden", `Property ${propertyId} belongs to another organization`);
  }
  if (maintenanceContactId && !organization?.managerIds.includes(maintenanceContactId)) {
    throw createRefusal(
      "invalid_input",
      "maintenanceContactId is not a manager of the organization",
    );
  }
  return property;
}

/** Creates or edits a property. An unchanged address is not geocoded, so edits survive a geocoder outage. */
export async function saveProperty(input: Input, context: OperationContext) {
  const { orgId, propertyId, name, maintenanceContactId } = input;
  const storedProperty = await readEditableProperty(context.firestore, input, context);
  const { placeId, address, lat, lng, timeZone } =
    storedProperty?.address === input.address
      ? storedProperty
      : await resolveAddress(context, input.address);

  await runAction(context, async ({ firestore, transaction }) => {
    const property = await readEditableProperty(transaction, input, context);
    transaction.set(getReference(firestore, "properties", propertyId), {
      id: propertyId,
      orgId,
      selfInspectionEnabled: false,
      inspectionIntervalDays: null,
      ...property,
      name,
      maintenanceContactId,
      placeId,
      address,
      lat,
      lng,
      timeZone,
    });
  });
  return { propertyId };
}
