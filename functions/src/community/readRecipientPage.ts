import type { Broadcast } from "@commonkeep/domain/community/documents";
import type { Membership } from "@commonkeep/domain/organizations/documents";
import { FieldPath, type Firestore, type Query } from "firebase-admin/firestore";
import { getMembershipReference } from "../core/authorization";
import { getCollection, getReference, readDocuments, readQuery } from "../core/documents";

const PAGE_SIZE = 200;

interface RecipientPage {
  recipientIds: string[];
  /** Null after the last page. */
  nextCursor: string | null;
}

async function readPageAfter<Data extends { id: string }>(
  query: Query<Data>,
  cursor: string | null,
) {
  const orderedQuery = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const documents = await readQuery(cursor ? orderedQuery.startAfter(cursor) : orderedQuery);
  return { documents, nextCursor: documents[PAGE_SIZE - 1]?.id ?? null };
}

function listRecipientIds(memberships: (Membership | undefined)[], actorId: string): string[] {
  return memberships.flatMap((membership) =>
    membership && membership.userId !== actorId ? [membership.userId] : [],
  );
}

/** Reads the page of the audience after `cursor`. Only current members are recipients, and never the actor. */
export async function readRecipientPage(
  firestore: Firestore,
  { orgId, audience, actorId, cursor }: Broadcast,
): Promise<RecipientPage> {
  if (audience.kind === "memberships") {
    const query = getCollection(firestore, "memberships").where("orgId", "==", orgId);
    const { documents, nextCursor } = await readPageAfter(
      audience.propertyId ? query.where("propertyId", "==", audience.propertyId) : query,
      cursor,
    );
    return { recipientIds: listRecipientIds(documents, actorId), nextCursor };
  }

  const rsvps = getCollection(getReference(firestore, "events", audience.eventId), "rsvps");
  const { documents, nextCursor } = await readPageAfter(rsvps.where("answer", "==", "yes"), cursor);
  const memberships = await readDocuments(
    firestore,
    ...documents.map(({ userId }) => getMembershipReference(firestore, orgId, userId)),
  );
  return { recipientIds: listRecipientIds(memberships, actorId), nextCursor };
}
