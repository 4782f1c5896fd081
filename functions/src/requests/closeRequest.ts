import type { ParsedInput } from "@commonkeep/domain/operations";
import type { Membership, Organization } from "@commonkeep/domain/organizations/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import {
  getRequestTitle,
  getResidentId,
  isRequestFixed,
} from "@commonkeep/domain/requests/requestFields";
import { OPEN_STATUSES, REVIEW_STATUSES } from "@commonkeep/domain/requests/requestState";
import { getMembershipReference, requireManager, requireMembership } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { createRefusal, requireDocument, requireStatus } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { endOffers, readActiveOffers } from "../dispatch/endOffers";
import { queueNotification } from "../notifications/queueNotification";
import { notifyRequestFixed } from "./notifyRequestFixed";
import { notifyDuplicatesOfNoRepair, notifyResident } from "./requestNotifications";
import { updateRequestState } from "./updateRequestState";

const MAX_DUPLICATE_COUNT = 200;

type Input = ParsedInput<"closeRequest">;

/** A manager may close in any way. The request's own reporter or resident may only cancel. */
function authorizeCaller(
  membership: Membership | undefined,
  request: MaintenanceRequest,
  { duplicateOfId, isFixed }: Input,
): Membership {
  const caller = requireMembership(membership);
  const isOwnRequest = [request.reporterId, request.residentId].includes(caller.userId);
  return isOwnRequest && !duplicateOfId && !isFixed ? caller : requireManager(caller);
}

function requireClosable(request: MaintenanceRequest, caller: Membership): void {
  requireStatus(request, caller.role === "manager" ? OPEN_STATUSES : REVIEW_STATUSES);
  if (request.activeJobId)
    throw createRefusal("invalid_status", `Request ${request.id} has an active job`);
}

/** Records `request`, and the duplicates that it already has, on the request `originalId`. Returns that request. */
async function mergeIntoOriginal(
  { firestore, transaction }: Action,
  request: MaintenanceRequest,
  originalId: string,
): Promise<MaintenanceRequest> {
  const reference = getReference(firestore, "requests", originalId);
  const [storedOriginal] = await readDocuments(transaction, reference);
  const original = requireDocument(
    storedOriginal?.orgId === request.orgId ? storedOriginal : undefined,
    `request ${originalId} in the organization`,
  );
  requireStatus(original, OPEN_STATUSES);
  const duplicates = [
    ...(original.duplicates ?? []),
    ...(request.duplicates ?? []),
    { requestId: request.id, residentId: getResidentId(request) },
  ];
  if (duplicates.length > MAX_DUPLICATE_COUNT) {
    throw createRefusal(
      "too_many_duplicates",
      `Request ${originalId} can have at most ${MAX_DUPLICATE_COUNT} duplicates`,
    );
  }
  transaction.update(reference, { duplicates });
  return original;
}

function notifyOfClosure(
  action: Action,
  request: MaintenanceRequest,
  caller: Membership,
  organization: Organization,
): void {
  const title = getRequestTitle(request);
  if (request.closedAsFixed) {
    notifyRequestFixed(action, request, caller.userId);
    return;
  }
  if (request.duplicateOfId) {
    notifyResident(action, request, caller.userId, {
      event: "closed",
      title: "We already know about this",
      body: `${title} was reported earlier. We'll tell you when it's fixed.`,
    });
    return;
  }
  notifyDuplicatesOfNoRepair(action, request, caller.userId);
  notifyResident(action, request, caller.userId, {
    event: "closed",
    title: "Your request was closed",
    body: `${title}: ${request.closeReason}`,
  });
  if (caller.role === "member") {
    queueNotification(action, {
      id: `cancelled_${request.id}`,
      orgId: request.orgId,
      kind: "requests",
      title: `${caller.displayName} canceled a request`,
      body: `${title}: ${request.closeReason}`,
      target: { type: "request", id: request.id },
      recipientIds: organization.managerIds,
      actorId: caller.userId,
    });
  }
}

export function closeRequest(input: Input, context: OperationContext): Promise<void> {
  const { requestId, reason, duplicateOfId, isFixed } = input;
  return runAction(context, async (action) => {
    const { firestore, transaction } = action;
    const request = await readRequiredDocument(
      transaction,
      getReference(firestore, "requests", requestId),
    );
    const [[membership, storedOrganization], offers] = await Promise.all([
      readDocuments(
        transaction,
        getMembershipReference(firestore, request.orgId, context.uid),
        getReference(firestore, "organizations", request.orgId),
      ),
      readActiveOffers(action, request),
    ]);
    const caller = authorizeCaller(membership, request, input);
    const organization = requireDocument(storedOrganization, `organization ${request.orgId}`);
    if (request.status === "closed" && request.closeReason === reason) return;
    requireClosable(request, caller);

    const original = duplicateOfId ? await mergeIntoOriginal(action, request, duplicateOfId) : null;
    endOffers(action, offers, "withdrawn", context.uid);
    const closedRequest = updateRequestState(
      action,
      request,
      {
        status: "closed",
        timelineEntry: { event: "closed", actorName: caller.displayName, note: reason },
      },
      {
        closeReason: reason,
        duplicateOfId: original?.id,
        closedAsFixed: original ? isRequestFixed(original) : isFixed === true,
      },
    );
    notifyOfClosure(action, closedRequest, caller, organization);
  });
}
