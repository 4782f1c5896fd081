import type { ParsedInput } from "@commonkeep/domain/operations";
import { geohashForLocation } from "geofire-common";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { resolveAddress } from "../organizations/resolveAddress";

const INITIAL_SERVER_FIELDS = {
  ratingAvg: 0,
  ratingCount: 0,
  jobsDone: 0,
  payoutAccountId: null,
  payoutReady: false,
};

export async function saveProviderProfile(
  { address: typedAddress, ...fields }: ParsedInput<"saveProviderProfile">,
  context: OperationContext,
): Promise<void> {
  const { firestore, uid } = context;
  const profileReference = getReference(firestore, "providerProfiles", uid);
  const [user, previousProfile] = await readDocuments(
    firestore,
    getReference(firestore, "users", uid),
    profileReference,
  );
  if (user?.role !== "provider") {
    throw createRefusal("forbidden", `User ${uid} does not have the role provider`);
  }

  // An unchanged address is not geocoded again, so insurance can be renewed during a geocoder outage.
  const { address, lat, lng, timeZone } =
    previousProfile?.address === typedAddress
      ? previousProfile
      : await resolveAddress(context, typedAddress);

  await runAction(context, async ({ transaction }) => {
    const [profile] = await readDocuments(transaction, profileReference);
    transaction.set(profileReference, {
      ...(profile ?? INITIAL_SERVER_FIELDS),
      ...fields,
      id: uid,
      userId: uid,
      displayName: user.displayName,
      address,
      lat,
      lng,
      timeZone,
      geohash: geohashForLocation([lat, lng]),
    });
  });
}
