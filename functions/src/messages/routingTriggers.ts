import type { User } from "@commonkeep/domain/accounts/documents";
import type { ProviderRelation } from "@commonkeep/domain/dispatch/documents";
import { getMemberThreadId } from "@commonkeep/domain/messages/documents";
import type { Membership, Property } from "@commonkeep/domain/organizations/documents";
import { FieldPath } from "firebase-admin/firestore";
import { getCollection } from "../core/documents";
import type { ServerContext, Trigger, TriggerEvent } from "../core/types";
import { syncThread, syncThreads } from "./syncThreads";

/** An absent document or field equals `null`, `false` and the empty string. */
function hasChanged<Data>({ before, after }: TriggerEvent, fields: (keyof Data)[]): boolean {
  const readField = (data: unknown, field: keyof Data) =>
    (data as Data | undefined)?.[field] || null;
  return fields.some((field) => readField(before, field) !== readField(after, field));
}

async function syncThreadsOfUser(event: TriggerEvent, context: ServerContext): Promise<void> {
  const { userId } = event.params;
  if (!userId || !hasChanged<User>(event, ["displayName"])) return;
  const threads = getCollection(context.firestore, "threads");
  await syncThreads(context, threads.where(new FieldPath("participantNames", userId), ">", ""));
}

export const routingTriggers = {
  routeThreadsOnPropertyUpdate: {
    document: "properties/{propertyId}",
    eventType: "updated",
    async run(event, context) {
      if (!hasChanged<Property>(event, ["maintenanceContactId", "name"])) return;
      const query = getCollection(context.firestore, "threads")
        .where("propertyId", "==", event.params.propertyId)
        .where("kind", "==", "member");
      await syncThreads(context, query);
    },
  },
  routeThreadOnMembershipUpdate: {
    document: "memberships/{membershipId}",
    eventType: "updated",
    async run(event, context) {
      if (!hasChanged<Membership>(event, ["propertyId", "unit"])) return;
      const { orgId, userId } = event.after as Membership;
      await syncThread(context, getMemberThreadId(orgId, userId));
    },
  },
  routeThreadsOnMembershipDelete: {
    document: "memberships/{membershipId}",
    eventType: "deleted",
    async run(event, context) {
      const { orgId, userId } = event.before as Membership;
      const query = getCollection(context.firestore, "threads")
        .where("orgId", "==", orgId)
        .where("participantIds", "array-contains", userId);
      await syncThreads(context, query);
    },
  },
  closeThreadsOnBlock: {
    document: "providerRelations/{relationId}",
    eventType: "written",
    async run(event, context) {
      if (!hasChanged<ProviderRelation>(event, ["isBlockedByOrganization", "isBlockedByProvider"]))
        return;
      const { orgId, providerId } = (event.after ?? event.before) as ProviderRelation;
      const query = getCollection(context.firestore, "threads")
        .where("orgId", "==", orgId)
        .where("providerId", "==", providerId);
      await syncThreads(context, query);
    },
  },
  renameParticipant: { document: "users/{userId}", eventType: "updated", run: syncThreadsOfUser },
  anonymizeParticipant: {
    document: "users/{userId}",
    eventType: "deleted",
    run: syncThreadsOfUser,
  },
} satisfies Record<string, Trigger>;
