import type { CommunityEvent, EventDetails } from "@commonkeep/domain/community/documents";
import { isPlanChange, listEventChanges } from "@commonkeep/domain/community/eventChanges";
import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getCollection, getReference, readDocuments, readQuery } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { describeEventPlan, queueEventBroadcast } from "./queueEventBroadcast";
import { recordEventRevision } from "./recordEventRevision";
import { requireSameOrganization } from "./requireSameOrganization";

function createEvent(
  action: Action,
  manager: Membership,
  fields: EventDetails & Pick<CommunityEvent, "id" | "timeZone">,
  shouldPush: boolean,
): void {
  const event: CommunityEvent = {
    ...fields,
    orgId: manager.orgId,
    yesCount: 0,
    noCount: 0,
    rsvpCountVersion: "",
    revisionCount: 1,
    lastPlanChange: null,
    cancelledAt: null,
    cancelReason: null,
    createdAt: action.now,
    updatedAt: action.now,
  };
  recordEventRevision(action, event, {
    kind: "created",
    changes: [],
    actorName: manager.displayName,
  });
  if (event.endsAt <= action.now) return;
  queueEventBroadcast(action, event, {
    audience: { kind: "memberships", propertyId: null },
    actorId: manager.userId,
    title: `New event: ${event.title}`,
    body: describeEventPlan(event),
    shouldPush,
  });
}

function editEvent(
  action: Action,
  manager: Membership,
  existing: CommunityEvent,
  details: EventDetails,
): void {
  const changes = listEventChanges(existing, details);
  if (changes.length === 0) return;
  if (existing.cancelledAt)
    throw createRefusal("invalid_status", `Event ${existing.id} is cancelled`);

  const planChanges = changes.filter(isPlanChange);
  const [mainChange] = planChanges;
  const event: CommunityEvent = {
    ...existing,
    ...details,
    revisionCount: existing.revisionCount + 1,
    lastPlanChange: mainChange
      ? { change: mainChange, changedAt: action.now }
      : existing.lastPlanChange,
  };
  recordEventRevision(action, event, { kind: "edited", changes, actorName: manager.displayName });
  if (!mainChange) return;
  queueEventBroadcast(action, event, {
    audience: { kind: "attendees", eventId: event.id },
    actorId: manager.userId,
    title: `New ${planChanges.map(({ field }) => field).join(" and ")}: ${event.title}`,
    body: describeEventPlan(event),
    shouldPush: true,
  });
}

/** Creates or edits an event. A new one takes the time zone of the organization's first property by name. */
export function saveEvent(
  { orgId, eventId, pushed, ...details }: ParsedInput<"saveEvent">,
  context: OperationContext,
) {
  return runAction(context, async (action) => {
    const { firestore, transaction } = action;
    const properties = getCollection(firestore, "properties").where("orgId", "==", orgId);
    const [[membership, existing], [firstProperty]] = await Promise.all([
      readDocuments(
        transaction,
        getMembershipReference(firestore, orgId, context.uid),
        getReference(firestore, "events", eventId),
      ),
      readQuery(properties.orderBy("name").limit(1)),
    ]);
    const manager = requireManager(membership);
    requireSameOrganization(existing, orgId);

    if (existing) {
      editEvent(action, manager, existing, details);
    } else {
      const { timeZone } = requireDocument(firstProperty, `property of organization ${orgId}`);
      createEvent(action, manager, { ...details, id: eventId, timeZone }, pushed);
    }
    return { eventId };
  });
}
