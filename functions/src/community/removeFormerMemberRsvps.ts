import type { Membership } from "@commonkeep/domain/organizations/documents";
import { getMembershipReference } from "../core/authorization";
import { getCollection, getReference, readDocuments, readPages } from "../core/documents";
import type { Trigger } from "../core/types";

/** Takes someone who has left the organization off the guest lists of its upcoming events. */
export const removeFormerMemberRsvps: Trigger = {
  document: "memberships/{membershipId}",
  eventType: "deleted",
  async run({ before }, { firestore, services }) {
    const { orgId, userId } = before as Membership;
    const [renewedMembership] = await readDocuments(
      firestore,
      getMembershipReference(firestore, orgId, userId),
    );
    if (renewedMembership) return;

    const upcomingEvents = getCollection(firestore, "events")
      .where("orgId", "==", orgId)
      .where("endsAt", ">", services.clock.now())
      .orderBy("endsAt");
    for await (const events of readPages(upcomingEvents)) {
      const batch = firestore.batch();
      for (const event of events) {
        batch.delete(getReference(getReference(firestore, "events", event.id), "rsvps", userId));
      }
      await batch.commit();
    }
  },
};
