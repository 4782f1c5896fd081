import type { JobStatus } from "@commonkeep/domain/jobs/documents";
import type { MaintenanceRequest, PendingAction } from "@commonkeep/domain/requests/documents";
import { getRequestTitle, isHandledExternally } from "@commonkeep/domain/requests/requestFields";
import { getCollection, getReference, readDocuments } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import { runAction, type Action } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { readActiveOffers } from "../dispatch/endOffers";
import { queueNotification, type NotificationDraft } from "../notifications/queueNotification";
import { updateRequestState } from "../requests/updateRequestState";

const MANAGER_REMINDERS: Record<PendingAction, string> = {
  review: "A request is still waiting for your review",
  dispatch: "An approved request still needs a technician",
  redispatch: "A request still needs a technician",
  approve_cap: "A technician is still waiting for your answer on a higher limit",
  confirm: "Finished work is still waiting for your confirmation",
  pay: "An invoice is still waiting for payment",
};

const EXTERNAL_HANDLING_REMINDER = "Is this repair done? Mark it as fixed";

const PROVIDER_REMINDERS: Partial<Record<JobStatus, string>> = {
  assigned: "This job still needs a visit time",
  scheduled: "This visit's time has passed. Start the job or move the visit",
  in_progress: "This job is still marked in progress",
  completed: "This job is still waiting for another visit",
  confirmed: "This job is ready to invoice",
  invoiced: "A disputed invoice is still waiting for your revision",
};

type Reminder = Pick<NotificationDraft, "recipientIds" | "kind" | "title" | "target">;

async function readJobReminders(
  { firestore, transaction }: Action,
  jobId: string,
): Promise<Reminder[]> {
  const [job] = await readDocuments(transaction, getReference(firestore, "jobs", jobId));
  const title = job && PROVIDER_REMINDERS[job.status];
  if (!title) return [];
  const recipientIds = [job.providerId];
  if (job.status !== "invoiced")
    return [{ recipientIds, kind: "jobs", title, target: { type: "job", id: job.id } }];
  // An invoice that is being paid waits for the gateway, not for a person.
  const [invoice] = await readDocuments(transaction, getReference(firestore, "invoices", job.id));
  return invoice?.status === "disputed"
    ? [{ recipientIds, kind: "invoices", title, target: { type: "invoice", id: job.id } }]
    : [];
}

async function readManagerReminder(
  { firestore, transaction }: Action,
  request: MaintenanceRequest,
): Promise<Reminder> {
  const [organization] = await readDocuments(
    transaction,
    getReference(firestore, "organizations", request.orgId),
  );
  return {
    recipientIds: organization?.managerIds ?? [],
    kind: request.urgency === "emergency" ? "emergency" : "requests",
    title: request.pendingAction
      ? MANAGER_REMINDERS[request.pendingAction]
      : EXTERNAL_HANDLING_REMINDER,
    target: { type: "request", id: request.id },
  };
}

/** Only an emergency's offers become overdue; any other offer expires first. */
async function readOfferReminders(
  action: Action,
  request: MaintenanceRequest,
): Promise<Reminder[]> {
  const offers = await readActiveOffers(action, request);
  return offers
    .filter((offer) => offer.expiresAt > action.now)
    .map((offer) => ({
      recipientIds: [offer.providerId],
      kind: request.urgency === "emergency" ? "emergency" : "offers",
      title: "An offer is still waiting for your answer",
      target: { type: "offer", id: offer.id },
    }));
}

/** Returns the reminders for whoever has the next step of `request`. */
async function readReminders(action: Action, request: MaintenanceRequest): Promise<Reminder[]> {
  if (request.pendingAction || isHandledExternally(request))
    return [await readManagerReminder(action, request)];
  return request.activeJobId
    ? readJobReminders(action, request.activeJobId)
    : readOfferReminders(action, request);
}

function markRequestOverdue(context: ServerContext, requestId: string): Promise<void> {
  return runAction(context, async (action) => {
    const [request] = await readDocuments(
      action.transaction,
      getReference(action.firestore, "requests", requestId),
    );
    if (!request?.overdueAt || request.overdueAt > action.now) return;
    const reminders = await readReminders(action, request);
    // Marking the request clears `overdueAt`, so each step is reminded once.
    updateRequestState(action, { ...request, isOverdue: true }, {});
    const id = `overdue_${request.id}_${request.overdueAt.getTime()}`;
    for (const reminder of reminders) {
      queueNotification(action, {
        ...reminder,
        id,
        orgId: request.orgId,
        actorId: null,
        body: getRequestTitle(request),
      });
    }
  });
}

/** Marks each request whose current step has passed its `overdueAt`, and reminds the person it waits for. */
export async function remindOverdueSteps(context: ServerContext): Promise<void> {
  const query = getCollection(context.firestore, "requests")
    .where("overdueAt", "<=", context.services.clock.now())
    .orderBy("overdueAt");
  await processBacklog(query, ({ id }) => markRequestOverdue(context, id));
}
