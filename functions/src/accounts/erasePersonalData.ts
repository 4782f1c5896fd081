import type { Thread } from "@commonkeep/domain/messages/documents";
import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getResidentId } from "@commonkeep/domain/requests/requestFields";
import { FieldPath, type Firestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { getCollection, getReference, readDocuments, readPages } from "../core/documents";
import type { ServerContext, Trigger } from "../core/types";
import { declineOffer } from "../dispatch/declineOffer";
import { recountThread } from "../messages/recountThread";
import { getMessageCollection, getMessageNotificationId } from "../messages/references";
import { eraseNames } from "./eraseNames";
import { erasePhotos } from "./erasePhotos";
import { deleteDocuments, rewriteDocument, rewriteDocuments } from "./rewriteDocuments";

const MESSAGE_PAGE_SIZE = 20;

/** Spares managers the wait for an answer that cannot come. */
async function declineOpenOffers(context: ServerContext, uid: string): Promise<void> {
  const providerContext = { ...context, uid, email: null, isPlatformAdmin: false };
  const openOffers = getCollection(context.firestore, "offers")
    .where("providerId", "==", uid)
    .where("status", "==", "sent");
  for await (const offers of readPages(openOffers)) {
    for (const { id: offerId } of offers) {
      await declineOffer({ offerId, reason: null }, providerContext).catch((error: unknown) => {
        // A refusal means that the offer has ended in the meantime.
        if (!(error instanceof HttpsError)) throw error;
      });
    }
  }
}

/** Deletes the messages of `uid`, and the notifications that quote them to the other participants. */
async function eraseMessages(firestore: Firestore, thread: Thread, uid: string): Promise<void> {
  const ownMessages = getMessageCollection(firestore, thread.id).where("senderId", "==", uid);
  for await (const messages of readPages(ownMessages, MESSAGE_PAGE_SIZE)) {
    const batch = firestore.batch();
    for (const { id: messageId } of messages) {
      batch.delete(getMessageCollection(firestore, thread.id).doc(messageId));
      for (const userId of Object.keys(thread.participantNames)) {
        const notificationId = getMessageNotificationId(thread.id, messageId);
        batch.delete(
          getReference(getReference(firestore, "users", userId), "notifications", notificationId),
        );
      }
    }
    await batch.commit();
  }
  await recountThread(firestore, thread.id);
}

/** Removes the photos of a home and the way into it from `request`, and from its offers and jobs. */
async function eraseHomeDetails(context: ServerContext, { id }: MaintenanceRequest): Promise<void> {
  const { firestore } = context;
  const erasedFields = { photoKeys: [], entryNotes: undefined, entryPermitted: false };
  await rewriteDocument(context, getReference(firestore, "requests", id), (request) => ({
    ...request,
    ...erasedFields,
    phoneSharingPermitted: false,
  }));
  const jobs = getCollection(firestore, "jobs").where("requestId", "==", id);
  await rewriteDocuments(context, jobs, (job) => ({ ...job, ...erasedFields }));
  const offers = getCollection(firestore, "offers").where("requestId", "==", id);
  await rewriteDocuments(context, offers, (offer) =>
    offer.photoKeys ? { ...offer, photoKeys: [] } : offer,
  );
}

async function eraseOwnRequestDetails(context: ServerContext, uid: string): Promise<void> {
  for (const idField of ["reporterId", "residentId"]) {
    const query = getCollection(context.firestore, "requests").where(idField, "==", uid);
    for await (const requests of readPages(query)) {
      for (const request of requests) {
        const isOwn = getResidentId(request) === uid && !request.contactName;
        if (isOwn) await eraseHomeDetails(context, request);
      }
    }
  }
}

/** Each step can be repeated. The deletion record goes last, so that a retry resumes after any failure. */
export const erasePersonalData: Trigger = {
  document: "accountDeletions/{uid}",
  eventType: "created",
  async run({ params: { uid } }, context) {
    if (!uid) return;
    const { firestore } = context;
    const deletionReference = getReference(firestore, "accountDeletions", uid);
    const [deletion] = await readDocuments(firestore, deletionReference);
    if (!deletion) return;

    await declineOpenOffers(context, uid);
    const ownThreads = getCollection(firestore, "threads").where(
      new FieldPath("participantNames", uid),
      ">",
      "",
    );
    for await (const threads of readPages(ownThreads)) {
      for (const thread of threads) await eraseMessages(firestore, thread, uid);
    }
    await eraseOwnRequestDetails(context, uid);
    await eraseNames(context, deletion);
    await erasePhotos(firestore, uid);
    await deleteDocuments(firestore.collectionGroup("rsvps").where("userId", "==", uid));
    await deleteDocuments(
      getCollection(firestore, "providerRelations").where("providerId", "==", uid),
    );
    await deleteDocuments(
      getCollection(firestore, "organizations")
        .where("applicantId", "==", uid)
        .where("status", "==", "declined"),
    );
    await getReference(firestore, "invoiceCounters", uid).delete();
    await firestore.recursiveDelete(getReference(firestore, "providerProfiles", uid));
    await firestore.recursiveDelete(getReference(firestore, "users", uid));
    await deletionReference.delete();
  },
};
