import type { User } from "@commonkeep/domain/accounts/documents";
import { buildMembership } from "@commonkeep/domain/organizations/memberships";
import { getCollection, getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { Trigger } from "../core/types";

/** Copies a changed `displayName` to the user's memberships and provider profile. */
export const syncDisplayName: Trigger = {
  document: "users/{uid}",
  eventType: "updated",
  async run({ params: { uid }, before, after }, context) {
    if (!uid || (before as User).displayName === (after as User).displayName) return;
    const { firestore } = context;
    const profileReference = getReference(firestore, "providerProfiles", uid);
    const membershipSnapshot = await getCollection(firestore, "memberships")
      .where("userId", "==", uid)
      .get();

    await runAction(context, async ({ transaction }) => {
      // The event may be older than the document, so the name is read again.
      const [user, profile, ...memberships] = await readDocuments(
        transaction,
        getReference(firestore, "users", uid),
        profileReference,
        ...membershipSnapshot.docs.map(({ id }) => getReference(firestore, "memberships", id)),
      );
      if (!user) return;
      const { displayName } = user;
      if (profile) transaction.update(profileReference, { displayName });
      for (const membership of memberships) {
        if (!membership || membership.displayName === displayName) continue;
        transaction.set(
          getReference(firestore, "memberships", membership.id),
          buildMembership({ ...membership, displayName }),
        );
      }
    });
  },
};
