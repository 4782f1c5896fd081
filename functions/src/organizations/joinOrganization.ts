import { getUnitKey } from "@commonkeep/domain/common/units";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type {
  InviteCode,
  Membership,
  Organization,
} from "@commonkeep/domain/organizations/documents";
import { buildMembership } from "@commonkeep/domain/organizations/memberships";
import type { Firestore } from "firebase-admin/firestore";
import { getCollection, getReference, readQuery } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { queueNotification } from "../notifications/queueNotification";
import { findInviteCode, readInvitation } from "./readInvitation";

async function findOccupant(
  firestore: Firestore,
  { orgId, propertyId }: InviteCode,
  unit: string | null,
): Promise<Membership | undefined> {
  if (!propertyId || !unit) return undefined;
  const [occupant] = await readQuery(
    getCollection(firestore, "memberships")
      .where("orgId", "==", orgId)
      .where("propertyId", "==", propertyId)
      .where("unitKey", "==", getUnitKey(unit))
      .limit(1),
  );
  return occupant;
}

function notifyManagers(
  action: Action,
  organization: Organization,
  membership: Membership,
  { event, title, body }: { event: string; title: string; body: string },
): void {
  queueNotification(action, {
    id: `${event}_${membership.id}_${action.now.getTime()}`,
    recipientIds: organization.managerIds,
    actorId: membership.userId,
    orgId: organization.id,
    kind: "account",
    title,
    body,
    target: { type: "membership", id: membership.id },
  });
}

function addManager(
  action: Action,
  organization: Organization,
  membership: Membership,
  code: string,
): void {
  const { firestore, transaction } = action;
  transaction.update(getReference(firestore, "organizations", organization.id), {
    managerIds: [...organization.managerIds, membership.userId],
  });
  transaction.update(getReference(firestore, "inviteCodes", code), {
    status: "used",
    usedById: membership.userId,
  });
  notifyManagers(action, organization, membership, {
    event: "manager_joined",
    title: `${membership.displayName} is now a manager`,
    body: `They used a manager invite for ${organization.name}.`,
  });
}

/** Joins with an invite code. An existing membership may gain the manager role or a first unit; it loses nothing. */
export async function joinOrganization(
  { code, unit }: ParsedInput<"joinOrganization">,
  context: OperationContext,
) {
  const inviteCode = await findInviteCode(context, code);
  const { orgId, propertyId, role } = inviteCode;
  const occupant = await findOccupant(context.firestore, inviteCode, unit);

  await runAction(context, async (action) => {
    const { firestore, transaction, now } = action;
    const invitation = await readInvitation(transaction, context, inviteCode);
    const { user, organization, membership: previous } = invitation;
    if (!previous && role === "member" && !unit) {
      throw createRefusal("invalid_input", "unit is required to join as a member");
    }
    const gainsManagerRole = role === "manager" && previous?.role !== "manager";
    const gainsUnit = !previous?.unit && propertyId !== null && unit !== null;
    if (!gainsManagerRole && !gainsUnit) return;

    const membership = buildMembership({
      orgId,
      userId: user.id,
      displayName: user.displayName,
      role: "member",
      propertyId: null,
      unit: null,
      createdAt: now,
      ...previous,
      ...(gainsManagerRole && { role: "manager" }),
      ...(gainsUnit && { propertyId, unit }),
    });
    transaction.set(getReference(firestore, "memberships", membership.id), membership);
    if (gainsManagerRole) addManager(action, organization, membership, code);
    if (gainsUnit && occupant) {
      notifyManagers(action, organization, membership, {
        event: "occupied_unit",
        title: `${membership.displayName} joined an occupied unit`,
        body: `${occupant.displayName} is also in ${unit} at ${invitation.property?.name}. If someone moved out, remove them in People.`,
      });
    }
  });
  return { orgId };
}
