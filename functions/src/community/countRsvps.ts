import type { RsvpAnswer } from "@commonkeep/domain/community/documents";
import { getCollection, getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { Trigger } from "../core/types";

/** Recounts an event's RSVPs. It never increments, so repeated and reordered events do no harm. */
export const countRsvps: Trigger = {
  document: "events/{eventId}/rsvps/{userId}",
  eventType: "written",
  async run({ params: { eventId = "" } }, context) {
    const reference = getReference(context.firestore, "events", eventId);
    const countAnswers = (answer: RsvpAnswer) =>
      getCollection(reference, "rsvps").where("answer", "==", answer).count().get();
    const yesSnapshot = await countAnswers("yes");
    const noSnapshot = await countAnswers("no");
    // Both counts include every RSVP written before the first read time.
    const rsvpCountVersion = yesSnapshot.readTime.valueOf();

    await runAction(context, async ({ transaction }) => {
      const [event] = await readDocuments(transaction, reference);
      if (!event || event.rsvpCountVersion > rsvpCountVersion) return;
      transaction.update(reference, {
        yesCount: yesSnapshot.data().count,
        noCount: noSnapshot.data().count,
        rsvpCountVersion,
      });
    });
  },
};
