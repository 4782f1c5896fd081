import type { Thread } from "@commonkeep/domain/messages/documents";
import { buildSearchPrefixes } from "@commonkeep/domain/messages/threadSearch";

type RequiredField = "id" | "orgId" | "orgName" | "kind" | "updatedAt";

/** Returns a thread with `fields`, empty values for the rest, and current search prefixes. */
export function buildThread(fields: Pick<Thread, RequiredField> & Partial<Thread>): Thread {
  const thread = {
    memberId: null,
    jobId: null,
    providerId: null,
    businessName: null,
    jobTitle: null,
    requestNumber: null,
    propertyId: null,
    propertyName: null,
    unit: null,
    contactId: null,
    joinedManagerIds: [],
    participantIds: [],
    participantNames: {},
    isClosed: false,
    lastMessage: null,
    lastJobEvent: null,
    unreadCounts: {},
    unreadBy: {},
    recountVersion: 0,
    ...fields,
  };
  return { ...thread, searchPrefixes: buildSearchPrefixes(thread) };
}
